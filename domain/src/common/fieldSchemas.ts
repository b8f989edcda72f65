import { z } from 'zod';
import { isValidTimeZone } from '../time/timeZones';
import { countCharacters } from './text';

export const COLOR_KEYS = ['green', 'teal', 'blue', 'violet', 'pink', 'orange', 'yellow', 'gray'] as const;
export type ColorKey = (typeof COLOR_KEYS)[number];

const MIN_YEAR = 1600;
const MAX_YEAR = 2999;
const YEAR_RANGE_MESSAGE = `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`;
const MAX_TIME_ZONE_LENGTH = 64;

/** With the `u` flag the surrogate range matches only unpaired surrogates. PostgreSQL stores neither them nor NUL. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

function isYearInRange(isoText: string): boolean {
  const year = Number.parseInt(isoText, 10);
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => text.length <= maxLength || countCharacters(text) <= maxLength, {
      error: `Expected at most ${maxLength} characters`,
    })
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), { error: 'Expected no NUL or unpaired surrogate' })
    .meta({ maxLength });
}

/** Trims the text and rejects it if nothing remains. */
export function createRequiredTextSchema(maxLength: number): z.ZodType<string, string> {
  return z.string().trim().min(1).meta({ maxLength }).pipe(createTextSchema(maxLength));
}

export const idSchema = z.uuid().toLowerCase();

export const colorSchema = z.enum(COLOR_KEYS);

/** Normalizes to UTC with milliseconds, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => new Date(instant).toISOString())
  .refine(isYearInRange, { error: YEAR_RANGE_MESSAGE });

export const localDateSchema = z.iso.date().refine(isYearInRange, { error: YEAR_RANGE_MESSAGE });

export const timeZoneSchema = z
  .string()
  .max(MAX_TIME_ZONE_LENGTH, { abort: true })
  .refine(isValidTimeZone, { error: 'Expected an IANA time zone' });
