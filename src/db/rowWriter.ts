import { BUILT_IN_FOLDERS } from '@/constants/folders';
import type { ChangeSet } from '@/lib/changeSet';
import { splitIntoChunks } from '@/lib/collections';
import type { Timestamp } from '@/lib/model';
import type { Database } from '@/services/types';

import {
  FOLDER_COLUMNS,
  IN_JSON_ARRAY,
  ROUTINE_COLUMNS,
  SETTINGS_COLUMNS,
  SKIP_COLUMNS,
  TASK_COLUMNS,
  toSqlValue,
  type FieldValue,
} from './rows';

// The caller of each function here owns the transaction.

/** 500 rows of 16 columns stay below SQLite's limit of 32,766 variables. */
const ROWS_PER_STATEMENT = 500;

async function upsertRows<Column extends string>(
  database: Database,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<Column, FieldValue>[] = [],
): Promise<void> {
  const names = columns.map((column) => `"${column}"`);
  const assignments = names.filter((name) => name !== '"id"').map((name) => `${name} = excluded.${name}`);
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await database.run(
      `INSERT INTO ${table} (${names.join()}) VALUES ${chunk.map(() => placeholders).join()}
       ON CONFLICT DO UPDATE SET ${assignments.join()}`,
      chunk.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
    );
  }
}

async function deleteRows(database: Database, table: string, ids: string[] = []): Promise<void> {
  if (ids.length > 0)
    await database.run(`DELETE FROM ${table} WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(ids)]);
}

/** Writes in foreign key order. Deleting a folder sets `folderId` to null on its tasks and routines. */
export async function writeChangeSet(database: Database, changeSet: ChangeSet): Promise<void> {
  await upsertRows(database, 'folders', FOLDER_COLUMNS, changeSet.folders);
  await upsertRows(database, 'routines', ROUTINE_COLUMNS, changeSet.routines);
  await deleteRows(database, 'tasks', changeSet.deletedTaskIds);
  await upsertRows(database, 'tasks', TASK_COLUMNS, changeSet.tasks);
  await upsertRows(database, 'skips', SKIP_COLUMNS, changeSet.skips);
  for (const { routineId, date } of changeSet.deletedSkips ?? []) {
    await database.run('DELETE FROM skips WHERE date = ? AND routineId = ?', [date, routineId]);
  }
  await deleteRows(database, 'folders', changeSet.deletedFolderIds);
  if (changeSet.settings) {
    await upsertRows(database, 'settings', ['id', ...SETTINGS_COLUMNS], [{ id: 1, ...changeSet.settings }]);
  }
}

/** Deletes everything that a backup holds. */
export async function deleteSnapshotRows(database: Database): Promise<void> {
  await database.execute('DELETE FROM skips; DELETE FROM tasks; DELETE FROM routines; DELETE FROM folders');
}

/** Writes the default settings and the built-in folders of a fresh install. */
export async function insertInitialRows(database: Database, now: Timestamp): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO settings (id) VALUES (1)');
  const folders = BUILT_IN_FOLDERS.map((folder) => ({ ...folder, isBuiltIn: true, createdAt: now }));
  await writeChangeSet(database, { folders });
}
