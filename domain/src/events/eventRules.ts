import { DomainError } from '../common/DomainError';
import { mergeFields } from '../sync/mergeFields';
import type { MutationArgs } from '../sync/mutationSchemas';
import type { RuleContext, RuleResult } from '../sync/rules';
import { assertValidEvent, buildNewEvent } from './eventRows';
import type { CalendarEvent } from './eventSchemas';
import { mergeException } from './series/mergeException';

function requireOwnEvent(event: CalendarEvent | undefined, eventId: string, actorId: string): CalendarEvent {
  if (event?.ownerId !== actorId) {
    throw new DomainError(404, 'event_not_found', `eventId=${eventId} does not exist for userId=${actorId}`);
  }
  return event;
}

export function createEvent(
  { actorId, writeTime }: RuleContext,
  { eventId, exceptions, ...fields }: MutationArgs['createEvent'],
): RuleResult {
  const { title, start, end, allDay } = fields;
  const requiredFields = { id: eventId, ownerId: actorId, title, start, end, allDay, updatedAt: writeTime };
  const event = buildNewEvent({ ...requiredFields, recurrence: fields.recurrence, exceptions });
  assertValidEvent(event);
  return { writes: [{ operation: 'insert', collection: 'events', row: mergeFields(event, fields, writeTime).row }] };
}

export function updateEvent(
  { data, actorId, writeTime }: RuleContext,
  { eventId, requiredEventId, ...changes }: MutationArgs['updateEvent'],
): RuleResult {
  const event = requireOwnEvent(data.events.get(eventId), eventId, actorId);
  if (requiredEventId !== undefined) {
    requireOwnEvent(data.events.get(requiredEventId), requiredEventId, actorId);
  }
  const { row, supersededFields } = mergeFields(event, changes, writeTime);
  assertValidEvent(row);
  return { writes: [{ operation: 'update', collection: 'events', row }], supersededFields };
}

/** Edits, moves or cancels one occurrence. It is stored even if another device has just removed that occurrence. */
export function updateEventOccurrence(
  { data, actorId, writeTime }: RuleContext,
  { eventId, occurrenceKey, inheritedFields = [], ...values }: MutationArgs['updateEventOccurrence'],
): RuleResult {
  const event = requireOwnEvent(data.events.get(eventId), eventId, actorId);
  const { row, supersededFields } = mergeException(event, { occurrenceKey, values, inheritedFields }, writeTime);
  assertValidEvent(row);
  return { writes: [{ operation: 'update', collection: 'events', row }], supersededFields };
}

export function deleteEvent({ data, actorId }: RuleContext, { eventId }: MutationArgs['deleteEvent']): RuleResult {
  const event = requireOwnEvent(data.events.get(eventId), eventId, actorId);
  return { writes: [{ operation: 'delete', collection: 'events', row: event }] };
}

export function restoreEvent(
  { data, deletedRows, actorId }: RuleContext,
  { eventId }: MutationArgs['restoreEvent'],
): RuleResult {
  if (data.events.get(eventId)?.ownerId === actorId) {
    return { writes: [] };
  }
  const deletedEvent = deletedRows.find((deletedRow) => deletedRow.collection === 'events')?.row;
  const event = requireOwnEvent(deletedEvent, eventId, actorId);
  return { writes: [{ operation: 'restore', collection: 'events', row: event }] };
}
