import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { ThemeContext } from '../../context/ThemeContext';
import { useAppearance } from '../../hooks/device/useAppearance';
import { DARK_THEME, LIGHT_THEME } from '../../styles/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [appearance] = useAppearance();
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK_THEME : LIGHT_THEME;

  // Native dialogs, the keyboard and the root view behind transitions follow the same choice.
  useEffect(() => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance), [appearance]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
