import { PickerDialog } from '@weeklane/app/src/components/pickers/PickerDialog';
import type { DateTimePickerProps } from '@weeklane/app/src/services/device/DateTimePickerProps';
import { useState, type ReactElement } from 'react';
import { formatPickerText, parsePickerText } from '../fakes/pickerText';

const INPUT_STYLE = { padding: 14, font: '16px Roboto', border: '1px solid GrayText', borderRadius: 12 };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(formatPickerText(props));
  return (
    <PickerDialog {...props} value={parsePickerText(props, text)}>
      <input
        type={props.mode}
        aria-label={`Picked ${props.mode}`}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </PickerDialog>
  );
}
