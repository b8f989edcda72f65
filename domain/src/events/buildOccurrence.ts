import type { EventOccurrence } from './eventOccurrences';
import type { CalendarEvent } from './eventSchemas';
import type { EventTimes } from './eventTimes';

/** Names each field, because an interpreter reads objects faster when they all have one hidden class. */
export function buildOccurrence(
  event: CalendarEvent,
  { start, end, allDay }: EventTimes,
  key: string,
  originalStart: string | null,
): EventOccurrence {
  return {
    key,
    originalStart,
    start,
    end,
    allDay,
    id: event.id,
    ownerId: event.ownerId,
    title: event.title,
    notes: event.notes,
    reminderMin: event.reminderMin,
    color: event.color,
    taskId: event.taskId,
    recurrence: event.recurrence,
    exceptions: event.exceptions,
    updatedAt: event.updatedAt,
  };
}
