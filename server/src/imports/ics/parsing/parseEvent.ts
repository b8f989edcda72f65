import ICAL from 'ical.js';
import { z } from 'zod';
import { sanitizeText } from '../../importText';
import type { ZoneResolver } from '../zones/createZoneResolver';
import { addDuration, getEpochMs, parseIcsTime, SECOND_MS, type IcsTime } from './icsTimes';

interface IcsPeriod {
  start: IcsTime;
  /** Null unless the value is a PERIOD. */
  end: IcsTime | null;
}

/** The values of one VEVENT. A missing text is empty. */
export interface IcsEvent {
  uid: string;
  sequence: number;
  isCancelled: boolean;
  summary: string;
  description: string;
  location: string;
  url: string;
  color: string;
  start: IcsTime;
  /** Exclusive. */
  end: IcsTime;
  isAllDay: boolean;
  /** How long before `start` each alarm triggers. */
  alarmOffsetsMs: number[];
  /** The value of the first RRULE. */
  rule: string | null;
  hasAdditionalRules: boolean;
  extraPeriods: IcsPeriod[];
  excludedStarts: IcsTime[];
  /** Set for an override, which replaces the occurrence of its series that has this original start. */
  recurrenceId: IcsTime | null;
  /** True for RANGE=THISANDFUTURE. */
  isRangeOverride: boolean;
}

/** A jCal property is its name, its parameters and its type, followed by its values. */
const jcalValuesSchema = z.array(z.unknown()).transform(([, , , ...values]) => values);

function readText(component: ICAL.Component, propertyName: string): string {
  const value = component.getFirstPropertyValue(propertyName);
  return typeof value === 'string' ? sanitizeText(value) : '';
}

function readKeyword(component: ICAL.Component, propertyName: string): string {
  return readText(component, propertyName).toUpperCase();
}

function parsePeriods(property: ICAL.Property, resolveZone: ZoneResolver): IcsPeriod[] {
  const zone = resolveZone(property.getFirstParameter('tzid'));
  const values = jcalValuesSchema.parse(property.toJSON());
  // ical.js turns an empty value into bare separators.
  const nonEmptyValues = values.filter((value) => !/^[-T:]*$/.test(String(value)));
  return nonEmptyValues.map((value) => {
    if (!Array.isArray(value)) {
      return { start: parseIcsTime(value, zone), end: null };
    }
    const start = parseIcsTime(value[0], zone);
    const endText = String(value[1]);
    const isDuration = ICAL.Duration.isValueString(endText);
    return {
      start,
      end: isDuration ? addDuration(start, ICAL.Duration.fromString(endText)) : parseIcsTime(endText, zone),
    };
  });
}

function readPeriods(component: ICAL.Component, propertyName: string, resolveZone: ZoneResolver): IcsPeriod[] {
  return component.getAllProperties(propertyName).flatMap((property) => parsePeriods(property, resolveZone));
}

function readTime(component: ICAL.Component, propertyName: string, resolveZone: ZoneResolver): IcsTime | null {
  return readPeriods(component, propertyName, resolveZone)[0]?.start ?? null;
}

function readEnd(component: ICAL.Component, start: IcsTime, resolveZone: ZoneResolver): IcsTime {
  const end = readTime(component, 'dtend', resolveZone);
  if (end) {
    return end;
  }
  const duration = component.getFirstPropertyValue('duration');
  return duration instanceof ICAL.Duration ? addDuration(start, duration) : start;
}

function readAlarmOffsets(component: ICAL.Component, start: IcsTime, end: IcsTime): number[] {
  // Apple Calendar writes an alarm with ACTION:NONE for an event that has none.
  const alarms = component.getAllSubcomponents('valarm').filter((alarm) => readKeyword(alarm, 'action') !== 'NONE');
  return alarms
    .flatMap((alarm) => alarm.getAllProperties('trigger'))
    .flatMap((trigger) => {
      const value = trigger.getFirstValue();
      if (value instanceof ICAL.Duration) {
        const anchor = trigger.getFirstParameter('related') === 'END' ? end : start;
        return getEpochMs(anchor) + value.toSeconds() * SECOND_MS;
      }
      return value instanceof ICAL.Time ? value.toUnixTime() * SECOND_MS : [];
    })
    .map((triggerMs) => getEpochMs(start) - triggerMs);
}

function readRules(component: ICAL.Component): string[] {
  const rules = component.getAllProperties('rrule').map((property) => property.toICALString().replace(/^.*:/, ''));
  return [...new Set(rules)].filter((rule) => rule.includes('FREQ='));
}

function readEvent(component: ICAL.Component, resolveZone: ZoneResolver): IcsEvent | null {
  const recurrenceId = readTime(component, 'recurrence-id', resolveZone);
  const start = readTime(component, 'dtstart', resolveZone) ?? recurrenceId;
  if (!start) {
    return null;
  }
  const end = readEnd(component, start, resolveZone);
  const summary = readText(component, 'summary');
  const rules = readRules(component);
  return {
    uid: readText(component, 'uid') || `${start.wallClockMs}/${summary}`,
    sequence: Number(component.getFirstPropertyValue('sequence')),
    isCancelled: readKeyword(component, 'status') === 'CANCELLED',
    summary,
    description: readText(component, 'description'),
    location: readText(component, 'location'),
    url: readText(component, 'url'),
    color: readText(component, 'color').toLowerCase(),
    start,
    end,
    isAllDay: start.isDate || readKeyword(component, 'x-microsoft-cdo-alldayevent') === 'TRUE',
    alarmOffsetsMs: readAlarmOffsets(component, start, end),
    rule: rules[0] ?? null,
    hasAdditionalRules: rules.length > 1 || component.hasProperty('exrule'),
    extraPeriods: readPeriods(component, 'rdate', resolveZone),
    excludedStarts: readPeriods(component, 'exdate', resolveZone).map((period) => period.start),
    recurrenceId,
    isRangeOverride: component.getFirstProperty('recurrence-id')?.getFirstParameter('range') === 'THISANDFUTURE',
  };
}

/** Returns null when the content lines are malformed or have no start. */
export function parseEvent(lines: string[], resolveZone: ZoneResolver): IcsEvent | null {
  try {
    return readEvent(ICAL.Component.fromString(lines.join('\n')), resolveZone);
  } catch {
    // ical.js reports a malformed value with a plain Error or a TypeError, and only when the value is read.
    return null;
  }
}
