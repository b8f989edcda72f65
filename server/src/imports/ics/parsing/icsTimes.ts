import { DAY_MS, DAYS_PER_WEEK, HOUR_MS, instantSchema, toUtcDate, type LocalDate } from '@weeklane/domain';
import type ICAL from 'ical.js';
import { UTC_ZONE, type IcsZone } from '../zones/IcsZone';

/** A DATE or DATE-TIME value. */
export interface IcsTime {
  /** A timestamp whose UTC fields equal the written date and time. */
  wallClockMs: number;
  isDate: boolean;
  zone: IcsZone;
}

export const SECOND_MS = 1000;

/** Zones from UTC-10 to UTC+13 have their midnight from 13 hours before to 10 hours after midnight in UTC. */
const MAX_EASTERN_OFFSET_MS = 13 * HOUR_MS;

/** ical.js appends "T::" to a date that lacks VALUE=DATE. */
const JCAL_TIME_PATTERN = /^(?<date>[\d-]{10})(?:T::|T(?<time>\d\d:\d\d):(?<seconds>\d\d)?(?<utcSuffix>Z)?)?$/;

/** Throws for a date that does not exist, which ICAL.Time would move into the next month. */
export function parseIcsTime(jcalValue: unknown, zone: IcsZone): IcsTime {
  const { date, time, seconds = '00', utcSuffix } = JCAL_TIME_PATTERN.exec(String(jcalValue))?.groups ?? {};
  const wallClock = instantSchema.parse(`${date}T${time ?? '00:00'}:${seconds}Z`);
  return { wallClockMs: Date.parse(wallClock), isDate: time === undefined, zone: utcSuffix ? UTC_ZONE : zone };
}

export function getEpochMs({ wallClockMs, zone }: IcsTime): number {
  return zone.toEpochMs(wallClockMs);
}

export function getInstant(time: IcsTime): string {
  return new Date(getEpochMs(time)).toISOString();
}

/** Reads a value of an all-day event. Exchange writes some as the UTC time of midnight in a zone that it omits. */
export function getAllDayDate({ wallClockMs, zone }: IcsTime): LocalDate {
  return toUtcDate(zone === UTC_ZONE ? wallClockMs + MAX_EASTERN_OFFSET_MS : wallClockMs);
}

/** As in RFC 5545, weeks and days follow the wall clock, and smaller units are exact. */
export function addDuration(time: IcsTime, duration: ICAL.Duration): IcsTime {
  const daysMs = (duration.isNegative ? -1 : 1) * (duration.weeks * DAYS_PER_WEEK + duration.days) * DAY_MS;
  const exactMs = duration.toSeconds() * SECOND_MS - daysMs;
  const laterDay = { ...time, wallClockMs: time.wallClockMs + daysMs };
  if (time.isDate || exactMs === 0) {
    return { ...laterDay, wallClockMs: laterDay.wallClockMs + exactMs };
  }
  return { wallClockMs: getEpochMs(laterDay) + exactMs, isDate: false, zone: UTC_ZONE };
}
