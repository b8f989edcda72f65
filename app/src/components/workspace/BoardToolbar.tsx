import { TASK_STATUSES, type Board } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '../../config/taskLabels';
import type { BoardViewState } from '../../hooks/workspace/useBoardView';
import type { ColumnPager } from '../../hooks/workspace/useColumnPager';
import { spacing } from '../../styles/tokens';
import { SegmentedControl } from '../controls/SegmentedControl';
import { ArchivedBanner } from './ArchivedBanner';
import { FilterBar } from './filters/FilterBar';

interface BoardToolbarProps {
  board: Board;
  view: BoardViewState;
  pager: ColumnPager;
}

export function BoardToolbar({ board, view, pager }: BoardToolbarProps): ReactElement {
  const statusOptions = TASK_STATUSES.map((status) => ({
    value: status,
    label: `${STATUS_LABELS[status]} ${view.columns[status].length}`,
  }));

  return (
    <View>
      <View style={styles.top}>
        {board.archived && <ArchivedBanner board={board} />}
        <SegmentedControl label="Column" options={statusOptions} value={pager.status} onChange={pager.showStatus} />
      </View>
      <FilterBar boardId={board.id} filter={view.filter} onChange={view.setFilter} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
