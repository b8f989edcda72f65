import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../styles/theme';
import { typography, type TextVariant } from '../../styles/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For times and counts that line up. */
  isTabular?: boolean;
}

/** Large type scales less than body text, as the system's own does, so that a long word fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.5, section: 1.8 };

export function Text({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
