import { useNavigation } from '@react-navigation/native';
import type { AgendaTask } from '@weeklane/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRIORITY_BADGES } from '../../config/taskLabels';
import { useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { useLineLimit } from '../../hooks/layout/useLineLimit';
import { describeAgendaTask } from '../../services/formatting/agendaText';
import { spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Pill } from '../primitives/Pill';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { PriorityPill } from '../tasks/PriorityPill';
import { createAgendaRowStyles } from './agendaRowStyles';

interface TaskButtonProps {
  agendaTask: AgendaTask;
  /** Replaces the priority pill. */
  badge?: ReactElement;
  trailing?: ReactNode;
}

/** The content of a task's card outside its board. It opens the task. */
export function TaskButton({ agendaTask, badge, trailing }: TaskButtonProps): ReactElement {
  const navigation = useNavigation();
  const rowStyles = useThemedStyles(createAgendaRowStyles);
  const { formatter } = useAccountTime();
  const now = useNow();
  const titleLineLimit = useLineLimit(2);
  const isLargeFontScale = useIsLargeFontScale();
  const { task, board } = agendaTask;
  const isDone = task.status === 'done';

  return (
    <Touchable
      label={describeAgendaTask(agendaTask, now, formatter)}
      accessibilityHint={`${PRIORITY_BADGES[task.priority].label} priority`}
      onPress={() => navigation.navigate('TaskDetail', { boardId: board.id, taskId: task.id })}
      style={rowStyles.content}
    >
      <View style={rowStyles.summary}>
        <Text
          variant="bodyStrong"
          color={isDone ? 'onSurfaceVariant' : 'onSurface'}
          numberOfLines={titleLineLimit}
          style={isDone && styles.doneTitle}
        >
          {task.title}
        </Text>
        <View style={[styles.pills, isLargeFontScale && styles.wrappingPills]}>
          <Pill label={board.name} tone={board.color} />
          {!isDone && (badge ?? <PriorityPill priority={task.priority} />)}
          {task.recurrence !== null && <Icon name="repeat" size={15} />}
        </View>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  doneTitle: { textDecorationLine: 'line-through' },
  pills: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: 2,
  },
  wrappingPills: { flexWrap: 'wrap' },
});
