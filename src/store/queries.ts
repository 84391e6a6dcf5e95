import type { FolderCounts } from '@/db/folderQueries';
import type { Repository } from '@/db/repository';
import { groupBy } from '@/lib/collections';
import { getMonthRange, getRelativeRange, shiftDate } from '@/lib/dates';
import { summarizeDay, summarizeDays, type DaySummary } from '@/lib/energy';
import { findInsights, type Insight } from '@/lib/insights';
import type { DateKey, MonthKey, Routine, Task } from '@/lib/model';
import { isRoutineActive } from '@/lib/routines/occurrences';
import {
  fillMonthTotals,
  getFirstStatisticsMonth,
  STATISTICS_DAY_COUNT,
  type MonthTotal,
} from '@/lib/statistics';

import { findTask, readDayTasks } from './reads';

// The reads behind each screen. Components run them through `useQuery`.

const UPCOMING_DAY_COUNT = 7;

export interface QueryContext {
  repository: Repository;
  today: DateKey;
}

export interface MonthSummaries {
  month: MonthKey;
  summaries: DaySummary[];
}

export interface UpcomingEntry {
  summary: DaySummary;
  tasks: Task[];
}

export interface Statistics {
  /** The last 30 days, ending with today. */
  summaries: DaySummary[];
  monthTotals: MonthTotal[];
  insights: Insight[];
}

export interface FolderOverview {
  counts: FolderCounts[];
  routines: Routine[];
}

export async function queryMonth(
  { repository, today }: QueryContext,
  month: MonthKey,
): Promise<MonthSummaries> {
  const range = getMonthRange(month);
  return { month, summaries: summarizeDays(range, await repository.listTasks(range), today) };
}

export async function queryUpcomingEntries({ repository, today }: QueryContext): Promise<UpcomingEntry[]> {
  const startDate = shiftDate(today, 1);
  const endDate = (await repository.listDatesWithTasks(startDate, UPCOMING_DAY_COUNT)).at(-1);
  if (!endDate) return [];
  const tasksByDate = groupBy(await repository.listTasks({ startDate, endDate }), (task) => task.date);
  return [...tasksByDate].map(([date, tasks]) => ({ summary: summarizeDay(date, tasks, today), tasks }));
}

export async function queryStatistics({ repository, today }: QueryContext): Promise<Statistics> {
  // The chart covers 30 days up to today, and the insights the 30 days before today.
  const range = getRelativeRange(today, -STATISTICS_DAY_COUNT, 0);
  const tasks = await repository.listTasks(range);
  const summaries = summarizeDays(range, tasks, today);
  const { startDate } = getMonthRange(getFirstStatisticsMonth(today));
  const earlierTasks = tasks.filter((task) => task.date < today);
  return {
    summaries: summaries.slice(1),
    monthTotals: fillMonthTotals(
      await repository.countDoneTasksByMonth({ startDate, endDate: today }),
      today,
    ),
    insights: findInsights(earlierTasks, summaries.slice(0, -1)),
  };
}

export async function queryActiveRoutines({ repository, today }: QueryContext): Promise<Routine[]> {
  return (await repository.listRoutines()).filter((routine) => isRoutineActive(routine, today));
}

export async function queryFolderOverview(context: QueryContext): Promise<FolderOverview> {
  return {
    counts: await context.repository.countTasksByFolder(context.today),
    routines: await queryActiveRoutines(context),
  };
}

export function getFolderCounts({ counts }: FolderOverview, folderId: string | null): FolderCounts {
  return (
    counts.find((entry) => entry.folderId === folderId) ?? {
      folderId,
      taskCount: 0,
      doneCount: 0,
      pendingCount: 0,
    }
  );
}

export function queryFolderTasks(
  { repository, today }: QueryContext,
  folderId: string | null,
  taskCount: number,
): Promise<Task[]> {
  return repository.listFolderTasks(folderId, taskCount, today);
}

export function queryDayTasks({ repository }: QueryContext, date: DateKey): Promise<Task[]> {
  return readDayTasks(repository, date);
}

/** What the Task editor edits: a new task (both null), a task, an occurrence (both set), or a routine. */
export interface EditorSubject {
  task: Task | null;
  /** Null for an occurrence of a stopped routine, which is edited like an ordinary task. */
  routine: Routine | null;
}

export async function queryEditorSubject(
  context: QueryContext,
  date: DateKey,
  taskId: string | null,
  routineId: string | null,
): Promise<EditorSubject> {
  const task = taskId === null ? null : await findTask(context.repository, { id: taskId, date });
  const routines = routineId === null ? [] : await queryActiveRoutines(context);
  return { task: task ?? null, routine: routines.find(({ id }) => id === routineId) ?? null };
}
