import { deriveId } from '@weeklane/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';
import { parseEventUid } from '../../ical/eventUids';
import { getAllDayDate, getInstant } from './parsing/icsTimes';
import type { IcsEvent } from './parsing/parseEvent';

export interface ImportOwner {
  id: string;
  /** The ids of this user's events that the file holds because it is the user's own export. */
  exportedEventIds: Set<string>;
}

/** Is the same in every import of one VEVENT into one account. */
export interface EventIdentity {
  eventId: string;
  /** Set for an override. */
  occurrence: { seriesId: string; originalStart: string } | null;
}

export async function loadImportOwner(database: Database, userId: string, events: IcsEvent[]): Promise<ImportOwner> {
  const eventIds = events.flatMap(({ uid }) => parseEventUid(uid) ?? []);
  const ownEvents = await database
    .selectFrom('events')
    .select('id')
    .where('ownerId', '=', userId)
    .where(sql<boolean>`id = any(${eventIds})`)
    .execute();
  return { id: userId, exportedEventIds: new Set(ownEvents.map(({ id }) => id)) };
}

export function getEventIdentity({ uid, recurrenceId, isAllDay }: IcsEvent, owner: ImportOwner): EventIdentity {
  const exportedId = parseEventUid(uid);
  const masterId = exportedId && owner.exportedEventIds.has(exportedId) ? exportedId : deriveId(owner.id, uid);
  if (recurrenceId === null) {
    return { eventId: masterId, occurrence: null };
  }
  const originalStart = isAllDay || recurrenceId.isDate ? getAllDayDate(recurrenceId) : getInstant(recurrenceId);
  return { eventId: deriveId(masterId, originalStart), occurrence: { seriesId: masterId, originalStart } };
}
