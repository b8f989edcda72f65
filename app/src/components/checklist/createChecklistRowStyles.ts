import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, spacing, typography } from '../../styles/tokens';

type ChecklistRowStyles = Record<'row' | 'divider' | 'iconBox' | 'content', ViewStyle> &
  Record<'text' | 'doneText', TextStyle>;

/** Shared by the items and the composer, so that their icons and texts line up. */
export function createChecklistRowStyles({ colors }: Theme): ChecklistRowStyles {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 2, paddingVertical: 3 },
    divider: {
      position: 'absolute',
      top: -1,
      left: spacing.md,
      right: spacing.md,
      height: 1,
      backgroundColor: colors.surfaceVariant,
    },
    iconBox: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    content: { flex: 1, marginLeft: spacing.xs, marginRight: spacing.md },
    text: { paddingVertical: (MIN_TOUCH_TARGET - typography.body.lineHeight) / 2 },
    doneText: { textDecorationLine: 'line-through' },
  });
}
