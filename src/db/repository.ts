import type { ChangeSet, PreviousRows } from '@/lib/changeSet';
import type { RoutineSkip, Settings, Snapshot, Timestamp } from '@/lib/model';
import type { Database } from '@/services/types';

import { createFolderQueries, type FolderQueries } from './folderQueries';
import { migrateDatabase } from './migrations';
import { IN_JSON_ARRAY, SETTINGS_COLUMNS, toSettings, type SettingsRow } from './rows';
import { deleteSnapshotRows, insertInitialRows, writeChangeSet } from './rowWriter';
import { createTaskQueries, selectRoutines, selectTasks, type TaskQueries } from './taskQueries';
import { runInTransaction } from './transaction';

/** All storage access. Calls must not overlap; the store's serial queue ensures that. */
export interface Repository extends TaskQueries, FolderQueries {
  close: () => Promise<void>;
  readSettings: () => Promise<Settings>;
  readSnapshot: () => Promise<Snapshot>;
  readPreviousRows: (changeSet: ChangeSet) => Promise<PreviousRows>;
  commitChangeSet: (changeSet: ChangeSet) => Promise<void>;
  replaceSnapshot: (snapshot: Snapshot) => Promise<void>;
  /** Returns the database to the state of a fresh install. */
  deleteAllData: (now: Timestamp) => Promise<void>;
  /** Shrinks the database file, and empties the write-ahead log, which holds old pages. */
  compactFiles: () => Promise<void>;
  /** Stores the given notification ids, by task id, and clears all others. Leaves `updatedAt` alone. */
  setNotificationIds: (notificationIds: ReadonlyMap<string, string>) => Promise<void>;
}

/** `secure_delete` overwrites deleted rows with zeros, so their text does not remain in the file. */
const CONNECTION_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON';

function createRepository(database: Database): Repository {
  const taskQueries = createTaskQueries(database);

  const folderQueries = createFolderQueries(database);

  return {
    ...taskQueries,
    ...folderQueries,
    close: database.close,

    async readSettings() {
      const [row] = await database.getAll<SettingsRow>(`SELECT ${SETTINGS_COLUMNS.join()} FROM settings`);
      if (!row) throw new Error('The settings table must have one row, got 0');
      return toSettings(row);
    },

    readSnapshot: async () => ({
      folders: await folderQueries.listFolders(),
      tasks: await selectTasks(database, 'ORDER BY date, "order", id', []),
      routines: await taskQueries.listRoutines(),
      skips: await database.getAll<RoutineSkip>('SELECT routineId, date FROM skips ORDER BY date, routineId'),
    }),

    async readPreviousRows({ tasks = [], deletedTaskIds = [], routines = [], skips = [] }) {
      const taskIds = JSON.stringify([...tasks.map((task) => task.id), ...deletedTaskIds]);
      const routineIds = JSON.stringify(routines.map((routine) => routine.id));
      const skipDates = JSON.stringify(skips.map((skip) => skip.date));
      return {
        tasks: await selectTasks(database, `WHERE id ${IN_JSON_ARRAY}`, [taskIds]),
        routines: await selectRoutines(database, `WHERE id ${IN_JSON_ARRAY}`, [routineIds]),
        skips: await database.getAll(`SELECT routineId, date FROM skips WHERE date ${IN_JSON_ARRAY}`, [
          skipDates,
        ]),
      };
    },

    commitChangeSet: (changeSet) => runInTransaction(database, () => writeChangeSet(database, changeSet)),

    replaceSnapshot: (snapshot) =>
      runInTransaction(database, async () => {
        await deleteSnapshotRows(database);
        await writeChangeSet(database, snapshot);
      }),

    deleteAllData: (now) =>
      runInTransaction(database, async () => {
        await deleteSnapshotRows(database);
        await insertInitialRows(database, now);
      }),

    compactFiles: () => database.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'),

    async setNotificationIds(notificationIds) {
      const rows = await database.getAll<{ id: string; notificationId: string | null }>(
        `SELECT id, notificationId FROM tasks WHERE notificationId IS NOT NULL
         UNION ALL SELECT id, notificationId FROM tasks WHERE notificationId IS NULL AND id ${IN_JSON_ARRAY}`,
        [JSON.stringify([...notificationIds.keys()])],
      );
      const staleRows = rows.filter((row) => row.notificationId !== (notificationIds.get(row.id) ?? null));
      if (staleRows.length === 0) return;
      await runInTransaction(database, async () => {
        for (const { id } of staleRows) {
          await database.run('UPDATE tasks SET notificationId = ? WHERE id = ?', [
            notificationIds.get(id) ?? null,
            id,
          ]);
        }
      });
    },
  };
}

/** Configures and migrates `database`. @throws NewerDatabaseError if a later release wrote it. */
export async function openRepository(database: Database, now: Timestamp): Promise<Repository> {
  await database.execute(CONNECTION_PRAGMAS);
  await migrateDatabase(database, now);
  return createRepository(database);
}
