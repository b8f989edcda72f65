import { getErrorCode } from '../getErrorCode';

/** SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)...$/;
/** A read-only standby after a failover, `idle_in_transaction_session_timeout` and `lock_timeout`. */
const OTHER_TRANSIENT_SQLSTATES = ['25006', '25P03', '55P03'];
const UNIQUE_VIOLATION_SQLSTATE = '23505';
const ABORTED_TRANSACTION_SQLSTATE = '25P02';
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];

/** node-postgres gives these errors no code. */
const CONNECTION_ERROR_PATTERN = /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** True when the same statement may succeed later, so the failure must not be stored as a final result. */
export function isTransientDatabaseError(error: unknown): boolean {
  const code = getErrorCode(error);
  return (
    TRANSIENT_SQLSTATE_PATTERN.test(code) ||
    OTHER_TRANSIENT_SQLSTATES.includes(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    (error instanceof Error && CONNECTION_ERROR_PATTERN.test(error.message))
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return getErrorCode(error) === UNIQUE_VIOLATION_SQLSTATE;
}

/** True for a statement that failed only because an earlier one of its transaction did. */
export function isAbortedTransactionError(error: unknown): boolean {
  return getErrorCode(error) === ABORTED_TRANSACTION_SQLSTATE;
}
