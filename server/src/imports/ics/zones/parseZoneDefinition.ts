import { isValidRecurrenceRule } from '@weeklane/domain';
import ICAL from 'ical.js';
import { z } from 'zod';
import { SECOND_MS } from '../parsing/icsTimes';

export interface ZoneDefinition {
  timeZone: ICAL.Timezone;
  /** `onsetMs` is a wall-clock time. */
  firstObservance: { onsetMs: number; previousOffsetSeconds: number };
}

const MAX_RULE_COUNT = 50;

/** ical.js expands an observance from its start, so a rule with many onsets a year, or none, would block the server. */
function isAnnualRule(rule: ICAL.Recur): boolean {
  const hasSingleValues = Object.keys(rule.parts).every(
    (name) => name === 'BYMONTHDAY' || rule.getComponent(name).length === 1,
  );
  return rule.freq === 'YEARLY' && hasSingleValues && isValidRecurrenceRule(rule.toString());
}

const observanceSchema = z.object({
  onset: z.instanceof(ICAL.Time),
  previousOffset: z.instanceof(ICAL.UtcOffset),
  offset: z.instanceof(ICAL.UtcOffset),
  rule: z.instanceof(ICAL.Recur).refine(isAnnualRule).nullable(),
  extraOnsets: z.array(z.instanceof(ICAL.Time)),
});

function parseObservance(component: ICAL.Component): z.output<typeof observanceSchema> {
  return observanceSchema.parse({
    onset: component.getFirstPropertyValue('dtstart'),
    previousOffset: component.getFirstPropertyValue('tzoffsetfrom'),
    offset: component.getFirstPropertyValue('tzoffsetto'),
    rule: component.getFirstPropertyValue('rrule'),
    extraOnsets: component.getAllProperties('rdate').map((property) => property.getFirstValue()),
  });
}

function readZoneDefinition(component: ICAL.Component): ZoneDefinition | null {
  const observances = component.getAllSubcomponents().map(parseObservance);
  const [first] = observances.toSorted((left, right) => left.onset.compare(right.onset));
  if (!first || observances.filter(({ rule }) => rule !== null).length > MAX_RULE_COUNT) {
    return null;
  }
  return {
    timeZone: new ICAL.Timezone({ component }),
    firstObservance: {
      onsetMs: first.onset.toUnixTime() * SECOND_MS,
      previousOffsetSeconds: first.previousOffset.toSeconds(),
    },
  };
}

/** Returns null when the content lines of the VTIMEZONE are malformed or would expand without bound. */
export function parseZoneDefinition(lines: string[]): ZoneDefinition | null {
  try {
    return readZoneDefinition(ICAL.Component.fromString(lines.join('\n')));
  } catch {
    // ical.js reports a malformed value with a plain Error or a TypeError.
    return null;
  }
}
