import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import type { LocalDate, TimelineRow } from '@weeklane/domain';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import type { Agenda } from '../../hooks/calendar/useAgendaDays';
import { VirtualList } from '../lists/VirtualList';
import { CurrentTimeLine } from './CurrentTimeLine';
import { TimelineDayHeader } from './TimelineDayHeader';
import { TimelineFooter } from './TimelineFooter';
import { TimelineItem } from './TimelineItem';

export interface TimelineHandle {
  scrollToDate: (date: LocalDate) => void;
}

interface TimelineProps {
  ref: Ref<TimelineHandle>;
  rows: TimelineRow[];
  initialDate: LocalDate;
  pullToRefresh: Agenda['pullToRefresh'];
  /** Receives the date at the top of the list while the user scrolls, but not during `scrollToDate`. */
  onTopDateChange: (date: LocalDate) => void;
  onNextWeekPress: () => void;
}

/** For 100 ms after it loads, FlashList returns to `initialScrollIndex` on every render, which cancels a scroll. */
const INITIAL_SCROLL_DURATION_MS = 150;

function renderRow({ item: row, target }: ListRenderItemInfo<TimelineRow>): ReactElement {
  switch (row.kind) {
    case 'dayHeader':
      return <TimelineDayHeader date={row.date} isEmpty={row.isEmpty} isStickyCopy={target === 'StickyHeader'} />;
    case 'currentTime':
      return <CurrentTimeLine minuteOfDay={row.minuteOfDay} />;
    case 'item':
      return <TimelineItem item={row.item} />;
  }
}

function findHeaderIndex(rows: TimelineRow[], date: LocalDate): number {
  return rows.findIndex((row) => row.date === date);
}

export function Timeline({
  ref,
  rows,
  initialDate,
  pullToRefresh,
  onTopDateChange,
  onNextWeekPress,
}: TimelineProps): ReactElement {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const isUserScrollRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [listHeight, setListHeight] = useState(useWindowDimensions().height);
  const [initialIndex] = useState(() => findHeaderIndex(rows, initialDate));
  const headerIndices = useMemo(() => rows.flatMap((row, index) => (row.kind === 'dayHeader' ? [index] : [])), [rows]);

  const [isLoaded, setIsLoaded] = useState(false);
  const isInitialScrollDoneRef = useRef(false);
  const deferredDateRef = useRef<LocalDate | null>(null);

  function scrollToDate(date: LocalDate): void {
    isUserScrollRef.current = false;
    if (isInitialScrollDoneRef.current) {
      void listRef.current?.scrollToIndex({ index: findHeaderIndex(rows, date), animated: !isMotionReduced });
    } else {
      deferredDateRef.current = date;
    }
  }

  const finishInitialScroll = useEffectEvent(() => {
    isInitialScrollDoneRef.current = true;
    if (deferredDateRef.current) {
      scrollToDate(deferredDateRef.current);
    }
  });

  useEffect(() => {
    if (!isLoaded) {
      return undefined;
    }
    // On a busy thread FlashList can still have scrolls queued with setTimeout(0). The second timeout runs after them.
    let timeoutId = setTimeout(() => {
      timeoutId = setTimeout(() => finishInitialScroll(), 0);
    }, INITIAL_SCROLL_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoaded]);

  useImperativeHandle(ref, () => ({ scrollToDate }));

  function reportTopDate(): void {
    const topRow = listRef.current && rows[listRef.current.getFirstVisibleIndex()];
    if (topRow && isUserScrollRef.current) {
      onTopDateChange(topRow.date);
    }
  }

  return (
    <Animated.View
      entering={FadeIn}
      style={styles.container}
      onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
    >
      <VirtualList
        {...pullToRefresh}
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.kind === 'item' ? row.item.kind : row.kind)}
        renderItem={renderRow}
        stickyHeaderIndices={headerIndices}
        initialScrollIndex={initialIndex}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => {
          isUserScrollRef.current = true;
        }}
        onScroll={reportTopDate}
        ListFooterComponent={<TimelineFooter rows={rows} listHeight={listHeight} onNextWeekPress={onNextWeekPress} />}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
