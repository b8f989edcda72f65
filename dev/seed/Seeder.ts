import { randomUUID } from 'node:crypto';
import { addDaysToDate, MINUTE_MS, toInstant, toLocalDate, type LocalDate, type MutationInput } from '@weeklane/domain';
import { savePasswordHash } from '@weeklane/server/auth/passwords';
import { hashSecret } from '@weeklane/server/auth/secrets';
import { addMember } from '@weeklane/server/boards/addMember';
import type { ServerContext } from '@weeklane/server/ServerContext';
import { pushMutation } from '@weeklane/server/sync/pushMutation';
import { runSyncTransaction } from '@weeklane/server/sync/SyncTransaction';
import { createAccount, lockUser } from '@weeklane/server/users/accounts';
import type { SeedTime } from './seedTypes';
import { TEST_LOGINS, TEST_PASSWORD, type LoginName } from './testLogins';

/** Acts as the test users, through the server's own account, membership and mutation code. */
export class Seeder {
  private readonly userIds = new Map<LoginName, string>();

  constructor(
    private readonly context: ServerContext,
    readonly timeZone: string,
  ) {}

  getDate(dayOffset: number): LocalDate {
    return addDaysToDate(toLocalDate(new Date().toISOString(), this.timeZone), dayOffset);
  }

  getInstant([dayOffset, time]: SeedTime): string {
    return toInstant(
      { date: this.getDate(dayOffset), minuteOfDay: Date.parse(`1970-01-01T${time}Z`) / MINUTE_MS },
      this.timeZone,
    );
  }

  getUserId(loginName: LoginName): string {
    const userId = this.userIds.get(loginName);
    if (!userId) {
      throw new Error(`loginName=${loginName} has not been created`);
    }
    return userId;
  }

  async createUser(loginName: LoginName): Promise<void> {
    const { email, displayName } = TEST_LOGINS[loginName];
    const passwordHash = await hashSecret(TEST_PASSWORD);
    const user = await runSyncTransaction(this.context, async (transaction) =>
      savePasswordHash(transaction, await createAccount(transaction, { email, emailVerified: true }), passwordHash),
    );
    this.userIds.set(loginName, user.id);
    await this.pushMutation(loginName, { type: 'updateUser', args: { displayName, timeZone: this.timeZone } });
  }

  addMember(boardId: string, loginName: LoginName): Promise<void> {
    return runSyncTransaction(this.context, async (transaction) => {
      const user = await lockUser(transaction, this.getUserId(loginName));
      await transaction.lockBoards([boardId]);
      await addMember(transaction, boardId, user);
    });
  }

  async pushMutation(loginName: LoginName, input: MutationInput, updatedAt = new Date().toISOString()): Promise<void> {
    const mutation = { ...input, id: randomUUID(), updatedAt };
    const { error } = await pushMutation(this.context, this.getUserId(loginName), mutation);
    if (error) {
      throw new Error(`Seed mutation type=${input.type} was rejected: ${error.message}`);
    }
  }
}
