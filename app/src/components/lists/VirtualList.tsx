import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { AnimatedListCell } from './AnimatedListCell';
import { ListCell } from './ListCell';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Animates insertions and removals, instead of adjusting the scroll offset to keep the visible items in place. */
  isAnimated?: boolean;
}

/** Use this instead of FlashList, whose default cell can crash the app: see ListCell. */
export function VirtualList<Item>({ isAnimated = false, ...listProps }: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={isAnimated ? AnimatedListCell : ListCell}
      maintainVisibleContentPosition={{ disabled: isAnimated }}
      {...listProps}
    />
  );
}
