import type { SearchResultKind } from '@weeklane/domain';

export const SEARCH_GROUP_LABELS: Record<SearchResultKind, string> = {
  board: 'Boards',
  task: 'Tasks',
  event: 'Events',
  checklistItem: 'Checklist items',
  comment: 'Comments',
};
