import { createIndexes } from './collections';
import { getMonthKey, shiftMonth } from './dates';
import type { DayStatus, DaySummary } from './energy';
import type { DateKey, MonthKey } from './model';

export const STATISTICS_DAY_COUNT = 30;
const STATISTICS_MONTH_COUNT = 6;

export interface DayTotals {
  dayCounts: Record<'perfect' | 'off' | 'overload', number>;
  /** The number of days that have tasks. */
  activeDayCount: number;
  consistencyPercent: number;
}

export interface MonthTotal {
  month: MonthKey;
  doneCount: number;
}

/** `summaries` must not include future days. */
export function getDayTotals(summaries: DaySummary[]): DayTotals {
  function countDays(status: DayStatus): number {
    return summaries.filter((summary) => summary.status === status).length;
  }
  const dayCounts = { perfect: countDays('perfect'), off: countDays('off'), overload: countDays('overload') };
  const activeDayCount = summaries.length - countDays('empty');
  const consistencyPercent =
    activeDayCount === 0 ? 0 : Math.round((100 * dayCounts.perfect) / activeDayCount);
  return { dayCounts, activeDayCount, consistencyPercent };
}

export function getFirstStatisticsMonth(today: DateKey): MonthKey {
  return shiftMonth(getMonthKey(today), 1 - STATISTICS_MONTH_COUNT);
}

/** Returns a total for each compared month, oldest first, with 0 for those missing from `storedTotals`. */
export function fillMonthTotals(storedTotals: MonthTotal[], today: DateKey): MonthTotal[] {
  const firstMonth = getFirstStatisticsMonth(today);
  return createIndexes(STATISTICS_MONTH_COUNT).map((index) => {
    const month = shiftMonth(firstMonth, index);
    return storedTotals.find((total) => total.month === month) ?? { month, doneCount: 0 };
  });
}
