import type { LocalDate } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAccountTime } from '../../context/TimeContext';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { Skeleton } from '../feedback/Skeleton';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

/** In a shorter window the text of the EmptyState would be off screen under the month. */
const MIN_WINDOW_HEIGHT_FOR_CARD = 780;

function getEmptyText(date: LocalDate, today: LocalDate): { title: string; message: string } {
  if (date === today) {
    return { title: 'Nothing today', message: 'Events and tasks due today show up here.' };
  }
  return date > today
    ? { title: 'Nothing planned', message: 'This day is still free.' }
    : { title: 'Nothing on this day', message: 'There were no events, and no tasks were due.' };
}

export function EmptyDay({ date, onAddEvent }: { date: LocalDate; onAddEvent: () => void }): ReactElement {
  const { today } = useAccountTime();
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);
  const windowHeight = useWindowDimensions().height;
  const { title, message } = getEmptyText(date, today);

  if (!hasCompleteCopy) {
    return <Skeleton />;
  }
  if (windowHeight < MIN_WINDOW_HEIGHT_FOR_CARD) {
    return (
      <RowGroup>
        <ListRow icon="calendar-plus" label={title} detail="Add event" onPress={onAddEvent} />
      </RowGroup>
    );
  }
  return (
    <EmptyState icon="calendar-check-outline" title={title} message={message}>
      <Button label="Add event" icon="plus" variant="secondary" isCompact onPress={onAddEvent} />
    </EmptyState>
  );
}
