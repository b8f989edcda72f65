export const INVITE_CODE_LENGTH = 8;

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_GROUP_LENGTH = 4;
const CODE_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /\/join\/([0-9a-z-]+)/i;

interface RandomSource {
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => Uint8Array;
}

/** The alphabet's size divides 256, so every character is equally likely. */
export function generateInviteCode(randomSource: RandomSource): string {
  const bytes = randomSource.getRandomValues(new Uint8Array(INVITE_CODE_LENGTH));
  return Array.from(bytes, (byte) => CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length)).join('');
}

/**
 * Takes a typed code, or any text that contains an invite link. It drops separators and applies Crockford's
 * substitutions (O to 0; I and L to 1). The result is not necessarily a valid code.
 */
export function normalizeInviteCode(text: string): string {
  return (LINK_PATTERN.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function isValidInviteCode(code: string): boolean {
  return CODE_PATTERN.test(code);
}

/** Returns the code of a web or app invite link, and null for any other text. */
export function parseInviteLink(text: string): string | null {
  const code = normalizeInviteCode(text);
  return LINK_PATTERN.test(text) && isValidInviteCode(code) ? code : null;
}

/** "ABCD2345" gives "ABCD-2345". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_GROUP_LENGTH)}-${code.slice(CODE_GROUP_LENGTH)}`;
}
