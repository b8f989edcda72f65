import type { Member } from '../../boards/boardSchemas';
import { foldText } from '../../common/text';
import { TASK_PRIORITIES, type TaskPriority } from '../../tasks/taskSchemas';
import { hasWordBoundaries, type TextSpan, type Token } from '../textSpans';

export type Assignee = Pick<Member, 'userId' | 'displayName'>;

const CURRENT_USER_NAME = 'me';
const MIN_PREFIX_LENGTH = 2;

function listWords(text: string, pattern: RegExp): TextSpan[] {
  return [...text.matchAll(pattern)]
    .map((match) => ({ index: match.index, text: match[0] }))
    .filter((span) => hasWordBoundaries(text, span));
}

/** "@Zoë O’Neil" gives "zoeoneil". */
function toNameKey(name: string): string {
  return foldText(name).replace(/[\s@.'’_-]/g, '');
}

/** Matches "me", a first name, or the start of a name. Returns undefined if several members match equally. */
function findMemberByWord(word: string, members: readonly Assignee[], userId: string): Assignee | undefined {
  const nameKey = toNameKey(word);
  if (nameKey === CURRENT_USER_NAME) {
    return members.find((member) => member.userId === userId);
  }
  const firstNameMatches = members.filter(({ displayName }) => toNameKey(displayName.replace(/\s.*/, '')) === nameKey);
  const prefixMatches = members.filter(
    ({ displayName }) => nameKey.length >= MIN_PREFIX_LENGTH && toNameKey(displayName).startsWith(nameKey),
  );
  const matches = firstNameMatches.length > 0 ? firstNameMatches : prefixMatches;
  return matches.length === 1 ? matches[0] : undefined;
}

/** Matches the longest display name that is written out in full after the "@" at `index`. */
function findFullNameToken(text: string, index: number, members: readonly Assignee[]): Token<Assignee> | undefined {
  const [longestMatch, secondMatch] = members
    .map((member) => ({ member, span: { index, text: text.slice(index, index + 1 + member.displayName.length) } }))
    .filter(({ member, span }) => foldText(span.text) === foldText(`@${member.displayName}`))
    .filter(({ span }) => hasWordBoundaries(text, span))
    .sort((left, right) => right.span.text.length - left.span.text.length);
  if (!longestMatch || longestMatch.span.text === secondMatch?.span.text) {
    return undefined;
  }
  return { value: longestMatch.member, spans: [longestMatch.span] };
}

/** Finds the last "@name" that identifies exactly one of `members`. */
export function findAssigneeToken(
  text: string,
  members: readonly Assignee[],
  userId: string,
): Token<Assignee> | undefined {
  return listWords(text, /@\S*[^\s.,;:!?]/g)
    .flatMap((span) => {
      const member = findMemberByWord(span.text, members, userId);
      return findFullNameToken(text, span.index, members) ?? (member ? { value: member, spans: [span] } : []);
    })
    .at(-1);
}

/** Finds the last "!priority", which may be abbreviated: "!med". */
export function findPriorityToken(text: string): Token<TaskPriority> | undefined {
  return listWords(text, /![a-z]{3,}/gi)
    .flatMap((span) => {
      const priority = TASK_PRIORITIES.find((name) => `!${name}`.startsWith(span.text.toLowerCase()));
      return priority ? { value: priority, spans: [span] } : [];
    })
    .at(-1);
}
