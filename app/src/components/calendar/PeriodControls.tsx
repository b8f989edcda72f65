import type { ReactElement } from 'react';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import type { PageOffset } from './SwipePager';

interface PeriodControlsProps {
  periodName: 'month' | 'week';
  hasTodayButton: boolean;
  onTodayPress: () => void;
  onPageChange: (offset: PageOffset) => void;
}

export function PeriodControls({
  periodName,
  hasTodayButton,
  onTodayPress,
  onPageChange,
}: PeriodControlsProps): ReactElement {
  return (
    <>
      {hasTodayButton && <Chip label="Today" accessibilityLabel="Go to today" onPress={onTodayPress} />}
      <IconButton icon="chevron-left" label={`Previous ${periodName}`} onPress={() => onPageChange(-1)} />
      <IconButton icon="chevron-right" label={`Next ${periodName}`} onPress={() => onPageChange(1)} />
    </>
  );
}
