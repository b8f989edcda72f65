import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from '../rows/OptionRow';
import type { RowContentProps } from '../rows/RowLayout';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly (RowContentProps & { value: Value })[];
  value: Value | undefined;
  /** Not called when the current value is picked again. */
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one value and closes. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function pickValue(pickedValue: Value): void {
    onClose();
    if (pickedValue !== value) {
      onChange(pickedValue);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(({ value: optionValue, ...content }) => (
          <OptionRow
            key={String(optionValue)}
            {...content}
            isSelected={optionValue === value}
            onPress={() => pickValue(optionValue)}
          />
        ))}
      </View>
    </Sheet>
  );
}
