import {
  buildQuickEventTimes,
  getDefaultEventStart,
  NEW_EVENT_DEFAULTS,
  type EventFields,
  type LocalDate,
  type LocalDateTime,
  type QuickEventDuration,
} from '@weeklane/domain';
import { useState } from 'react';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useDraft } from '../data/useDraft';
import { useEventValidation, type EventValidation } from './useEventValidation';

interface QuickEventForm extends EventValidation {
  start: LocalDateTime;
  duration: QuickEventDuration;
  fields: EventFields;
  setStart: (start: LocalDateTime) => void;
  setDuration: (duration: QuickEventDuration) => void;
  clearDraft: () => void;
}

const DEFAULT_DURATION: QuickEventDuration = 60;

export function useQuickEventTitle(): [title: string, setTitle: (title: string) => void] {
  return useDraft('quickEventTitle');
}

export function useQuickEventForm(initialDate: LocalDate): QuickEventForm {
  const { timeZone } = useAccountTime();
  const now = useNow();
  const [title, setTitle] = useQuickEventTitle();
  const [start, setStart] = useState(() => getDefaultEventStart(initialDate, now, timeZone));
  const [duration, setDuration] = useState(DEFAULT_DURATION);
  const fields = { ...NEW_EVENT_DEFAULTS, title, ...buildQuickEventTimes(start, duration, timeZone) };
  const validation = useEventValidation(fields);

  return { ...validation, start, duration, fields, setStart, setDuration, clearDraft: () => setTitle('') };
}
