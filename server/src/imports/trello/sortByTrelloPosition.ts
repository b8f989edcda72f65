/** An export lists records in no particular order; `pos` is their order on the board. */
export function sortByTrelloPosition<Item extends { pos: number }>(items: Item[]): Item[] {
  return items.toSorted((left, right) => left.pos - right.pos);
}
