import { PickerDialog } from '@weeklane/app/src/components/pickers/PickerDialog';
import type { DateTimePickerProps } from '@weeklane/app/src/services/device/DateTimePickerProps';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { formatPickerText, parsePickerText } from './pickerText';

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(formatPickerText(props));
  return (
    <PickerDialog {...props} value={parsePickerText(props, text)}>
      <TextInput aria-label={`Picked ${props.mode}`} value={text} onChangeText={setText} />
    </PickerDialog>
  );
}
