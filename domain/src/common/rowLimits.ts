import { DomainError } from './DomainError';

/** Abuse limits that apply to every plan. */
export const ROW_LIMITS = {
  tasksPerBoard: 20_000,
  checklistItemsPerTask: 500,
  commentsPerTask: 1000,
  eventsPerUser: 100_000,
} as const;

/** `rowCount` includes the rows that are about to be added. */
export function assertRowLimit(limitName: keyof typeof ROW_LIMITS, rowCount: number): void {
  if (rowCount > ROW_LIMITS[limitName]) {
    throw new DomainError(413, 'row_limit', `rowCount=${rowCount} exceeds ${limitName}=${ROW_LIMITS[limitName]}`);
  }
}
