import { HOUR_MS, listDates, toEpochMs } from '@weeklane/domain';
import ICAL from 'ical.js';
import { SECOND_MS } from '../parsing/icsTimes';
import type { IanaZoneMatch, IcsZone } from './IcsZone';
import type { ZoneDefinition } from './parseZoneDefinition';
import { PRINCIPAL_TIME_ZONES } from './zoneNames';

/** Tried before other zones with the same offsets, whose rules are more likely to diverge in another year. */
const PREFERRED_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'Europe/London',
  'Europe/Berlin',
  'Europe/Athens',
  'Australia/Sydney',
];

/** No zone changes its offset at noon. */
const SAMPLE_TIME_OF_DAY_MS = 12 * HOUR_MS;

/** A zone that is known only from its VTIMEZONE, such as Outlook's "Customized Time Zone". */
export class DefinedZone implements IcsZone {
  readonly kind = 'known';
  private readonly epochMsByWallClockMs = new Map<number, number>();
  private readonly matchesByYear = new Map<number, string | undefined>();
  private readonly candidates: string[];

  constructor(
    private readonly definition: ZoneDefinition,
    accountTimeZone: string,
  ) {
    this.candidates = [accountTimeZone, ...PREFERRED_TIME_ZONES, ...PRINCIPAL_TIME_ZONES];
  }

  toEpochMs(wallClockMs: number): number {
    const epochMs = this.epochMsByWallClockMs.get(wallClockMs) ?? this.calculateEpochMs(wallClockMs);
    this.epochMsByWallClockMs.set(wallClockMs, epochMs);
    return epochMs;
  }

  matchIanaZone(wallClockMs: number): IanaZoneMatch {
    const year = new Date(wallClockMs).getUTCFullYear();
    if (!this.matchesByYear.has(year)) {
      const currentYear = new Date().getUTCFullYear();
      this.matchesByYear.set(year, this.findZoneForYears([year, currentYear]) ?? this.findZoneForYears([year]));
    }
    const exactMatch = this.matchesByYear.get(year);
    return { timeZone: exactMatch ?? this.findZoneForTimes([wallClockMs]) ?? 'UTC', isExact: exactMatch !== undefined };
  }

  private calculateEpochMs(wallClockMs: number): number {
    const wallClock = ICAL.Time.fromJSDate(new Date(wallClockMs), true);
    const { onsetMs, previousOffsetSeconds } = this.definition.firstObservance;
    // ical.js returns an offset of 0 before the first onset.
    const offsetSeconds = wallClockMs < onsetMs ? previousOffsetSeconds : this.definition.timeZone.utcOffset(wallClock);
    return wallClockMs - offsetSeconds * SECOND_MS;
  }

  private findZoneForYears(years: number[]): string | undefined {
    const dates = years.flatMap((year) => listDates({ firstDate: `${year}-01-01`, lastDate: `${year}-12-31` }));
    return this.findZoneForTimes(dates.map((date) => Date.parse(date) + SAMPLE_TIME_OF_DAY_MS));
  }

  /** Finds an IANA zone that has the definition's offset at every one of `wallClockTimes`. */
  private findZoneForTimes(wallClockTimes: number[]): string | undefined {
    const samples = wallClockTimes.map((wallClockMs) => ({ wallClockMs, epochMs: this.toEpochMs(wallClockMs) }));
    return this.candidates.find((timeZone) =>
      samples.every(({ wallClockMs, epochMs }) => toEpochMs(wallClockMs, timeZone) === epochMs),
    );
  }
}
