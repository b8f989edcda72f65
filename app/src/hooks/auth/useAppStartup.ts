import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSessionManager } from '../../context/ServicesContext';
import type { SessionState } from '../../store/SessionManager';
import { IconSet } from '../../styles/icons';

/** Restores the session and loads the icon font, then hides the splash screen. A storage failure is thrown. */
export function useAppStartup(): SessionState {
  const sessionManager = useSessionManager();
  const sessionState = useStore(sessionManager.store);
  const [isFontLoaded, fontError] = useFonts(IconSet.font);
  const [startupError, setStartupError] = useState<Error | null>(null);
  const isReady = (isFontLoaded || fontError !== null) && sessionState.status !== 'loading';

  useEffect(() => {
    sessionManager.acquire().catch((cause: unknown) => setStartupError(new Error('Session restore failed', { cause })));
    return () => void sessionManager.release();
  }, [sessionManager]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (startupError) {
    throw startupError;
  }
  return isReady ? sessionState : { status: 'loading' };
}
