import { getDayTotals } from '@/lib/statistics';
import {
  addTask,
  deleteTask,
  rescheduleTask,
  recordLowEnergy,
  reorderTask,
  sortDayByTime,
  toggleTask,
} from '@/store/actions/taskActions';
import { undoAction } from '@/store/commit';
import { queryStatistics, queryUpcomingEntries } from '@/store/queries';

import {
  buildDrain,
  buildRecharge,
  buildRoutine,
  buildTask,
  CREATED_AT,
  listTitles,
  TODAY,
  TOMORROW,
} from '../support/builders';
import { readFixture, readJsonFixture } from '../support/fixtures';
import { createTestPhone } from '../support/testPhone';

function buildTasks(...titles: string[]) {
  return titles.map((title) => buildTask({ title }));
}

test('sixty drops into the same gap keep the order', async () => {
  const tasks = buildTasks(...Array.from({ length: 62 }, (_, index) => String(index)));
  const phone = await createTestPhone({ tasks });

  for (let index = 2; index < tasks.length; index += 1)
    await reorderTask(phone.store, tasks[index], tasks[index - 1].id);

  expect(listTitles(await phone.listTasks(TODAY))).toEqual(
    listTitles([tasks[0], ...tasks.slice(1).reverse()]),
  );
});

test('reordering leaves updatedAt alone', async () => {
  const tasks = buildTasks('A', 'B');
  const phone = await createTestPhone({ tasks });

  await reorderTask(phone.store, tasks[1], tasks[0].id);

  expect(await phone.listTasks(TODAY)).toMatchObject([
    { title: 'B', updatedAt: CREATED_AT },
    { title: 'A', updatedAt: CREATED_AT },
  ]);
});

test('a task whose date changes goes last on its new day', async () => {
  const tasks = [buildTask({ title: 'Moved' }), buildTask({ title: 'Existing', date: TOMORROW })];
  const phone = await createTestPhone({ tasks });

  await rescheduleTask(phone.store, tasks[0], TOMORROW);

  expect(listTitles(await phone.listTasks(TOMORROW))).toEqual(['Existing', 'Moved']);
});

test('Undo restores a deleted task with a newer updatedAt', async () => {
  const task = buildTask();
  const phone = await createTestPhone({ tasks: [task] });
  await deleteTask(phone.store, task);

  await undoAction(phone.store, phone.store.getState().toast!);

  expect(await phone.listTasks(TODAY)).toEqual([
    { ...task, updatedAt: phone.services.clock.getCurrentTime().toISOString() },
  ]);
});

test('a write that was queued before the tap on Undo ends the offer', async () => {
  const tasks = buildTasks('A', 'B');
  const phone = await createTestPhone({ tasks });
  await deleteTask(phone.store, tasks[0]);

  void toggleTask(phone.store, tasks[1]);
  await undoAction(phone.store, phone.store.getState().toast!);

  expect(listTitles(await phone.listTasks(TODAY))).toEqual(['B']);
});

test('Undo does not overwrite a write that is queued after the tap', async () => {
  const tasks = [buildTask({ time: '14:00' }), buildTask({ time: '09:00' })];
  const phone = await createTestPhone({ tasks });
  await sortDayByTime(phone.store, TODAY);

  void undoAction(phone.store, phone.store.getState().toast!);
  await toggleTask(phone.store, tasks[0]);

  expect(await phone.listTasks(TODAY)).toMatchObject([{ time: '14:00', done: true }, { time: '09:00' }]);
});

test('saving an unchanged task leaves updatedAt alone', async () => {
  const phone = await createTestPhone({ tasks: [buildTask()] });
  await phone.editTask(TODAY, {});
  expect(await phone.listTasks(TODAY)).toMatchObject([{ updatedAt: CREATED_AT }]);
});

test('a write after midnight uses the new day although no timer has fired', async () => {
  const phone = await createTestPhone();
  phone.setTime(`${TOMORROW}T00:01`);

  await addTask(phone.store, buildDrain('Email', 10));

  expect(listTitles(await phone.listTasks(TOMORROW))).toEqual(['Email']);
});

test('a low energy difference above 100 is recorded as two drains', async () => {
  const phone = await createTestPhone({ tasks: [buildRecharge('Nap', 50, { done: true })] });

  await recordLowEnergy(phone.store, 20);

  expect(await phone.listSummaries(TODAY, TODAY)).toMatchObject([{ currentEnergy: 20, taskCount: 3 }]);
});

test('the history fixture gives the expected statistics', async () => {
  const expected = readJsonFixture('history-statistics.json');
  const phone = await createTestPhone();
  await phone.importFile(readFixture('history-backup.json'), 'replace');

  const { summaries, monthTotals } = await queryStatistics({ repository: phone.repository, today: TODAY });

  expect(summaries).toEqual(expected.days);
  expect(getDayTotals(summaries)).toMatchObject({
    dayCounts: expected.dayCounts,
    consistencyPercent: expected.consistencyPercent,
  });
  expect(Object.fromEntries(monthTotals.map(({ month, doneCount }) => [month, doneCount]))).toEqual(
    expected.completedByMonth,
  );
});

test('the upcoming entries are the next seven days that have tasks, however far apart', async () => {
  const { repository } = await createTestPhone({
    routines: [buildRoutine({ weekdays: [1] })],
    tasks: [buildTask(), buildTask({ date: '2027-01-27' }), buildTask({ date: '2028-01-01' })],
  });

  const entries = await queryUpcomingEntries({ repository, today: TODAY });

  expect(entries.map(({ summary }) => summary.date.slice(5))).toEqual([
    '01-25',
    '01-27',
    '02-01',
    '02-08',
    '02-15',
    '02-22',
    '03-01',
  ]);
});
