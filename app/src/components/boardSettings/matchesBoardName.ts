import { foldText } from '@weeklane/domain';

/** Emoji, their joiners, quotation marks and white space, which are hard to retype exactly on a device keyboard. */
const OPTIONAL_CHARACTER_PATTERN = /[\s'"\u2000-\u2bff\u{1f000}-\u{1faff}]|\ufe0f/gu;

function simplifyName(name: string): string {
  return foldText(name).replace(OPTIONAL_CHARACTER_PATTERN, '') || name.trim();
}

/** Ignores case, accents and optional characters, unless `boardName` consists of optional characters alone. */
export function matchesBoardName(typedName: string, boardName: string): boolean {
  return simplifyName(typedName) === simplifyName(boardName);
}
