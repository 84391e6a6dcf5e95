import { screen } from '@testing-library/react-native';

import { buildDrain, buildFolder, buildRoutine, TODAY, WORK_ID, YESTERDAY } from '../support/builders';
import { readFixture } from '../support/fixtures';
import {
  chooseBackupFile,
  createTaskInEditor,
  fillField,
  getMeter,
  listVisibleTitles,
  moveSlider,
  pressControl,
  renderApp,
  selectMenuOption,
  selectTab,
  toggleCheckbox,
} from '../support/renderApp';

async function createReminderTenMinutesAhead() {
  await pressControl('New task');
  fillField('Title', 'Gym session');
  moveSlider('Energy amount', 30);
  await pressControl('Time, Any time');
  await pressControl('10', 'radio');
  await pressControl(':10', 'radio');
  await pressControl('Set 10:10');
  await pressControl(/Reminder/, 'switch');
  await pressControl('5 minutes before', 'radio');
  await pressControl('Save');
}

test('1. a fresh install shows today at 100%, the empty state, and Work and Health', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(getMeter()).toHaveAccessibilityValue({ now: 100 });
  expect(screen.getByText('No tasks for this day')).toBeOnTheScreen();
  await selectTab('Folders');
  expect(screen.getByText('Work')).toBeOnTheScreen();
  expect(screen.getByText('Health')).toBeOnTheScreen();
});

test('2. checking a drain of 30 shows 70%', async () => {
  await renderApp();
  await createTaskInEditor('Gym', -30);

  await toggleCheckbox('Gym');

  expect(getMeter()).toHaveAccessibilityValue({ now: 70 });
});

test('3. a recharge of 50 after a drain of 30 shows 100%, clamped', async () => {
  await renderApp({ tasks: [buildDrain('Gym', 30, { done: true })] });
  await createTaskInEditor('Nap', 50);

  await toggleCheckbox('Nap');

  expect(getMeter()).toHaveAccessibilityValue({ now: 100, text: '100%, +20 extra' });
});

test('4. undone drains of 70 and 50 show Overload on the meter and in the calendar', async () => {
  await renderApp();
  await pressControl('Next day');

  await createTaskInEditor('Move house', -70);
  await createTaskInEditor('Exam', -50);

  expect(screen.getByText('Overload')).toBeOnTheScreen();
  await selectTab('Calendar');
  expect(screen.getByRole('button', { name: '22 January 2027, overload, 2 tasks' })).toBeOnTheScreen();
});

test('5. a past day with all tasks done is perfect and raises consistency', async () => {
  const offDayTasks = [buildDrain('Email', 10, { done: true }), buildDrain('Laundry', 10)];
  await renderApp({ tasks: offDayTasks });
  await selectTab('Stats');
  expect(screen.getByLabelText(/^0% consistency/)).toBeOnTheScreen();
  await selectTab('Day');
  await pressControl('Previous day');

  await createTaskInEditor('Report', -25);
  await createTaskInEditor('Groceries', -15);
  await toggleCheckbox('Report');
  await toggleCheckbox('Groceries');

  await selectTab('Calendar');
  expect(screen.getByRole('button', { name: '20 January 2027, perfect, 2 tasks' })).toBeOnTheScreen();
  await selectTab('Stats');
  expect(screen.getByRole('button', { name: '20 Jan, perfect, 60%' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^50% consistency/)).toBeOnTheScreen();
});

test('6. Clear completed hides two of three tasks, which the statistics still count', async () => {
  await renderApp({
    tasks: [buildDrain('A', 10, { done: true }), buildDrain('B', 10), buildDrain('C', 10, { done: true })],
  });

  await selectMenuOption('Clear completed');
  await pressControl('Clear');

  expect(listVisibleTitles()).toEqual(['B']);
  await selectTab('Stats');
  expect(screen.getByLabelText(/^Tasks completed: .*January 2$/)).toBeOnTheScreen();
});

test('7. a reminder five minutes before a task ten minutes ahead fires after five minutes', async () => {
  const { services } = await renderApp();

  await createReminderTenMinutesAhead();

  jest.setSystemTime(new Date(`${TODAY}T10:04:59`));
  expect(services.scheduler.deliverDue()).toEqual([]);
  jest.setSystemTime(new Date(`${TODAY}T10:05`));
  expect(services.scheduler.deliverDue()).toMatchObject([{ body: 'Gym session · −30 energy' }]);
});

test('8. with permission denied, the task saves and the settings banner appears', async () => {
  const { services, repository } = await renderApp();
  services.scheduler.promptAnswer = 'denied';

  await createReminderTenMinutesAhead();

  const { tasks } = await repository.readSnapshot();
  expect(tasks).toMatchObject([{ title: 'Gym session', reminderOffsetMin: 5, notificationId: null }]);
  await pressControl('Open settings');
  expect(services.system.openedPages).toEqual(['app']);
});

test('9. export, Delete all data and Replace all restore everything', async () => {
  const folder = buildFolder('Home');
  const routine = buildRoutine({ title: 'Stretch', folderId: folder.id });
  const { services, repository } = await renderApp({
    folders: [folder],
    routines: [routine],
    skips: [{ routineId: routine.id, date: '2027-01-23' }],
    tasks: [
      buildDrain('Report', 30, { date: YESTERDAY, done: true, cleared: true, folderId: WORK_ID }),
      buildDrain('Laundry', 10, { folderId: folder.id }),
    ],
  });
  const expectedSnapshot = await repository.readSnapshot();
  await selectTab('Settings');
  await pressControl(/^Export$/);
  const [exportedFile] = services.backupFiles.cachedFiles;
  await pressControl(/^Delete all data$/);
  fillField('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete all');
  expect((await repository.readSnapshot()).tasks).toEqual([]);

  await chooseBackupFile(services, exportedFile.bytes);
  await pressControl('Replace all', 'radio');
  await pressControl('Replace all');

  expect(await repository.readSnapshot()).toEqual(expectedSnapshot);
  await selectTab('Calendar');
  expect(screen.getByRole('button', { name: '20 January 2027, perfect, 1 task' })).toBeOnTheScreen();
});

test('10. importing a random JSON file shows the error and changes nothing', async () => {
  const { services, repository } = await renderApp({ tasks: [buildDrain('Report', 30)] });
  const expectedSnapshot = await repository.readSnapshot();
  await selectTab('Settings');

  await chooseBackupFile(services, readFixture('backups/refused/other-json.json'));

  expect(screen.getByText("This file isn't a valid backup")).toBeOnTheScreen();
  expect(await repository.readSnapshot()).toEqual(expectedSnapshot);
});

test('11. deleting a folder leaves its two tasks under No folder', async () => {
  const folder = buildFolder('Home');
  const tasks = ['Laundry', 'Dishes'].map((title) => buildDrain(title, 10, { folderId: folder.id }));
  await renderApp({ folders: [folder], tasks });
  await selectTab('Folders');
  await pressControl(/^Home,/);
  await pressControl('Edit folder');

  await pressControl('Delete folder');
  expect(screen.getByText('Its 2 tasks will move to “No folder”.')).toBeOnTheScreen();
  await pressControl('Delete');

  expect(screen.queryByText('Home')).not.toBeOnTheScreen();
  await pressControl(/^No folder, 2 to do/);
  expect(listVisibleTitles()).toEqual(['Laundry', 'Dishes']);
});

test('12. the month comparison shows the count of each month', async () => {
  const dates = ['2026-12-05', '2026-12-31', '2026-12-31', '2027-01-01'];
  await renderApp({ tasks: dates.map((date) => buildDrain('Email', 10, { date, done: true })) });

  await selectTab('Stats');

  const expectedSummary =
    'Tasks completed: August 0, September 0, October 0, November 0, December 3, January 1';
  expect(screen.getByLabelText(expectedSummary)).toBeOnTheScreen();
});
