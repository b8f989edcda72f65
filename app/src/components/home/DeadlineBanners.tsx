import { useNavigation } from '@react-navigation/native';
import { countOverdueDeadlines, type Task } from '@weeklane/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../context/TimeContext';
import { useData } from '../../hooks/data/useData';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { useRiskCandidates } from '../../hooks/planner/useRiskCandidates';
import { useWeekPlan } from '../../hooks/planner/useWeekPlan';
import { formatCount } from '../../services/formatting/formatCount';
import { spacing } from '../../styles/tokens';
import { BannerButton } from '../feedback/BannerButton';

/** Two banners share one row, which keeps the day's list visible in a short window. */
function BannerRow({ riskCount }: { riskCount: number }): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const overdueCount = useData((data) => countOverdueDeadlines(data, now));
  const isRow = !useIsLargeFontScale() && overdueCount > 0 && riskCount > 0;
  if (overdueCount === 0 && riskCount === 0) {
    return null;
  }

  return (
    <View style={[styles.banners, isRow && styles.row]}>
      {overdueCount > 0 && (
        <View style={isRow && styles.column}>
          <BannerButton
            tone="danger"
            icon="alert-circle"
            title={formatCount(overdueCount, 'overdue task')}
            shortTitle={isRow ? `${overdueCount} overdue` : undefined}
            actionLabel="View"
            onPress={() => navigation.navigate('OverdueTasks')}
          />
        </View>
      )}
      {riskCount > 0 && (
        <View style={isRow && styles.column}>
          <BannerButton
            tone="warning"
            icon="clock-alert-outline"
            title={`${formatCount(riskCount, 'task')} at risk`}
            shortTitle={isRow ? `${riskCount} at risk` : undefined}
            actionLabel="Review"
            onPress={() => navigation.navigate('PlanWeek')}
          />
        </View>
      )}
    </View>
  );
}

function PlannedBannerRow({ candidates }: { candidates: Task[] }): ReactElement {
  const { plan } = useWeekPlan(candidates);
  return <BannerRow riskCount={plan?.risks.length ?? 0} />;
}

/** Counts the overdue tasks and the tasks at risk. Reads no calendar unless an estimated task is due soon. */
export const DeadlineBanners = memo(function DeadlineBanners(): ReactElement {
  const candidates = useRiskCandidates();
  return candidates.length === 0 ? <BannerRow riskCount={0} /> : <PlannedBannerRow candidates={candidates} />;
});

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
