import { stopRoutine } from '@/store/actions/editorActions';
import { deleteTask, toggleTask } from '@/store/actions/taskActions';

import { buildRoutine, TODAY, TOMORROW, YESTERDAY } from '../support/builders';
import { createTestPhone, type TestPhone } from '../support/testPhone';

const routine = buildRoutine({ title: 'Gym' });

const ACTIONS: [string, (phone: TestPhone) => Promise<unknown>][] = [
  ["checks today's occurrence", async (phone) => toggleTask(phone.store, await phone.getFirstTask())],
  ["skips today's occurrence", async (phone) => deleteTask(phone.store, await phone.getFirstTask())],
  ['stops the routine', (phone) => stopRoutine(phone.store, routine)],
  ['changes the energy from today on', (phone) => phone.editTask(TODAY, { energy: 40 }, 'routine')],
  ["removes today's weekday", (phone) => phone.editTask(TODAY, { weekdays: [5] }, 'routine')],
];

describe.each(ACTIONS)('phone A %s, and phone B opens later that day', (_, runAction) => {
  async function createPhones() {
    const phoneA = await createTestPhone({ routines: [routine] });
    const phoneB = await createTestPhone({ routines: [routine], now: `${YESTERDAY}T20:00` });
    await runAction(phoneA);
    await phoneB.restartApp(`${TODAY}T18:00`);
    return { phoneA, phoneB, expectedTasks: await phoneA.listTasks(TODAY, TOMORROW) };
  }

  test("merging A into B gives A's result", async () => {
    const { phoneA, phoneB, expectedTasks } = await createPhones();
    await phoneB.importFile(await phoneA.exportFile(), 'merge');
    expect(await phoneB.listTasks(TODAY, TOMORROW)).toEqual(expectedTasks);
  });

  test("merging B into A gives A's result", async () => {
    const { phoneA, phoneB, expectedTasks } = await createPhones();
    await phoneA.importFile(await phoneB.exportFile(), 'merge');
    expect(await phoneA.listTasks(TODAY, TOMORROW)).toEqual(expectedTasks);
  });
});

test('a skip from the other phone never removes a done occurrence', async () => {
  const phoneA = await createTestPhone({ routines: [routine] });
  const phoneB = await createTestPhone({ routines: [routine], now: `${TODAY}T18:00` });
  await toggleTask(phoneA.store, await phoneA.getFirstTask());
  await deleteTask(phoneB.store, await phoneB.getFirstTask());

  await phoneA.importFile(await phoneB.exportFile(), 'merge');

  expect(await phoneA.listTasks(TODAY)).toMatchObject([{ done: true }]);
});

test("restoring an older backup stores its routines' due occurrences", async () => {
  const phone = await createTestPhone({ routines: [routine] });
  const bytes = await phone.exportFile();
  await phone.resumeApp(`${TOMORROW}T09:00`);

  await phone.importFile(bytes, 'replace');

  expect((await phone.repository.readSnapshot()).tasks).toMatchObject([{ date: TODAY }, { date: TOMORROW }]);
});

test('a routine edit wins over an older edit of the occurrence on the other phone', async () => {
  const phone = await createTestPhone({ routines: [routine] });
  await phone.editTask(TODAY, { energy: 20 });
  const olderFile = await phone.exportFile();
  await phone.editTask(TODAY, { energy: 40 }, 'routine');

  await phone.importFile(olderFile, 'merge');

  expect(await phone.listTasks(TODAY)).toMatchObject([{ energy: 40 }]);
});

test('a phone that missed an edit does not add its old schedule to past days', async () => {
  const phoneA = await createTestPhone({ routines: [routine] });
  const phoneB = await createTestPhone({ routines: [routine] });
  await phoneA.editTask(TODAY, { weekdays: [4] }, 'routine');
  await phoneA.resumeApp('2027-01-24T09:00');
  await phoneB.resumeApp('2027-01-24T09:00');

  await phoneA.importFile(await phoneB.exportFile(), 'merge');

  expect(await phoneA.listDates(TODAY, '2027-01-24')).toEqual([TODAY]);
});
