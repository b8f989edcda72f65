import { localDateSchema, type LocalDate } from '@weeklane/domain';
import { z } from 'zod';
import { useAccountTime } from '../../context/TimeContext';
import type { Preference } from '../../store/PreferenceStore';
import { usePreference } from '../data/usePreference';

const EXCLUDED_DATES: Preference<LocalDate[]> = {
  key: 'plannerExcludedDates',
  schema: z.array(localDateSchema),
  defaultValue: [],
};

/** The dates on which the planner places no block. Toggling a date also drops the past ones. */
export function useExcludedDates(): { excludedDates: LocalDate[]; toggleDate: (date: LocalDate) => void } {
  const { today } = useAccountTime();
  const [excludedDates, setExcludedDates] = usePreference(EXCLUDED_DATES);

  function toggleDate(toggledDate: LocalDate): void {
    const otherDates = excludedDates.filter((date) => date >= today && date !== toggledDate);
    setExcludedDates(excludedDates.includes(toggledDate) ? otherDates : [...otherDates, toggledDate]);
  }

  return { excludedDates, toggleDate };
}
