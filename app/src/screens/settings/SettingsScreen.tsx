import type { ReactElement } from 'react';
import { PendingDeletionBanner } from '../../components/account/PendingDeletionBanner';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { NotificationSettingsSection } from '../../components/notifications/NotificationSettingsSection';
import { AccountSection } from '../../components/settings/AccountSection';
import { AppearanceSection } from '../../components/settings/AppearanceSection';
import { CalendarSection } from '../../components/settings/CalendarSection';
import { DataSection } from '../../components/settings/DataSection';
import { PlanSection } from '../../components/settings/PlanSection';
import { SessionSection } from '../../components/settings/SessionSection';
import { VersionFooter } from '../../components/settings/VersionFooter';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';

export function SettingsScreen(): ReactElement {
  const { deletionRequestedAt } = useCurrentUser();
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScrollContent>
        {deletionRequestedAt !== null && <PendingDeletionBanner deletionRequestedAt={deletionRequestedAt} />}
        <AccountSection />
        <NotificationSettingsSection />
        <CalendarSection />
        <AppearanceSection />
        <PlanSection />
        <DataSection />
        <SessionSection />
        <VersionFooter />
      </ScrollContent>
    </Screen>
  );
}
