import { setImmediate } from 'node:timers/promises';
import { buildNewEvent, type CalendarEvent } from '@weeklane/domain';
import { getEventIdentity, type EventIdentity, type ImportOwner } from '../eventIdentity';
import { RejectedEventError, type ImportWarnings } from '../ImportWarnings';
import type { IcsEvent } from '../parsing/parseEvent';
import { convertEventFields, type EventFields } from './convertEventFields';
import { convertSeries } from './convertSeries';
import { groupEvents, type IcsOverride } from './groupEvents';

export interface ImportedEvent extends EventIdentity {
  /** What the file states, without the defaults that `row` adds. */
  fields: EventFields;
  row: CalendarEvent;
}

export interface ImportedCalendar {
  events: ImportedEvent[];
  cancelledEvents: EventIdentity[];
  /** The ids under which an earlier import stored the overrides if it lacked their series. */
  overrideIds: string[];
}

function convertEvent(
  icsEvent: IcsEvent,
  overrides: IcsOverride[],
  owner: ImportOwner,
  warnings: ImportWarnings,
): ImportedEvent {
  const { eventId, occurrence } = getEventIdentity(icsEvent, owner);
  const fields = convertEventFields(icsEvent, warnings);
  const event = buildNewEvent({ ...fields, id: eventId, ownerId: owner.id, updatedAt: new Date().toISOString() });
  const hasOccurrences = icsEvent.rule !== null || icsEvent.extraPeriods.length > 0 || overrides.length > 0;
  const row = hasOccurrences && occurrence === null ? convertSeries(event, icsEvent, overrides, warnings) : event;
  return { eventId, occurrence, fields, row };
}

/** A series and its overrides become one row. Each override without a series becomes a row of its own. */
export async function convertEvents(
  icsEvents: IcsEvent[],
  owner: ImportOwner,
  warnings: ImportWarnings,
): Promise<ImportedCalendar> {
  const calendar: ImportedCalendar = { events: [], cancelledEvents: [], overrideIds: [] };
  const rowSources = groupEvents(icsEvents, warnings).flatMap(({ master, overrides }) =>
    master ? [{ icsEvent: master, overrides }] : overrides.map((icsEvent) => ({ icsEvent, overrides: [] })),
  );

  for (const { icsEvent, overrides } of rowSources) {
    // Lets the server answer other requests during a large import.
    await setImmediate();
    if (icsEvent.isCancelled) {
      calendar.cancelledEvents.push(getEventIdentity(icsEvent, owner));
      warnings.addEventWarning('cancelled', icsEvent.summary);
      continue;
    }
    try {
      calendar.events.push(convertEvent(icsEvent, overrides, owner, warnings));
      calendar.overrideIds.push(...overrides.map((override) => getEventIdentity(override, owner).eventId));
    } catch (error) {
      if (!(error instanceof RejectedEventError)) {
        throw error;
      }
      warnings.addEventWarning(error.warningKind, icsEvent.summary);
    }
  }
  return calendar;
}
