import { foldText } from '../common/text';
import type { MentionTarget } from './mentions';

/** The display text of an input, and the position of its caret in UTF-16 code units. */
interface TextWithCaret {
  text: string;
  caretIndex: number;
}

/** The lookbehind skips the `@` of an e-mail address or a URL. */
const MENTION_QUERY_PATTERN = /(?<![\w/])@([^@\n]*)$/;

/** Returns the text between the `@` and the caret, or undefined when the caret is not in a mention. */
function findMentionQuery({ text, caretIndex }: TextWithCaret): string | undefined {
  return MENTION_QUERY_PATTERN.exec(text.slice(0, caretIndex))?.[1];
}

function replaceBeforeCaret(input: TextWithCaret, replacedLength: number, replacement: string): TextWithCaret {
  const leadingText = input.text.slice(0, input.caretIndex - replacedLength) + replacement;
  return { text: leadingText + input.text.slice(input.caretIndex), caretIndex: leadingText.length };
}

/** Matches the query at the start of any word of a name, ignoring case and accents. A complete mention gets none. */
export function listMentionSuggestions<Target extends MentionTarget>(
  input: TextWithCaret,
  members: readonly Target[],
): Target[] {
  const query = findMentionQuery(input);
  if (query === undefined) {
    return [];
  }
  const wordPrefix = ` ${foldText(query)}`;
  const matches = members.filter((member) => ` ${foldText(member.displayName)}`.includes(wordPrefix));
  const isComplete = matches.length === 1 && matches[0]?.displayName === query;
  return isComplete ? [] : matches;
}

/** Inserts `@` at the caret, after a space if a word ends there. */
export function startMention(input: TextWithCaret): TextWithCaret {
  if (findMentionQuery(input) === '') {
    return input;
  }
  const isAfterWord = /\S/.test(input.text.charAt(input.caretIndex - 1));
  return replaceBeforeCaret(input, 0, isAfterWord ? ' @' : '@');
}

/** Replaces the query before the caret with `displayName` and a space. */
export function completeMention(input: TextWithCaret, displayName: string): TextWithCaret {
  return replaceBeforeCaret(input, findMentionQuery(input)?.length ?? 0, `${displayName} `);
}
