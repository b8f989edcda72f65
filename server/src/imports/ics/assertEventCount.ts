import { ImportFileError, ROW_LIMITS } from '@weeklane/domain';

export function assertEventCount(eventCount: number): void {
  if (eventCount > ROW_LIMITS.eventsPerUser) {
    const maxCount = ROW_LIMITS.eventsPerUser.toLocaleString('en-GB');
    throw new ImportFileError(`This file would take you over ${maxCount} events, the most an account can hold.`, 413);
  }
}
