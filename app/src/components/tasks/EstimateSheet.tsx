import { ESTIMATE_PRESET_MINUTES } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { formatDuration } from '../../services/formatting/formatDuration';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../primitives/Text';
import { CustomEstimateForm } from './CustomEstimateForm';
import type { TaskSheetProps } from './TaskSheetProps';

const ESTIMATE_OPTIONS = [null, ...ESTIMATE_PRESET_MINUTES];

export function EstimateSheet({ task, onClose }: TaskSheetProps): ReactElement {
  const { updateTask } = useTaskActions(task);
  const [isCustom, setIsCustom] = useState(!ESTIMATE_OPTIONS.includes(task.estimateMinutes));

  function saveEstimate(estimateMinutes: number | null): void {
    onClose();
    if (estimateMinutes !== task.estimateMinutes) {
      updateTask({ estimateMinutes });
    }
  }

  return (
    <Sheet title="Estimate" onClose={onClose}>
      <Text color="onSurfaceVariant">How long will this task take in all?</Text>
      <View role="radiogroup">
        <ChipRow>
          {ESTIMATE_OPTIONS.map((minuteCount) => (
            <Chip
              key={String(minuteCount)}
              role="radio"
              label={minuteCount === null ? 'None' : formatDuration(minuteCount)}
              isSelected={!isCustom && minuteCount === task.estimateMinutes}
              onPress={() => saveEstimate(minuteCount)}
            />
          ))}
          <Chip role="radio" label="Custom" isSelected={isCustom} onPress={() => setIsCustom(true)} />
        </ChipRow>
      </View>
      {isCustom && <CustomEstimateForm initialMinutes={task.estimateMinutes ?? 0} onSave={saveEstimate} />}
    </Sheet>
  );
}
