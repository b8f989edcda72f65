import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useForegroundListener(listener: () => void): void {
  const onForeground = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        onForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}
