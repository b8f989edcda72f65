import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AgendaTaskRow } from '../../components/agenda/AgendaTaskRow';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { VirtualList } from '../../components/lists/VirtualList';
import { useOverdueRows, type OverdueRow } from '../../hooks/calendar/useOverdueRows';
import { useBottomInset } from '../../hooks/device/useBottomInset';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';

function renderOverdueRow({ item: row }: { item: OverdueRow }): ReactElement {
  if (row.kind === 'deadline') {
    return <AgendaTaskRow agendaTask={row.deadline} isDateShown />;
  }
  return (
    <View style={styles.sectionHeader}>
      <Section label={row.label} trailingLabel={String(row.taskCount)} />
    </View>
  );
}

export function OverdueTasksScreen({ navigation }: StackScreenProps<'OverdueTasks'>): ReactElement {
  const rows = useOverdueRows();
  const bottomInset = useBottomInset();

  return (
    <Screen header={<StackHeader title="Overdue tasks" />}>
      {rows.length > 0 ? (
        <VirtualList
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.kind}
          renderItem={renderOverdueRow}
          isAnimated
          contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter + bottomInset }}
        />
      ) : (
        <ScrollContent>
          <EmptyState icon="check-all" title="All caught up" message="Nothing is overdue on any of your boards.">
            <Button label="Back to Home" isCompact onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
