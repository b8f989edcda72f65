import type { Member } from '../boards/boardSchemas';
import type { Dataset } from '../sync/Dataset';
import type { TaskComment } from './commentSchemas';

export type MentionTarget = Pick<Member, 'userId' | 'displayName'>;

interface CommentSegment {
  displayText: string;
  /** Null for plain text. */
  mentionedUserId: string | null;
}

const MENTION_TOKEN_PATTERN = /<@([0-9a-f-]{36})>/g;
/** The lookbehind skips the `@` of an e-mail address or a URL. */
const MENTION_START_PATTERN = /(?<![\w/])@/g;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;
const UNKNOWN_MEMBER_NAME = 'Someone';

export function toMentionToken(userId: string): string {
  return `<@${userId}>`;
}

export function isUserMentioned(text: string, userId: string): boolean {
  return text.includes(toMentionToken(userId));
}

/** The longest matching name wins, and of equal names the first in `members`. */
function findMemberAtStart(text: string, members: readonly MentionTarget[]): MentionTarget | undefined {
  return members
    .filter(
      ({ displayName }) =>
        text.startsWith(displayName) && !WORD_CHARACTER_PATTERN.test(text.charAt(displayName.length)),
    )
    .sort((left, right) => right.displayName.length - left.displayName.length)[0];
}

/** Replaces each whole `@displayName` with `<@userId>`. */
export function encodeMentions(displayText: string, members: readonly MentionTarget[]): string {
  let encodedText = '';
  let nextIndex = 0;
  for (const { index } of displayText.matchAll(MENTION_START_PATTERN)) {
    const member = findMemberAtStart(displayText.slice(index + 1), members);
    // An `@` before `nextIndex` is part of the previous name.
    if (member && index >= nextIndex) {
      encodedText += displayText.slice(nextIndex, index) + toMentionToken(member.userId);
      nextIndex = index + 1 + member.displayName.length;
    }
  }
  return encodedText + displayText.slice(nextIndex);
}

/** Splits encoded `text` at its mentions. `members` should include former members. */
export function splitMentions(text: string, members: readonly MentionTarget[]): CommentSegment[] {
  // `split` returns each captured user id at an odd index.
  return text.split(MENTION_TOKEN_PATTERN).flatMap((part, index): CommentSegment[] => {
    if (index % 2 === 0) {
      return part === '' ? [] : [{ displayText: part, mentionedUserId: null }];
    }
    const displayName = members.find((member) => member.userId === part)?.displayName ?? UNKNOWN_MEMBER_NAME;
    return [{ displayText: `@${displayName}`, mentionedUserId: part }];
  });
}

/** Replaces each `<@userId>` with `@displayName`. */
export function decodeMentions(text: string, members: readonly MentionTarget[]): string {
  return splitMentions(text, members)
    .map((segment) => segment.displayText)
    .join('');
}

export function getCommentDisplayText(data: Dataset, { boardId, text }: Pick<TaskComment, 'boardId' | 'text'>): string {
  return decodeMentions(text, data.members.listBy('boardId', boardId));
}
