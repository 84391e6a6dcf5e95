import { readdirSync } from 'node:fs';

import * as fc from 'fast-check';

import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { serializeBackup } from '@/lib/backup/backupFile';
import type { Snapshot } from '@/lib/model';
import { checkImport, deleteAllData } from '@/store/actions/backupActions';
import { deleteTask } from '@/store/actions/taskActions';
import { updateSettings } from '@/store/commit';

import { SEED, snapshotArbitrary } from '../support/arbitraries';
import {
  buildFolder,
  buildRoutine,
  buildTask,
  CREATED_AT,
  listTitles,
  TODAY,
  WORK_ID,
} from '../support/builders';
import { FIXTURE_DIRECTORY, readFixture, readJsonFixture } from '../support/fixtures';
import { createTestPhone } from '../support/testPhone';

fc.configureGlobal({ seed: SEED, numRuns: 60 });

function buildFile(rows: Partial<Snapshot>) {
  return serializeBackup({ folders: [], tasks: [], routines: [], skips: [], ...rows }, CREATED_AT);
}

describe('export', () => {
  test("the file is named after the local date and has the specification's envelope", async () => {
    const phone = await createTestPhone();

    const file = JSON.parse(new TextDecoder().decode(await phone.exportFile()));

    expect(phone.services.backupFiles.cachedFiles[0].fileName).toBe('leeway-backup-2027-01-21.json');
    expect(file).toMatchObject({
      format: 'energy-todo-backup',
      schemaVersion: 2,
      exportedAt: '2027-01-20T21:00:00.000Z',
    });
  });

  test('a cold start deletes the cached export', async () => {
    const phone = await createTestPhone();
    await phone.exportFile();

    await phone.restartApp();

    expect(phone.services.backupFiles.cachedFiles).toEqual([]);
  });
});

describe('import', () => {
  test.each(readdirSync(`${FIXTURE_DIRECTORY}/backups/accepted`))(
    '%s imports the same three tasks',
    async (name) => {
      const phone = await createTestPhone();
      phone.services.scheduler.permission = 'denied';

      await phone.importFile(readFixture(`backups/accepted/${name}`), 'merge');

      const expectedTasks = readJsonFixture('backups/accepted/clean.json').tasks;
      expect(await phone.listTasks(TODAY)).toEqual(
        expectedTasks.map((task: object) => ({ ...task, routineId: null })),
      );
    },
  );

  test('a file over 64 MB is refused before it is read, and its copy is deleted', async () => {
    const { store, services } = await createTestPhone();
    const file = { byteCount: MAX_BACKUP_BYTES + 1, readBytes: jest.fn(), deleteCopy: jest.fn() };
    services.backupFiles.pickedFile = file;

    expect(await checkImport(store)).toEqual({ refusalCause: 'It is larger than 64 MB' });
    expect(file.readBytes).not.toHaveBeenCalled();
    expect(file.deleteCopy).toHaveBeenCalled();
  });

  test.each([
    ['2026-01-01T08:00:00.001Z', 'Imported'],
    [CREATED_AT, 'Local'],
    ['2026-01-01T09:00:00+02:00', 'Local'],
  ])('a merged task with updatedAt %s leaves the title %s', async (updatedAt, expectedTitle) => {
    const task = buildTask({ title: 'Local' });
    const phone = await createTestPhone({ tasks: [task] });

    await phone.importFile(buildFile({ tasks: [{ ...task, title: 'Imported', updatedAt }] }), 'merge');

    expect(listTitles(await phone.listTasks(TODAY))).toEqual([expectedTitle]);
  });

  test('a merged folder with a known id keeps its local name and colour', async () => {
    const folder = buildFolder('Home');
    const phone = await createTestPhone({ folders: [folder] });

    await phone.importFile(buildFile({ folders: [{ ...folder, name: 'House', color: '#000000' }] }), 'merge');

    expect(phone.store.getState().folders.slice(2)).toEqual([folder]);
  });

  test('a merged folder whose name clashes maps to the local folder', async () => {
    const folder = buildFolder('WORK');
    const phone = await createTestPhone();

    await phone.importFile(
      buildFile({ folders: [folder], tasks: [buildTask({ folderId: folder.id })] }),
      'merge',
    );

    expect(phone.store.getState()).toMatchObject({
      folders: { length: 2 },
      dayTasks: [{ folderId: WORK_ID }],
    });
  });
});

describe('properties', () => {
  test('export and then Replace all restores everything', async () => {
    await fc.assert(
      fc.asyncProperty(snapshotArbitrary, snapshotArbitrary, async (sourceRows, targetRows) => {
        const source = await createTestPhone(sourceRows);
        const target = await createTestPhone(targetRows);
        await target.importFile(await source.exportFile(), 'replace');
        expect(await target.repository.readSnapshot()).toEqual(await source.repository.readSnapshot());
      }),
    );
  });

  test('merging a file twice equals merging it once', async () => {
    await fc.assert(
      fc.asyncProperty(snapshotArbitrary, snapshotArbitrary, async (localRows, importedRows) => {
        const phone = await createTestPhone(localRows);
        await phone.importFile(buildFile(importedRows), 'merge');
        const expectedSnapshot = await phone.repository.readSnapshot();
        await phone.importFile(buildFile(importedRows), 'merge');
        expect(await phone.repository.readSnapshot()).toEqual(expectedSnapshot);
      }),
      { numRuns: 200 },
    );
  });

  test('a failure at any statement of an import leaves the data as it was', async () => {
    await fc.assert(
      fc.asyncProperty(
        snapshotArbitrary,
        snapshotArbitrary,
        fc.constantFrom('merge', 'replace'),
        async (localRows, importedRows, mode) => {
          const phone = await createTestPhone(localRows);
          const expectedSnapshot = await phone.repository.readSnapshot();
          let index = 0;
          phone.services.database.failAtStatement(index);
          while (!(await phone.importFile(buildFile(importedRows), mode))) {
            expect(await phone.repository.readSnapshot()).toEqual(expectedSnapshot);
            phone.services.database.failAtStatement((index += 1));
          }
          expect(index).toBeGreaterThan(1);
        },
      ),
    );
  });
});

describe('Delete all data', () => {
  test('it returns to a fresh install', async () => {
    const freshPhone = await createTestPhone();
    const phone = await createTestPhone({
      folders: [buildFolder('Home')],
      deletedFolderIds: [WORK_ID],
      routines: [buildRoutine()],
    });
    await updateSettings(phone.store, { reserveEnergy: 30, notificationsAsked: true });

    await deleteAllData(phone.store);

    expect(await phone.repository.readSnapshot()).toMatchObject({
      folders: [{ name: 'Work' }, { name: 'Health' }],
      tasks: [],
      routines: [],
    });
    expect(phone.store.getState().settings).toEqual(freshPhone.store.getState().settings);
  });

  test('it removes pending and delivered reminders and cached exports', async () => {
    const tasks = ['11:00', '18:00'].map((time) => buildTask({ time, reminderOffsetMin: 0 }));
    const phone = await createTestPhone({ tasks });
    const { scheduler, backupFiles } = phone.services;
    phone.setTime(`${TODAY}T12:00`);
    scheduler.deliverDue();
    await phone.exportFile();

    await deleteAllData(phone.store);

    expect([...scheduler.pending, ...scheduler.delivered, ...backupFiles.cachedFiles]).toEqual([]);
  });

  test('it leaves no task text in the database file', async () => {
    const tasks = Array.from({ length: 300 }, () =>
      buildTask({ title: 'Private title', notes: 'Private note' }),
    );
    const phone = await createTestPhone({ tasks });
    await deleteTask(phone.store, tasks[0]);
    expect(Buffer.from(phone.sqlJsDatabase.exportBytes()).includes('Private')).toBe(true);

    await deleteAllData(phone.store);

    expect(Buffer.from(phone.sqlJsDatabase.exportBytes()).includes('Private')).toBe(false);
  });
});
