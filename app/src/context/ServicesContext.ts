import { createContext } from 'react';
import type { AppServices } from '../services/AppServices';
import { getSessionManager, type SessionManager } from '../store/SessionManager';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSessionManager(): SessionManager {
  return getSessionManager(useServices());
}
