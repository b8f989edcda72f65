/** Lists the tags by name, because plain-text notes put addresses in angle brackets too. */
const TAG_PATTERN = /<\/?(?:a|b|br|div|em|html-blob|i|li|ol|p|span|strong|u|ul|wbr)(?:\s[^<>]*)?\/?>/gi;
const LINK_PATTERN = /<a\s[^<>]*?href="([^"]*)"[^<>]*>(.*?)<\/a>/gi;
const LINE_END_PATTERN = /<br\s*\/?>|<\/(?:div|li|p)>/gi;
const ENTITY_PATTERN = /&#?\w+;/g;

const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': ' ',
};

function formatLink(url: string, labelHtml: string): string {
  const label = labelHtml.replace(TAG_PATTERN, '');
  return url.endsWith(label) ? url : `${label} (${url})`;
}

/** Converts the HTML that Google Calendar stores in notes to plain text. A link keeps its address. */
export function stripHtml(notes: string): string {
  return notes
    .replace(LINK_PATTERN, (_link, url: string, labelHtml: string) => formatLink(url, labelHtml))
    .replace(LINE_END_PATTERN, '\n')
    .replace(TAG_PATTERN, '')
    .replace(ENTITY_PATTERN, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .trim();
}
