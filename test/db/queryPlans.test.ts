import { toggleTask } from '@/store/actions/taskActions';
import {
  queryFolderTasks,
  queryMonth,
  queryStatistics,
  queryUpcomingEntries,
  type QueryContext,
} from '@/store/queries';
import { loadDay } from '@/store/reads';

import { buildRoutine, buildTask, TODAY, TOMORROW, WORK_ID } from '../support/builders';
import { createTestPhone, waitUntilIdle, type TestPhone } from '../support/testPhone';

type Read = (context: QueryContext, phone: TestPhone) => Promise<unknown>;

async function listPlanSteps(read: Read) {
  const phone = await createTestPhone({ routines: [buildRoutine({ time: '18:00', reminderOffsetMin: 0 })] });
  const { statements } = phone.services.database;
  statements.length = 0;
  await read({ repository: phone.store.repository, today: TODAY }, phone);
  const plans = statements.map(({ sql, parameters }) =>
    phone.sqlJsDatabase.getAll<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters),
  );
  return (await Promise.all(plans)).flat().map((step) => step.detail);
}

test.each<[string, Read]>([
  ['day', (_, phone) => loadDay(phone.store, TODAY)],
  ['month', (context) => queryMonth(context, '2027-01')],
  ['upcoming days', queryUpcomingEntries],
  ['statistics', queryStatistics],
  ['folder', (context) => queryFolderTasks(context, WORK_ID, 30)],
  ['reminder', (_, phone) => phone.store.requestReconcile()],
])('the %s queries search the tasks by index', async (_, read) => {
  const steps = await listPlanSteps(read);
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH tasks USING/));
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN (tasks|skips)/));
});

test('a page of a folder is read in index order, without sorting the folder', async () => {
  const steps = await listPlanSteps((context) => queryFolderTasks(context, null, 30));
  expect(steps).not.toContainEqual(expect.stringContaining('TEMP B-TREE'));
});

test('a check-off writes one row', async () => {
  const tasks = [buildTask(), buildTask()];
  const phone = await createTestPhone({ tasks, routines: [buildRoutine()] });
  const countChanges = async () =>
    (await phone.sqlJsDatabase.getAll<{ count: number }>('SELECT total_changes() AS count'))[0].count;
  const countBefore = await countChanges();

  await toggleTask(phone.store, tasks[0]);
  await waitUntilIdle();

  expect((await countChanges()) - countBefore).toBe(1);
});

test('a check-off reads no other day before the meter updates', async () => {
  const task = buildTask();
  const { store, services } = await createTestPhone({ tasks: [task, buildTask({ date: TOMORROW })] });
  services.database.statements.length = 0;
  let dates: unknown[] | undefined;
  store.subscribe(({ dayTasks }) => {
    const parameters = services.database.statements.flatMap((statement) => statement.parameters);
    if (dayTasks[0].done) dates ??= parameters.filter((value) => /^\d{4}-\d\d-\d\d$/.test(String(value)));
  });

  await toggleTask(store, task);

  expect(new Set(dates)).toEqual(new Set([TODAY]));
});
