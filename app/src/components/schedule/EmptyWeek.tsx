import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import type { Agenda } from '../../hooks/calendar/useAgendaDays';
import { spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { FLOATING_BUTTON_CLEARANCE } from '../controls/FloatingAddButton';
import { EmptyState } from '../feedback/EmptyState';

interface EmptyWeekProps {
  hasHiddenDeadlines: boolean;
  pullToRefresh: Agenda['pullToRefresh'];
  onShowAllDeadlines: () => void;
  onAddEvent: () => void;
}

export function EmptyWeek({
  hasHiddenDeadlines,
  pullToRefresh,
  onShowAllDeadlines,
  onAddEvent,
}: EmptyWeekProps): ReactElement {
  return (
    <ScrollView refreshControl={<RefreshControl {...pullToRefresh} />} contentContainerStyle={styles.content}>
      {hasHiddenDeadlines ? (
        <EmptyState
          icon="filter-outline"
          title="Nothing of yours this week"
          message="The deadlines aren’t assigned to you."
        >
          <Button label="Show all deadlines" variant="secondary" isCompact onPress={onShowAllDeadlines} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="calendar-check-outline"
          title="Nothing this week"
          message="Events and deadlines show up here."
        >
          <Button label="Add event" icon="plus" variant="secondary" isCompact onPress={onAddEvent} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
