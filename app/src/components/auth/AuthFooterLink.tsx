import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../primitives/Text';

export function AuthFooterLink({ question, ...buttonProps }: ButtonProps & { question: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Text color="onSurfaceVariant">{question}</Text>
      <Button variant="link" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
