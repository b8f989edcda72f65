import { getCurrentTimeZoneName, isLocalDate } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { NO_RECURRENCE_LABEL } from '../../config/eventLabels';
import { useAccountTime } from '../../context/TimeContext';
import type { RecurrenceForm } from '../../hooks/events/useEventForm';
import { getTimeZoneCity } from '../../services/formatting/timeZoneOptions';
import { ListRow } from '../rows/ListRow';
import { describeRecurrence } from './describeRecurrence';
import { RecurrenceSheet } from './RecurrenceSheet';

function useRecurrenceSummary({ recurrence, anchor }: RecurrenceForm): string | undefined {
  const { timeZone, formatter } = useAccountTime();
  if (recurrence === null) {
    return undefined;
  }
  const description = describeRecurrence(recurrence, anchor, formatter);
  const isInOtherZone =
    !isLocalDate(anchor.start) && getCurrentTimeZoneName(anchor.timeZone) !== getCurrentTimeZoneName(timeZone);
  return isInOtherZone ? `${description} (${getTimeZoneCity(anchor.timeZone)} time)` : description;
}

export function EventRecurrenceRow({ form }: { form: RecurrenceForm }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = useRecurrenceSummary(form);
  return (
    <>
      <ListRow
        label="Repeat"
        icon="repeat"
        value={summary === undefined ? NO_RECURRENCE_LABEL : undefined}
        detail={summary}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RecurrenceSheet form={form} summary={summary} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
