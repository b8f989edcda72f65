import { buildDeadline, type Deadline } from '../agenda/agendaTasks';
import { listOpenDueTasks } from '../agenda/overdueDeadlines';
import { resolveTimeBlocks } from '../agenda/timeBlocks';
import { listActiveBoards } from '../boards/boardSummaries';
import { memoizeByReference } from '../common/memoizeByReference';
import { compareStrings } from '../common/text';
import { listEventOccurrences, type EventOccurrence } from '../events/eventOccurrences';
import { REMINDER_MINUTES, type CalendarEvent } from '../events/eventSchemas';
import type { Dataset } from '../sync/Dataset';
import { addMinutesToInstant, MINUTES_PER_HOUR } from '../time/durations';
import { addDaysToDate, type DateRange } from '../time/localDates';
import { toInstant, toInstantRange, toLocalDate } from '../time/timeZones';
import { getDueSoonId, getDueSoonTime } from './dueSoon';

/** iOS keeps at most this many pending local notifications. */
const MAX_SCHEDULED_ALERTS = 64;
const LOOKAHEAD_DAYS = 366;
/** Tried first, so that a few daily series are not expanded for a whole year. */
const SHORT_LOOKAHEAD_DAYS = [7, 70];
export const ALL_DAY_REMINDER_MINUTE = 9 * MINUTES_PER_HOUR;

type AlertSource =
  | { kind: 'reminder'; triggerAt: string; occurrence: EventOccurrence }
  | { kind: 'dueSoon'; triggerAt: string; deadline: Deadline };

/** A notification that the device schedules itself. `id` is stable across syncs and restarts. */
export type UpcomingAlert = AlertSource & { id: string };

interface AlertQuery {
  userId: string;
  timeZone: string;
  now: string;
}

const filterEventsWithReminder = memoizeByReference((events: readonly CalendarEvent[]) =>
  events.filter(
    (event) => event.reminderMin !== null || Object.values(event.exceptions).some(({ reminderMin }) => reminderMin),
  ),
);

function listReminders(data: Dataset, dateRange: DateRange, { timeZone, now }: AlertQuery): AlertSource[] {
  const events = filterEventsWithReminder(data.events.listAll());
  const occurrences = listEventOccurrences(events, toInstantRange(dateRange, timeZone), timeZone);
  return resolveTimeBlocks(data, occurrences, timeZone, now).flatMap((occurrence) => {
    const { allDay, start, reminderMin } = occurrence;
    if (reminderMin === null) {
      return [];
    }
    const startInstant = allDay ? toInstant({ date: start, minuteOfDay: ALL_DAY_REMINDER_MINUTE }, timeZone) : start;
    return [{ kind: 'reminder', triggerAt: addMinutesToInstant(startInstant, -reminderMin), occurrence }];
  });
}

/** Returns at least the earliest MAX_SCHEDULED_ALERTS reminders of `dateRange`. */
function listEarliestReminders(data: Dataset, dateRange: DateRange, query: AlertQuery): AlertSource[] {
  for (const dayCount of SHORT_LOOKAHEAD_DAYS) {
    const shortRange = { ...dateRange, lastDate: addDaysToDate(dateRange.firstDate, dayCount) };
    // An occurrence after shortRange can trigger this early.
    const completeUntil = addMinutesToInstant(
      toInstantRange(shortRange, query.timeZone).end,
      -Math.max(...REMINDER_MINUTES),
    );
    const reminders = listReminders(data, shortRange, query).filter(
      ({ triggerAt }) => triggerAt > query.now && triggerAt < completeUntil,
    );
    if (reminders.length >= MAX_SCHEDULED_ALERTS) {
      return reminders;
    }
  }
  return listReminders(data, dateRange, query);
}

function listDueSoonAlerts(data: Dataset, dateRange: DateRange, { userId, timeZone }: AlertQuery): AlertSource[] {
  const { start, end } = toInstantRange(dateRange, timeZone);
  return listActiveBoards(data)
    .flatMap((board) =>
      listOpenDueTasks(data, board.id)
        .filter(({ task, dueAt }) => task.assigneeId === userId && dueAt >= start && dueAt < end)
        .map((dueTask) => buildDeadline(data, dueTask, board, timeZone)),
    )
    .map((deadline) => ({ kind: 'dueSoon', triggerAt: getDueSoonTime(deadline.dueAt), deadline }));
}

function getAlertId(source: AlertSource, userId: string): string {
  return source.kind === 'reminder'
    ? `reminder:${source.occurrence.key}`
    : getDueSoonId(source.deadline.task.id, userId, source.deadline.dueAt);
}

/** Returns the earliest event reminders and due-soon alerts after `now`, which share MAX_SCHEDULED_ALERTS. */
export function listUpcomingAlerts(data: Dataset, query: AlertQuery): UpcomingAlert[] {
  const { userId, timeZone, now } = query;
  const prefs = data.notificationPrefs.get(userId);
  const today = toLocalDate(now, timeZone);
  const dateRange = { firstDate: today, lastDate: addDaysToDate(today, LOOKAHEAD_DAYS) };
  const reminders = prefs?.eventReminder ? listEarliestReminders(data, dateRange, query) : [];
  const dueSoonAlerts = prefs?.dueSoon ? listDueSoonAlerts(data, dateRange, query) : [];

  return [...reminders, ...dueSoonAlerts]
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((left, right) => compareStrings(left.triggerAt, right.triggerAt))
    .slice(0, MAX_SCHEDULED_ALERTS)
    .map((source) => ({ ...source, id: getAlertId(source, userId) }));
}
