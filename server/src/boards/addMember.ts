import { buildMember, type User } from '@weeklane/domain';
import { sql } from 'kysely';
import type { SyncTransaction } from '../sync/SyncTransaction';
import { writeRows } from '../sync/writeRows';

/** The user and the board must be locked. A former member gets their row back. */
export async function addMember(transaction: SyncTransaction, boardId: string, user: User): Promise<void> {
  const member = buildMember(boardId, user, 'member', transaction.now);
  await transaction.loadRows({ members: sql`id = ${member.id}` });
  const operation = transaction.data.members.get(member.id) ? 'update' : 'insert';
  writeRows(transaction, [{ operation, collection: 'members', row: member }]);
}
