import type { MutationInput } from '../../sync/mutationSchemas';
import { getUntilMs, setRuleUntil } from '../recurrence/recurrenceEnd';
import { hasTimeParts } from '../recurrence/recurrenceRule';
import { getDayStartMs } from '../recurrence/wallClock';
import type { SeriesPosition, SeriesScope, UndoableMutations } from './SeriesPosition';

export function listDeletionScopes({ isFirst }: SeriesPosition): SeriesScope[] {
  return isFirst ? ['this', 'all'] : ['this', 'following', 'all'];
}

function truncateRule({ series, schedule, startMs }: SeriesPosition): string | null {
  const { rule: ruleText, timeZone } = series.recurrence;
  const { rule } = schedule;
  const isCountReached = rule.count !== null && schedule.countRuleStartsBefore(startMs) === rule.count;
  if (ruleText === null || isCountReached || getUntilMs(rule, timeZone) < startMs) {
    return ruleText;
  }
  // Ends on the previous day, so that moving the series to an earlier time does not add an occurrence.
  const endMs = hasTimeParts(rule) ? startMs : getDayStartMs(startMs);
  return setRuleUntil(ruleText, endMs - 1, { start: series.start, timeZone });
}

/**
 * Ends the series before the occurrence. Later exceptions stay in the row without effect, ready for an undo.
 * `requiredEventId` is the event that replaces the later occurrences. If its creation is rejected, they stay.
 */
export function buildSeriesTruncation(position: SeriesPosition, requiredEventId?: string): UndoableMutations {
  const { series, schedule, startMs } = position;
  const { id: eventId, recurrence } = series;
  const extraStarts = recurrence.extraStarts.filter((key) => schedule.parseOccurrenceKey(key) < startMs);
  const truncatedRecurrence = { ...recurrence, rule: truncateRule(position), extraStarts };
  return {
    mutations: [{ type: 'updateEvent', args: { eventId, recurrence: truncatedRecurrence, requiredEventId } }],
    undoMutations: [{ type: 'updateEvent', args: { eventId, recurrence } }],
  };
}

function buildCancellation({ series, occurrenceKey }: SeriesPosition, isCancelled: boolean): MutationInput {
  return { type: 'updateEventOccurrence', args: { eventId: series.id, occurrenceKey, isCancelled } };
}

export function buildEventDeletion(eventId: string): UndoableMutations {
  return {
    mutations: [{ type: 'deleteEvent', args: { eventId } }],
    undoMutations: [{ type: 'restoreEvent', args: { eventId } }],
  };
}

export function buildSeriesDeletion(position: SeriesPosition, scope: SeriesScope): UndoableMutations {
  switch (scope) {
    case 'this':
      return { mutations: [buildCancellation(position, true)], undoMutations: [buildCancellation(position, false)] };
    case 'following':
      return buildSeriesTruncation(position);
    case 'all':
      return buildEventDeletion(position.series.id);
  }
}
