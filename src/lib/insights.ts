import { compareStrings, groupBy } from './collections';
import type { DaySummary } from './energy';
import type { Task } from './model';
import { foldCase } from './text';

const MIN_DAY_COUNT = 4;
const MAX_OFTEN_UNDONE_PERCENT = 60;
const MIN_DIFFERENCE_POINTS = 20;
const MAX_INSIGHT_COUNT = 5;

export type InsightKind = 'oftenUndone' | 'positive' | 'negative';

interface TitleCounts {
  title: string;
  /** Days that list the title, and how many of them have it done or are perfect. */
  listedDayCount: number;
  doneDayCount: number;
  perfectDayCount: number;
  /** The remaining days with tasks, and how many of them are perfect. */
  otherDayCount: number;
  otherPerfectDayCount: number;
}

export interface Insight extends TitleCounts {
  kind: InsightKind;
  /** In percentage points: the undone share, or the difference between the two shares of perfect days. */
  strength: number;
}

function countTitleDays(titleTasks: Task[], activeDays: DaySummary[]): TitleCounts {
  const listedDates = new Set(titleTasks.map((task) => task.date));
  const perfectDays = activeDays.filter((day) => day.status === 'perfect');
  const perfectDayCount = perfectDays.filter((day) => listedDates.has(day.date)).length;
  return {
    title: titleTasks.at(-1)?.title ?? '',
    listedDayCount: listedDates.size,
    doneDayCount: new Set(titleTasks.filter((task) => task.done).map((task) => task.date)).size,
    perfectDayCount,
    otherDayCount: activeDays.length - listedDates.size,
    otherPerfectDayCount: perfectDays.length - perfectDayCount,
  };
}

/** An undone task rules out a perfect day, so `oftenUndone` takes precedence over `negative`. */
function classifyTitle(counts: TitleCounts): Insight | null {
  const { listedDayCount, doneDayCount, perfectDayCount, otherDayCount, otherPerfectDayCount } = counts;
  if (listedDayCount < MIN_DAY_COUNT) return null;
  const donePercent = (100 * doneDayCount) / listedDayCount;
  if (donePercent <= MAX_OFTEN_UNDONE_PERCENT)
    return { ...counts, kind: 'oftenUndone', strength: 100 - donePercent };

  if (otherDayCount < MIN_DAY_COUNT) return null;
  // A single division keeps a difference of exactly 20 points free of rounding error.
  const difference =
    (100 * (perfectDayCount * otherDayCount - otherPerfectDayCount * listedDayCount)) /
    (listedDayCount * otherDayCount);
  const strength = Math.abs(difference);
  if (strength < MIN_DIFFERENCE_POINTS) return null;
  return { ...counts, kind: difference > 0 ? 'positive' : 'negative', strength };
}

/** `tasks` and `summaries` must cover the same dates. Returns the strongest insights first. */
export function findInsights(tasks: Task[], summaries: DaySummary[]): Insight[] {
  const activeDays = summaries.filter((summary) => summary.status !== 'empty');
  return [...groupBy(tasks, (task) => foldCase(task.title)).values()]
    .flatMap((titleTasks) => classifyTitle(countTitleDays(titleTasks, activeDays)) ?? [])
    .sort(
      (first, second) =>
        second.strength - first.strength ||
        second.listedDayCount - first.listedDayCount ||
        compareStrings(first.title, second.title),
    )
    .slice(0, MAX_INSIGHT_COUNT);
}
