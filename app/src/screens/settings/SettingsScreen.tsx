import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { AccountSection } from '../../components/settings/AccountSection';
import { AppearanceSection } from '../../components/settings/AppearanceSection';
import { CalendarSection } from '../../components/settings/CalendarSection';
import { VersionFooter } from '../../components/settings/VersionFooter';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScrollContent>
        <AccountSection />
        <CalendarSection />
        <AppearanceSection />
        <VersionFooter />
      </ScrollContent>
    </Screen>
  );
}
