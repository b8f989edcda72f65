import { TASK_STATUSES, type TaskStatus } from '@weeklane/domain';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../styles/tokens';

/** The distance from the pager's side to the current column, in which the adjacent column's edge shows. */
export const COLUMN_INSET = 26;
export const COLUMN_GAP = spacing.sm;

export interface ColumnPager {
  status: TaskStatus;
  width: number;
  columnWidth: number;
  showStatus: (status: TaskStatus) => void;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

export function useColumnPager(): ColumnPager {
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [status, setStatus] = useState<TaskStatus>('todo');
  const scrollViewRef = useRef<ScrollView>(null);
  /** Set while `showStatus` scrolls, so that the columns on the way do not become current. */
  const destinationRef = useRef<TaskStatus | null>(null);
  const contentWidthRef = useRef(0);
  const columnWidth = width - 2 * COLUMN_INSET;
  const pageWidth = columnWidth + COLUMN_GAP;

  const showStatus = useCallback(
    (nextStatus: TaskStatus) => {
      destinationRef.current = nextStatus;
      setStatus(nextStatus);
      scrollViewRef.current?.scrollTo({ x: TASK_STATUSES.indexOf(nextStatus) * pageWidth, animated: !isMotionReduced });
    },
    [pageWidth, isMotionReduced],
  );

  function followScrollOffset(offset: number): void {
    const nearestStatus = TASK_STATUSES[Math.round(offset / pageWidth)];
    if (nearestStatus && (destinationRef.current === null || destinationRef.current === nearestStatus)) {
      destinationRef.current = null;
      setStatus(nearestStatus);
    }
  }

  /** Ignores a change of height, which the keyboard can cause in the middle of a swipe. */
  function alignAfterResize(contentWidth: number): void {
    if (contentWidth !== contentWidthRef.current) {
      contentWidthRef.current = contentWidth;
      scrollViewRef.current?.scrollTo({ x: TASK_STATUSES.indexOf(status) * pageWidth, animated: false });
    }
  }

  const scrollViewProps: ColumnPager['scrollViewProps'] = {
    ref: scrollViewRef,
    snapToInterval: pageWidth,
    onScroll: ({ nativeEvent }) => followScrollOffset(nativeEvent.contentOffset.x),
    onScrollBeginDrag: () => {
      destinationRef.current = null;
    },
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is covered by another one can report an empty layout.
      if (layout.width > 0) {
        setWidth(layout.width);
      }
    },
    onContentSizeChange: alignAfterResize,
  };

  return { status, width, columnWidth, showStatus, scrollViewProps };
}
