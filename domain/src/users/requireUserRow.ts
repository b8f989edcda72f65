import { DomainError } from '../common/DomainError';

/** Throws a 404 DomainError if `row`, which every account has, is missing. */
export function requireUserRow<Row>(row: Row | undefined, userId: string): Row {
  if (!row) {
    throw new DomainError(404, 'user_not_found', `userId=${userId} does not exist`);
  }
  return row;
}
