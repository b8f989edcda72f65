import type { TaskPlan } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useAccountTime } from '../../../context/TimeContext';
import type { SuggestionSelection } from '../../../hooks/planner/useSuggestionSelection';
import { CheckboxIcon } from '../../checklist/CheckboxIcon';
import { Section } from '../../layout/Section';
import { Touchable } from '../../primitives/Touchable';
import { RowGroup } from '../../rows/RowGroup';
import { formatSlot } from '../plannerText';
import { AnimatedPlanItem } from './AnimatedPlanItem';
import { TaskSummary } from './TaskSummary';

interface SuggestionRowProps {
  suggestion: TaskPlan;
  selection: SuggestionSelection;
}

interface SuggestionSectionProps {
  suggestions: TaskPlan[];
  selection: SuggestionSelection;
}

function SuggestionRow({ suggestion: { task, slots }, selection }: SuggestionRowProps): ReactElement {
  const accountTime = useAccountTime();
  const slotTexts = slots.map((slot) => formatSlot(slot, accountTime));
  const isSelected = selection.isTaskSelected(task.id);

  return (
    <Touchable
      role="checkbox"
      label={[task.title, ...slotTexts].join(', ')}
      aria-checked={isSelected}
      onPress={() => selection.toggleTask(task.id)}
    >
      <TaskSummary task={task} detail={slotTexts.join('\n')} leading={<CheckboxIcon isChecked={isSelected} />} />
    </Touchable>
  );
}

export function SuggestionSection({ suggestions, selection }: SuggestionSectionProps): ReactElement | null {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <AnimatedPlanItem>
      <Section label="Suggested time">
        <RowGroup>
          {suggestions.map((suggestion) => (
            <SuggestionRow key={suggestion.task.id} suggestion={suggestion} selection={selection} />
          ))}
        </RowGroup>
      </Section>
    </AnimatedPlanItem>
  );
}
