import { mkdirSync, writeFileSync } from 'node:fs';

import { openRepository } from '@/db/repository';
import { serializeBackup } from '@/lib/backup/backupFile';
import { shiftDate } from '@/lib/dates';
import type { Snapshot } from '@/lib/model';

import appConfig from '../app.json';
import { buildSample } from '../dev/samples';
import { openSqlJsDatabase } from '../dev/services/sqlJsDatabase';

const TODAY = '2027-01-21';
const NOW = '2027-01-21T00:00:00.000Z';

/** A week of the `typical` sample, with a value in every kind of field. */
function buildSnapshot(): Snapshot {
  const { folders, tasks, routines } = buildSample('typical', TODAY, 1);
  return {
    folders,
    tasks: tasks
      .filter(({ date }) => date >= shiftDate(TODAY, -3))
      .map((task, index) =>
        index === 0
          ? { ...task, title: 'Сон 👩‍👩‍👧', notes: 'Line 1\n"Line 2"', cleared: task.done, order: 1000.5 }
          : task,
      ),
    routines: routines.map((routine, index) =>
      index === 0 ? { ...routine, reminderOffsetMin: 15 } : { ...routine, endDate: TODAY },
    ),
    skips: routines.map(({ id }) => ({ routineId: id, date: shiftDate(TODAY, 4) })),
  };
}

/** Fails if the fixtures of this version exist, because a released fixture must never change. */
async function writeReleaseFixtures(): Promise<void> {
  const database = await openSqlJsDatabase();
  const repository = await openRepository(database, NOW);
  const settings = {
    notificationsAsked: true,
    alarmSettingsOffered: true,
    lastExportAt: NOW,
    reserveEnergy: 20,
    plannerStrategy: 'mostTasks' as const,
  };
  await repository.replaceSnapshot(buildSnapshot());
  await repository.commitChangeSet({ settings });
  const snapshot = await repository.readSnapshot();

  const outputDirectory = `test/fixtures/releases/${appConfig.expo.version}`;
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(`${outputDirectory}/leeway.db`, database.exportBytes(), { flag: 'wx' });
  writeFileSync(`${outputDirectory}/backup.json`, serializeBackup(snapshot, NOW), { flag: 'wx' });
  writeFileSync(`${outputDirectory}/expected.json`, JSON.stringify({ snapshot, settings }, null, 1), {
    flag: 'wx',
  });
}

void writeReleaseFixtures();
