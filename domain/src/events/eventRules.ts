import { DomainError } from '../common/DomainError';
import { mergeFields } from '../sync/mergeFields';
import type { MutationArgs } from '../sync/mutationSchemas';
import type { RuleContext, RuleResult } from '../sync/rules';
import type { CalendarEvent } from './eventSchemas';
import { assertValidEventTimes } from './eventTimes';

function requireOwnEvent(event: CalendarEvent | undefined, eventId: string, actorId: string): CalendarEvent {
  if (event?.ownerId !== actorId) {
    throw new DomainError(404, 'event_not_found', `eventId=${eventId} does not exist for userId=${actorId}`);
  }
  return event;
}

export function createEvent(
  { actorId, writeTime }: RuleContext,
  { eventId, ...fields }: MutationArgs['createEvent'],
): RuleResult {
  assertValidEventTimes(fields);
  const event: CalendarEvent = {
    ...fields,
    id: eventId,
    ownerId: actorId,
    notes: null,
    reminderMin: null,
    taskId: null,
    updatedAt: writeTime,
  };
  return { writes: [{ operation: 'insert', collection: 'events', row: mergeFields(event, fields, writeTime).row }] };
}

export function updateEvent(
  { data, actorId, writeTime }: RuleContext,
  { eventId, ...changes }: MutationArgs['updateEvent'],
): RuleResult {
  const event = requireOwnEvent(data.events.get(eventId), eventId, actorId);
  const { row, supersededFields } = mergeFields(event, changes, writeTime);
  assertValidEventTimes(row);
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
