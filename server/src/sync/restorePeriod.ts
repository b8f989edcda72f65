import { RESTORE_PERIOD_DAYS } from '@weeklane/domain';
import { sql } from 'kysely';

/** True for a deleted task or event that can still be restored; null for one that is not deleted. */
export const isRestorable = sql<boolean>`"deletedAt" > now() - make_interval(days => ${sql.lit(RESTORE_PERIOD_DAYS)})`;
