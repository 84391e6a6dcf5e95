import { screen } from '@testing-library/react-native';

import type { ChangeSet } from '@/lib/changeSet';

import { buildDrain, buildRecharge, buildRoutine, buildSpentTask, YESTERDAY } from '../support/builders';
import {
  getTaskRow,
  listVisibleTitles,
  openTaskRow,
  pressControl,
  renderApp,
  toggleCheckbox,
} from '../support/renderApp';

function buildOverloadedDay() {
  return [
    buildSpentTask(40),
    buildDrain('Workshop', 25, { time: '14:00' }),
    buildDrain('Laundry', 10),
    buildDrain('Gym', 45),
    buildRecharge('Nap', 20),
    buildDrain('Landlord', 5, { date: '2027-01-19' }),
  ];
}

async function renderPlanner(rows: ChangeSet = { tasks: buildOverloadedDay() }) {
  const app = await renderApp(rows);
  await pressControl('What fits?');
  return app;
}

function listSelectedTitles() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map((checkbox) => checkbox.props.accessibilityLabel);
}

test('it opens with a suggestion, and says what an unselected task lacks and where it goes', async () => {
  await renderPlanner();

  expect(listSelectedTitles()).toEqual(['Workshop', 'Laundry', 'Nap', 'Landlord']);
  expect(getTaskRow('Gym')).toHaveAccessibleName(/Needs 35 more · moves to Friday/);
  expect(screen.getByText('1 task joins today · 1 moves to Friday')).toBeOnTheScreen();
});

test('an overloaded day is replanned in two taps', async () => {
  await renderPlanner();

  await pressControl('Use this plan');

  expect(listVisibleTitles()).toEqual(['Workshop', 'Laundry', 'Nap', 'Landlord']);
  expect(screen.queryByText('Overload')).not.toBeOnTheScreen();
});

test('one Undo reverts the whole plan', async () => {
  await renderPlanner();
  await pressControl('Use this plan');

  await pressControl('Undo');

  expect(listVisibleTitles()).toEqual(['Workshop', 'Laundry', 'Gym', 'Nap']);
  expect(screen.getByText('1 from earlier')).toBeOnTheScreen();
});

test('the meter follows a toggle', async () => {
  await renderPlanner();
  await toggleCheckbox('Laundry');
  expect(screen.getByText('With these 3 you end at 30%')).toBeOnTheScreen();
});

test('it closes when its day has passed', async () => {
  const { resumeApp } = await renderPlanner();
  await resumeApp('2027-01-22T07:00');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('closing it writes nothing', async () => {
  const { repository } = await renderPlanner();
  const expectedSnapshot = await repository.readSnapshot();
  await toggleCheckbox('Gym');
  await pressControl('Add Nap +25');
  await toggleCheckbox('Landlord');
  await pressControl('Delete Landlord');

  await pressControl('Close');

  expect(await repository.readSnapshot()).toEqual(expectedSnapshot);
});

test('a selection over budget says by how much, and an offered recharge fixes it', async () => {
  await renderPlanner({ tasks: [buildSpentTask(40), buildDrain('Gym', 55)] });
  await toggleCheckbox('Gym');
  expect(screen.getByText('15 more than you have')).toBeOnTheScreen();

  await pressControl('Add Walk +20');
  await pressControl('Use this plan');

  expect(listVisibleTitles()).toEqual(['Walk', 'Gym']);
});

test('a tap on an unselected row changes its destination', async () => {
  const { repository } = await renderPlanner();

  await openTaskRow('Gym');
  await pressControl(/^Sunday/, 'radio');
  await pressControl('Use this plan');

  expect((await repository.readSnapshot()).tasks.at(-1)).toMatchObject({ title: 'Gym', date: '2027-01-24' });
});

test('a destination below the reserve is called tight', async () => {
  await renderPlanner({ tasks: [buildSpentTask(40), buildDrain('Move house', 95)] });
  expect(getTaskRow('Move house')).toHaveAccessibleName(/moves to Friday \(tight\)/);
});

test('Keep spare and the strategy change the suggestion, and are remembered after a restart', async () => {
  const tasks = [buildDrain('Large', 70), buildDrain('A', 35), buildDrain('B', 35), buildDrain('C', 10)];
  const { restartApp } = await renderPlanner({ tasks });
  expect(listSelectedTitles()).toEqual(['Large', 'C']);

  await pressControl('Most tasks', 'radio');
  await pressControl('30%', 'radio');
  await restartApp();
  await pressControl('What fits?');

  expect(listSelectedTitles()).toEqual(['A', 'C']);
});

test('"from earlier" counts 30 days of undone drains, and opens the planner', async () => {
  const tasks = [
    buildDrain('Recent', 5, { date: YESTERDAY }),
    buildDrain('Old', 5, { date: '2026-12-22' }),
    buildDrain('Too old', 5, { date: '2026-12-21' }),
    buildRecharge('Nap', 5, { date: YESTERDAY }),
  ];
  await renderApp({ tasks });

  await pressControl(/2 from earlier/);

  expect(listVisibleTitles()).toEqual(['Recent', 'Old']);
});

test('an unselected earlier task stays put, unless it is deleted here', async () => {
  const tasks = [
    buildSpentTask(20),
    buildDrain('Kept', 50, { date: YESTERDAY }),
    buildDrain('Dropped', 50, { date: YESTERDAY }),
  ];
  await renderPlanner({ tasks });

  await pressControl('Delete Dropped');
  await pressControl('Use this plan');
  await pressControl('Previous day');

  expect(listVisibleTitles()).toEqual(['Kept']);
});

test('an unselected occurrence is skipped, and the footer names it', async () => {
  const { repository } = await renderPlanner({ routines: [buildRoutine({ title: 'Stretching' })] });

  await toggleCheckbox('Stretching');
  expect(screen.getByText('Skips Stretching')).toBeOnTheScreen();
  await pressControl('Use this plan');

  expect(await repository.readSnapshot()).toMatchObject({ tasks: [], skips: { length: 1 } });
});

test.each([
  ['Everything fits', () => [buildDrain('Email', 10)]],
  ['Nothing fits right now', () => [buildSpentTask(5), buildDrain('Email', 10)]],
  ['Nothing left to do', () => [buildSpentTask(50)]],
])('it has the state "%s"', async (expectedText, buildTasks) => {
  await renderPlanner({ tasks: buildTasks() });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
