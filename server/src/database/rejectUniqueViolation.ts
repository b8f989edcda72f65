import { DomainError } from '@weeklane/domain';
import { isUniqueViolation } from './errors';

/** Returns a `catch` handler that turns a unique violation into a 409 and rethrows any other error. */
export function rejectUniqueViolation(code: 'email_taken' | 'id_conflict', message: string): (error: unknown) => never {
  return (error) => {
    throw isUniqueViolation(error) ? new DomainError(409, code, message) : error;
  };
}
