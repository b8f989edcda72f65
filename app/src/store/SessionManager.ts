import { memoizeByReference, userSchema, type AuthResponse } from '@weeklane/domain';
import { createStore } from 'zustand/vanilla';
import { ignoreApiError } from '../services/api/apiClient';
import { endServerSession } from '../services/api/authApi';
import { clearStorage, createPrefixedStorage, readValue } from '../services/storage/KeyValueStorage';
import { parseStoredJson } from '../services/storage/parseStoredJson';
import { clearCache } from '../sync/LocalDatabase';
import { PreferenceStore } from './PreferenceStore';
import { openSession, type Session, type SessionServices } from './Session';

/** Why the app asks for a new password right after a code sign-in. */
export type PasswordPrompt = 'forgotten' | 'cleared';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; expiredEmail: string | null }
  | { status: 'signedIn'; session: Session; passwordPrompt: PasswordPrompt | null };

export const SIGNED_IN_USER_KEY = 'signedInUser';

/** Opens, replaces and ends the device's one session. Its operations run one at a time. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));
  /** Preferences that apply before sign-in and to every user of the device. */
  readonly devicePreferences: PreferenceStore;

  private latestOperation: Promise<void> = Promise.resolve();
  private referenceCount = 0;

  constructor(private readonly services: SessionServices) {
    this.devicePreferences = new PreferenceStore(createPrefixedStorage(services.storage, 'device:'));
  }

  /** Restores the stored session for the first caller. The UI and the background task each hold a reference. */
  acquire(): Promise<void> {
    return this.runExclusively(async () => {
      this.referenceCount += 1;
      if (this.store.getState().status === 'loading') {
        await this.restoreSession();
      }
    });
  }

  /** Closes the session, and leaves it stored, when the last reference is released. */
  release(): Promise<void> {
    return this.runExclusively(async () => {
      this.referenceCount -= 1;
      if (this.referenceCount === 0) {
        await this.closeSession({ status: 'loading' });
      }
    });
  }

  signIn({ token, user }: AuthResponse, passwordPrompt: PasswordPrompt | null = null): Promise<void> {
    return this.runExclusively(async () => {
      await this.services.storage.multiSet([[SIGNED_IN_USER_KEY, JSON.stringify(user)]]);
      await this.services.tokenStorage.writeToken(token);
      await this.startSession({ token, user }, passwordPrompt);
    });
  }

  /** Erases everything that the user has in storage, unsent mutations included. It works offline. */
  signOut(): Promise<void> {
    return this.runExclusively(async () => {
      const session = this.getSession();
      if (session) {
        await this.endSession(null);
        await clearStorage(session.storage);
        // The token is already deleted from the device, and the server expires the session if this request fails.
        void endServerSession(session.api).catch(ignoreApiError);
      }
    });
  }

  dismissPasswordPrompt(): void {
    const session = this.getSession();
    if (session) {
      this.store.setState({ status: 'signedIn', session, passwordPrompt: null }, true);
    }
  }

  getSession(): Session | null {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state.session : null;
  }

  /** Keeps the queue, which is sent when the same user signs in again. */
  private expireSession(token: string): Promise<void> {
    return this.runExclusively(async () => {
      const session = this.getSession();
      if (session?.token === token) {
        await this.endSession(session.engine.database.data.users.get(session.userId)?.email ?? null);
        await clearCache(session.storage);
      }
    });
  }

  private async restoreSession(): Promise<void> {
    const [token, userJson] = await Promise.all([
      this.services.tokenStorage.readToken(),
      readValue(this.services.storage, SIGNED_IN_USER_KEY),
      this.devicePreferences.load(),
    ]);
    const user = parseStoredJson(userSchema, userJson);
    if (token && user) {
      await this.startSession({ token, user }, null);
    } else {
      // The iOS keychain keeps a token after the app is uninstalled.
      await this.endSession(null);
    }
  }

  private async startSession(auth: AuthResponse, passwordPrompt: PasswordPrompt | null): Promise<void> {
    const session = await openSession(this.services, auth, () => void this.expireSession(auth.token));
    this.store.setState({ status: 'signedIn', session, passwordPrompt }, true);
  }

  private async endSession(expiredEmail: string | null): Promise<void> {
    await this.services.tokenStorage.deleteToken();
    await this.services.storage.multiRemove([SIGNED_IN_USER_KEY]);
    await this.closeSession({ status: 'signedOut', expiredEmail });
  }

  private async closeSession(nextState: SessionState): Promise<void> {
    await this.getSession()?.engine.close();
    this.store.setState(nextState, true);
  }

  private runExclusively(runOperation: () => Promise<void>): Promise<void> {
    this.latestOperation = this.latestOperation.then(runOperation, runOperation);
    return this.latestOperation;
  }
}

/** One manager for each `services` object, so that two engines never write to the same storage. */
export const getSessionManager = memoizeByReference((services: SessionServices) => new SessionManager(services));
