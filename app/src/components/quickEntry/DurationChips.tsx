import type { QuickEventDuration } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDuration } from '../../services/formatting/formatDuration';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';

interface DurationChipsProps {
  value: QuickEventDuration;
  /** The duration in the title, which is offered beside the presets. */
  parsedDuration: QuickEventDuration | undefined;
  onChange: (duration: QuickEventDuration) => void;
}

const PRESET_MINUTE_COUNTS = [30, 60];

function listDurations(parsedDuration: QuickEventDuration | undefined): QuickEventDuration[] {
  const minuteCounts = new Set(PRESET_MINUTE_COUNTS);
  if (typeof parsedDuration === 'number') {
    minuteCounts.add(parsedDuration);
  }
  return [...[...minuteCounts].sort((left, right) => left - right), 'allDay'];
}

export function DurationChips({ value, parsedDuration, onChange }: DurationChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Duration">
      <ChipRow>
        {listDurations(parsedDuration).map((duration) => (
          <Chip
            key={duration}
            label={duration === 'allDay' ? 'All day' : formatDuration(duration)}
            role="radio"
            isSelected={duration === value}
            onPress={() => onChange(duration)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
