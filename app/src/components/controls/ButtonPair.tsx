import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { spacing } from '../../styles/tokens';
import { Button, type ButtonProps } from './Button';

/** Two buttons of equal width. They stack at a large font scale. */
export function ButtonPair({ first, second }: { first: ButtonProps; second: ButtonProps }): ReactElement {
  const isRow = !useIsLargeFontScale();
  return (
    <View style={[styles.pair, isRow && styles.row]}>
      <Button isCompact style={isRow && styles.rowButton} {...first} />
      <Button isCompact style={isRow && styles.rowButton} {...second} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  rowButton: { flex: 1, paddingHorizontal: spacing.sm },
});
