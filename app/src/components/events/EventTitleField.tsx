import { MAX_EVENT_TITLE_LENGTH, type EventFieldErrors } from '@weeklane/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { EVENT_ERROR_MESSAGES } from '../../config/eventLabels';
import { TextField, type TextFieldProps } from '../forms/TextField';

export interface EventTitleFieldProps extends Omit<TextFieldProps, 'label'> {
  error: EventFieldErrors['title'];
}

/** Takes the focus when `error` appears, which also scrolls the error into view. */
export function EventTitleField({ error, ...fieldProps }: EventTitleFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (error) {
      inputRef.current?.focus();
    }
  }, [error]);

  return (
    <TextField
      label="Title"
      placeholder="What’s happening?"
      returnKeyType="done"
      lengthLimit={MAX_EVENT_TITLE_LENGTH}
      errorMessage={error && EVENT_ERROR_MESSAGES.title[error]}
      inputRef={inputRef}
      {...fieldProps}
    />
  );
}
