import type { SearchGroup, SearchResult } from '@weeklane/domain';

export type SearchRow =
  | { type: 'header' | 'showMore' | 'limitNote'; key: string; group: SearchGroup }
  | { type: 'result'; key: string; result: SearchResult };

const PREVIEW_RESULT_COUNT = 4;

function listGroupRows(group: SearchGroup, isPreview: boolean): SearchRow[] {
  const results = isPreview ? group.results.slice(0, PREVIEW_RESULT_COUNT) : group.results;
  const rows: SearchRow[] = [
    { type: 'header', key: `${group.kind}:header`, group },
    ...results.map((result): SearchRow => ({ type: 'result', key: `${group.kind}:${result.id}`, result })),
  ];
  if (results.length < group.matchCount) {
    rows.push({ type: isPreview ? 'showMore' : 'limitNote', key: `${group.kind}:footer`, group });
  }
  return rows;
}

/** A single group lists all of its results. Several groups list PREVIEW_RESULT_COUNT results each. */
export function listSearchRows(groups: readonly SearchGroup[]): SearchRow[] {
  return groups.flatMap((group) => listGroupRows(group, groups.length > 1));
}
