import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Animated from 'react-native-reanimated';

export interface ListCellProps extends Omit<ComponentProps<typeof Animated.View>, 'onLayout'> {
  index: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * FlashList's absolutely positioned container for one item. A layout event can arrive after `data` has become shorter
 * than `index`, and FlashList then throws (https://github.com/Shopify/flash-list/issues/2291), so the cell drops it.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const listContext = useFlashListContext();

  function reportLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) {
      onLayout(event);
    }
  }

  return <Animated.View {...viewProps} onLayout={reportLayout} />;
}
