import { StyleSheet, type ViewStyle } from 'react-native';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';

type AgendaRowStyles = Record<'card' | 'leading' | 'content' | 'summary', ViewStyle>;

export const MIN_ROW_HEIGHT = 58;

/** The layout that event rows and task rows share. */
export function createAgendaRowStyles({ card }: Theme): AgendaRowStyles {
  return StyleSheet.create({
    card: { ...card, flexDirection: 'row', marginBottom: spacing.sm },
    leading: { width: MIN_TOUCH_TARGET, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: MIN_ROW_HEIGHT,
      paddingVertical: spacing.sm,
      paddingRight: spacing.md,
    },
    summary: { flex: 1, marginRight: spacing.sm },
  });
}
