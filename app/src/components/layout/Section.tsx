import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';

interface SectionProps {
  label: string;
  /** Shown at the right of the label, such as a count. */
  trailingLabel?: string;
  children?: ReactNode;
}

export function Section({ label, trailingLabel, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.labels}>
        <Text variant="label" color="onSurfaceVariant" role="heading" style={styles.label}>
          {label}
        </Text>
        {trailingLabel !== undefined && (
          <Text variant="label" color="onSurfaceVariant" isTabular>
            {trailingLabel}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
