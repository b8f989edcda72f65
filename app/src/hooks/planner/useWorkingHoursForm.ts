import { MINUTES_PER_DAY, moveWorkingHoursStart, workingHoursSchema, type WorkingHours } from '@weeklane/domain';
import { useState } from 'react';
import { useCurrentUser } from '../data/useCurrentUser';
import { useMutate } from '../data/useMutate';

interface WorkingHoursForm {
  workingHours: WorkingHours;
  errorMessage: string | null;
  toggleWeekday: (isoWeekday: number) => void;
  changeStart: (minuteOfDay: number) => void;
  /** Minute 0 is the midnight that ends the day. */
  changeEnd: (minuteOfDay: number) => void;
}

/** Saves each valid change at once. */
export function useWorkingHoursForm(): WorkingHoursForm {
  const { workingHours } = useCurrentUser();
  const mutate = useMutate();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function saveWorkingHours(changedHours: WorkingHours): void {
    const isValid = workingHoursSchema.safeParse(changedHours).success;
    setErrorMessage(isValid ? null : 'Pick an end time after the start.');
    if (isValid) {
      mutate({ type: 'updateUser', args: { workingHours: changedHours } });
    }
  }

  function toggleWeekday(isoWeekday: number): void {
    const weekdays = workingHours.weekdays.includes(isoWeekday)
      ? workingHours.weekdays.filter((weekday) => weekday !== isoWeekday)
      : [...workingHours.weekdays, isoWeekday].sort((left, right) => left - right);
    saveWorkingHours({ ...workingHours, weekdays });
  }

  return {
    workingHours,
    errorMessage,
    toggleWeekday,
    changeStart: (minuteOfDay) => saveWorkingHours(moveWorkingHoursStart(workingHours, minuteOfDay)),
    changeEnd: (minuteOfDay) => saveWorkingHours({ ...workingHours, endMinute: minuteOfDay || MINUTES_PER_DAY }),
  };
}
