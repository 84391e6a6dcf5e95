import { openRepository } from '@/db/repository';
import { toDateKey } from '@/lib/dates';
import type { Database } from '@/services/types';
import { get as readStoredValue, set as writeStoredValue } from 'idb-keyval';

import { createFakeDatabase } from '../../test/fakes/database';
import type { PreviewOptions } from '../previewOptions';
import { buildSample } from '../samples';
import { openSqlJsDatabase, type SqlJsDatabase } from './sqlJsDatabase';

const STORAGE_KEY = 'leeway.db';

async function createSampleDatabase(name: string, seed: number): Promise<SqlJsDatabase> {
  const now = new Date();
  const database = await openSqlJsDatabase();
  const repository = await openRepository(database, now.toISOString());
  await repository.replaceSnapshot(buildSample(name, toDateKey(now), seed));
  await writeStoredValue(STORAGE_KEY, database.exportBytes());
  return database;
}

/** Copies the file to IndexedDB after each commit. sql.js is synchronous, so no timer fires inside a transaction. */
function addPersistence(database: SqlJsDatabase): Database {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    ...database,
    async execute(sql) {
      await database.execute(sql);
      if (sql !== 'COMMIT') return;
      clearTimeout(saveTimer);
      saveTimer = setTimeout(() => void writeStoredValue(STORAGE_KEY, database.exportBytes()));
    },
  };
}

export async function openBrowserDatabase({
  sample,
  seed,
  isPersistent,
  fault,
}: PreviewOptions): Promise<Database> {
  if (fault === 'open') throw new Error('Injected failure: unable to open database file');
  const start = performance.now();
  const sqlJsDatabase = sample
    ? await createSampleDatabase(sample, seed)
    : await openSqlJsDatabase(await readStoredValue<Uint8Array>(STORAGE_KEY));
  // The benchmark reports this separately, because a phone does not load its database into memory.
  performance.measure('previewDatabaseLoad', { start });
  if (fault === 'newer') await sqlJsDatabase.execute('PRAGMA user_version = 99');
  const database = isPersistent ? addPersistence(sqlJsDatabase) : sqlJsDatabase;
  if (fault !== 'console') return database;

  const fakeDatabase = createFakeDatabase(database);
  Object.assign(window, { previewDatabase: fakeDatabase });
  return fakeDatabase;
}
