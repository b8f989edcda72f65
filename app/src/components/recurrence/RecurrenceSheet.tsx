import { getAnchorDate } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecurrenceForm } from '../../hooks/events/useEventForm';
import { spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../primitives/Text';
import { RecurrenceEndFields } from './RecurrenceEndFields';
import { RecurrencePatternFields } from './RecurrencePatternFields';
import { buildPresetOptions, getSelectedPreset, PRESET_LABELS, RECURRENCE_PRESETS } from './recurrencePresets';

interface RecurrenceSheetProps {
  form: RecurrenceForm;
  summary: string | undefined;
  onClose: () => void;
}

function PresetChips({ form }: { form: RecurrenceForm }): ReactElement {
  const selectedPreset = getSelectedPreset(form);
  return (
    <View role="radiogroup" aria-label="Frequency">
      <ChipRow>
        {RECURRENCE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={PRESET_LABELS[preset]}
            isSelected={preset === selectedPreset}
            onPress={() =>
              form.setOptions(preset === selectedPreset ? form.options : buildPresetOptions(preset, form.options))
            }
          />
        ))}
        {form.hasCustomRule && (
          <Chip
            role="radio"
            label={PRESET_LABELS.custom}
            isSelected={selectedPreset === 'custom'}
            onPress={form.restoreSavedRule}
          />
        )}
      </ChipRow>
    </View>
  );
}

export function RecurrenceSheet({ form, summary, onClose }: RecurrenceSheetProps): ReactElement {
  const { options, anchor, setOptions } = form;
  const startDate = getAnchorDate(anchor);
  return (
    <Sheet title="Repeat" action={<Button label="OK" variant="link" onPress={onClose} />} onClose={onClose}>
      <Text color="onSurfaceVariant" aria-live="polite">
        {summary ?? 'This event happens once'}
      </Text>
      <PresetChips form={form} />
      {options && (
        <View style={styles.fields}>
          <RecurrencePatternFields options={options} startDate={startDate} onChange={setOptions} />
          <RecurrenceEndFields options={options} startDate={startDate} onChange={setOptions} />
        </View>
      )}
      {getSelectedPreset(form) === 'custom' && (
        <Text variant="detail" color="onSurfaceVariant">
          This pattern came from another calendar. It stays as it is unless you pick a different one.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
