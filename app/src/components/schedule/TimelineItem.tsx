import { getTimeBlock, isTaskOverdue, type AgendaItem } from '@weeklane/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { formatDayNumber, formatEventSpan } from '../../services/formatting/agendaText';
import type { DateFormatter } from '../../services/formatting/DateFormatter';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { getItemColor } from '../agenda/agendaColors';
import { EventButton } from '../agenda/EventButton';
import { MoveBlockButton } from '../agenda/MoveBlockButton';
import { TaskButton } from '../agenda/TaskButton';
import { Avatar } from '../primitives/Avatar';
import { Icon } from '../primitives/Icon';
import { Pill } from '../primitives/Pill';
import { TimelineTime } from './TimelineTime';

const MARKER_SIZE = 12;

/** Empty for a timed event that started on an earlier day. */
function formatStartTime(item: AgendaItem, formatter: DateFormatter): string {
  if (item.kind !== 'deadline' && item.occurrence.allDay) {
    return 'All day';
  }
  const minuteOfDay = item.kind !== 'deadline' ? item.span.startMinute : item.deadline.due?.minuteOfDay;
  return typeof minuteOfDay === 'number' ? formatter.formatMinuteOfDay(minuteOfDay) : '';
}

/** An event has a filled marker, and a deadline has a ring. */
export const TimelineItem = memo(function TimelineItem({ item }: { item: AgendaItem }): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { formatter } = useAccountTime();
  const now = useNow();
  const color = colors[getItemColor(item, now)];
  const block = getTimeBlock(item);
  const isOverdue = item.kind === 'deadline' && isTaskOverdue(item.deadline.task, now);

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.time}>
        <TimelineTime text={formatStartTime(item, formatter)} color={isOverdue ? 'danger' : 'onSurfaceVariant'} />
      </View>
      <View style={styles.axis}>
        <View style={styles.axisLine} />
        <View style={[styles.marker, { borderColor: color }, item.kind !== 'deadline' && { backgroundColor: color }]} />
      </View>
      <View style={styles.card}>
        {item.kind !== 'deadline' ? (
          <EventButton
            item={item}
            detail={item.occurrence.allDay ? (formatDayNumber(item.span) ?? '') : formatEventSpan(item.span, formatter)}
            trailing={
              item.kind === 'event' && item.occurrence.reminderMin !== null && <Icon name="bell-outline" size={17} />
            }
          />
        ) : (
          <TaskButton
            agendaTask={item.deadline}
            badge={isOverdue ? <Pill label="Overdue" tone="danger" icon="alert-circle" /> : undefined}
            trailing={item.deadline.assignee && <Avatar person={item.deadline.assignee} />}
          />
        )}
        {block && (
          <View style={styles.blockAction}>
            <MoveBlockButton block={block} />
          </View>
        )}
      </View>
    </View>
  );
});

function createStyles({ colors, card }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', paddingHorizontal: spacing.gutter },
    time: { paddingTop: spacing.md },
    axis: { width: MARKER_SIZE, marginRight: spacing.sm },
    axisLine: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: MARKER_SIZE / 2 - 1,
      width: 2,
      backgroundColor: colors.outline,
    },
    marker: {
      height: MARKER_SIZE,
      marginTop: 15,
      borderWidth: 3,
      borderRadius: radius.full,
      backgroundColor: colors.background,
    },
    card: { ...card, flex: 1, flexDirection: 'row', marginBottom: spacing.sm, paddingLeft: spacing.md },
    blockAction: { justifyContent: 'center', marginLeft: -spacing.sm, marginRight: spacing.xs },
  });
}
