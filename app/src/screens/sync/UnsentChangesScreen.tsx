import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { VirtualList } from '../../components/lists/VirtualList';
import { StorageWarnings } from '../../components/sync/StorageWarnings';
import { UnsentChangeListItem } from '../../components/sync/UnsentChangeListItem';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useBottomInset } from '../../hooks/device/useBottomInset';
import { useUnsentChangeRows } from '../../hooks/sync/useUnsentChangeRows';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';

export function UnsentChangesScreen({ navigation }: StackScreenProps<'UnsentChanges'>): ReactElement {
  const rows = useUnsentChangeRows();
  const pullToRefresh = usePullToRefresh();
  const bottomInset = useBottomInset();

  return (
    <Screen header={<StackHeader title="Unsent changes" />}>
      <VirtualList
        {...pullToRefresh}
        data={rows}
        keyExtractor={(row) => (row.kind === 'heading' ? row.label : row.entry.id)}
        getItemType={(row) => row.kind}
        isAnimated
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter + bottomInset }}
        renderItem={({ item }) => <UnsentChangeListItem row={item} />}
        ListHeaderComponent={StorageWarnings}
        ListEmptyComponent={
          <View style={styles.emptyState}>
            <EmptyState
              icon="cloud-check-outline"
              title="Nothing to send"
              message="Changes you make offline wait here until you’re back online."
            >
              <Button label="Done" isCompact onPress={() => navigation.goBack()} />
            </EmptyState>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyState: { marginTop: spacing.lg },
});
