import { Platform, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

type InputColorProps = Pick<
  TextInputProps,
  'placeholderTextColor' | 'cursorColor' | 'selectionHandleColor' | 'selectionColor' | 'keyboardAppearance'
>;

export function useInputColorProps(): InputColorProps {
  const { colors, isDark } = useTheme();
  return {
    placeholderTextColor: colors.onSurfaceVariant,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // On iOS this tints the cursor. Android would draw it opaque behind the selected text.
    selectionColor: Platform.select({ ios: colors.accent }),
    keyboardAppearance: isDark ? 'dark' : 'light',
  };
}
