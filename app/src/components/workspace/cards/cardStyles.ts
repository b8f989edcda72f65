import type { ViewStyle } from 'react-native';
import type { Theme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';

/** Shared by a card, its placeholder and its dragged copy, which must all have the same frame. */
export function createCardStyles({ card }: Theme): Record<'cell' | 'card', ViewStyle> {
  return {
    cell: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
    card: { ...card, gap: 6, padding: spacing.md, paddingBottom: 10 },
  };
}
