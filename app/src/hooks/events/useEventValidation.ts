import { findEventFieldErrors, type EventFieldErrors, type EventFields } from '@weeklane/domain';
import { useState } from 'react';

export interface EventValidation {
  /** A missing title is reported only after the first call of `validateFields`. */
  errors: EventFieldErrors;
  /** Returns true when the fields can be saved. */
  validateFields: () => boolean;
}

export function useEventValidation(fields: EventFields): EventValidation {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = findEventFieldErrors(fields);
  const isTitleErrorHidden = errors?.title === 'required' && !isSubmitted;

  function validateFields(): boolean {
    setIsSubmitted(true);
    return errors === null;
  }

  return { errors: { ...errors, title: isTitleErrorHidden ? undefined : errors?.title }, validateFields };
}
