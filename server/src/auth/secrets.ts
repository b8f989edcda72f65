import { hash as calculateDigest } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** argon2id, the library's default algorithm, with OWASP's minimum cost. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** For a secret with little entropy: a password or an e-mail code. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without a `secretHash` as with one, so that the response time reveals no account. */
export async function verifySecret(secretHash: string | null | undefined, secret: string): Promise<boolean> {
  if (!secretHash) {
    await hashSecret(secret);
    return false;
  }
  return verify(secretHash, secret.normalize('NFKC'));
}

/** For a lookup key, such as a random token. */
export function hashKey(key: string): string {
  return calculateDigest('sha256', key, 'base64url');
}
