import { randomUUID } from 'node:crypto';
import type { eventArgsSchemas } from '@weeklane/domain';
import type { GeneratorContext, MutationGenerators } from './MutationGenerators';

const MORNING = { start: '2027-01-12T08:00:00.000Z', end: '2027-01-12T09:00:00.000Z', allDay: false };
const TWO_DAYS = { start: '2027-02-28', end: '2027-03-01', allDay: true };

function pickEvent({ data, pickOne }: GeneratorContext): { eventId: string } | undefined {
  const event = pickOne(data.events.listAll());
  return event && { eventId: event.id };
}

export const eventGenerators: MutationGenerators<keyof typeof eventArgsSchemas> = {
  createEvent: ({ text }) => ({ eventId: randomUUID(), title: text, color: 'green', ...MORNING }),
  updateEvent: (context) => {
    const event = pickEvent(context);
    return (
      event && { ...event, ...context.pickOne([{ title: context.text }, { notes: context.text }, MORNING, TWO_DAYS]) }
    );
  },
  deleteEvent: pickEvent,
  restoreEvent: ({ earlierMutations, pickOne }) =>
    pickOne(earlierMutations.filter((mutation) => mutation.type === 'deleteEvent'))?.args,
};
