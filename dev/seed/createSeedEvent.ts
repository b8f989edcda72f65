import { randomUUID } from 'node:crypto';
import { addMinutesToInstant } from '@weeklane/domain';
import type { Seeder } from './Seeder';
import type { SeedEvent } from './seedTypes';
import type { LoginName } from './testLogins';

/** With a `taskId` the event is a time block. */
export async function createSeedEvent(
  seeder: Seeder,
  owner: LoginName,
  event: SeedEvent,
  taskId?: string,
): Promise<void> {
  const { start, durationMinutes, recurrenceRule, ...fields } = event;
  const date = seeder.getDate(start);
  const instant = seeder.getInstant(start);
  const times =
    durationMinutes === null
      ? { allDay: true, start: date, end: date }
      : { allDay: false, start: instant, end: addMinutesToInstant(instant, durationMinutes) };
  const recurrence = recurrenceRule ? { rule: recurrenceRule, timeZone: seeder.timeZone, extraStarts: [] } : null;
  await seeder.pushMutation(owner, {
    type: 'createEvent',
    args: { eventId: randomUUID(), ...fields, ...times, recurrence, taskId },
  });
}
