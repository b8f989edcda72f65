import type { ImportWarnings } from '../ImportWarnings';
import { getEpochMs, type IcsTime } from '../parsing/icsTimes';
import type { IcsEvent } from '../parsing/parseEvent';

export interface IcsOverride extends IcsEvent {
  recurrenceId: IcsTime;
}

/** The VEVENTs that share a UID. */
interface IcsEventGroup {
  /** The one without a RECURRENCE-ID. Null if the user was invited only to some occurrences of a series. */
  master: IcsEvent | null;
  overrides: IcsOverride[];
}

/** Of several versions of an event or an override, keeps the highest SEQUENCE, and of those the last in the file. */
function listLatestVersions(events: IcsEvent[], warnings: ImportWarnings): IcsEvent[] {
  const eventsByKey = new Map<string, IcsEvent>();
  for (const event of events.toSorted((left, right) => left.sequence - right.sequence)) {
    const key = `${event.uid}/${event.recurrenceId ? getEpochMs(event.recurrenceId) : 'master'}`;
    const previous = eventsByKey.get(key);
    if (previous && (previous.summary !== event.summary || getEpochMs(previous.start) !== getEpochMs(event.start))) {
      warnings.addEventWarning('outdated', previous.summary);
    }
    eventsByKey.set(key, event);
  }
  return [...eventsByKey.values()];
}

export function groupEvents(events: IcsEvent[], warnings: ImportWarnings): IcsEventGroup[] {
  const groupsByUid = new Map<string, IcsEventGroup>();
  for (const event of listLatestVersions(events, warnings)) {
    const { uid, recurrenceId } = event;
    const group = groupsByUid.get(uid) ?? { master: null, overrides: [] };
    if (recurrenceId) {
      group.overrides.push({ ...event, recurrenceId });
    } else {
      group.master = event;
    }
    groupsByUid.set(uid, group);
  }
  return [...groupsByUid.values()];
}
