import { useNavigation } from '@react-navigation/native';
import { PLAN_LIMITS } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useCurrentPlan } from '../../hooks/plans/useCurrentPlan';
import { Section } from '../layout/Section';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { StorageRow } from './StorageRow';

export function PlanSection(): ReactElement {
  const navigation = useNavigation();
  const { plan } = useCurrentPlan();
  return (
    <Section label="Plan and storage">
      <RowGroup>
        <ListRow
          icon="star-four-points-outline"
          label="Plan"
          value={plan === 'pro' ? 'Pro' : 'Free'}
          onPress={() => navigation.navigate('Paywall')}
        />
        <StorageRow maxBytes={PLAN_LIMITS[plan].maxStorageBytes} />
      </RowGroup>
    </Section>
  );
}
