import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bottom safe area that a screen must clear itself: none inside a tab, where the tab bar covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(TabBarLayoutContext) === undefined ? insets.bottom : 0;
}
