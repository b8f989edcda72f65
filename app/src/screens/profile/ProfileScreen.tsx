import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { CompletionStats } from '../../components/profile/CompletionStats';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { TeamSection } from '../../components/profile/TeamSection';
import { UnverifiedEmailBanner } from '../../components/profile/UnverifiedEmailBanner';
import { UserBoardsSection } from '../../components/profile/UserBoardsSection';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useCurrentPlan } from '../../hooks/plans/useCurrentPlan';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { emailVerified } = useCurrentUser();
  const { plan, description } = useCurrentPlan();
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);
  const pullToRefresh = usePullToRefresh();
  const openSettings = (): void => navigation.navigate('Settings');
  const settingsButton = <IconButton icon="cog-outline" label="Settings" onPress={openSettings} />;

  return (
    <Screen header={<TabHeader title="Profile" subtitle={description} actions={settingsButton} />}>
      <ScrollView refreshControl={<RefreshControl {...pullToRefresh} />} contentContainerStyle={styles.content}>
        {!emailVerified && <UnverifiedEmailBanner />}
        <ProfileCard>{hasCompleteCopy && <CompletionStats />}</ProfileCard>
        {hasCompleteCopy ? (
          <>
            <TeamSection />
            <UserBoardsSection />
          </>
        ) : (
          <Skeleton />
        )}
        <RowGroup>
          <ListRow
            icon="star-four-points-outline"
            label={plan === 'pro' ? 'Your plan' : 'Get Pro'}
            detail={plan === 'pro' ? description : 'Unlimited boards and bigger teams'}
            onPress={() => navigation.navigate('Paywall')}
          />
          <ListRow icon="cog-outline" label="Settings" detail="Notifications and account" onPress={openSettings} />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
