import {
  getChangedEventFields,
  toEventFields,
  toEventFormValues,
  type EventFields,
  type EventFormValues,
} from '@weeklane/domain';
import { useState } from 'react';
import { useAccountTime } from '../../context/TimeContext';
import { useEventValidation, type EventValidation } from './useEventValidation';

export interface EventForm extends EventValidation {
  values: EventFormValues;
  /** `values` as the fields of a mutation. */
  fields: EventFields;
  changedFields: Partial<EventFields>;
  hasChanges: boolean;
  /** True from the first edit on, also when the edit is reverted. */
  isTouched: boolean;
  setValues: (values: Partial<EventFormValues>) => void;
}

/** Stores only what the user edits, so every other field follows `savedFields` when another device changes it. */
export function useEventForm(savedFields: EventFields): EventForm {
  const { timeZone } = useAccountTime();
  const [editedValues, setEditedValues] = useState<Partial<EventFormValues> | null>(null);
  const savedValues = toEventFormValues(savedFields, timeZone);
  const values = { ...savedValues, ...editedValues };
  const fields = toEventFields(values, timeZone);
  // Both sides pass through the form's conversion, which drops seconds and outer whitespace.
  const changedFields = getChangedEventFields(toEventFields(savedValues, timeZone), fields);
  const validation = useEventValidation(fields);

  return {
    ...validation,
    values,
    fields,
    changedFields,
    hasChanges: Object.keys(changedFields).length > 0,
    isTouched: editedValues !== null,
    setValues: (nextValues) => setEditedValues((previousValues) => ({ ...previousValues, ...nextValues })),
  };
}
