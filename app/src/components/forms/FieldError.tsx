import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { FirstLineIcon } from '../primitives/FirstLineIcon';
import { Text } from '../primitives/Text';

export function FieldError({ message }: { message: string | null | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" accessible style={styles.row}>
      <FirstLineIcon textVariant="detail" name="alert-circle" size={17} color="danger" />
      <Text variant="detail" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flexShrink: 1 },
});
