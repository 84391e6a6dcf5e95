import { MIGRATIONS, NewerDatabaseError } from '@/db/migrations';
import { openRepository } from '@/db/repository';
import { runInTransaction } from '@/db/transaction';
import type { Task } from '@/lib/model';

import { openSqlJsDatabase } from '../../dev/services/sqlJsDatabase';
import { createFakeDatabase } from '../fakes/database';
import { buildTask, CREATED_AT } from '../support/builders';
import { readJsonFixture } from '../support/fixtures';
import { createSeededServices } from '../support/seededServices';

test('a new database has Work and Health with the ids that backups use', async () => {
  const { repository } = await createSeededServices({});
  expect(await repository.listFolders()).toEqual(
    readJsonFixture('backups/accepted/clean.json').folders.slice(0, 2),
  );
});

test('deleted built-in folders do not return when the database opens again', async () => {
  const { repository, sqlJsDatabase } = await createSeededServices({});
  await repository.commitChangeSet({
    deletedFolderIds: (await repository.listFolders()).map(({ id }) => id),
  });

  const reopenedRepository = await openRepository(sqlJsDatabase, CREATED_AT);

  expect(await reopenedRepository.listFolders()).toEqual([]);
});

test('a version 1 task keeps its fields and gains a null routineId', async () => {
  const database = await openSqlJsDatabase();
  await database.execute(`${MIGRATIONS[0]} PRAGMA user_version = 1;
    INSERT INTO tasks VALUES ('id', 'Gym', '', 'drain', 30, '2027-01-21', NULL, 1000, NULL, 0, NULL, 0, NULL, NULL,
      '${CREATED_AT}', '${CREATED_AT}')`);

  const { tasks } = await (await openRepository(database, CREATED_AT)).readSnapshot();

  expect(tasks).toEqual([buildTask({ id: 'id', title: 'Gym', energy: 30, order: 1000 })]);
});

test('a failed migration leaves no table and no version behind', async () => {
  const database = createFakeDatabase(await openSqlJsDatabase());
  database.failNextWrites(1);

  await expect(openRepository(database, CREATED_AT)).rejects.toThrow('disk is full');

  expect(await database.getAll('SELECT name FROM sqlite_schema')).toEqual([]);
  expect(await database.getAll('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});

test('a database from a newer version is refused and keeps its rows', async () => {
  const { sqlJsDatabase } = await createSeededServices({ tasks: [buildTask()] });
  await sqlJsDatabase.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(openRepository(sqlJsDatabase, CREATED_AT)).rejects.toThrow(NewerDatabaseError);

  expect(await sqlJsDatabase.getAll('SELECT id FROM tasks')).toHaveLength(1);
});

test('a failed ROLLBACK does not replace the error that caused it', async () => {
  const database = await openSqlJsDatabase();
  async function failAfterAutomaticRollback() {
    await database.execute('ROLLBACK');
    throw new Error('database or disk is full');
  }
  await expect(runInTransaction(database, failAfterAutomaticRollback)).rejects.toThrow('disk is full');
});

test.each<Partial<Task>>([
  { title: '' },
  { title: 'a'.repeat(121) },
  { energy: 0 },
  { energy: 101 },
  { date: '2027-02-30' },
  { time: '24:00' },
  { done: true, doneAt: null },
  { cleared: true },
  { reminderOffsetMin: 5 },
  { folderId: 'unknown' },
  { routineId: 'unknown' },
])('a constraint rejects a task with %j', async (fields) => {
  const { repository } = await createSeededServices({});
  await expect(repository.commitChangeSet({ tasks: [buildTask(fields)] })).rejects.toThrow(
    'constraint failed',
  );
});
