import type { DateKey, Folder, Task } from '@/lib/model';
import type { Database } from '@/services/types';

import { toFolder, type FolderRow } from './rows';
import { selectTasks } from './taskQueries';

export interface FolderCounts {
  folderId: string | null;
  taskCount: number;
  doneCount: number;
  /** The undone tasks without the expired occurrences. */
  pendingCount: number;
}

/** These cover stored tasks only. An occurrence is expired if it is undone and before `today`. */
export interface FolderQueries {
  listFolders: () => Promise<Folder[]>;
  /** Returns the first `taskCount` tasks of a folder: pending, done, then expired; newest day first in each. */
  listFolderTasks: (folderId: string | null, taskCount: number, today: DateKey) => Promise<Task[]>;
  countTasksByFolder: (today: DateKey) => Promise<FolderCounts[]>;
}

const IS_EXPIRED = 'routineId IS NOT NULL AND done = 0 AND date < ?';

export function createFolderQueries(database: Database): FolderQueries {
  return {
    async listFolders() {
      const sql = 'SELECT * FROM folders ORDER BY isBuiltIn DESC, createdAt, id';
      return (await database.getAll<FolderRow>(sql)).map(toFolder);
    },

    async listFolderTasks(folderId, taskCount, today) {
      const sections = [
        { condition: `done = 0 AND NOT (${IS_EXPIRED})`, parameters: [today] },
        { condition: 'done = 1', parameters: [] },
        { condition: IS_EXPIRED, parameters: [today] },
      ];
      let tasks: Task[] = [];
      for (const { condition, parameters } of sections) {
        const clauses = `WHERE folderId IS ? AND ${condition} ORDER BY date DESC, "order" LIMIT ?`;
        tasks = tasks.concat(
          await selectTasks(database, clauses, [folderId, ...parameters, taskCount - tasks.length]),
        );
      }
      return tasks;
    },

    countTasksByFolder: (today) =>
      database.getAll(
        `SELECT *, taskCount - doneCount - (
           SELECT COUNT(*) FROM tasks WHERE folderId IS totals.folderId AND ${IS_EXPIRED}
         ) AS pendingCount
         FROM (SELECT folderId, COUNT(*) AS taskCount, SUM(done) AS doneCount FROM tasks GROUP BY folderId) AS totals`,
        [today],
      ),
  };
}
