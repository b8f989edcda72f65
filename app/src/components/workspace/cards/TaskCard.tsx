import { useNavigation } from '@react-navigation/native';
import type { Task } from '@weeklane/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View, type AccessibilityActionInfo } from 'react-native';
import { PRIORITY_BADGES } from '../../../config/taskLabels';
import { useThemedStyles } from '../../../context/ThemeContext';
import { useCardDetails, type CardDetails } from '../../../hooks/workspace/useCardDetails';
import type { MoveActionHandler } from '../../../hooks/workspace/useMoveActions';
import { formatCount } from '../../../services/formatting/formatCount';
import { Touchable } from '../../primitives/Touchable';
import { CardContent } from './CardContent';
import { createCardStyles } from './cardStyles';

interface TaskCardProps {
  task: Task;
  isOverdue: boolean;
  moveActions: AccessibilityActionInfo[];
  onMoveAction: MoveActionHandler;
}

function describeCard(task: Task, details: CardDetails, isOverdue: boolean): string {
  const { assignee, dueText, checklistText, commentCount } = details;
  return [
    task.title,
    `${PRIORITY_BADGES[task.priority].label} priority`,
    dueText && `due ${dueText}`,
    isOverdue && 'overdue',
    checklistText && `checklist ${checklistText}`,
    commentCount > 0 && formatCount(commentCount, 'comment'),
    assignee && `assigned to ${assignee.displayName}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Props are compared by value, because a sync replaces a row with an equal copy. */
export const TaskCard = memo(function TaskCard(props: TaskCardProps): ReactElement {
  const { task, isOverdue, moveActions, onMoveAction } = props;
  const navigation = useNavigation();
  const styles = useThemedStyles(createCardStyles);
  const details = useCardDetails(task);

  return (
    <View style={styles.cell}>
      <Touchable
        label={describeCard(task, details, isOverdue)}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) => onMoveAction(task, nativeEvent.actionName)}
        onPress={() => navigation.navigate('TaskDetail', { boardId: task.boardId, taskId: task.id })}
        style={styles.card}
      >
        <CardContent task={task} details={details} isOverdue={isOverdue} />
      </Touchable>
    </View>
  );
}, isDeepEqual);
