import type { BoardSummary } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useBottomInset } from '../../hooks/device/useBottomInset';
import { spacing } from '../../styles/tokens';
import { Skeleton } from '../feedback/Skeleton';
import { VirtualList } from '../lists/VirtualList';
import { BoardCard } from './BoardCard';

interface BoardCardListProps {
  summaries: BoardSummary[];
  emptyState: ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

function renderBoardCard({ item }: { item: BoardSummary }): ReactElement {
  return <BoardCard summary={item} />;
}

export function BoardCardList({ summaries, emptyState, header, footer }: BoardCardListProps): ReactElement {
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);
  const pullToRefresh = usePullToRefresh();
  const bottomInset = useBottomInset();

  return (
    <VirtualList
      {...pullToRefresh}
      data={summaries}
      keyExtractor={({ board }) => board.id}
      isAnimated
      contentContainerStyle={[styles.list, { paddingBottom: spacing.md + bottomInset }]}
      renderItem={renderBoardCard}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.block}
      ListEmptyComponent={<View style={styles.block}>{hasCompleteCopy ? emptyState : <Skeleton />}</View>}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  block: { paddingBottom: spacing.md },
});
