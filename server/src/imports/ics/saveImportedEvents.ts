import { sql } from 'kysely';
import { countEvents } from '../../events/eventLoaders';
import type { SyncTransaction } from '../../sync/SyncTransaction';
import { writeRows } from '../../sync/writeRows';
import { assertEventCount } from './assertEventCount';
import { buildImportWrites } from './buildImportWrites';
import type { ImportedCalendar } from './conversion/convertEvents';
import type { ImportWarnings } from './ImportWarnings';

async function loadAffectedEvents(
  transaction: SyncTransaction,
  ownerId: string,
  { events, cancelledEvents, overrideIds }: ImportedCalendar,
): Promise<void> {
  const eventIds = [...events, ...cancelledEvents].flatMap(({ eventId, occurrence }) =>
    occurrence ? [eventId, occurrence.seriesId] : [eventId],
  );
  const conditions = { events: sql`"ownerId" = ${ownerId} and id = any(${[...eventIds, ...overrideIds]})` };
  await transaction.loadRows(conditions);
  await transaction.loadDeletedRows(conditions);
}

/** Returns the ids that had a tombstone. It outlives an erased event, and would reject an insert with the same id. */
async function deleteTombstones(
  { database }: SyncTransaction,
  ownerId: string,
  eventIds: string[],
): Promise<Set<string>> {
  const tombstones = await database
    .deleteFrom('tombstones')
    .where('scopeId', '=', ownerId)
    .where('collection', '=', 'events')
    .where(sql<boolean>`id = any(${eventIds})`)
    .returning('id')
    .execute();
  return new Set(tombstones.map(({ id }) => id));
}

/** Restores and reports an event that the user deleted, because an export must also work as a backup. */
export async function saveImportedEvents(
  transaction: SyncTransaction,
  ownerId: string,
  calendar: ImportedCalendar,
  warnings: ImportWarnings,
): Promise<void> {
  await transaction.lockUsers([ownerId]);
  await loadAffectedEvents(transaction, ownerId, calendar);
  const writes = buildImportWrites(transaction, calendar);
  const addedIds = writes
    .filter(({ operation }) => operation === 'insert' || operation === 'restore')
    .map(({ row }) => row.id);
  assertEventCount((await countEvents(transaction, ownerId)) + addedIds.length);

  const restoredIds = await deleteTombstones(transaction, ownerId, addedIds);
  for (const { row } of calendar.events.filter(({ eventId }) => restoredIds.has(eventId))) {
    warnings.addEventWarning('restored', row.title);
  }
  writeRows(transaction, writes);
}
