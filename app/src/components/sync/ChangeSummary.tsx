import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountTime } from '../../context/TimeContext';
import { useLineLimit } from '../../hooks/layout/useLineLimit';
import { describeMutation } from '../../services/formatting/describeChanges';
import { spacing } from '../../styles/tokens';
import type { QueueEntry } from '../../sync/queue/QueueEntry';
import { Text } from '../primitives/Text';
import { IconTile } from '../rows/IconTile';

/** States what a queue entry changed, and when. */
export function ChangeSummary({ entry: { mutation, subjectName, failure } }: { entry: QueueEntry }): ReactElement {
  const { formatter } = useAccountTime();
  const titleLineLimit = useLineLimit(2);
  const description = describeMutation(mutation);
  const timeText = formatter.formatRelativeDateTime(mutation.updatedAt);
  return (
    <View accessible style={styles.row}>
      <IconTile icon={failure ? 'sync-alert' : 'clock-outline'} color={failure ? 'danger' : 'onSurfaceVariant'} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={titleLineLimit}>
          {subjectName ?? description}
        </Text>
        <Text variant="detail" color="onSurfaceVariant">
          {subjectName === null ? timeText : `${description} · ${timeText}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
