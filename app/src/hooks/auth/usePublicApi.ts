import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { createApiClient, type ApiClient } from '../../services/api/apiClient';

/** A client without a session token. */
export function usePublicApi(): ApiClient {
  const { apiUrl } = useServices();
  return useMemo(() => createApiClient(apiUrl), [apiUrl]);
}
