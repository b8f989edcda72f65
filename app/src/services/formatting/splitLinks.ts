import { find } from 'linkifyjs';

interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;

/** Splits `text` at its web and e-mail addresses. The segments' texts concatenate to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const links = find(text, { defaultProtocol: 'https' }).filter((link) => ALLOWED_SCHEME_PATTERN.test(link.href));
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const link of links) {
    segments.push({ text: text.slice(startIndex, link.start), url: null }, { text: link.value, url: link.href });
    startIndex = link.end;
  }
  segments.push({ text: text.slice(startIndex), url: null });
  return segments.filter((segment) => segment.text !== '');
}
