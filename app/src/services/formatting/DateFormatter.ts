import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthKey,
  MINUTES_PER_HOUR,
  toLocalDateTime,
  type DateRange,
  type LocalDate,
} from '@weeklane/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export interface DateFormatterOptions {
  /** The account's time zone. */
  timeZone: string;
  today: LocalDate;
  uses24HourClock: boolean;
  isDayBeforeMonth: boolean;
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats dates and times in the account's time zone, with the device's clock style and day-month order. */
export class DateFormatter {
  constructor(private readonly options: DateFormatterOptions) {}

  /** "15:00" or "3:00 PM". */
  formatMinuteOfDay(minuteOfDay: number): string {
    const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
    const minuteText = String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0');
    if (this.options.uses24HourClock) {
      return `${hour}:${minuteText}`;
    }
    return `${hour % 12 || 12}:${minuteText} ${hour % 24 < 12 ? 'AM' : 'PM'}`;
  }

  formatTime(instant: string): string {
    return this.formatMinuteOfDay(toLocalDateTime(instant, this.options.timeZone).minuteOfDay);
  }

  /** "12 Jan", with the year when it is not the current one. */
  formatShortDate(date: LocalDate): string {
    return this.formatDayAndMonth(date, 'MMM');
  }

  /** "Tuesday 12 January". */
  formatLongDate(date: LocalDate): string {
    const separator = this.options.isDayBeforeMonth ? ' ' : ', ';
    return this.formatWeekday(date) + separator + this.formatDayAndMonth(date, 'MMMM');
  }

  /** "Tuesday". */
  formatWeekday(date: LocalDate): string {
    return format(parseISO(date), 'EEEE');
  }

  /** "Tue". */
  formatShortWeekday(date: LocalDate): string {
    return format(parseISO(date), 'EEE');
  }

  /** "January 2027". */
  formatMonth(date: LocalDate): string {
    return format(parseISO(date), 'MMMM yyyy');
  }

  /** "Yesterday", "Today" or "Tomorrow"; undefined for any other date. */
  findRelativeDayName(date: LocalDate): string | undefined {
    return RELATIVE_DAY_NAMES[countDaysBetween(this.options.today, date)];
  }

  /** "Today", "Thu" within the next six days, otherwise "29 Jan". */
  formatRelativeDate(date: LocalDate): string {
    const dayCount = countDaysBetween(this.options.today, date);
    const isWithinWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
    return (
      this.findRelativeDayName(date) ?? (isWithinWeek ? this.formatShortWeekday(date) : this.formatShortDate(date))
    );
  }

  /** "12 Jan, 12:00". */
  formatDateTime(instant: string): string {
    const { date, minuteOfDay } = toLocalDateTime(instant, this.options.timeZone);
    return `${this.formatShortDate(date)}, ${this.formatMinuteOfDay(minuteOfDay)}`;
  }

  /** "Today, 12:00". */
  formatRelativeDateTime(instant: string): string {
    const { date, minuteOfDay } = toLocalDateTime(instant, this.options.timeZone);
    return `${this.formatRelativeDate(date)}, ${this.formatMinuteOfDay(minuteOfDay)}`;
  }

  /** "11 – 17 January" or "28 Jan – 3 Feb". */
  formatDateRange({ firstDate, lastDate }: DateRange): string {
    if (this.options.isDayBeforeMonth && getMonthKey(firstDate) === getMonthKey(lastDate)) {
      return `${format(parseISO(firstDate), 'd')} – ${this.formatDayAndMonth(lastDate, 'MMMM')}`;
    }
    return `${this.formatShortDate(firstDate)} – ${this.formatShortDate(lastDate)}`;
  }

  private formatDayAndMonth(date: LocalDate, monthPattern: 'MMM' | 'MMMM'): string {
    const isCurrentYear = Number.parseInt(date, 10) === Number.parseInt(this.options.today, 10);
    if (this.options.isDayBeforeMonth) {
      return format(parseISO(date), isCurrentYear ? `d ${monthPattern}` : `d ${monthPattern} yyyy`);
    }
    return format(parseISO(date), isCurrentYear ? `${monthPattern} d` : `${monthPattern} d, yyyy`);
  }
}
