import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import { IconButton } from '../controls/IconButton';
import { FieldError } from '../forms/FieldError';
import { TextField } from '../forms/TextField';
import { RowLayout } from '../rows/RowLayout';

interface StepperRowProps {
  label: string;
  /** What `value` counts, for screen readers. */
  pluralNoun: string;
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
}

const MIN_VALUE = 1;

/** Edits a positive integer. Typed text that is out of range is not reported, and reverts on blur. */
export function StepperRow({ label, pluralNoun, value, maxValue, onChange }: StepperRowProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);

  function isValidText(text: string): boolean {
    return /^\d+$/.test(text) && Number(text) >= MIN_VALUE && Number(text) <= maxValue;
  }

  function changeText(text: string): void {
    setTypedText(text);
    if (isValidText(text)) {
      onChange(Number(text));
    }
  }

  function stepValue(step: number): void {
    setTypedText(null);
    onChange(value + step);
  }

  return (
    <View style={styles.row}>
      <RowLayout label={label}>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={`Fewer ${pluralNoun}`}
            isDisabled={value <= MIN_VALUE}
            onPress={() => stepValue(-1)}
          />
          <View style={styles.field}>
            <TextField
              label={`Number of ${pluralNoun}`}
              isLabelHidden
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              value={typedText ?? String(value)}
              onChangeText={changeText}
              onBlur={() => setTypedText(null)}
              style={styles.input}
            />
          </View>
          <IconButton
            icon="plus"
            label={`More ${pluralNoun}`}
            isDisabled={value >= maxValue}
            onPress={() => stepValue(1)}
          />
        </View>
      </RowLayout>
      <FieldError
        message={typedText && !isValidText(typedText) ? `Enter a number from ${MIN_VALUE} to ${maxValue}.` : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  field: { width: 64 },
  input: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    fontWeight: '600',
  },
});
