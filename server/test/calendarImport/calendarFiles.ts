import type { TestUser } from '@weeklane/dev/testing/TestUser';
import {
  compareStrings,
  importResultSchema,
  listEventOccurrences,
  type EventOccurrence,
  type ImportResult,
} from '@weeklane/domain';

const YEAR_2027 = { start: '2027-01-01T00:00:00.000Z', end: '2028-01-01T00:00:00.000Z' };

const DEFAULT_EVENT_LINES = ['UID:event-1', 'SUMMARY:Stand-up', 'DTSTART:20270301T090000Z'];

function getPropertyName(line: string): string {
  return line.replace(/[;:].*/s, '');
}

/** Adds each of DEFAULT_EVENT_LINES whose property `lines` does not set. */
export function buildEvent(...lines: string[]): string {
  const propertyNames = lines.map(getPropertyName);
  const defaultLines = DEFAULT_EVENT_LINES.filter((line) => !propertyNames.includes(getPropertyName(line)));
  return ['BEGIN:VEVENT', ...defaultLines, ...lines, 'END:VEVENT'].join('\r\n');
}

export function buildCalendar(...sections: string[]): string {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...sections, 'END:VCALENDAR', ''].join('\r\n');
}

export async function importFile(user: TestUser, content: string | Uint8Array): Promise<ImportResult> {
  const response = await user.uploadFile('/imports/ics', content);
  return importResultSchema.parse(response.data);
}

export function importCalendar(user: TestUser, ...sections: string[]): Promise<ImportResult> {
  return importFile(user, buildCalendar(...sections));
}

/** Lists what a new device shows for 2027, in order of start. */
export async function listOccurrences(user: TestUser): Promise<EventOccurrence[]> {
  const events = (await user.downloadData()).events.listAll();
  return listEventOccurrences(events, YEAR_2027, 'UTC').sort((left, right) => compareStrings(left.start, right.start));
}

export async function listStarts(user: TestUser): Promise<string[]> {
  return (await listOccurrences(user)).map(({ start }) => start);
}
