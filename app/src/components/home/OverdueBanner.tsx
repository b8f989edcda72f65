import { useNavigation } from '@react-navigation/native';
import { countOverdueDeadlines } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useNow } from '../../context/TimeContext';
import { useData } from '../../hooks/data/useData';
import { formatCount } from '../../services/formatting/formatCount';
import { BannerButton } from '../feedback/BannerButton';

export function OverdueBanner(): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const overdueCount = useData((data) => countOverdueDeadlines(data, now));
  if (overdueCount === 0) {
    return null;
  }
  return (
    <BannerButton
      tone="danger"
      icon="alert-circle"
      title={formatCount(overdueCount, 'overdue task')}
      actionLabel="View"
      onPress={() => navigation.navigate('OverdueTasks')}
    />
  );
}
