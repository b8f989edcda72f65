import {
  findEventOccurrence,
  getSeriesPosition,
  isEventSeries,
  type CalendarEvent,
  type EventOccurrence,
  type SeriesPosition,
} from '@weeklane/domain';
import { useState } from 'react';
import { useData } from '../data/useData';

export interface EditedOccurrence {
  event: CalendarEvent;
  occurrence: EventOccurrence;
  /** Null for a single event. */
  position: SeriesPosition | null;
}

interface LastKnownOccurrence {
  /** Undefined when the occurrence has not been on the device since the component mounted. */
  target: EditedOccurrence | undefined;
  isDeleted: boolean;
}

function findTarget(event: CalendarEvent, originalStart: string | null | undefined): EditedOccurrence | undefined {
  const occurrence = findEventOccurrence(event, originalStart);
  if (!occurrence) {
    return undefined;
  }
  const position = isEventSeries(event) ? getSeriesPosition(event, occurrence.originalStart ?? event.start) : null;
  return { event, occurrence, position };
}

/** Keeps the occurrence after its deletion, so that an open editor can still save the user's changes. */
export function useLastKnownOccurrence(eventId: string, originalStart?: string | null): LastKnownOccurrence {
  const event = useData((data) => data.events.get(eventId));
  const [lastTarget, setLastTarget] = useState(() => event && findTarget(event, originalStart));
  // Unlike `originalStart`, the key stays valid when another device changes the time of the series.
  const currentTarget = event && findTarget(event, lastTarget?.position?.occurrenceKey ?? originalStart);
  if (currentTarget && currentTarget.event !== lastTarget?.event) {
    setLastTarget(currentTarget);
  }
  return { target: currentTarget ?? lastTarget, isDeleted: currentTarget === undefined };
}
