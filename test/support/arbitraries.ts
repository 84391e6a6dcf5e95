import * as fc from 'fast-check';

import { shiftDate } from '@/lib/dates';
import type { Snapshot, TaskFields } from '@/lib/model';
import { buildOccurrence } from '@/lib/routines/occurrences';
import { normalizeLine, removeUnstorableCharacters } from '@/lib/text';

import { buildFolder, buildRoutine, buildTask, CREATED_AT, TODAY } from './builders';

/** Set TEST_SEED to explore other cases. */
export const SEED = Number(process.env.TEST_SEED ?? 20270121);

const energyArbitrary = fc.integer({ min: 1, max: 100 });
export const timeArbitrary = fc.option(fc.constantFrom('00:10', '07:00', '09:30', '14:00', '23:59'), {
  freq: 2,
});
export const weekdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });

const titleArbitrary = fc
  .string({ unit: 'binary', maxLength: 20 })
  .map((text) => normalizeLine(text) || 'Untitled');
const dateArbitrary = fc.integer({ min: -3, max: 3 }).map((offset) => shiftDate(TODAY, offset));
const timestampArbitrary = fc.constantFrom(
  CREATED_AT,
  '2026-06-01T00:00:00.000Z',
  '2027-01-02T03:04:05.678Z',
);

export const fieldsArbitrary: fc.Arbitrary<TaskFields> = fc
  .record({
    title: titleArbitrary,
    notes: fc.string({ unit: 'binary', maxLength: 20 }).map(removeUnstorableCharacters),
    kind: fc.constantFrom('drain', 'recharge'),
    energy: energyArbitrary,
    time: timeArbitrary,
    reminderOffsetMin: fc.constantFrom(null, 0, 30, 60),
  })
  .map((fields) => ({
    ...fields,
    folderId: null,
    reminderOffsetMin: fields.time ? fields.reminderOffsetMin : null,
  }));

const rowArbitrary = fc.record({
  idIndex: fc.nat(7),
  fields: fieldsArbitrary,
  folderIndex: fc.nat(3),
  date: dateArbitrary,
  done: fc.boolean(),
  updatedAt: timestampArbitrary,
  weekdays: weekdaysArbitrary,
});
const rowsArbitrary = fc.uniqueArray(rowArbitrary, { selector: (row) => row.idIndex, maxLength: 6 });

/** Ids and folder names come from small sets, so that two snapshots overlap. */
export const snapshotArbitrary: fc.Arbitrary<Snapshot> = fc
  .record({
    folderNames: fc.shuffledSubarray(['Été', 'Home', 'Учёба']),
    folderIdPrefix: fc.constantFrom('a', 'b'),
    taskRows: rowsArbitrary,
    routineRows: rowsArbitrary,
  })
  .map(({ folderNames, folderIdPrefix, taskRows, routineRows }) => {
    const folders = folderNames.map((name, index) => buildFolder(name, { id: `${folderIdPrefix}-${index}` }));
    const tasks = taskRows.map(({ idIndex, fields, folderIndex, date, done, updatedAt }) =>
      buildTask({
        ...fields,
        id: `t-${idIndex}`,
        folderId: folders[folderIndex]?.id ?? null,
        date,
        done,
        updatedAt,
      }),
    );
    const routines = routineRows.map(({ idIndex, fields, folderIndex, date, done, updatedAt, weekdays }) =>
      buildRoutine({
        ...fields,
        id: `r-${idIndex}`,
        folderId: folders[folderIndex]?.id ?? null,
        weekdays,
        updatedAt,
        startDate: shiftDate(TODAY, -3),
        endDate: done ? date : null,
        materializedThroughDate: TODAY,
      }),
    );
    const occurrences = routines.map((routine, index) => buildOccurrence(routine, routineRows[index].date));
    const skips = routines.map((routine, index) => ({
      routineId: routine.id,
      date: shiftDate(routineRows[index].date, 1),
    }));
    return { folders, tasks: [...tasks, ...occurrences], routines, skips };
  });
