import type { EventFields, UndoableMutations } from '@weeklane/domain';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useMutate } from '../data/useMutate';

/** Each action returns false if the device's own check rejected the mutation. */
interface EventActions {
  /** Uses one id for the lifetime of the component, so a double tap creates one event. */
  createEvent: (fields: EventFields) => boolean;
  updateEvent: (eventId: string, changedFields: Partial<EventFields>) => boolean;
  /** Stops at the first rejected mutation. Otherwise it shows `message` in a toast that offers Undo. */
  applyWithUndo: (change: UndoableMutations, message: string) => boolean;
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

  function applyWithUndo({ mutations, undoMutations }: UndoableMutations, message: string): boolean {
    if (!mutations.every(mutate)) {
      return false;
    }
    showToast({ message, action: { label: 'Undo', onPress: () => undoMutations.every(mutate) } });
    return true;
  }

  return { createEvent, updateEvent, applyWithUndo };
}
