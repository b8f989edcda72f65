import {
  addDaysToDate,
  addMonthsToDate,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekRange,
  isDateInRange,
  type DateRange,
  type LocalDate,
} from '@weeklane/domain';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAccountTime } from '../../context/TimeContext';

/** `changeMonth` and `changeWeek` select today if the new period holds it, and otherwise the period's first date. */
export interface DateSelection {
  selectedDate: LocalDate;
  /** Has a stable identity until midnight. */
  selectDate: (date: LocalDate) => void;
  changeMonth: (monthOffset: number) => void;
  changeWeek: (weekOffset: number) => void;
}

/** Starts at today. While today is selected, the selection advances at midnight. */
export function useSelectedDate(): DateSelection {
  const { formatter, today } = useAccountTime();
  const [fixedDate, setFixedDate] = useState<LocalDate | null>(null);
  const selectedDate = fixedDate ?? today;
  const selectDate = useCallback((date: LocalDate) => setFixedDate(date === today ? null : date), [today]);

  function selectPeriod(period: DateRange): void {
    selectDate(isDateInRange(today, period) ? today : period.firstDate);
    AccessibilityInfo.announceForAccessibility(formatter.formatDateRange(period));
  }

  return {
    selectedDate,
    selectDate,
    changeMonth: (monthOffset) => selectPeriod(getMonthRange(addMonthsToDate(selectedDate, monthOffset))),
    changeWeek: (weekOffset) => selectPeriod(getWeekRange(addDaysToDate(selectedDate, weekOffset * DAYS_PER_WEEK))),
  };
}
