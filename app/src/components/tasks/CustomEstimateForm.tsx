import { MAX_ESTIMATE_MINUTES, MINUTES_PER_HOUR, parseEstimateMinutes } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { FieldError } from '../forms/FieldError';
import { TextField } from '../forms/TextField';

interface CustomEstimateFormProps {
  initialMinutes: number;
  onSave: (estimateMinutes: number) => void;
}

const RANGE_ERROR_MESSAGE = `Enter a time from 1 minute to ${MAX_ESTIMATE_MINUTES / MINUTES_PER_HOUR} hours.`;

function formatFieldValue(value: number): string {
  return value === 0 ? '' : String(value);
}

export function CustomEstimateForm({ initialMinutes, onSave }: CustomEstimateFormProps): ReactElement {
  const [hourText, setHourText] = useState(formatFieldValue(Math.floor(initialMinutes / MINUTES_PER_HOUR)));
  const [minuteText, setMinuteText] = useState(formatFieldValue(initialMinutes % MINUTES_PER_HOUR));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const estimateMinutes = parseEstimateMinutes(hourText, minuteText);

  function submitEstimate(): void {
    setHasSubmitted(true);
    if (estimateMinutes !== null) {
      onSave(estimateMinutes);
    }
  }

  const fieldProps = {
    placeholder: '0',
    selectTextOnFocus: true,
    returnKeyType: 'done',
    onSubmitEditing: submitEstimate,
  } as const;

  return (
    <>
      <View style={styles.fields}>
        <View style={styles.field}>
          <TextField
            {...fieldProps}
            label="Hours"
            inputMode="decimal"
            autoFocus
            value={hourText}
            onChangeText={setHourText}
          />
        </View>
        <View style={styles.field}>
          <TextField
            {...fieldProps}
            label="Minutes"
            inputMode="numeric"
            value={minuteText}
            onChangeText={setMinuteText}
          />
        </View>
      </View>
      <FieldError message={hasSubmitted && estimateMinutes === null ? RANGE_ERROR_MESSAGE : null} />
      <Button label="Save estimate" onPress={submitEstimate} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
