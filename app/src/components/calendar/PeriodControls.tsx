import type { ReactElement } from 'react';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import type { PageOffset } from './SwipePager';

interface PeriodControlsProps {
  periodName: 'month' | 'week';
  hasTodayButton: boolean;
  onTodayPress: () => void;
  onPageChange: (offset: PageOffset) => void;
}

function TodayButton({ onPress }: { onPress: () => void }): ReactElement {
  const label = 'Go to today';
  return useIsLargeFontScale() ? (
    <IconButton icon="calendar-today" label={label} onPress={onPress} />
  ) : (
    <Chip label="Today" accessibilityLabel={label} onPress={onPress} />
  );
}

export function PeriodControls({
  periodName,
  hasTodayButton,
  onTodayPress,
  onPageChange,
}: PeriodControlsProps): ReactElement {
  return (
    <>
      {hasTodayButton && <TodayButton onPress={onTodayPress} />}
      <IconButton icon="chevron-left" label={`Previous ${periodName}`} onPress={() => onPageChange(-1)} />
      <IconButton icon="chevron-right" label={`Next ${periodName}`} onPress={() => onPageChange(1)} />
    </>
  );
}
