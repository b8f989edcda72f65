import type { Task } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardDetails } from '../../../hooks/workspace/useCardDetails';
import type { IconName } from '../../../styles/icons';
import type { ColorName } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { Avatar } from '../../primitives/Avatar';
import { FirstLineIcon } from '../../primitives/FirstLineIcon';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import { PriorityPill } from '../../tasks/PriorityPill';

interface CardContentProps {
  task: Task;
  details: CardDetails;
  isOverdue: boolean;
}

const AVATAR_SIZE = 28;
/** Does not grow with the font scale, so that a card fits the column of a small device and can be dragged. */
const TITLE_LINE_LIMIT = 3;

function CardBadge({ icon, text, color }: { icon: IconName; text: string; color: ColorName }): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="detail" color={color} isTabular>
        {text}
      </Text>
    </View>
  );
}

export function CardContent({ task, details, isOverdue }: CardContentProps): ReactElement {
  const { assignee, dueText, checklistText, isChecklistComplete, commentCount } = details;
  return (
    <>
      <View style={styles.titleRow}>
        {task.status === 'done' && <FirstLineIcon textVariant="cardTitle" name="check-circle" color="accent" />}
        <Text variant="cardTitle" numberOfLines={TITLE_LINE_LIMIT} style={styles.title}>
          {task.title}
        </Text>
      </View>
      <View style={styles.detailRow}>
        <View style={styles.badges}>
          <PriorityPill priority={task.priority} />
          {dueText !== null && (
            <CardBadge
              icon={isOverdue ? 'clock-alert-outline' : 'calendar-outline'}
              text={dueText}
              color={isOverdue ? 'danger' : 'onSurfaceVariant'}
            />
          )}
          {checklistText !== null && (
            <CardBadge
              icon="checkbox-marked-outline"
              text={checklistText}
              color={isChecklistComplete ? 'accent' : 'onSurfaceVariant'}
            />
          )}
          {commentCount > 0 && (
            <CardBadge icon="comment-outline" text={String(commentCount)} color="onSurfaceVariant" />
          )}
        </View>
        {assignee && <Avatar person={assignee} size={AVATAR_SIZE} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: 6 },
  title: { flex: 1 },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: AVATAR_SIZE },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: spacing.xs },
  badge: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
