import { SIGNED_IN_USER_KEY } from '@weeklane/app/src/store/SessionManager';
import { FAKE_TOKEN_KEY } from '../app/fakes/createFakeTokenStorage';
import type { TestUser } from './TestUser';

/** The storage entries that make the app start signed in as `user`. */
export function listSessionEntries({ auth }: TestUser): [string, string][] {
  return [
    [FAKE_TOKEN_KEY, auth.token],
    [SIGNED_IN_USER_KEY, JSON.stringify(auth.user)],
  ];
}
