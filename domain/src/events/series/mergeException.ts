import { mergeFields } from '../../sync/mergeFields';
import type { CalendarEvent, EventException, EventExceptionField } from '../eventSchemas';

interface StoredEvent extends CalendarEvent {
  writeTimes?: Record<string, string>;
}

interface ExceptionChange {
  occurrenceKey: string;
  values: EventException;
  inheritedFields: readonly EventExceptionField[];
}

export function omitExceptionFields(exception: EventException, fields: readonly string[]): EventException {
  return Object.fromEntries(
    Object.entries(exception).filter(([field, value]) => value !== undefined && !fields.includes(field)),
  );
}

/** Last write wins for each field of one occurrence. The series stores each write time as `<occurrenceKey>/<field>`. */
export function mergeException(
  event: StoredEvent,
  { occurrenceKey, values, inheritedFields }: ExceptionChange,
  writeTime: string,
): { row: StoredEvent; supersededFields: string[] } {
  const keyPrefix = `${occurrenceKey}/`;
  const previousWriteTimes = Object.entries(event.writeTimes ?? {})
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([key, time]) => [key.slice(keyPrefix.length), time] as const);
  const writtenFields = { ...Object.fromEntries(inheritedFields.map((field) => [field, null])), ...values };
  const { row, supersededFields } = mergeFields<StoredEvent>(
    { ...event, writeTimes: Object.fromEntries(previousWriteTimes) },
    writtenFields,
    writeTime,
  );

  const removedFields = inheritedFields.filter((field) => !supersededFields.includes(field));
  const exception = {
    ...omitExceptionFields(event.exceptions[occurrenceKey] ?? {}, removedFields),
    ...omitExceptionFields(values, supersededFields),
  };
  const nextWriteTimes = Object.entries(row.writeTimes ?? {}).map(
    ([field, time]) => [keyPrefix + field, time] as const,
  );
  return {
    row: {
      ...event,
      exceptions: { ...event.exceptions, [occurrenceKey]: exception },
      updatedAt: row.updatedAt,
      writeTimes: { ...event.writeTimes, ...Object.fromEntries(nextWriteTimes) },
    },
    supersededFields,
  };
}
