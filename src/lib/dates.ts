import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

import { createIndexes, splitIntoChunks } from './collections';
import type { DateKey, DateRange, MonthKey, TimeOfDay, Timestamp, Weekday } from './model';

export const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_MINUTE = 60_000;
/** The end of a range that has no upper bound. */
export const MAX_DATE: DateKey = '9999-12-30';

export function toDateKey(instant: Date): DateKey {
  return formatISO(instant, { representation: 'date' });
}

/** Defaults to noon, because a daylight-saving change removes midnight in some time zones. */
export function toLocalDate(date: DateKey, time: TimeOfDay = '12:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function isDateKey(text: string): boolean {
  const localDate = toLocalDate(text);
  return isValid(localDate) && toDateKey(localDate) === text;
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(toLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: DateKey, endDate: DateKey): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function getWeekday(date: DateKey): Weekday {
  return toLocalDate(date).getDay();
}

export function getLaterDate(first: DateKey, second: DateKey): DateKey {
  return first > second ? first : second;
}

export function getEarlierDate(first: DateKey, second: DateKey): DateKey {
  return first < second ? first : second;
}

/** Returns the range from `date + startOffset` to `date + endOffset`, with offsets in days. */
export function getRelativeRange(date: DateKey, startOffset: number, endOffset: number): DateRange {
  return { startDate: shiftDate(date, startOffset), endDate: shiftDate(date, endOffset) };
}

export function listDates({ startDate, endDate }: DateRange): DateKey[] {
  const start = toLocalDate(startDate);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return createIndexes(dayCount).map((index) => toDateKey(addDays(start, index)));
}

export function getMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8));
}

export function getMonthRange(month: MonthKey): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: toDateKey(lastDayOfMonth(toLocalDate(startDate))) };
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  return getMonthKey(toDateKey(addMonths(toLocalDate(`${month}-01`), monthCount)));
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return createIndexes(DAYS_PER_WEEK).map((index) => (firstWeekday + index) % DAYS_PER_WEEK);
}

/** Returns rows of seven cells; a cell outside `month` is null. */
export function listMonthWeeks(month: MonthKey, firstWeekday: Weekday): (DateKey | null)[][] {
  const range = getMonthRange(month);
  const dates = listDates(range);
  const leadingCellCount = listWeekdays(firstWeekday).indexOf(getWeekday(range.startDate));
  const cellCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const cells = createIndexes(cellCount).map((index) => dates[index - leadingCellCount] ?? null);
  return splitIntoChunks(cells, DAYS_PER_WEEK);
}

export function getMillisecondsUntilNextDay(now: Date): number {
  return toLocalDate(shiftDate(toDateKey(now), 1), '00:00').getTime() - now.getTime();
}

/** Returns `now`, or 1 ms after `previous` if the clock is behind, so that an edit always wins a merge. */
export function getNextTimestamp(previous: Timestamp, now: Timestamp): Timestamp {
  return now > previous ? now : new Date(Date.parse(previous) + 1).toISOString();
}
