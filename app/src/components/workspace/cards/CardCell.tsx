import type { ReactElement } from 'react';
import { AnimatedListCell } from '../../lists/AnimatedListCell';
import type { ListCellProps } from '../../lists/ListCell';

/** The test id gives the display order, which the order of recycled cells in the tree does not. */
export function CardCell(cellProps: ListCellProps): ReactElement {
  return <AnimatedListCell {...cellProps} testID={`card-cell-${cellProps.index}`} />;
}
