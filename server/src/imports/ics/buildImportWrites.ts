import { isDeepStrictEqual } from 'node:util';
import {
  assertValidEvent,
  buildNewEvent,
  findEventOccurrence,
  mergeFields,
  type CalendarEvent,
  type EventException,
  type RowWrite,
} from '@weeklane/domain';
import type { SyncTransaction } from '../../sync/SyncTransaction';
import type { ImportedCalendar, ImportedEvent } from './conversion/convertEvents';
import type { EventIdentity } from './eventIdentity';

/** Stamps only the fields that differ, so that an import does not supersede a pending mutation of another field. */
function mergeChangedFields(stored: CalendarEvent, fields: Partial<CalendarEvent>, writeTime: string): CalendarEvent {
  const storedFields: Record<string, unknown> = stored;
  const changes = Object.entries(fields).filter(([name, value]) => !isDeepStrictEqual(value, storedFields[name]));
  return changes.length === 0 ? stored : mergeFields(stored, Object.fromEntries(changes), writeTime).row;
}

function buildUpdateWrites(stored: CalendarEvent, fields: Partial<CalendarEvent>, writeTime: string): RowWrite[] {
  const row = mergeChangedFields(stored, fields, writeTime);
  return row === stored ? [] : [{ operation: 'update', collection: 'events', row }];
}

function buildUpsertWrites({ data, deletedRows, now }: SyncTransaction, events: ImportedEvent[]): RowWrite[] {
  const deletedEventsById = new Map(
    deletedRows.filter((deletedRow) => deletedRow.collection === 'events').map(({ row }) => [row.id, row]),
  );
  return events.flatMap(({ eventId, fields, row }): RowWrite[] => {
    const fileFields = { ...fields, recurrence: row.recurrence, exceptions: row.exceptions };
    const liveEvent = data.events.get(eventId);
    const deletedEvent = deletedEventsById.get(eventId);
    if (liveEvent) {
      return buildUpdateWrites(liveEvent, fileFields, now);
    }
    if (deletedEvent) {
      return [{ operation: 'restore', collection: 'events', row: mergeChangedFields(deletedEvent, fileFields, now) }];
    }
    return [{ operation: 'insert', collection: 'events', row: { ...row, updatedAt: now } }];
  });
}

/** True for an override whose series is not in the file, but is stored and produces its occurrence. */
function hasStoredSeries({ data }: SyncTransaction, { occurrence }: EventIdentity): boolean {
  const series = occurrence && data.events.get(occurrence.seriesId);
  if (!series?.recurrence || !occurrence) {
    return false;
  }
  return findEventOccurrence({ ...series, exceptions: {} }, occurrence.originalStart) !== undefined;
}

function buildExceptionWrites(
  { data, now }: SyncTransaction,
  overrides: (EventIdentity & { fields: EventException })[],
): RowWrite[] {
  const exceptionsBySeries = new Map<CalendarEvent, CalendarEvent['exceptions']>();
  for (const { occurrence, fields } of overrides) {
    const series = occurrence && data.events.get(occurrence.seriesId);
    if (series) {
      const exceptions = exceptionsBySeries.get(series) ?? { ...series.exceptions };
      exceptions[occurrence.originalStart] = fields;
      exceptionsBySeries.set(series, exceptions);
    }
  }
  return [...exceptionsBySeries].flatMap(([series, exceptions]) => {
    const changedSeries = buildNewEvent({ ...series, exceptions });
    assertValidEvent(changedSeries);
    return buildUpdateWrites(series, { exceptions: changedSeries.exceptions }, now);
  });
}

function buildDeleteWrites({ data }: SyncTransaction, eventIds: string[]): RowWrite[] {
  return [...new Set(eventIds)]
    .flatMap((eventId) => data.events.get(eventId) ?? [])
    .map((row) => ({ operation: 'delete', collection: 'events', row }));
}

/** Makes the stored events equal to the file's. An event keeps its task link, and its color unless the file has one. */
export function buildImportWrites(transaction: SyncTransaction, calendar: ImportedCalendar): RowWrite[] {
  const { events, cancelledEvents, overrideIds } = calendar;
  const cancellations = cancelledEvents.map((identity) => ({ ...identity, fields: { isCancelled: true } }));
  const rowEvents = events.filter((event) => !hasStoredSeries(transaction, event));
  const overrides = [...events, ...cancellations].filter((event) => hasStoredSeries(transaction, event));
  return [
    ...buildUpsertWrites(transaction, rowEvents),
    ...buildExceptionWrites(transaction, overrides),
    ...buildDeleteWrites(transaction, [...cancelledEvents.map(({ eventId }) => eventId), ...overrideIds]),
  ];
}
