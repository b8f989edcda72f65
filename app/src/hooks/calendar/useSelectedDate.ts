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
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAccountTime } from '../../context/TimeContext';

/** `changeMonth` and `changeWeek` select today if the new period holds it, and otherwise the period's first date. */
export interface DateSelection {
  selectedDate: LocalDate;
  /** Has a stable identity. */
  selectDate: (date: LocalDate) => void;
  changeMonth: (monthOffset: number) => void;
  changeWeek: (weekOffset: number) => void;
}

/** Starts at today, and returns to today when the date changes, because the app can stay in memory for days. */
export function useSelectedDate(): DateSelection {
  const { formatter, today } = useAccountTime();
  const [selectedDate, selectDate] = useState(today);
  const [previousToday, setPreviousToday] = useState(today);
  if (today !== previousToday) {
    setPreviousToday(today);
    selectDate(today);
  }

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
