import { screen } from '@testing-library/react-native';

import { buildDrain, TOMORROW } from '../support/builders';
import {
  advanceTime,
  fillField,
  getMeter,
  listVisibleTitles,
  pressControl,
  quickAddTask,
  renderApp,
  toggleCheckbox,
} from '../support/renderApp';

const RETRY_WAIT_MS = 1000;

async function checkTaskWithFailures(failureCount: number) {
  const { services } = await renderApp({ tasks: [buildDrain('Gym', 30)] });
  services.database.failNextWrites(failureCount);
  await toggleCheckbox('Gym');
}

test('while a write is retried, a toast says so and the state is unchanged', async () => {
  await checkTaskWithFailures(1);

  expect(screen.getByText("Couldn't save. Trying again…")).toBeOnTheScreen();
  expect(getMeter()).toHaveAccessibilityValue({ now: 100 });
});

test('after one failed write, the retry saves', async () => {
  await checkTaskWithFailures(1);
  await advanceTime(RETRY_WAIT_MS);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(getMeter()).toHaveAccessibilityValue({ now: 70 });
});

test('after two failed writes, nothing is changed', async () => {
  await checkTaskWithFailures(2);
  await advanceTime(RETRY_WAIT_MS);

  expect(screen.getByText("Couldn't save. Nothing was changed.")).toBeOnTheScreen();
  expect(getMeter()).toHaveAccessibilityValue({ now: 100 });
});

test('the editor keeps its draft after a failed save, and can save again', async () => {
  const { services } = await renderApp();
  await pressControl('New task');
  fillField('Title', 'Gym');
  services.database.failNextWrites(2);
  await pressControl('Save');
  await advanceTime(RETRY_WAIT_MS);
  expect(screen.getByText("Couldn't save. Nothing was changed.")).toBeOnTheScreen();

  await pressControl('Save');

  expect(listVisibleTitles()).toEqual(['Gym']);
});

test('quick-add restores its text after a failed write', async () => {
  const { services } = await renderApp();
  services.database.failNextWrites(2);

  await quickAddTask('Gym');
  await advanceTime(RETRY_WAIT_MS);

  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('Gym');
});

test('quick-add keeps both titles when the next one is typed before a write fails', async () => {
  const { services } = await renderApp();
  services.database.failNextWrites(2);

  await quickAddTask('Gym');
  fillField('Add a task', 'Laundry');
  await advanceTime(RETRY_WAIT_MS);

  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('Gym Laundry');
});

test('a failed read offers Retry, after which the app works', async () => {
  const { services } = await renderApp({ tasks: [buildDrain('Gym', 30, { date: TOMORROW })] });
  services.database.failNextReads(1);
  await pressControl('Next day');
  expect(screen.getByText("Couldn't load your tasks")).toBeOnTheScreen();

  await pressControl('Retry');
  await pressControl('Next day');

  expect(listVisibleTitles()).toEqual(['Gym']);
});

test('a database that cannot be opened shows an error, and Retry finds the data', async () => {
  await renderApp({
    tasks: [buildDrain('Gym', 30)],
    beforeLaunch: ({ database }) => database.failNextReads(1),
  });
  expect(screen.getByText("Couldn't open your tasks")).toBeOnTheScreen();

  await pressControl('Retry');

  expect(listVisibleTitles()).toEqual(['Gym']);
});

test('a database from a newer version asks for an update', async () => {
  await renderApp({ beforeLaunch: ({ database }) => database.execute('PRAGMA user_version = 99') });
  expect(screen.getByText('Leeway needs an update')).toBeOnTheScreen();
});

test('a render error shows an error screen, and Retry starts again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { services } = await renderApp({
    tasks: [buildDrain('Gym', 30)],
    beforeLaunch: ({ system }) => void (system.locale.languageTag = '-'),
  });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
  services.system.locale.languageTag = 'en-GB';

  await pressControl('Retry');

  expect(listVisibleTitles()).toEqual(['Gym']);
});
