import { countDaysBetween, type LocalDate } from '../time/localDates';
import { toLocalDateTime } from '../time/timeZones';
import { getEventDateRange, type EventTimes } from './eventTimes';

/** The part of an event that falls on one day. */
export interface EventDaySpan {
  /** Null when the event is all-day or started on an earlier day. */
  startMinute: number | null;
  /** Null when the event is all-day or continues on the next day. */
  endMinute: number | null;
  /** 1 on the event's first day. */
  dayNumber: number;
  dayCount: number;
}

/** `date` must be one of the days on which the event shows. */
export function getEventDaySpan(times: EventTimes, date: LocalDate, timeZone: string): EventDaySpan {
  const { firstDate, lastDate } = getEventDateRange(times, timeZone);
  const hasStartTime = !times.allDay && date === firstDate;
  const hasEndTime = !times.allDay && date === lastDate;
  return {
    startMinute: hasStartTime ? toLocalDateTime(times.start, timeZone).minuteOfDay : null,
    endMinute: hasEndTime ? toLocalDateTime(times.end, timeZone).minuteOfDay : null,
    dayNumber: countDaysBetween(firstDate, date) + 1,
    dayCount: countDaysBetween(firstDate, lastDate) + 1,
  };
}
