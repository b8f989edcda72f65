import type { ReactElement } from 'react';
import { ScreenIntro } from '../../components/account/ScreenIntro';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/primitives/Text';
import { RowGroup } from '../../components/rows/RowGroup';
import { FactRow } from '../../components/settings/FactRow';
import { PRIVACY_TOPICS } from '../../config/privacyTopics';
import { useServices } from '../../context/ServicesContext';

export function PrivacyScreen(): ReactElement {
  const { supportEmail } = useServices();
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <ScrollContent>
        <ScreenIntro
          icon="shield-lock-outline"
          title="Your data stays yours"
          message="Weeklane has no ads, no analytics and no tracking."
        />
        {PRIVACY_TOPICS.map(({ label, facts }) => (
          <Section key={label} label={label}>
            <RowGroup>
              {facts.map((fact) => (
                <FactRow key={fact.title} {...fact} />
              ))}
            </RowGroup>
          </Section>
        ))}
        <Text variant="detail" color="onSurfaceVariant" isCentered selectable>
          Questions? Write to {supportEmail}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
