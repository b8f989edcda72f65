import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../../styles/icons';
import { Button } from '../../controls/Button';
import { Chip } from '../../controls/Chip';
import { Sheet } from '../../overlays/Sheet';
import { OptionRow } from '../../rows/OptionRow';
import type { RowContentProps } from '../../rows/RowLayout';

interface MultiSelectChipProps<Value> {
  label: string;
  icon: IconName;
  options: (RowContentProps & { value: Value })[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

/** A chip that opens a sheet of checkboxes. Each change applies at once. */
export function MultiSelectChip<Value extends string | null>({
  label,
  icon,
  options,
  values,
  onChange,
}: MultiSelectChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const hasSelection = values.length > 0;

  function toggleValue(value: Value): void {
    onChange(values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value]);
  }

  return (
    <>
      <Chip
        label={hasSelection ? `${label} · ${values.length}` : label}
        accessibilityLabel={hasSelection ? `${label} filter, ${values.length} selected` : `${label} filter`}
        icon={icon}
        trailingIcon="menu-down"
        isSelected={hasSelection}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          action={hasSelection && <Button label="Clear" variant="link" onPress={() => onChange([])} />}
          onClose={() => setIsOpen(false)}
        >
          <View>
            {options.map(({ value, ...content }) => (
              <OptionRow
                key={String(value)}
                {...content}
                role="checkbox"
                isSelected={values.includes(value)}
                onPress={() => toggleValue(value)}
              />
            ))}
          </View>
          <Button label="Show tasks" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
