import { assertRowLimit, type eventArgsSchemas } from '@weeklane/domain';
import { sql } from 'kysely';
import type { MutationLoaders } from '../sync/MutationLoaders';
import { isRestorable } from '../sync/restorePeriod';
import type { SyncTransaction } from '../sync/SyncTransaction';

async function loadEvent(
  transaction: SyncTransaction,
  actorId: string,
  { eventId, requiredEventId = eventId }: { eventId: string; requiredEventId?: string },
): Promise<void> {
  await transaction.lockUsers([actorId]);
  await transaction.loadRows({ events: sql`id in (${eventId}, ${requiredEventId})` });
}

export async function countEvents({ database }: SyncTransaction, ownerId: string): Promise<number> {
  const { eventCount } = await database
    .selectFrom('events')
    .select(database.fn.countAll<number>().as('eventCount'))
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return eventCount;
}

export const eventLoaders: MutationLoaders<keyof typeof eventArgsSchemas> = {
  updateEvent: loadEvent,
  updateEventOccurrence: loadEvent,
  deleteEvent: loadEvent,

  async createEvent(transaction, actorId) {
    await transaction.lockUsers([actorId]);
    assertRowLimit('eventsPerUser', (await countEvents(transaction, actorId)) + 1);
  },

  async restoreEvent(transaction, actorId, args) {
    await loadEvent(transaction, actorId, args);
    await transaction.loadDeletedRows({ events: sql`id = ${args.eventId} and ${isRestorable}` });
    if (transaction.deletedRows.length > 0) {
      assertRowLimit('eventsPerUser', (await countEvents(transaction, actorId)) + 1);
    }
  },
};
