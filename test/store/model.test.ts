import * as fc from 'fast-check';

import { shiftDate, toDateKey } from '@/lib/dates';
import { listUndoneTasks } from '@/lib/energy';
import type { Task } from '@/lib/model';
import { deleteAllData } from '@/store/actions/backupActions';
import { selectDate } from '@/store/actions/dayActions';
import { stopRoutine } from '@/store/actions/editorActions';
import { deleteFolder, saveFolder } from '@/store/actions/folderActions';
import * as taskActions from '@/store/actions/taskActions';
import { undoAction } from '@/store/commit';

import { fieldsArbitrary, SEED, weekdaysArbitrary } from '../support/arbitraries';
import { createTestPhone, waitUntilIdle, type TestPhone } from '../support/testPhone';

const RUN_COUNT = 12;
const STEPS_PER_RUN = 250;

const inputArbitrary = fc.record({
  number: fc.nat(999),
  dayOffset: fc.integer({ min: -2, max: 3 }),
  fields: fieldsArbitrary,
  weekdays: weekdaysArbitrary,
});
type Input = typeof inputArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Action = (phone: TestPhone, input: Input) => unknown;

const exportedFiles = new WeakMap<TestPhone, Uint8Array>();

function pickItem<Item>(items: Item[], { number }: Input): Item | undefined {
  return items[number % items.length];
}

function getDate(phone: TestPhone, { dayOffset }: Input) {
  return shiftDate(phone.store.getState().today, dayOffset);
}

function createTaskAction(
  action: (phone: TestPhone, task: Task, input: Input, index: number) => unknown,
): Action {
  return (phone, input) => {
    const { dayTasks } = phone.store.getState();
    const task = pickItem(dayTasks, input);
    return task && action(phone, task, input, dayTasks.indexOf(task));
  };
}

const ACTIONS: Record<string, Action> = {
  quickAdd: ({ store }, { fields }) => taskActions.addTask(store, fields),
  create: (phone, input) =>
    phone.createTask({
      ...input.fields,
      date: getDate(phone, input),
      folderId: pickItem(phone.store.getState().folders, input)?.id ?? null,
    }),
  createRoutine: (phone, input) =>
    input.number % 3 === 0 &&
    phone.createTask({ ...input.fields, date: getDate(phone, input), weekdays: input.weekdays }),
  toggle: createTaskAction(({ store }, task) => taskActions.toggleTask(store, task)),
  remove: createTaskAction(({ store }, task) => taskActions.deleteTask(store, task)),
  reschedule: createTaskAction(({ store }, task) =>
    taskActions.rescheduleTask(store, task, shiftDate(task.date, 1)),
  ),
  drag: createTaskAction(({ store }, task) =>
    taskActions.reorderTask(store, task, store.getState().dayTasks[0].id),
  ),
  editDay: createTaskAction((phone, task, input, index) =>
    phone.editTask(task.date, { ...input.fields, date: getDate(phone, input) }, 'occurrence', index),
  ),
  editRoutine: createTaskAction(
    (phone, task, { fields, weekdays, number }, index) =>
      task.routineId &&
      phone.editTask(task.date, { ...fields, weekdays: number % 4 ? weekdays : [] }, 'routine', index),
  ),
  async stopRoutine({ store, repository }, input) {
    const routine = pickItem(
      (await repository.listRoutines()).filter(({ endDate }) => !endDate),
      input,
    );
    return routine && stopRoutine(store, routine);
  },
  clear: ({ store }) => taskActions.clearCompletedTasks(store, store.getState().selectedDate),
  sort: ({ store }) => taskActions.sortDayByTime(store, store.getState().selectedDate),
  lowEnergy: ({ store }, { number }) => taskActions.recordLowEnergy(store, number % 100),
  plan({ store }, { fields }) {
    const { selectedDate: date, dayTasks, overdueTasks } = store.getState();
    const removedTaskIds = listUndoneTasks(dayTasks)
      .slice(0, 1)
      .map(({ id }) => id);
    return taskActions.applyPlan(
      store,
      {
        date,
        addedTemplates: [fields],
        removedTaskIds,
        moves: overdueTasks.map(({ id }) => ({ taskId: id, date })),
      },
      'Plan',
    );
  },
  undo: ({ store }) => store.getState().toast && undoAction(store, store.getState().toast!),
  selectDay: (phone, input) => selectDate(phone.store, getDate(phone, input)),
  addFolder: ({ store }, { number }) =>
    saveFolder(store, { id: `folder-${number % 4}`, name: `Folder ${number % 4}`, color: '#123456' }),
  removeFolder: ({ store }, { number }) => deleteFolder(store, `folder-${number % 4}`),
  exportFile: async (phone) => exportedFiles.set(phone, await phone.exportFile()),
  importFile: (phone, { number }) =>
    exportedFiles.has(phone) && phone.importFile(exportedFiles.get(phone)!, number % 3 ? 'merge' : 'replace'),
  deleteAll: ({ store }, { number }) => number % 10 === 0 && deleteAllData(store),
  restart: (phone) => phone.restartApp(),
  async changeClock(phone, { number, dayOffset }) {
    const { clock, scheduler } = phone.services;
    phone.setTime(new Date(clock.getCurrentTime().getTime() + (number * 2 + dayOffset * 700) * 60_000));
    scheduler.deliverDue();
    await phone.resumeApp();
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS)),
  input: inputArbitrary,
  failureCount: fc.constantFrom(0, 0, 0, 0, 0, 0, 1, 2),
});

function omitNotificationIds(tasks: Task[]) {
  return tasks.map((task) => ({ ...task, notificationId: null }));
}

async function expectStateToMatchDatabase({ store, repository, services, listTasks }: TestPhone) {
  const state = store.getState();
  expect(state.today).toBe(toDateKey(services.clock.getCurrentTime()));
  expect(omitNotificationIds(state.dayTasks)).toEqual(
    omitNotificationIds(await listTasks(state.selectedDate)),
  );
  expect(new Set(state.dayTasks.map(({ id }) => id)).size).toBe(state.dayTasks.length);
  expect(state.folders).toEqual(await repository.listFolders());
  expect(state.settings).toEqual(await repository.readSettings());
}

/** Derives the expected requests from the plain task list, not from the reminder query. */
async function expectRemindersToMatchTasks({ store, services, listTasks }: TestPhone) {
  const { today } = store.getState();
  const pendingReminders = [...services.scheduler.pending.values()];
  const lastDate =
    pendingReminders.length < 60 ? shiftDate(today, 60) : pendingReminders.map(({ date }) => date).sort()[59];
  const expectedKeys = listUndoneTasks(await listTasks(today, shiftDate(lastDate, 1)))
    .filter((task) => task.reminderOffsetMin !== null)
    .map((task) => ({
      id: task.id,
      time: new Date(`${task.date}T${task.time}`).getTime() - task.reminderOffsetMin! * 60_000,
    }))
    .filter(({ time }) => time > services.clock.getCurrentTime().getTime())
    .map(({ id, time }) => `${time} ${id}`);
  const pendingKeys = pendingReminders.map(({ taskId, triggerAt }) => `${triggerAt.getTime()} ${taskId}`);
  expect(pendingKeys.sort()).toEqual(expectedKeys.sort().slice(0, 60));
}

test.each(Array.from({ length: RUN_COUNT }, (_, index) => SEED + index))(
  'after each random action with seed %i, the state equals the database and the reminders match the tasks',
  async (seed) => {
    const phone = await createTestPhone();
    const { database, system } = phone.services;

    for (const { name, input, failureCount } of fc.sample(stepArbitrary, {
      seed,
      numRuns: STEPS_PER_RUN,
      unbiased: true,
    })) {
      database.failNextWrites(failureCount);
      await ACTIONS[name](phone, input);
      await waitUntilIdle();
      database.failNextWrites(0);

      expect(
        system.loggedErrors.map(String).filter((message) => !message.includes('Injected failure')),
      ).toEqual([]);
      await expectStateToMatchDatabase(phone);
      await expectRemindersToMatchTasks(phone);
    }
  },
);
