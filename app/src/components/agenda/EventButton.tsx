import { useNavigation } from '@react-navigation/native';
import {
  findLinkedTask,
  isRecurringItem,
  type AgendaDeviceEventItem,
  type AgendaEventItem,
  type DeviceEvent,
} from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { useOpenEventEditor } from '../../hooks/calendar/useOpenEventEditor';
import { useData } from '../../hooks/data/useData';
import { DeviceEventSheet } from '../deviceCalendars/DeviceEventSheet';
import { OccurrenceButton, type OccurrenceContentProps } from './OccurrenceButton';

function DeviceEventButton(props: OccurrenceContentProps<AgendaDeviceEventItem>): ReactElement {
  const { occurrence } = props.item;
  // Holds the event instead of a flag, because FlashList may reuse this row for another event while the sheet is open.
  const [openEvent, setOpenEvent] = useState<DeviceEvent | null>(null);
  return (
    <>
      <OccurrenceButton
        {...props}
        source={{ icon: 'cellphone', label: occurrence.calendarName }}
        accessibilityHint="From this phone’s calendar. Shows its details."
        onPress={() => setOpenEvent(occurrence)}
      />
      {openEvent && <DeviceEventSheet event={openEvent} onClose={() => setOpenEvent(null)} />}
    </>
  );
}

function AccountEventButton(props: OccurrenceContentProps<AgendaEventItem>): ReactElement {
  const navigation = useNavigation();
  const openEventEditor = useOpenEventEditor();
  const linkedTask = useData((data) => findLinkedTask(data, props.item.occurrence.taskId));
  if (linkedTask === null) {
    return (
      <OccurrenceButton
        {...props}
        accessibilityHint={isRecurringItem(props.item) ? 'Repeating event' : undefined}
        onPress={() => openEventEditor(props.item.occurrence)}
      />
    );
  }
  const { task, board } = linkedTask;
  return (
    <OccurrenceButton
      {...props}
      source={{ icon: 'view-column-outline', label: `Time block · ${board.name}` }}
      accessibilityHint="Opens the task"
      onPress={() => navigation.navigate('TaskDetail', { boardId: board.id, taskId: task.id })}
    />
  );
}

/** The content of an event's card. An event opens its editor, a time block its task, and a device event its details. */
export function EventButton({ item, ...content }: OccurrenceContentProps): ReactElement {
  return item.kind === 'deviceEvent' ? (
    <DeviceEventButton item={item} {...content} />
  ) : (
    <AccountEventButton item={item} {...content} />
  );
}
