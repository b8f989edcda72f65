import {
  getChangedEventFields,
  resolveRecurrenceDraft,
  toEventFields,
  toEventFormValues,
  type EventFields,
  type EventFormValues,
  type RecurrenceDraft,
  type RecurrenceOptions,
} from '@weeklane/domain';
import { useState } from 'react';
import { useAccountTime } from '../../context/TimeContext';
import { useEventValidation, type EventValidation } from './useEventValidation';

export interface RecurrenceForm extends RecurrenceDraft {
  /** Null turns the recurrence off. */
  setOptions: (options: RecurrenceOptions | null) => void;
  restoreSavedRule: () => void;
}

export interface EventForm extends EventValidation {
  values: EventFormValues;
  recurrenceForm: RecurrenceForm;
  /** The form as the fields of a mutation. */
  fields: EventFields;
  changedFields: Partial<EventFields>;
  hasChanges: boolean;
  /** True from the first edit on, also when the edit is reverted. */
  isTouched: boolean;
  setValues: (values: Partial<EventFormValues>) => void;
}

/**
 * Stores only what the user edits, so every other field follows `savedFields` when another device changes it.
 * `originalStart` is set when `savedFields` belong to an occurrence of a series.
 */
export function useEventForm(savedFields: EventFields, originalStart: string | null = null): EventForm {
  const { timeZone } = useAccountTime();
  const [editedValues, setEditedValues] = useState<Partial<EventFormValues> | null>(null);
  const [pickedOptions, setPickedOptions] = useState<RecurrenceOptions | null>();
  const savedValues = toEventFormValues(savedFields, timeZone);
  const values = { ...savedValues, ...editedValues };
  const valueFields = toEventFields(values, timeZone);
  // Both sides pass through the form's conversion, which drops seconds and outer whitespace.
  const changedValueFields = getChangedEventFields(toEventFields(savedValues, timeZone), valueFields);

  const savedStart = originalStart ?? savedFields.start;
  const draft = resolveRecurrenceDraft({
    savedRecurrence: savedFields.recurrence,
    savedStart,
    start: changedValueFields.start ?? savedStart,
    pickedOptions,
    accountTimeZone: timeZone,
  });
  const fields = { ...valueFields, recurrence: draft.recurrence };
  const changedFields = { ...changedValueFields, ...(draft.isEdited && { recurrence: draft.recurrence }) };
  const validation = useEventValidation(fields);

  return {
    ...validation,
    values,
    recurrenceForm: { ...draft, setOptions: setPickedOptions, restoreSavedRule: () => setPickedOptions(undefined) },
    fields,
    changedFields,
    hasChanges: Object.keys(changedFields).length > 0,
    isTouched: editedValues !== null || pickedOptions !== undefined,
    setValues: (nextValues) => setEditedValues((previousValues) => ({ ...previousValues, ...nextValues })),
  };
}
