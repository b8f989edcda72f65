import { StyleSheet, useWindowDimensions, type TextStyle, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_TARGET, spacing, typography } from '../../styles/tokens';

type ChecklistRowStyles = Record<'row' | 'composerRow' | 'divider' | 'iconBox' | 'content', ViewStyle> &
  Record<'text' | 'doneText', TextStyle>;

const TEXT_PADDING = (MIN_TOUCH_TARGET - typography.body.lineHeight) / 2;

/** Shared by the items and the composer, so that their icons line up with the first line of text at any font scale. */
export function useChecklistRowStyles(): ChecklistRowStyles {
  const { colors } = useTheme();
  const lineHeight = typography.body.lineHeight * Math.max(1, useWindowDimensions().fontScale);
  return {
    ...styles,
    divider: { ...styles.divider, backgroundColor: colors.surfaceVariant },
    iconBox: { ...styles.iconBox, height: lineHeight + 2 * TEXT_PADDING },
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 2, paddingVertical: 3 },
  /** Keeps the field's outline clear of the card's corner. */
  composerRow: { paddingVertical: 6 },
  divider: { position: 'absolute', top: -1, left: spacing.md, right: spacing.md, height: 1 },
  iconBox: { width: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, marginLeft: spacing.xs, marginRight: spacing.md },
  text: { paddingVertical: TEXT_PADDING },
  doneText: { textDecorationLine: 'line-through' },
});
