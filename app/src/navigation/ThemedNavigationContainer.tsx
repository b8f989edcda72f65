import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTheme } from '../context/ThemeContext';

interface ThemedNavigationContainerProps {
  onReady?: () => void;
  children: ReactNode;
}

export function ThemedNavigationContainer({ onReady, children }: ThemedNavigationContainerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outline,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={navigationTheme} onReady={onReady}>
      {children}
    </NavigationContainer>
  );
}
