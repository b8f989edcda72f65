import { hasSameElements } from '@weeklane/domain';
import { useState } from 'react';

/** Returns the previous array for as long as `items` has the same elements. */
export function useStableArray<Item>(items: Item[]): Item[] {
  const [previousItems, setPreviousItems] = useState(items);
  if (hasSameElements(previousItems, items)) {
    return previousItems;
  }
  setPreviousItems(items);
  return items;
}
