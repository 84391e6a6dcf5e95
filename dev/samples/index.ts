import { createIndexes } from '@/lib/collections';
import { MONDAY_TO_FRIDAY } from '@/lib/dateFormatter';
import { getRelativeRange, listDates, shiftDate, toLocalDate } from '@/lib/dates';
import type { DateKey, Routine, Snapshot, Task, TaskFields } from '@/lib/model';
import { buildUndoneTask } from '@/lib/taskChanges';

import { CATALOG, SAMPLE_CREATED_AT, SAMPLE_FOLDERS } from './catalog';
import { createRandom } from './random';

type Random = () => number;

const { commute, meeting, report, lunch, workshop, email, groceries, laundry, landlord, gym, nap, walk } =
  CATALOG;
const LONG_TITLE = 'Phone the insurance company about the physiotherapy claim and write down what they say';
const LONG_FOLDER_NAME = 'Paperwork, appointments and phone calls';

/** The first `doneCount` tasks are done. The id has the length of a UUID, for realistic sizes. */
function buildDay(date: DateKey, entries: TaskFields[], doneCount = 0): Task[] {
  const doneAt = toLocalDate(date, '00:00').toISOString();
  return entries.map((fields, index) => {
    const id = `sample-${date}-${String(index).padStart(18, '0')}`;
    const task = buildUndoneTask(fields, {
      id,
      date,
      order: (index + 1) * 1000,
      routineId: null,
      createdAt: SAMPLE_CREATED_AT,
    });
    return index < doneCount ? { ...task, done: true, doneAt, updatedAt: doneAt } : task;
  });
}

function pickEntries(count: number, random: Random): TaskFields[] {
  const remainingEntries = Object.values(CATALOG);
  return createIndexes(count).flatMap(() => {
    if (remainingEntries.length === 0) remainingEntries.push(...Object.values(CATALOG));
    return remainingEntries.splice(Math.floor(random() * remainingEntries.length), 1);
  });
}

function buildHistory(today: DateKey, dayCount: number, tasksPerDay: number, random: Random): Task[] {
  return listDates(getRelativeRange(today, -dayCount, -1)).flatMap((date) => {
    const entries = pickEntries(tasksPerDay, random);
    return buildDay(date, entries, random() < 0.78 ? tasksPerDay : tasksPerDay - 1);
  });
}

function buildRoutine(fields: TaskFields, order: number, weekdays: number[], today: DateKey): Routine {
  return {
    ...fields,
    id: `sample-routine-${order}`,
    order,
    weekdays,
    startDate: today,
    endDate: null,
    materializedThroughDate: today,
    createdAt: SAMPLE_CREATED_AT,
    updatedAt: SAMPLE_CREATED_AT,
  };
}

function buildSnapshot(tasks: Task[], routines: Routine[] = []): Snapshot {
  return { folders: SAMPLE_FOLDERS, tasks, routines, skips: [] };
}

/** `todayTasks` with half a year of history, two routines and a planned week. */
function buildTypicalSnapshot(today: DateKey, todayTasks: Task[], random: Random): Snapshot {
  const routines = [
    buildRoutine(commute, 100, MONDAY_TO_FRIDAY, today),
    buildRoutine(lunch, 200, [1, 3, 4], today),
  ];
  const tasks = [
    ...buildHistory(shiftDate(today, -1), 170, 5, random).filter(
      (task) => task.done || task.kind === 'recharge' || task.title === gym.title,
    ),
    ...buildDay(shiftDate(today, -1), [email, walk, landlord, CATALOG.bank], 2),
    ...todayTasks.map((task) => ({
      ...task,
      routineId: routines.find(({ title }) => title === task.title)?.id ?? null,
    })),
    ...buildDay(shiftDate(today, 1), [email]),
    ...buildDay(shiftDate(today, 3), [walk, CATALOG.dinner, laundry]),
    ...buildDay(shiftDate(today, 5), [meeting, report, workshop, gym]),
  ];
  return buildSnapshot(tasks, routines);
}

function buildCrowdedSnapshot(today: DateKey, random: Random): Snapshot {
  const entries = pickEntries(40, random).map((fields, index) =>
    index % 3 === 0
      ? { ...fields, title: `${LONG_TITLE} (${index + 1})`, folderId: 'sample-folder-study' }
      : fields,
  );
  const snapshot = buildTypicalSnapshot(today, buildDay(today, entries, 2), random);
  return {
    ...snapshot,
    folders: snapshot.folders.map((folder) =>
      folder.name === 'Study' ? { ...folder, name: LONG_FOLDER_NAME } : folder,
    ),
    tasks: snapshot.tasks.map((task) => ({
      ...task,
      title: task.title === gym.title ? LONG_TITLE : task.title,
      routineId: null,
    })),
    routines: [
      ...snapshot.routines,
      buildRoutine({ ...email, title: LONG_TITLE }, 300, [0, 1, 2, 4, 5, 6], today),
    ],
  };
}

/** Ten tasks today, after `dayCount` days of ten tasks each. The newest days do not depend on `dayCount`. */
function buildBenchmarkSnapshot(today: DateKey, dayCount: number, random: Random): Snapshot {
  const todayTasks = buildDay(today, pickEntries(10, random));
  const history = createIndexes(dayCount).flatMap((index) =>
    buildHistory(shiftDate(today, -index), 1, 10, random),
  );
  return buildSnapshot([...history, ...todayTasks]);
}

const SAMPLE_BUILDERS: Record<string, (today: DateKey, random: Random) => Snapshot> = {
  typical: (today, random) =>
    buildTypicalSnapshot(
      today,
      buildDay(today, [commute, meeting, { ...report, reminderOffsetMin: 5 }, lunch, groceries], 2),
      random,
    ),
  overload: (today, random) => {
    const tasks = buildDay(
      today,
      [
        commute,
        meeting,
        { ...report, energy: 25 },
        { ...workshop, reminderOffsetMin: 15 },
        laundry,
        gym,
        nap,
      ],
      3,
    );
    return buildTypicalSnapshot(
      today,
      tasks.map((task) => ({ ...task, cleared: task.done })),
      random,
    );
  },
  dip: (today) => buildSnapshot(buildDay(today, [{ ...report, energy: 60 }, gym, nap], 1)),
  exhausted: (today) =>
    buildSnapshot(buildDay(today, [{ ...report, energy: 70 }, gym, groceries, laundry], 2)),
  recovered: (today) => buildSnapshot(buildDay(today, [{ ...report, energy: 70 }, gym, nap], 3)),
  finished: (today) => buildSnapshot(buildDay(today, [email, walk, nap], 3)),
  crowded: buildCrowdedSnapshot,
  'no-history': (today, random) => buildBenchmarkSnapshot(today, 0, random),
  'one-year': (today, random) => buildBenchmarkSnapshot(today, 364, random),
  'ten-years': (today, random) => buildBenchmarkSnapshot(today, 3649, random),
  'large-day': (today, random) => buildSnapshot(buildDay(today, pickEntries(200, random))),
};

export function buildSample(name: string, today: DateKey, seed: number): Snapshot {
  const buildNamedSample = SAMPLE_BUILDERS[name];
  if (!buildNamedSample) {
    throw new RangeError(`sample must be one of ${Object.keys(SAMPLE_BUILDERS).join(', ')}, got ${name}`);
  }
  return buildNamedSample(today, createRandom(seed));
}
