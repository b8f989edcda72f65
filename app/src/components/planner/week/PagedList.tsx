import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../controls/Button';

const INITIAL_ITEM_COUNT = 3;
const PAGE_SIZE = 20;

interface PagedListProps<Item> {
  /** Names the list in the accessibility label of its button. */
  label: string;
  items: Item[];
  renderItems: (visibleItems: Item[]) => ReactNode;
}

/** Renders the first few of `items`, and a button that adds one page. */
export function PagedList<Item>({ label, items, renderItems }: PagedListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const nextPageSize = Math.min(items.length - visibleCount, PAGE_SIZE);
  return (
    <>
      {renderItems(items.slice(0, visibleCount))}
      {nextPageSize > 0 && (
        <Button
          variant="link"
          label={`Show ${nextPageSize} more`}
          accessibilityLabel={`Show ${nextPageSize} more, ${label}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
