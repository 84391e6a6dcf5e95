import type { Timestamp } from '@/lib/model';
import type { Database } from '@/services/types';

import { insertInitialRows } from './rowWriter';
import { runInTransaction } from './transaction';

/**
 * The migration at index `n` takes `user_version` from `n` to `n + 1`. A released migration never
 * changes, so the limits are literals. `length` counts code points, and `date(x, '+0 days') IS x`
 * holds only for an existing `YYYY-MM-DD` date.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE folders (
     id TEXT NOT NULL PRIMARY KEY,
     name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
     color TEXT NOT NULL CHECK (length(color) = 7 AND color GLOB '#*' AND color NOT GLOB '#*[^0-9A-Fa-f]*'),
     isBuiltIn INTEGER NOT NULL CHECK (isBuiltIn IN (0, 1)),
     createdAt TEXT NOT NULL
   ) STRICT;

   CREATE TABLE tasks (
     id TEXT NOT NULL PRIMARY KEY,
     title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
     notes TEXT NOT NULL CHECK (length(notes) <= 1000),
     kind TEXT NOT NULL CHECK (kind IN ('drain', 'recharge')),
     energy INTEGER NOT NULL CHECK (energy BETWEEN 1 AND 100),
     date TEXT NOT NULL CHECK (date(date, '+0 days') IS date),
     time TEXT CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24'),
     "order" REAL NOT NULL,
     folderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
     done INTEGER NOT NULL CHECK (done IN (0, 1)),
     doneAt TEXT CHECK ((doneAt IS NOT NULL) = done),
     cleared INTEGER NOT NULL CHECK (cleared IN (0, done)),
     reminderOffsetMin INTEGER CHECK (reminderOffsetMin IN (0, 5, 15, 30, 60)),
     notificationId TEXT,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     CHECK (reminderOffsetMin IS NULL OR time IS NOT NULL)
   ) STRICT;
   CREATE INDEX tasks_by_date ON tasks (date, done);
   CREATE INDEX tasks_by_folder ON tasks (folderId, done, date DESC, "order");
   CREATE INDEX tasks_with_reminder ON tasks (date) WHERE reminderOffsetMin IS NOT NULL AND done = 0;
   CREATE INDEX tasks_with_notification ON tasks (notificationId) WHERE notificationId IS NOT NULL;

   CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     notificationsAsked INTEGER NOT NULL DEFAULT 0 CHECK (notificationsAsked IN (0, 1)),
     alarmSettingsOffered INTEGER NOT NULL DEFAULT 0 CHECK (alarmSettingsOffered IN (0, 1)),
     lastExportAt TEXT,
     reserveEnergy INTEGER NOT NULL DEFAULT 10 CHECK (reserveEnergy IN (0, 10, 20, 30)),
     plannerStrategy TEXT NOT NULL DEFAULT 'listOrder' CHECK (plannerStrategy IN ('listOrder', 'mostTasks'))
   ) STRICT;`,

  `CREATE TABLE routines (
     id TEXT NOT NULL PRIMARY KEY,
     title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
     notes TEXT NOT NULL CHECK (length(notes) <= 1000),
     kind TEXT NOT NULL CHECK (kind IN ('drain', 'recharge')),
     energy INTEGER NOT NULL CHECK (energy BETWEEN 1 AND 100),
     time TEXT CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24'),
     "order" REAL NOT NULL,
     folderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
     reminderOffsetMin INTEGER CHECK (reminderOffsetMin IN (0, 5, 15, 30, 60)),
     weekdays TEXT NOT NULL CHECK (json_array_length(weekdays) BETWEEN 1 AND 7),
     startDate TEXT NOT NULL CHECK (date(startDate, '+0 days') IS startDate),
     endDate TEXT CHECK (date(endDate, '+0 days') IS endDate),
     materializedThroughDate TEXT NOT NULL
       CHECK (date(materializedThroughDate, '+0 days') IS materializedThroughDate),
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     CHECK (reminderOffsetMin IS NULL OR time IS NOT NULL)
   ) STRICT;

   CREATE TABLE skips (
     date TEXT NOT NULL CHECK (date(date, '+0 days') IS date),
     routineId TEXT NOT NULL REFERENCES routines (id),
     PRIMARY KEY (date, routineId)
   ) STRICT, WITHOUT ROWID;

   ALTER TABLE tasks ADD COLUMN routineId TEXT REFERENCES routines (id);
   CREATE INDEX undone_occurrences ON tasks (folderId, date DESC, "order") WHERE routineId IS NOT NULL AND done = 0;`,
];

export class NewerDatabaseError extends Error {}

/** Applies the pending migrations, their `user_version` and a new database's first rows in one transaction. */
export async function migrateDatabase(database: Database, now: Timestamp): Promise<void> {
  const [row] = await database.getAll<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`user_version must be at most ${MIGRATIONS.length}, got ${version}`);
  }
  if (version === MIGRATIONS.length) return;

  await runInTransaction(database, async () => {
    for (const migration of MIGRATIONS.slice(version)) await database.execute(migration);
    if (version === 0) await insertInitialRows(database, now);
    await database.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
