import { getPlanningWindow, toLocalDate, type InstantRange } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccountTime, useNow } from '../../../context/TimeContext';
import { useIsLargeFontScale } from '../../../hooks/layout/useIsLargeFontScale';
import { useAddBlocks } from '../../../hooks/planner/useAddBlocks';
import { useFreeSlots } from '../../../hooks/planner/useFreeSlots';
import { formatDuration } from '../../../services/formatting/formatDuration';
import { Chip } from '../../controls/Chip';
import { ChipRow } from '../../controls/ChipRow';
import { Banner } from '../../feedback/Banner';
import { Skeleton } from '../../feedback/Skeleton';
import { Section } from '../../layout/Section';
import { Sheet } from '../../overlays/Sheet';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { RowGroup } from '../../rows/RowGroup';
import { RowLayout } from '../../rows/RowLayout';
import type { TaskSheetProps } from '../../tasks/TaskSheetProps';
import { formatDeadline, formatSlotTimes } from '../plannerText';

function SlotRow({ slot, onPress }: { slot: InstantRange; onPress: () => void }): ReactElement {
  const accountTime = useAccountTime();
  const { formatter, timeZone } = accountTime;
  const date = toLocalDate(slot.start, timeZone);
  const dayName = formatter.findRelativeDayName(date) ?? formatter.formatWeekday(date);
  const times = formatSlotTimes(slot, accountTime);
  const isLargeFontScale = useIsLargeFontScale();
  const timesText = (
    <Text variant="bodyStrong" isTabular>
      {times}
    </Text>
  );

  return (
    <Touchable label={`Block ${dayName} ${times}`} onPress={onPress}>
      <RowLayout label={dayName} footer={isLargeFontScale && timesText}>
        {!isLargeFontScale && timesText}
        <Icon name="plus-circle" size={24} color="accent" />
      </RowLayout>
    </Touchable>
  );
}

export function BlockTimeSheet({ task, onClose }: TaskSheetProps): ReactElement {
  const accountTime = useAccountTime();
  const windowEnd = getPlanningWindow(useNow(), accountTime.timeZone).end;
  const { slots, deadline, hasFreeTime, durationMinutes, durationOptions, selectDuration } = useFreeSlots(task);
  const addBlocks = useAddBlocks();
  const isLimitedByDeadline = deadline !== null && deadline <= windowEnd;
  const periodText = isLimitedByDeadline ? `before ${formatDeadline(deadline, accountTime)}` : 'in the next seven days';

  function blockSlot(slot: InstantRange): void {
    onClose();
    addBlocks([{ task, slot }]);
  }

  return (
    <Sheet title="Block time" onClose={onClose}>
      <Text color="onSurfaceVariant">
        Only you see your blocks.{task.assigneeId === null && ' Adding one assigns this task to you.'}
      </Text>
      {hasFreeTime && (
        <View role="radiogroup" aria-label="Length">
          <ChipRow>
            {durationOptions.map((minuteCount) => (
              <Chip
                key={minuteCount}
                role="radio"
                label={formatDuration(minuteCount)}
                isSelected={minuteCount === durationMinutes}
                onPress={() => selectDuration(minuteCount)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {slots === null && <Skeleton />}
      {slots?.length === 0 && (
        <Banner
          tone="warning"
          icon="calendar-remove-outline"
          title={
            hasFreeTime ? `No ${formatDuration(durationMinutes)} slot ${periodText}` : `No free time ${periodText}`
          }
          message={
            hasFreeTime ? 'Try a shorter block.' : 'Move an event or the deadline, or change your working hours.'
          }
        />
      )}
      {slots !== null && slots.length > 0 && (
        <Section label={`Free ${periodText}`}>
          <RowGroup>
            {slots.map((slot) => (
              <SlotRow key={slot.start} slot={slot} onPress={() => blockSlot(slot)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
