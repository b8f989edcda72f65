import type { Member } from '../boards/boardSchemas';
import type { Dataset } from '../sync/Dataset';
import type { TaskComment } from './commentSchemas';

export type MentionTarget = Pick<Member, 'userId' | 'displayName'>;

export interface CommentSegment {
  displayText: string;
  /** Null for plain text. */
  mentionedUserId: string | null;
}

const MENTION_TOKEN_PATTERN = /<@([0-9a-f-]{36})>/g;
const UNKNOWN_MEMBER_NAME = 'Someone';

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
