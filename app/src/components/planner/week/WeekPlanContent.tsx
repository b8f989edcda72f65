import { useNavigation } from '@react-navigation/native';
import { getPlanStatus, type WeekPlan } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useIsLargeFontScale } from '../../../hooks/layout/useIsLargeFontScale';
import { useAddBlocks } from '../../../hooks/planner/useAddBlocks';
import { useSuggestionSelection } from '../../../hooks/planner/useSuggestionSelection';
import { formatCount } from '../../../services/formatting/formatCount';
import { Button } from '../../controls/Button';
import { Banner } from '../../feedback/Banner';
import { ScrollContent } from '../../layout/ScrollContent';
import { LoadChart } from '../chart/LoadChart';
import { BlockSection } from './BlockSection';
import { DeferredSection } from './DeferredSection';
import { PlanStatusCard } from './PlanStatusCard';
import { RiskList } from './RiskList';
import { SuggestionSection } from './SuggestionSection';
import { UnestimatedSection } from './UnestimatedSection';

interface WeekPlanContentProps {
  plan: WeekPlan;
  isDeviceCalendarUnavailable: boolean;
  onEditWorkingHours: () => void;
}

function AddBlocksButton({ blockCount, onPress }: { blockCount: number; onPress: () => void }): ReactElement {
  const isLargeFontScale = useIsLargeFontScale();
  if (blockCount === 0) {
    return <Button label="No blocks selected" isDisabled onPress={onPress} />;
  }
  const shortLabel = `Add ${formatCount(blockCount, 'block')}`;
  const label = `${shortLabel} to my calendar`;
  return <Button label={isLargeFontScale ? shortLabel : label} accessibilityLabel={label} onPress={onPress} />;
}

export function WeekPlanContent({
  plan,
  isDeviceCalendarUnavailable,
  onEditWorkingHours,
}: WeekPlanContentProps): ReactElement {
  const navigation = useNavigation();
  const selection = useSuggestionSelection(plan.suggestions);
  const addBlocks = useAddBlocks();

  const addButton = plan.suggestions.length > 0 && (
    <AddBlocksButton blockCount={selection.selectedBlocks.length} onPress={() => addBlocks(selection.selectedBlocks)} />
  );

  return (
    <ScrollContent footer={addButton}>
      {isDeviceCalendarUnavailable && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          title="Your phone’s calendars can’t be read"
          message="This plan may overlap their events."
          actions={[{ label: 'Check access', onPress: () => navigation.navigate('DeviceCalendars') }]}
        />
      )}
      <LoadChart plan={plan} selectedSlots={selection.selectedBlocks.map(({ slot }) => slot)} />
      <PlanStatusCard status={getPlanStatus(plan)} onEditWorkingHours={onEditWorkingHours} />
      <RiskList risks={plan.risks} />
      <SuggestionSection suggestions={plan.suggestions} selection={selection} />
      <BlockSection
        label="Past blocks"
        actionLabel="Didn’t get to it"
        toastMessage="That time is back in your plan"
        taskBlocks={plan.pastBlocks}
      />
      <BlockSection
        label="Blocks after their deadline"
        actionLabel="Remove"
        toastMessage="Block removed"
        taskBlocks={plan.blocksAfterDeadline}
      />
      <UnestimatedSection tasks={plan.unestimatedTasks} />
      <DeferredSection taskPlans={plan.deferredPlans} />
    </ScrollContent>
  );
}
