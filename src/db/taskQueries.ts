import { MAX_PENDING_REMINDER_COUNT } from '@/constants/limits';
import { compareStrings } from '@/lib/collections';
import { MAX_DATE } from '@/lib/dates';
import type { DateKey, DateRange, Routine, RoutineSkip, Task } from '@/lib/model';
import { compareTaskOrder } from '@/lib/ordering';
import { listOccurrences, type Exclusion } from '@/lib/routines/occurrences';
import type { RoutineRows } from '@/lib/routines/routineChanges';
import type { MonthTotal } from '@/lib/statistics';
import type { TitleUsage } from '@/lib/templates';
import type { Database, SqlValue } from '@/services/types';

import { toRoutine, toTask, type RoutineRow, type TaskRow } from './rows';

export interface TaskQueries {
  /** Returns the stored tasks and computed occurrences of `range`, by date and list order. */
  listTasks: (range: DateRange) => Promise<Task[]>;
  /** Returns the undone drains of `range` that are not occurrences, newest day first. */
  listOverdueTasks: (range: DateRange) => Promise<Task[]>;
  /** Returns the undone tasks with a reminder from `startDate` on, with enough occurrences to fill the schedule. */
  listReminderTasks: (startDate: DateKey) => Promise<Task[]>;
  /** Returns the first `dateCount` dates from `startDate` on that have tasks. */
  listDatesWithTasks: (startDate: DateKey, dateCount: number) => Promise<DateKey[]>;
  listTitleUsages: (range: DateRange) => Promise<TitleUsage[]>;
  listRoutines: () => Promise<Routine[]>;
  listExclusions: (range: DateRange) => Promise<Exclusion[]>;
  readRoutineRows: (startDate: DateKey) => Promise<RoutineRows>;
  findStoredTask: (id: string) => Promise<Task | undefined>;
  countDoneTasksByMonth: (range: DateRange) => Promise<MonthTotal[]>;
}

/** Today's and yesterday's occurrences may already have fired, and then do not count towards the limit. */
const MAX_OCCURRENCE_REMINDER_COUNT = MAX_PENDING_REMINDER_COUNT + 2;

export async function selectTasks(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): Promise<Task[]> {
  return (await database.getAll<TaskRow>(`SELECT * FROM tasks ${clauses}`, parameters)).map(toTask);
}

export async function selectRoutines(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): Promise<Routine[]> {
  const sql = `SELECT * FROM routines ${clauses} ORDER BY "order", createdAt, id`;
  return (await database.getAll<RoutineRow>(sql, parameters)).map(toRoutine);
}

export function createTaskQueries(database: Database): TaskQueries {
  function listExclusions({ startDate, endDate }: DateRange): Promise<Exclusion[]> {
    return database.getAll(
      `SELECT routineId, date FROM skips WHERE date BETWEEN ? AND ?
       UNION ALL SELECT routineId, date FROM tasks WHERE date BETWEEN ? AND ? AND routineId IS NOT NULL`,
      [startDate, endDate, startDate, endDate],
    );
  }

  /** `condition` is an SQL expression on the routines table. */
  async function computeOccurrences(
    range: DateRange,
    condition = 'TRUE',
    maxCount = Infinity,
  ): Promise<Task[]> {
    const routines = await selectRoutines(
      database,
      `WHERE materializedThroughDate < ? AND (endDate IS NULL OR endDate >= ?) AND ${condition}`,
      [range.endDate, range.startDate],
    );
    return routines.length === 0
      ? []
      : listOccurrences(routines, await listExclusions(range), range, maxCount);
  }

  return {
    listExclusions,

    async listTasks(range) {
      const storedTasks = await selectTasks(database, 'WHERE date BETWEEN ? AND ?', [
        range.startDate,
        range.endDate,
      ]);
      return [...storedTasks, ...(await computeOccurrences(range))].sort(
        (first, second) => compareStrings(first.date, second.date) || compareTaskOrder(first, second),
      );
    },

    listOverdueTasks: ({ startDate, endDate }) =>
      selectTasks(
        database,
        `WHERE date BETWEEN ? AND ? AND done = 0 AND kind = 'drain' AND routineId IS NULL
         ORDER BY date DESC, "order", createdAt, id`,
        [startDate, endDate],
      ),

    async listReminderTasks(startDate) {
      const hasReminder = 'reminderOffsetMin IS NOT NULL';
      const storedTasks = await selectTasks(database, `WHERE ${hasReminder} AND done = 0 AND date >= ?`, [
        startDate,
      ]);
      const range = { startDate, endDate: MAX_DATE };
      return [
        ...storedTasks,
        ...(await computeOccurrences(range, hasReminder, MAX_OCCURRENCE_REMINDER_COUNT)),
      ];
    },

    async listDatesWithTasks(startDate, dateCount) {
      const storedDates = await database.getAll<{ date: DateKey }>(
        'SELECT DISTINCT date FROM tasks WHERE date >= ? ORDER BY date LIMIT ?',
        [startDate, dateCount],
      );
      const occurrences = await computeOccurrences({ startDate, endDate: MAX_DATE }, 'TRUE', dateCount);
      return [...new Set([...storedDates, ...occurrences].map(({ date }) => date))]
        .sort()
        .slice(0, dateCount);
    },

    // With MAX, SQLite takes the bare columns from the row that holds the maximum.
    listTitleUsages: ({ startDate, endDate }) =>
      database.getAll(
        `SELECT title, kind, energy, folderId, SUM(routineId IS NULL) AS useCount, MAX(date || createdAt) AS recencyKey
         FROM tasks WHERE date BETWEEN ? AND ? GROUP BY title`,
        [startDate, endDate],
      ),

    listRoutines: () => selectRoutines(database, '', []),

    readRoutineRows: async (startDate) => ({
      occurrences: await selectTasks(database, 'WHERE date >= ? AND routineId IS NOT NULL', [startDate]),
      skips: await database.getAll<RoutineSkip>('SELECT routineId, date FROM skips WHERE date >= ?', [
        startDate,
      ]),
    }),

    findStoredTask: async (id) => (await selectTasks(database, 'WHERE id = ?', [id]))[0],

    countDoneTasksByMonth: ({ startDate, endDate }) =>
      database.getAll(
        `SELECT substr(date, 1, 7) AS month, SUM(done) AS doneCount
         FROM tasks WHERE date BETWEEN ? AND ? GROUP BY month`,
        [startDate, endDate],
      ),
  };
}
