import { randomUUID } from 'node:crypto';
import type { eventArgsSchemas } from '@weeklane/domain';
import type { GeneratorContext, MutationGenerators } from './MutationGenerators';

const MORNING = { start: '2027-01-12T08:00:00.000Z', end: '2027-01-12T09:00:00.000Z', allDay: false };
const TWO_DAYS = { start: '2027-02-28', end: '2027-03-01', allDay: true };
const RECURRENCES = [
  null,
  { rule: 'FREQ=DAILY', timeZone: 'Europe/Berlin', extraStarts: [] },
  { rule: 'FREQ=WEEKLY;COUNT=20;BYDAY=MO,TU', timeZone: 'America/New_York', extraStarts: ['2027-03-03'] },
];
const OCCURRENCE_KEYS = ['2027-03-01', '2027-03-02'];

function pickEvent({ data, pickOne }: GeneratorContext): { eventId: string } | undefined {
  const event = pickOne(data.events.listAll());
  return event && { eventId: event.id };
}

export const eventGenerators: MutationGenerators<keyof typeof eventArgsSchemas> = {
  createEvent: ({ text, pickOne }) => ({
    eventId: randomUUID(),
    title: text,
    color: 'green',
    ...MORNING,
    recurrence: pickOne(RECURRENCES),
  }),
  updateEvent: (context) => {
    const { text, pickOne } = context;
    const event = pickEvent(context);
    const changes = pickOne([
      { title: text },
      { notes: text },
      MORNING,
      TWO_DAYS,
      { recurrence: pickOne(RECURRENCES) },
    ]);
    return event && { ...event, ...changes };
  },
  updateEventOccurrence: (context) => {
    const { text, pickOne } = context;
    const event = pickEvent(context);
    const occurrenceKey = pickOne(OCCURRENCE_KEYS);
    const changes = pickOne([
      { title: text },
      { inheritedFields: ['title' as const] },
      { isCancelled: pickOne([true, false]) },
      MORNING,
      TWO_DAYS,
    ]);
    return event && occurrenceKey ? { ...event, occurrenceKey, ...changes } : undefined;
  },
  deleteEvent: pickEvent,
  restoreEvent: ({ earlierMutations, pickOne }) =>
    pickOne(earlierMutations.filter((mutation) => mutation.type === 'deleteEvent'))?.args,
};
