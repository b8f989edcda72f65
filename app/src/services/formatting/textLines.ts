/** Returns the trimmed lines that are not blank. */
export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** Replaces line breaks with spaces, for text that was pasted into a single-line field. */
export function joinLines(text: string): string {
  return splitLines(text).join(' ');
}
