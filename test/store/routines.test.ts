import { selectDate } from '@/store/actions/dayActions';
import { endRoutine } from '@/store/actions/editorActions';
import { deleteFolder } from '@/store/actions/folderActions';
import { applyPlan, deleteTask, reorderTask, toggleTask } from '@/store/actions/taskActions';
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
  YESTERDAY,
} from '../support/builders';
import { createTestPhone, type TestPhone } from '../support/testPhone';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

async function getFirstTask(phone: TestPhone, date = TODAY) {
  return (await phone.listTasks(date))[0];
}

async function listDates(phone: TestPhone, startDate: string, endDate: string) {
  return (await phone.listTasks(startDate, endDate)).map((task) => task.date);
}

describe('occurrences', () => {
  test("today's occurrence is stored at launch, with the routine's createdAt as updatedAt", async () => {
    const { repository } = await createTestPhone({ routines: [buildRoutine()] });
    expect((await repository.readSnapshot()).tasks).toMatchObject([{ date: TODAY, updatedAt: CREATED_AT }]);
  });

  test('a Friday routine is on Friday once when the app is next opened on Sunday', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine({ weekdays: [5] })] });

    await phone.restartApp('2027-01-24T09:00');

    expect(await listDates(phone, TODAY, '2027-01-24')).toEqual(['2027-01-22']);
  });

  test('after a long absence, occurrences go back seven days', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine()] });

    await phone.restartApp('2027-03-10T09:00');

    expect(await listDates(phone, TOMORROW, '2027-03-03')).toEqual(['2027-03-03']);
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

  test.each([TODAY, TOMORROW])(
    'Undo of a plan for %s restores the occurrence that it skipped',
    async (date) => {
      const phone = await createTestPhone({ routines: [buildRoutine()] });
      const { id } = await getFirstTask(phone, date);
      await applyPlan(phone.store, { date, removedTaskIds: [id] }, 'Plan');
      expect(await phone.listTasks(date)).toEqual([]);

      await undoAction(phone.store, phone.store.getState().toast!);

      expect(await phone.listTasks(date)).toMatchObject([{ id }]);
      expect((await phone.repository.readSnapshot()).skips).toEqual([]);
    },
  );
});

describe('starting a routine', () => {
  test('a done task that is set to repeat stays on its day once, still done', async () => {
    const phone = await createTestPhone({ tasks: [buildTask({ done: true })] });

    await phone.editTask(TODAY, { weekdays: EVERY_DAY });

    expect((await phone.listTasks(TODAY, TOMORROW)).map((task) => task.done)).toEqual([true, false]);
  });

  test('a routine that is started on a past day does not fill the days between', async () => {
    const phone = await createTestPhone();

    await phone.createTask({ date: '2027-01-18', weekdays: EVERY_DAY });

    expect(await listDates(phone, '2027-01-01', TODAY)).toEqual(['2027-01-18', TODAY]);
  });

  test('saving a routine that is not on the chosen date selects its first day', async () => {
    const phone = await createTestPhone();

    await phone.createTask({ weekdays: [1] });

    expect(phone.store.getState().selectedDate).toBe('2027-01-25');
  });
});

describe('changing a routine from today on', () => {
  test("on a Wednesday, changing Monday −20 to Tuesday −40 leaves every past day's summary", async () => {
    const phone = await createTestPhone({ now: '2027-01-11T09:00' });
    await phone.createTask({ title: 'Gym', date: '2027-01-11', energy: 20, weekdays: [1] });
    await toggleTask(phone.store, await getFirstTask(phone, '2027-01-11'));
    await phone.resumeApp('2027-01-20T09:00');
    const expectedSummaries = await phone.listSummaries('2027-01-01', '2027-01-19');

    await phone.editTask('2027-01-25', { energy: 40, weekdays: [2] }, 'routine');

    expect(await phone.listSummaries('2027-01-01', '2027-01-19')).toEqual(expectedSummaries);
    expect(await phone.listTasks('2027-01-20', '2027-01-27')).toMatchObject([
      { date: '2027-01-26', energy: 40 },
    ]);
  });

  test("checking today's Gym and then editing the routine leaves one Gym today", async () => {
    const phone = await createTestPhone({ routines: [buildRoutine({ title: 'Gym', energy: 20 })] });
    await toggleTask(phone.store, await getFirstTask(phone));

    await phone.editTask(TODAY, { energy: 40 }, 'routine');

    expect(await phone.listTasks(TODAY)).toMatchObject([{ title: 'Gym', done: true, energy: 20 }]);
  });

  test('it replaces a later occurrence that was edited on its own', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine()] });
    await phone.editTask(TOMORROW, { energy: 5 });

    await phone.editTask(TODAY, { energy: 40 }, 'routine');

    expect(await phone.listTasks(TODAY, TOMORROW)).toMatchObject([{ energy: 40 }, { energy: 40 }]);
  });

  test('it keeps skips', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine()] });
    await deleteTask(phone.store, await getFirstTask(phone));

    await phone.editTask(TOMORROW, { energy: 40 }, 'routine');

    expect(await phone.listTasks(TODAY)).toEqual([]);
  });

  test("adding today's weekday creates today's occurrence", async () => {
    const phone = await createTestPhone({ routines: [buildRoutine({ weekdays: [5] })] });

    await phone.editTask(TOMORROW, { weekdays: [4, 5] }, 'routine');

    expect(await listDates(phone, TODAY, TOMORROW)).toEqual([TODAY, TOMORROW]);
  });

  test('Repeat set to Never keeps the opened day as an ordinary task', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine()] });

    await phone.editTask(TODAY, { weekdays: [] }, 'routine');

    expect(await phone.listTasks(TODAY, '2027-02-28')).toMatchObject([{ date: TODAY, routineId: null }]);
  });

  test('stopping removes undone occurrences from today on and keeps past and done ones', async () => {
    const routine = buildRoutine({ startDate: YESTERDAY, materializedThroughDate: '2027-01-19' });
    const phone = await createTestPhone({ routines: [routine] });
    await toggleTask(phone.store, await getFirstTask(phone, '2027-01-23'));

    await endRoutine(phone.store, routine);

    expect(await listDates(phone, '2027-01-01', '2027-02-28')).toEqual([YESTERDAY, '2027-01-23']);
  });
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
