/** "1 task", "3 tasks". */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}
