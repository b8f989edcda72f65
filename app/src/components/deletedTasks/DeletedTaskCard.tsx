import { countRestorableDays, type DeletedTask } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '../../config/taskLabels';
import { useThemedStyles } from '../../context/ThemeContext';
import { useNow } from '../../context/TimeContext';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { formatCount } from '../../services/formatting/formatCount';
import type { Theme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';

interface DeletedTaskCardProps {
  task: DeletedTask;
  isReadOnly: boolean;
  onRestore: () => void;
}

export function DeletedTaskCard({ task, isReadOnly, onRestore }: DeletedTaskCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isRow = !useIsLargeFontScale();
  const dayCount = countRestorableDays(task.deletedAt, useNow());
  return (
    <View style={[styles.card, isRow && styles.row]}>
      <View accessible style={styles.labels}>
        <Text variant="cardTitle">{task.title}</Text>
        <Text variant="detail" color="onSurfaceVariant">
          {`${STATUS_LABELS[task.status]} · ${formatCount(dayCount, 'day')} left`}
        </Text>
      </View>
      {!isReadOnly && (
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${task.title}`}
          variant="link"
          icon="restore"
          onPress={onRestore}
        />
      )}
    </View>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: { ...card, alignItems: 'flex-start', marginBottom: spacing.sm, padding: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    labels: { flexGrow: 1, flexShrink: 1, gap: 2 },
  });
}
