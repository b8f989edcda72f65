import type { CalendarEvent, EventFields } from '@weeklane/domain';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useMutate } from '../data/useMutate';

/** Each action returns false if the device's own check rejected the mutation. */
interface EventActions {
  /** Uses one id for the lifetime of the component, so a double tap creates one event. */
  createEvent: (fields: EventFields) => boolean;
  updateEvent: (eventId: string, changedFields: Partial<EventFields>) => boolean;
  /** Offers Undo. */
  deleteEvent: (event: CalendarEvent) => boolean;
}

export function useEventActions(): EventActions {
  const mutate = useMutate();
  const showToast = useShowToast();
  const [newEventId] = useState(useServices().createId);

  function createEvent(fields: EventFields): boolean {
    return mutate({ type: 'createEvent', args: { eventId: newEventId, ...fields } });
  }

  function updateEvent(eventId: string, changedFields: Partial<EventFields>): boolean {
    if (Object.keys(changedFields).length === 0) {
      return true;
    }
    return mutate({ type: 'updateEvent', args: { eventId, ...changedFields } });
  }

  function deleteEvent({ id: eventId, title }: CalendarEvent): boolean {
    if (!mutate({ type: 'deleteEvent', args: { eventId } })) {
      return false;
    }
    showToast({
      message: `“${title}” deleted`,
      action: { label: 'Undo', onPress: () => mutate({ type: 'restoreEvent', args: { eventId } }) },
    });
    return true;
  }

  return { createEvent, updateEvent, deleteEvent };
}
