import type { TrelloPreviewList } from '@weeklane/domain';

export function countCards(lists: TrelloPreviewList[]): number {
  return lists.reduce((totalCount, list) => totalCount + list.cardCount, 0);
}
