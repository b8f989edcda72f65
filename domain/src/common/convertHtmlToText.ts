/** Only the tags that Google Calendar's editor writes, so that plain text such as <name@example.com> stays. */
const TAG_PATTERN = /<\/?(?:a|b|br|div|em|html-blob|i|li|ol|p|span|strong|u|ul|wbr)(?:\s[^<>]*)?\/?>/gi;
const LINK_PATTERN = /<a\s([^<>]*)>([^<]*)<\/a>/gi;
const LINE_BREAK_PATTERN = /<br ?\/?>|<\/(?:div|ol|p|ul)>/gi;

const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': ' ',
};

function formatLink(_element: string, attributes: string, label: string): string {
  const url = /href="([^"]*)"/.exec(attributes)?.[1] ?? label;
  return url === label ? url : `${label} (${url})`;
}

/** Converts a description that was formatted in Google Calendar. Text without tags is returned unchanged. */
export function convertHtmlToText(description: string): string {
  if (description.search(TAG_PATTERN) === -1) {
    return description;
  }
  return description
    .replace(/<\/?(?:b|i|u|wbr) ?\/?>/gi, '')
    .replace(LINK_PATTERN, formatLink)
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(/<li>/gi, '\n• ')
    .replace(TAG_PATTERN, '')
    .replace(/&#?\w+;/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .trim();
}
