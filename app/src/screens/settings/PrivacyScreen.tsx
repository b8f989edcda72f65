import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/primitives/Text';
import { FactRow } from '../../components/rows/FactRow';
import { RowGroup } from '../../components/rows/RowGroup';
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
          message="No ads, no analytics and no tracking."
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
