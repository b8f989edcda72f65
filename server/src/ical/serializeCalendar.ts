import ICAL from 'ical.js';

/** A property in jCal (RFC 7265), the JSON form of iCalendar that ical.js reads and writes. */
export type JcalProperty = [name: string, parameters: Record<string, string>, type: string, ...values: unknown[]];

export type JcalComponent = [name: string, properties: JcalProperty[], subcomponents: JcalComponent[]];

const CALENDAR_PROPERTIES: JcalProperty[] = [
  ['version', {}, 'text', '2.0'],
  ['prodid', {}, 'text', '-//Weeklane//Weeklane//EN'],
  ['calscale', {}, 'text', 'GREGORIAN'],
  ['method', {}, 'text', 'PUBLISH'],
];

/** Every control character except line feed and tab, which are the two that a TEXT value can hold. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\P{Cc}\n\t]/gu;

// RFC 5545 allows 75 octets a line, and ical.js does not count the space that starts a continuation line.
ICAL.foldLength = 74;

/** ical.js escapes line feeds but not carriage returns, which some clients would read as the end of the property. */
export function buildTextProperty(name: string, text: string): JcalProperty {
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n').replace(FORBIDDEN_CHARACTER_PATTERN, '')];
}

export function buildInstantProperty(name: string, instant: string): JcalProperty {
  return [name, {}, 'date-time', instant.replace(/\.\d+Z$/, 'Z')];
}

export function serializeCalendar(properties: JcalProperty[], components: JcalComponent[]): string {
  return ICAL.stringify(['vcalendar', [...CALENDAR_PROPERTIES, ...properties], components]);
}
