import { shiftDate } from '@/lib/dates';
import type { Task } from '@/lib/model';
import { openAlarmSettings } from '@/store/actions/reminderActions';
import { deleteTask, toggleTask } from '@/store/actions/taskActions';
import { undoAction } from '@/store/commit';

import { buildRoutine, buildTask, CREATED_AT, TODAY, TOMORROW } from '../support/builders';
import { createTestPhone, waitUntilIdle, type TestPhone } from '../support/testPhone';

function buildReminderTask(fields: Partial<Task> = {}) {
  return buildTask({ time: '18:00', reminderOffsetMin: 0, ...fields });
}

function listPending(phone: TestPhone) {
  return [...phone.services.scheduler.pending.values()];
}

test('five edits, a restart and two merges leave one notification', async () => {
  const phone = await createTestPhone({ tasks: [buildReminderTask()] });
  const bytes = await phone.exportFile();

  for (const time of ['18:01', '18:02', '18:03', '18:04', '18:05']) await phone.editTask(TODAY, { time });
  await phone.restartApp();
  await phone.importFile(bytes, 'merge');
  await phone.importFile(bytes, 'merge');

  expect(listPending(phone)).toMatchObject([{ triggerAt: new Date(`${TODAY}T18:05`) }]);
});

test('of 100 reminders the soonest 60 are pending, and the rest follow', async () => {
  const tasks = Array.from({ length: 100 }, (_, index) =>
    buildReminderTask({ date: shiftDate(TODAY, index) }),
  );
  const taskIds = tasks.map((task) => task.id);
  const phone = await createTestPhone({ tasks });
  expect(listPending(phone).map(({ taskId }) => taskId)).toEqual(taskIds.slice(0, 60));

  phone.setTime(`${shiftDate(TODAY, 45)}T08:00`);
  phone.services.scheduler.deliverDue();
  await phone.resumeApp();

  expect(listPending(phone).map(({ taskId }) => taskId)).toEqual(taskIds.slice(45));
});

test('a task at 00:10 with an offset of 30 minutes fires the evening before', async () => {
  const phone = await createTestPhone({
    tasks: [buildReminderTask({ date: TOMORROW, time: '00:10', reminderOffsetMin: 30 })],
  });
  expect(listPending(phone)).toMatchObject([{ triggerAt: new Date(`${TODAY}T23:40`), date: TOMORROW }]);
});

test('a time zone change reloads the app', async () => {
  const phone = await createTestPhone();
  phone.services.system.timeZone = 'Europe/Oslo';

  await phone.resumeApp();

  expect(phone.services.system.reloadCount).toBe(1);
});

test('after a time zone change, a reminder keeps its local time', async () => {
  const task = buildReminderTask();
  const phone = await createTestPhone({ tasks: [task] });
  const requestFromOslo = { ...listPending(phone)[0], triggerAt: new Date(`${TODAY}T18:00+01:00`) };
  phone.services.scheduler.pending.set(task.id, requestFromOslo);

  await phone.restartApp();

  expect(listPending(phone)).toMatchObject([{ triggerAt: new Date(`${TODAY}T18:00+13:00`) }]);
});

test('a due request that is not yet delivered survives midnight and a restart', async () => {
  const phone = await createTestPhone({ tasks: [buildReminderTask({ time: '23:50' })] });

  await phone.restartApp(`${TOMORROW}T00:10`);

  expect(listPending(phone)).toHaveLength(1);
});

test('completing a task cancels its reminder, and un-checking it schedules it again', async () => {
  const task = buildReminderTask();
  const phone = await createTestPhone({ tasks: [task] });

  await toggleTask(phone.store, task);
  await waitUntilIdle();
  expect(listPending(phone)).toEqual([]);

  await toggleTask(phone.store, task);
  await waitUntilIdle();
  expect(listPending(phone)).toHaveLength(1);
});

test('Undo of a delete schedules the reminder again', async () => {
  const task = buildReminderTask();
  const phone = await createTestPhone({ tasks: [task] });
  await deleteTask(phone.store, task);
  await waitUntilIdle();
  expect(listPending(phone)).toEqual([]);

  await undoAction(phone.store, phone.store.getState().toast!);
  await waitUntilIdle();

  expect(listPending(phone)).toHaveLength(1);
});

test('storing notificationId leaves updatedAt alone', async () => {
  const task = buildReminderTask();
  const phone = await createTestPhone({ tasks: [task] });
  expect(await phone.listTasks(TODAY)).toMatchObject([{ notificationId: task.id, updatedAt: CREATED_AT }]);
});

test.each<[string, number, (phone: TestPhone) => Promise<unknown>]>([
  ['a foreground', 0, (phone) => phone.resumeApp()],
  ['a cold start', 1, (phone) => phone.restartApp()],
  [
    'a return from Alarms & reminders',
    1,
    (phone) => openAlarmSettings(phone.store).then(() => phone.resumeApp()),
  ],
])('%s schedules an unchanged reminder %i times', async (_, expectedCount, trigger) => {
  const phone = await createTestPhone({ tasks: [buildReminderTask()] });
  const schedule = jest.spyOn(phone.services.scheduler, 'schedule');

  await trigger(phone);

  expect(schedule).toHaveBeenCalledTimes(expectedCount);
});

test('a run with several scheduling errors shows one toast', async () => {
  const phone = await createTestPhone({ tasks: [buildReminderTask(), buildReminderTask()] });
  phone.services.scheduler.shouldThrow = true;
  const toasts = new Set();
  phone.store.subscribe(({ toast }) => toast && toasts.add(toast));

  await phone.store.requestReconcile({ rescheduleAll: true });

  expect([...toasts]).toMatchObject([{ text: "Couldn't set a reminder. Your tasks are saved." }]);
});

test('a task is saved with a null notificationId when scheduling throws', async () => {
  const phone = await createTestPhone();
  phone.services.scheduler.shouldThrow = true;

  await phone.createTask({ time: '18:00', reminderOffsetMin: 5 });

  expect(await phone.listTasks(TODAY)).toMatchObject([{ reminderOffsetMin: 5, notificationId: null }]);
});

test('a reconcile starts only after the previous one has ended', async () => {
  const { store, services } = await createTestPhone();
  let releaseFirstRun = () => {};
  const getPermission = jest
    .spyOn(services.scheduler, 'getPermission')
    .mockImplementationOnce(() => new Promise((resolve) => (releaseFirstRun = () => resolve('granted'))));
  void store.requestReconcile();
  await waitUntilIdle();

  const secondRun = store.requestReconcile();
  await waitUntilIdle();
  expect(getPermission).toHaveBeenCalledTimes(1);

  releaseFirstRun();
  await secondRun;
  expect(getPermission).toHaveBeenCalledTimes(2);
});

test("a routine's reminders are pending for days that were never opened", async () => {
  const routine = buildRoutine({ weekdays: [1], time: '08:00', reminderOffsetMin: 5 });
  const phone = await createTestPhone({ routines: [routine] });

  expect(listPending(phone)).toHaveLength(60);
  expect(listPending(phone)[0]).toMatchObject({
    routineId: routine.id,
    date: '2027-01-25',
    triggerAt: new Date('2027-01-25T07:55'),
  });
});
