import { useState, type ReactElement } from 'react';
import { css, useReducedMotion } from 'react-native-reanimated';
import { ListCell, type ListCellProps } from './ListCell';

const ANIMATION_DURATION_MS = 180;
/** An item and the header of its section can appear or disappear together. */
const MAX_SHIFT_DISTANCE = 2;

/**
 * Fades in, and slides when an insertion or a removal shifts its index. A change above MAX_SHIFT_DISTANCE means that
 * the cell was recycled, and it must not cross the screen.
 */
export function AnimatedListCell({ index, style, ...cellProps }: ListCellProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [lastChange, setLastChange] = useState({ index, isShift: false });
  if (index !== lastChange.index) {
    setLastChange({ index, isShift: Math.abs(index - lastChange.index) <= MAX_SHIFT_DISTANCE });
  }
  const motionStyles = isMotionReduced ? [] : [styles.cell, lastChange.isShift && styles.shiftedCell];

  return <ListCell {...cellProps} index={index} style={[style, ...motionStyles]} />;
}

const styles = css.create({
  cell: {
    animationName: { from: { opacity: 0 } },
    animationDuration: ANIMATION_DURATION_MS,
    transitionProperty: 'top',
    transitionTimingFunction: 'ease-out',
    transitionDuration: 0,
  },
  shiftedCell: { transitionDuration: ANIMATION_DURATION_MS },
});
