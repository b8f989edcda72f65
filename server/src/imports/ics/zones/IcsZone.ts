import { toEpochMs } from '@weeklane/domain';

export interface IanaZoneMatch {
  timeZone: string;
  /** False when `timeZone` has a different offset on some days. */
  isExact: boolean;
}

/** The zone of a DATE-TIME value. */
export interface IcsZone {
  /** A floating value has no TZID. It and a value with an unknown TZID are read in the account's zone. */
  kind: 'known' | 'floating' | 'unknown';
  toEpochMs: (wallClockMs: number) => number;
  /** Returns the zone to store with a series that starts at `wallClockMs`. */
  matchIanaZone: (wallClockMs: number) => IanaZoneMatch;
}

export function createIanaZone(timeZone: string, kind: IcsZone['kind'] = 'known'): IcsZone {
  return {
    kind,
    toEpochMs: (wallClockMs) => toEpochMs(wallClockMs, timeZone),
    matchIanaZone: () => ({ timeZone, isExact: true }),
  };
}

/** The zone of a value that ends in Z. */
export const UTC_ZONE = createIanaZone('UTC');
