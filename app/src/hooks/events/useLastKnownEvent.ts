import type { CalendarEvent } from '@weeklane/domain';
import { useState } from 'react';
import { useData } from '../data/useData';

interface LastKnownEvent {
  /** Undefined when the event has not been on the device since the component mounted. */
  event: CalendarEvent | undefined;
  isDeleted: boolean;
}

/** Keeps the event after its deletion, so that an open editor can still save the user's changes. */
export function useLastKnownEvent(eventId: string): LastKnownEvent {
  const currentEvent = useData((data) => data.events.get(eventId));
  const [lastEvent, setLastEvent] = useState(currentEvent);
  if (currentEvent && currentEvent !== lastEvent) {
    setLastEvent(currentEvent);
  }
  return { event: currentEvent ?? lastEvent, isDeleted: currentEvent === undefined };
}
