import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `listener` when the component's screen loses the focus. Outside a screen it never does. */
export function useScreenBlurListener(listener: () => void): void {
  const navigation = useContext(NavigationContext);
  const onBlur = useEffectEvent(listener);
  useEffect(() => navigation?.addListener('blur', () => onBlur()), [navigation]);
}
