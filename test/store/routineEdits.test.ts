import { stopRoutine } from '@/store/actions/editorActions';
import { deleteTask, toggleTask } from '@/store/actions/taskActions';

import { buildRoutine, buildTask, listTitles, TODAY, TOMORROW, YESTERDAY } from '../support/builders';
import { createTestPhone } from '../support/testPhone';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

describe('starting a routine', () => {
  test('a done task that is set to repeat stays on its day once, still done', async () => {
    const phone = await createTestPhone({ tasks: [buildTask({ done: true })] });

    await phone.editTask(TODAY, { weekdays: EVERY_DAY });

    expect((await phone.listTasks(TODAY, TOMORROW)).map((task) => task.done)).toEqual([true, false]);
  });

  test('tasks keep their order on later days, in whatever sequence they are set to repeat', async () => {
    const phone = await createTestPhone({
      tasks: ['Pills', 'Shower', 'Breakfast'].map((title) => buildTask({ title })),
    });

    for (const index of [2, 0, 1]) await phone.editTask(TODAY, { weekdays: EVERY_DAY }, 'occurrence', index);

    expect(listTitles(await phone.listTasks(TOMORROW))).toEqual(['Pills', 'Shower', 'Breakfast']);
  });

  test('a task that was set to repeat is not doubled by a merge with its older copy', async () => {
    const phone = await createTestPhone({ tasks: [buildTask({ done: true })] });
    const bytes = await phone.exportFile();
    await phone.editTask(TODAY, { weekdays: EVERY_DAY });

    await phone.importFile(bytes, 'merge');

    expect(await phone.listTasks(TODAY)).toHaveLength(1);
  });

  test('a task that repeats on other weekdays survives an edit of its routine', async () => {
    const phone = await createTestPhone({ tasks: [buildTask()] });
    await phone.editTask(TODAY, { weekdays: [1] });

    await phone.editTask(TODAY, { energy: 40 }, 'routine');

    expect(await phone.listTasks(TODAY)).toMatchObject([{ energy: 40 }]);
  });

  test('a routine that is started on a past day does not fill the days between', async () => {
    const phone = await createTestPhone();

    await phone.createTask({ date: '2027-01-18', weekdays: EVERY_DAY });

    expect(await phone.listDates('2027-01-01', TODAY)).toEqual(['2027-01-18', TODAY]);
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
    await toggleTask(phone.store, await phone.getFirstTask('2027-01-11'));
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
    await toggleTask(phone.store, await phone.getFirstTask());

    await phone.editTask(TODAY, { energy: 40 }, 'routine');

    expect(await phone.listTasks(TODAY)).toMatchObject([{ title: 'Gym', done: true, energy: 20 }]);
  });

  test('it replaces a later occurrence that was edited on its own', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine()] });
    await phone.editTask(TOMORROW, { energy: 5 });

    await phone.editTask(TODAY, { energy: 40 }, 'routine');

    expect(await phone.listTasks(TODAY, TOMORROW)).toMatchObject([{ energy: 40 }, { energy: 40 }]);
  });

  test('an edit through an older occurrence keeps the fields that it does not change', async () => {
    const phone = await createTestPhone({ now: `${YESTERDAY}T09:00` });
    await phone.createTask({ date: YESTERDAY, weekdays: EVERY_DAY });
    await phone.resumeApp(`${TODAY}T09:00`);
    await phone.editTask(TODAY, { energy: 40, time: '18:00' }, 'routine');

    await phone.editTask(YESTERDAY, { title: 'Gym' }, 'routine');

    expect(await phone.listTasks(TOMORROW)).toMatchObject([{ title: 'Gym', energy: 40, time: '18:00' }]);
  });

  test('moving both the date and the weekday leaves one task', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine({ weekdays: [4] })] });

    await phone.editTask(TODAY, { date: TOMORROW, weekdays: [5] }, 'routine');

    expect(await phone.listDates(TODAY, TOMORROW)).toEqual([TOMORROW]);
  });

  test('it keeps skips', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine()] });
    await deleteTask(phone.store, await phone.getFirstTask());

    await phone.editTask(TOMORROW, { energy: 40 }, 'routine');

    expect(await phone.listTasks(TODAY)).toEqual([]);
  });

  test("adding today's weekday creates today's occurrence", async () => {
    const phone = await createTestPhone({ routines: [buildRoutine({ weekdays: [5] })] });

    await phone.editTask(TOMORROW, { weekdays: [4, 5] }, 'routine');

    expect(await phone.listDates(TODAY, TOMORROW)).toEqual([TODAY, TOMORROW]);
  });

  test('Repeat set to Never keeps the opened day as an ordinary task', async () => {
    const phone = await createTestPhone({ routines: [buildRoutine()] });

    await phone.editTask(TODAY, { weekdays: [] }, 'routine');

    expect(await phone.listTasks(TODAY, '2027-02-28')).toMatchObject([{ date: TODAY, routineId: null }]);
  });

  test('stopping removes undone occurrences from today on and keeps past and done ones', async () => {
    const routine = buildRoutine({ startDate: YESTERDAY, materializedThroughDate: '2027-01-19' });
    const phone = await createTestPhone({ routines: [routine] });
    await toggleTask(phone.store, await phone.getFirstTask('2027-01-23'));

    await stopRoutine(phone.store, routine);

    expect(await phone.listDates('2027-01-01', '2027-02-28')).toEqual([YESTERDAY, '2027-01-23']);
  });
});
