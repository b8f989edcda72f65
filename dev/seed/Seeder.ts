import { randomUUID } from 'node:crypto';
import {
  addDaysToDate,
  DEFAULT_WORKING_HOURS,
  getIsoWeekday,
  MINUTES_PER_HOUR,
  parseMinuteOfDay,
  toInstant,
  toLocalDate,
  toLocalDateTime,
  type LocalDate,
  type MutationInput,
} from '@weeklane/domain';
import { savePasswordHash } from '@weeklane/server/auth/passwords';
import { hashSecret } from '@weeklane/server/auth/secrets';
import { addMember } from '@weeklane/server/boards/addMember';
import type { ServerContext } from '@weeklane/server/ServerContext';
import { pushMutation } from '@weeklane/server/sync/pushMutation';
import { runSyncTransaction } from '@weeklane/server/sync/SyncTransaction';
import { createAccount, lockUser } from '@weeklane/server/users/accounts';
import type { SeedTime } from './seedTypes';
import { TEST_LOGINS, TEST_PASSWORD, type LoginName } from './testLogins';

function isWorkday(date: LocalDate): boolean {
  return DEFAULT_WORKING_HOURS.weekdays.includes(getIsoWeekday(date));
}

function addWorkdaysToDate(startDate: LocalDate, workdayCount: number): LocalDate {
  let date = startDate;
  let remainingCount = Math.abs(workdayCount);
  while (remainingCount > 0) {
    date = addDaysToDate(date, Math.sign(workdayCount));
    if (isWorkday(date)) {
      remainingCount -= 1;
    }
  }
  return date;
}

/** Acts as the test users, through the server's own account, membership and mutation code. */
export class Seeder {
  private readonly userIds = new Map<LoginName, string>();

  constructor(
    private readonly context: ServerContext,
    readonly timeZone: string,
  ) {}

  getDate([dayOffset, , unit]: SeedTime): LocalDate {
    const today = toLocalDate(new Date().toISOString(), this.timeZone);
    return unit === 'workdays' ? addWorkdaysToDate(today, dayOffset) : addDaysToDate(today, dayOffset);
  }

  /** Returns the default working time that is left today, rounded up to whole hours. */
  countRemainingWorkingMinutes(): number {
    const { date, minuteOfDay } = toLocalDateTime(new Date().toISOString(), this.timeZone);
    const { startMinute, endMinute } = DEFAULT_WORKING_HOURS;
    const minuteCount = isWorkday(date) ? Math.max(0, endMinute - Math.max(startMinute, minuteOfDay)) : 0;
    return Math.ceil(minuteCount / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
  }

  getInstant(seedTime: SeedTime): string {
    const [, time] = seedTime;
    return toInstant({ date: this.getDate(seedTime), minuteOfDay: parseMinuteOfDay(time) }, this.timeZone);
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
    const user = await runSyncTransaction(this.context, (transaction) =>
      savePasswordHash(transaction, createAccount(transaction, { email, emailVerified: true }), passwordHash),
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
