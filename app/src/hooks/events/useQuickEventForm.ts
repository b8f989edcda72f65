import {
  buildQuickEventTimes,
  getDefaultEventStart,
  getEntryLengthLimit,
  MAX_EVENT_TITLE_LENGTH,
  NEW_EVENT_DEFAULTS,
  parseEventEntry,
  type EventFields,
  type LocalDate,
  type LocalDateTime,
  type ParsedEventEntry,
  type QuickEventDuration,
} from '@weeklane/domain';
import { useState } from 'react';
import { useDraft } from '../data/useDraft';
import { useEntryContext } from '../quickEntry/useEntryContext';
import { useEventValidation, type EventValidation } from './useEventValidation';

interface QuickEventForm extends EventValidation {
  entry: ParsedEventEntry;
  start: LocalDateTime;
  duration: QuickEventDuration;
  fields: EventFields;
  lengthLimit: number;
  setDate: (value: Pick<LocalDateTime, 'date'>) => void;
  setTime: (value: Pick<LocalDateTime, 'minuteOfDay'>) => void;
  setDuration: (duration: QuickEventDuration) => void;
  /** Turns everything that was parsed back into plain text. */
  ignoreEntry: () => void;
  clearDraft: () => void;
}

const DEFAULT_DURATION: QuickEventDuration = 60;

export function useQuickEventTitle(): [title: string, setTitle: (title: string) => void] {
  return useDraft('quickEventTitle');
}

/** For each of the date, the time and the duration, a picked value wins over a parsed one, and that over the default. */
export function useQuickEventForm(initialDate: LocalDate): QuickEventForm {
  const [text, setText] = useQuickEventTitle();
  const { context, ignoreSpans } = useEntryContext(text);
  const { now, timeZone } = context;
  const [defaultStart] = useState(() => getDefaultEventStart(initialDate, now, timeZone));
  const [pickedDate, setPickedDate] = useState<LocalDate>();
  const [pickedMinuteOfDay, setPickedMinuteOfDay] = useState<number>();
  const [pickedDuration, setPickedDuration] = useState<QuickEventDuration>();

  const entry = parseEventEntry(text, context);
  const start = {
    date: pickedDate ?? entry.date ?? defaultStart.date,
    minuteOfDay: pickedMinuteOfDay ?? entry.minuteOfDay ?? defaultStart.minuteOfDay,
  };
  const duration = pickedDuration ?? entry.duration ?? DEFAULT_DURATION;
  const fields = { ...NEW_EVENT_DEFAULTS, title: entry.title, ...buildQuickEventTimes(start, duration, timeZone) };
  const validation = useEventValidation(fields);

  return {
    ...validation,
    entry,
    start,
    duration,
    fields,
    lengthLimit: getEntryLengthLimit(text, entry.title, MAX_EVENT_TITLE_LENGTH),
    setDate: ({ date }) => setPickedDate(date),
    setTime: ({ minuteOfDay }) => setPickedMinuteOfDay(minuteOfDay),
    setDuration: setPickedDuration,
    ignoreEntry: () => ignoreSpans(entry.spans),
    clearDraft: () => setText(''),
  };
}
