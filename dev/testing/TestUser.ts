import { randomBytes, randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '@weeklane/app/src/services/api/apiClient';
import { signInWithPassword, signUp } from '@weeklane/app/src/services/api/authApi';
import { submitPlanClaim } from '@weeklane/app/src/services/api/planApi';
import { Replica } from '@weeklane/app/src/sync/Replica';
import { createHttpTransport } from '@weeklane/app/src/sync/SyncTransport';
import {
  generateInviteCode,
  MAX_MUTATIONS_PER_REQUEST,
  type AuthResponse,
  type Dataset,
  type MutationArgs,
  type MutationInput,
  type MutationResult,
  type SyncPage,
  type TaskReference,
} from '@weeklane/domain';
import { encodeMultipartFile, MULTIPART_HEADERS } from '../app/files/encodeMultipartFile';
import { TEST_PASSWORD } from '../seed/testLogins';
import { TEST_TIME_ZONE } from './testTimeZone';

type TestMutation = MutationInput & { id?: string; updatedAt?: string };

interface UploadOptions {
  method?: 'POST' | 'PUT';
  params?: Record<string, string>;
  mimeType?: string;
}

export function createTestEmail(): string {
  return `user-${randomBytes(4).toString('hex')}@example.com`;
}

/** One session that talks to the API directly, to arrange data and to observe the server. */
export class TestUser {
  readonly id: string;
  readonly email: string;
  /** A failed request rejects with an ApiError that has `statusCode` and `code`. */
  readonly api: ApiClient;

  constructor(
    readonly apiUrl: string,
    readonly auth: AuthResponse,
  ) {
    this.id = auth.user.id;
    this.email = auth.user.email;
    this.api = createApiClient(apiUrl, auth.token);
  }

  /** Creates an account with an unverified address that has finished first run. */
  static async signUp(apiUrl: string, displayName = 'Mira K.', timeZone = TEST_TIME_ZONE): Promise<TestUser> {
    const { token, user } = await signUp(createApiClient(apiUrl), createTestEmail(), TEST_PASSWORD);
    const testUser = new TestUser(apiUrl, { token, user: { ...user, displayName, timeZone, hasProfile: true } });
    await testUser.applyMutations({ type: 'updateUser', args: { displayName, timeZone } });
    return testUser;
  }

  static async signIn(apiUrl: string, email: string): Promise<TestUser> {
    return new TestUser(apiUrl, await signInWithPassword(createApiClient(apiUrl), email, TEST_PASSWORD));
  }

  /** Sends one request and returns its results, rejections included. */
  pushMutations(...inputs: TestMutation[]): Promise<MutationResult[]> {
    const mutations = inputs.map((input) => ({ id: randomUUID(), updatedAt: new Date().toISOString(), ...input }));
    return createHttpTransport(this.api).pushMutations(mutations, new AbortController().signal);
  }

  /** Takes any number of mutations, and throws if one is rejected. */
  async applyMutations(...inputs: TestMutation[]): Promise<void> {
    for (let index = 0; index < inputs.length; index += MAX_MUTATIONS_PER_REQUEST) {
      const results = await this.pushMutations(...inputs.slice(index, index + MAX_MUTATIONS_PER_REQUEST));
      const error = results.find((result) => result.error)?.error;
      if (error) {
        throw new Error(`Mutation rejected with code=${error.code}: ${error.message}`);
      }
    }
  }

  pullPage(cursor: string | null = null): Promise<SyncPage> {
    return createHttpTransport(this.api).pullPage(cursor, new AbortController().signal);
  }

  /** Returns what a new device would hold. */
  async downloadData(): Promise<Dataset> {
    const replica = new Replica(this.id);
    let page: SyncPage | undefined;
    do {
      page = await this.pullPage(page?.cursor);
      replica.applyPage(page);
    } while (page.hasMore);
    return replica.data;
  }

  async createBoard(fields: Partial<MutationArgs['createBoard']> = {}): Promise<string> {
    const args = { boardId: randomUUID(), name: 'Client A', color: 'violet' as const, ...fields };
    await this.applyMutations({ type: 'createBoard', args });
    return args.boardId;
  }

  async createTask(boardId: string, fields: Partial<MutationArgs['createTask']> = {}): Promise<TaskReference> {
    const args = { boardId, taskId: randomUUID(), title: 'Send draft', ...fields };
    await this.applyMutations({ type: 'createTask', args });
    return { boardId, taskId: args.taskId };
  }

  async createEvent(fields: Partial<MutationArgs['createEvent']> = {}): Promise<string> {
    const times = { start: '2027-01-12T14:00:00.000Z', end: '2027-01-12T15:00:00.000Z', allDay: false };
    const args = { eventId: randomUUID(), title: 'Dentist', color: 'green' as const, ...times, ...fields };
    await this.applyMutations({ type: 'createEvent', args });
    return args.eventId;
  }

  /** Sends `content` as the multipart field `file`. */
  uploadFile(
    path: string,
    content: string | Uint8Array,
    { method = 'POST', params, mimeType = 'application/octet-stream' }: UploadOptions = {},
  ): Promise<{ status: number; data: unknown }> {
    const data = encodeMultipartFile(Buffer.from(content), mimeType);
    return this.api.request({ url: path, method, params, data, headers: MULTIPART_HEADERS });
  }

  /** Requires the dev server's PurchaseVerifier, which accepts every claim. */
  async grantPro(proExpiresAt: string | null = null): Promise<void> {
    await submitPlanClaim(this.api, { plan: 'pro', proExpiresAt });
  }

  /** Invites `member` to a board that this user owns, and accepts the invite as them. */
  async addMember(boardId: string, member: TestUser): Promise<void> {
    const code = generateInviteCode(crypto);
    await this.api.post(`/boards/${boardId}/invites`, { code });
    await member.api.post('/invites/accept', { code });
  }
}
