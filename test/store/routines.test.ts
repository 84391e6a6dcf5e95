import { selectDate } from '@/store/actions/dayActions';
import { deleteFolder } from '@/store/actions/folderActions';
import { applyPlan, reorderTask } from '@/store/actions/taskActions';
import { undoAction } from '@/store/commit';
import { queryMonth } from '@/store/queries';

import {
  buildFolder,
  buildRoutine,
  buildTask,
  CREATED_AT,
  listTitles,
  TODAY,
  TOMORROW,
} from '../support/builders';
import { createTestPhone } from '../support/testPhone';

describe('occurrences', () => {
  test("today's occurrence is stored at launch, with the routine's createdAt as updatedAt", async () => {
    const { repository } = await createTestPhone({ routines: [buildRoutine()] });
    expect((await repository.readSnapshot()).tasks).toMatchObject([{ date: TODAY, updatedAt: CREATED_AT }]);
  });

  test('a Friday routine is on Friday once when the app is next opened on Sunday', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine({ weekdays: [5] })] });

    await phone.restartApp('2027-01-24T09:00');

    expect(await phone.listDates(TODAY, '2027-01-24')).toEqual(['2027-01-22']);
  });

  test('after a long absence, occurrences go back seven days', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine()] });

    await phone.restartApp('2027-03-10T09:00');

    expect(await phone.listDates(TOMORROW, '2027-03-03')).toEqual(['2027-03-03']);
  });

  test('a month a year ahead shows the routine, and viewing it writes nothing', async () => {
    const { store, services } = await createTestPhone({ routines: [buildRoutine()] });
    services.database.statements.length = 0;

    const { summaries } = await queryMonth({ repository: store.repository, today: TODAY }, '2028-01');
    await selectDate(store, '2028-01-15');

    expect(summaries.map((summary) => summary.taskCount)).toEqual(Array(31).fill(1));
    expect(services.database.statements.filter(({ sql }) => !sql.startsWith('SELECT'))).toEqual([]);
  });

  test('an undone occurrence is not overdue the next day', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine()] });

    await phone.resumeApp(`${TOMORROW}T09:00`);

    expect(phone.store.getState().overdueTasks).toEqual([]);
  });

  test('giving an occurrence another date skips it and creates an ordinary task', async () => {
    const routine = buildRoutine({ weekdays: [5] });
    const phone = await createTestPhone({ routines: [routine] });

    await phone.editTask(TOMORROW, { date: '2027-01-23' });

    expect(await phone.listTasks(TOMORROW, '2027-01-23')).toMatchObject([
      { date: '2027-01-23', routineId: null },
    ]);
  });

  test('a drag gives the routines their relative order on later days', async () => {
    const phone = await createTestPhone({
      routines: [buildRoutine({ title: 'A' }), buildRoutine({ title: 'B' })],
    });
    const [first, second] = await phone.listTasks(TOMORROW);

    await reorderTask(phone.store, second, first.id);

    expect(listTitles(await phone.listTasks(TODAY, '2027-01-23'))).toEqual(['A', 'B', 'B', 'A', 'B', 'A']);
  });

  test('after the clock is corrected from a month ahead, every day has its occurrence again', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine()] });
    await phone.resumeApp('2027-02-21T09:00');

    await phone.resumeApp(`${TOMORROW}T09:00`);

    expect(await phone.listDates(TODAY, '2027-02-22')).toHaveLength(33);
  });

  test('a stored later occurrence follows a drag', async () => {
    const phone = await createTestPhone({
      routines: [buildRoutine({ title: 'A' }), buildRoutine({ title: 'B' })],
    });
    await phone.editTask(TOMORROW, { energy: 5 }, 'occurrence', 1);
    const [first, second] = await phone.listTasks(TODAY);

    await reorderTask(phone.store, second, first.id);

    expect(listTitles(await phone.listTasks(TOMORROW))).toEqual(['B', 'A']);
  });

  test("dragging an ordinary task does not make a plan's order permanent", async () => {
    const routines = [
      buildRoutine({ title: 'Gym', energy: 100 }),
      buildRoutine({ title: 'Nap', kind: 'recharge' }),
    ];
    const email = buildTask({ title: 'Email', order: 1 });
    const phone = await createTestPhone({ routines, tasks: [email] });
    await applyPlan(phone.store, { date: TODAY }, 'Plan');

    await reorderTask(phone.store, email, null);

    expect(listTitles(await phone.listTasks(TODAY, TOMORROW))).toEqual(['Nap', 'Gym', 'Email', 'Gym', 'Nap']);
  });

  test.each([TODAY, TOMORROW])(
    'Undo of a plan for %s restores the occurrence that it skipped',
    async (date) => {
      const phone = await createTestPhone({ routines: [buildRoutine()] });
      const { id } = await phone.getFirstTask(date);
      await applyPlan(phone.store, { date, removedTaskIds: [id] }, 'Plan');
      expect(await phone.listTasks(date)).toEqual([]);

      await undoAction(phone.store, phone.store.getState().toast!);

      expect(await phone.listTasks(date)).toMatchObject([{ id }]);
      expect((await phone.repository.readSnapshot()).skips).toEqual([]);
    },
  );
});

test('deleting a folder moves its routines to no folder', async () => {
  const folder = buildFolder('Home');
  const phone = await createTestPhone({
    folders: [folder],
    routines: [buildRoutine({ folderId: folder.id })],
  });

  await deleteFolder(phone.store, folder.id);

  expect(await phone.listTasks(TODAY, TOMORROW)).toMatchObject([{ folderId: null }, { folderId: null }]);
});
