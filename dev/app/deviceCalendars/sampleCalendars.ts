import type { DeviceCalendar, SystemEvent } from '@weeklane/app/src/services/deviceCalendars/DeviceCalendarService';
import {
  addDaysToDate,
  MINUTES_PER_HOUR,
  toInstant,
  toInstantRange,
  type InstantRange,
  type LocalDate,
} from '@weeklane/domain';
import { buildSystemEvent } from './buildSystemEvent';

export const SAMPLE_CALENDARS: DeviceCalendar[] = [
  { id: 'personal', name: 'Personal', accountName: 'iCloud', hexColor: '#CC73E1' },
  { id: 'family', name: 'Family', accountName: 'iCloud', hexColor: '#FF9500' },
  { id: 'work', name: 'Work', accountName: 'mira@studio.example', hexColor: '#1BADF8' },
  { id: 'birthdays', name: 'Birthdays', accountName: 'Other', hexColor: '#FF2968' },
];

const WEEKLY_DAY_OFFSETS = [-12, -5, 2, 9, 16, 23];

/** Returns events of SAMPLE_CALENDARS around `today`. All-day events are in UTC, as on Android. */
export function listSampleEvents(today: LocalDate, timeZone: string): SystemEvent[] {
  function buildHourRange(dayOffset: number, startHour: number): InstantRange {
    const date = addDaysToDate(today, dayOffset);
    return {
      start: toInstant({ date, minuteOfDay: startHour * MINUTES_PER_HOUR }, timeZone),
      end: toInstant({ date, minuteOfDay: (startHour + 1) * MINUTES_PER_HOUR }, timeZone),
    };
  }

  return [
    buildSystemEvent({
      ...buildHourRange(0, 11),
      calendarId: 'work',
      title: 'Sprint review',
      location: 'Room 2, second floor',
      notes: 'Demo of the new checkout, then questions.\nJoin at https://meet.example/sprint-review',
    }),
    buildSystemEvent({
      ...toInstantRange({ firstDate: today, lastDate: today }, 'UTC'),
      calendarId: 'birthdays',
      title: 'Noor’s birthday',
      allDay: true,
    }),
    buildSystemEvent({ ...buildHourRange(1, 18), calendarId: 'family', title: 'Parents’ evening' }),
    ...WEEKLY_DAY_OFFSETS.map((dayOffset) =>
      buildSystemEvent({ ...buildHourRange(dayOffset, 7), id: 'swimming', calendarId: 'personal', title: 'Swimming' }),
    ),
  ];
}
