import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

export const fileRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  /** The negative margin aligns the last button's icon, not its touch target, with the card's padding. */
  withIconButton: { marginRight: -spacing.sm },
  summary: { flex: 1 },
  action: { marginLeft: spacing.sm },
  stackedAction: { alignSelf: 'flex-start' },
});
