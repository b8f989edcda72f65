import type { EventRecurrence } from '../eventSchemas';
import type { RecurrenceAnchor } from './recurrenceEnd';
import { buildRecurrenceRule, readRecurrenceOptions, type RecurrenceOptions } from './recurrenceOptions';

interface RecurrenceDraftInput {
  savedRecurrence: EventRecurrence | null;
  /** The start that `savedRecurrence` gives the occurrence that is being edited. */
  savedStart: string;
  start: string;
  /** Undefined until the picker is used; null turns the recurrence off. */
  pickedOptions: RecurrenceOptions | null | undefined;
  /** Becomes the zone of a new series. */
  accountTimeZone: string;
}

export interface RecurrenceDraft {
  recurrence: EventRecurrence | null;
  /** Null for a single event, and for a recurrence that the picker cannot express. */
  options: RecurrenceOptions | null;
  anchor: RecurrenceAnchor;
  /** False when the rule has only followed a new start. */
  isEdited: boolean;
  /** True when the picker cannot express the saved recurrence. */
  hasCustomRule: boolean;
}

export function findRecurrenceOptions(recurrence: EventRecurrence | null, start: string): RecurrenceOptions | null {
  return recurrence?.rule ? readRecurrenceOptions(recurrence.rule, { start, timeZone: recurrence.timeZone }) : null;
}

/** Adapts the rule to an occurrence that moves from `previousStart` to `start`, if the picker can express it. */
export function moveRecurrence(recurrence: EventRecurrence, previousStart: string, start: string): EventRecurrence {
  const options = findRecurrenceOptions(recurrence, previousStart);
  if (!options || start === previousStart) {
    return recurrence;
  }
  return { ...recurrence, rule: buildRecurrenceRule(options, { start, timeZone: recurrence.timeZone }) };
}

/** Returns the recurrence that an event form currently stands for. */
export function resolveRecurrenceDraft(input: RecurrenceDraftInput): RecurrenceDraft {
  const { savedRecurrence, savedStart, start, pickedOptions } = input;
  const timeZone = savedRecurrence?.timeZone ?? input.accountTimeZone;
  const anchor = { start, timeZone };
  const savedOptions = findRecurrenceOptions(savedRecurrence, savedStart);
  const savedDraft = {
    recurrence: savedRecurrence && moveRecurrence(savedRecurrence, savedStart, start),
    options: savedOptions,
    anchor,
    isEdited: false,
    hasCustomRule: savedRecurrence !== null && savedOptions === null,
  };
  if (pickedOptions === undefined) {
    return savedDraft;
  }
  if (pickedOptions === null) {
    return { ...savedDraft, recurrence: null, options: null, isEdited: savedRecurrence !== null };
  }
  const rule = buildRecurrenceRule(pickedOptions, anchor);
  return {
    ...savedDraft,
    recurrence: { rule, timeZone, extraStarts: savedRecurrence?.extraStarts ?? [] },
    options: pickedOptions,
    isEdited: savedOptions === null || rule !== buildRecurrenceRule(savedOptions, anchor),
  };
}
