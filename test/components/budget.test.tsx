import { fireEvent, screen } from '@testing-library/react-native';

import { buildDrain, buildRecharge, buildSpentTask, TOMORROW, WORK_ID, YESTERDAY } from '../support/builders';
import {
  advanceTime,
  fillField,
  getMeter,
  getTaskRow,
  listVisibleTitles,
  moveSlider,
  pressControl,
  renderApp,
  runRowAction,
  toggleCheckbox,
} from '../support/renderApp';

function focusQuickAdd() {
  fireEvent(screen.getByLabelText('Add a task'), 'focus');
}

function renderOverloadedDay() {
  return renderApp({ tasks: [buildSpentTask(40), buildDrain('Laundry', 10), buildDrain('Gym session', 45)] });
}

describe('rows', () => {
  test('a drain that does not fit says what it needs, and can still be checked', async () => {
    await renderOverloadedDay();
    expect(getTaskRow('Gym session')).toHaveAccessibleName(/Needs 5 more, then −15%/);

    await toggleCheckbox('Gym session');

    expect(getMeter()).toHaveAccessibilityValue({ text: '0%, 5 over' });
  });

  test('a drain that would leave too little for an appointment names it', async () => {
    await renderApp({
      tasks: [buildSpentTask(40), buildDrain('Laundry', 20), buildDrain('Doctor', 25, { time: '14:00' })],
    });
    expect(getTaskRow('Laundry')).toHaveAccessibleName(/Leaves 5 too little for Doctor/);
  });

  test('the projection and the zero line follow a reorder', async () => {
    await renderApp({ tasks: [buildSpentTask(40), buildDrain('Gym', 45), buildRecharge('Nap', 20)] });
    expect(screen.getByText('Energy runs out here')).toBeOnTheScreen();

    await runRowAction('Nap', 'Move up');

    expect(getTaskRow('Gym')).toHaveAccessibleName(/then 15%/);
    expect(screen.queryByText('Energy runs out here')).not.toBeOnTheScreen();
  });

  test('Tomorrow moves a task to the next day', async () => {
    await renderOverloadedDay();

    await runRowAction('Laundry', 'Tomorrow');
    await pressControl('Next day');

    expect(listVisibleTitles()).toEqual(['Laundry']);
  });

  test('a past day shows no advice', async () => {
    await renderApp({
      tasks: [buildDrain('A', 70, { date: YESTERDAY }), buildDrain('B', 70, { date: YESTERDAY })],
    });
    await pressControl('Previous day');
    expect(screen.queryByText(/then |Fits now|What fits|runs out|^Add Nap/)).not.toBeOnTheScreen();
  });
});

describe('the filter', () => {
  test('Fits now lists what fits, without a way to reorder', async () => {
    await renderApp({
      tasks: [buildSpentTask(40), buildDrain('Email', 40), buildDrain('Gym', 41), buildRecharge('Nap', 90)],
    });

    await pressControl('Fits now 2', 'radio');

    expect(listVisibleTitles()).toEqual(['Email', 'Nap']);
    expect(getTaskRow('Email').props.accessibilityActions).not.toContainEqual(
      expect.objectContaining({ name: 'Move down' }),
    );
  });

  test('when no drain fits, it offers a recharge in one tap', async () => {
    await renderApp({ tasks: [buildSpentTask(10), buildDrain('Gym', 45)] });
    await pressControl('Fits now 0', 'radio');
    expect(screen.getByText('No draining task fits right now')).toBeOnTheScreen();

    await pressControl('Add Walk +20');

    expect(listVisibleTitles()).toEqual(['Walk']);
  });
});

describe('the Overload notice', () => {
  test('one tap adds a recharge where it is needed', async () => {
    await renderOverloadedDay();
    expect(screen.getByText('15 more than you have')).toBeOnTheScreen();

    await pressControl('Add Walk +20');

    expect(listVisibleTitles()).toEqual(['Laundry', 'Walk', 'Gym session']);
    expect(screen.queryByText('Overload')).not.toBeOnTheScreen();
  });

  test('one tap moves a drain, and Undo brings it back', async () => {
    await renderOverloadedDay();

    await pressControl('Move Gym session to Fri');
    expect(listVisibleTitles()).toEqual(['Laundry']);

    await pressControl('Undo');
    expect(listVisibleTitles()).toEqual(['Laundry', 'Gym session']);
  });

  test('a double tap on a fix applies it once', async () => {
    await renderOverloadedDay();
    const fixButton = screen.getByRole('button', { name: 'Add Walk +20' });

    fireEvent.press(fixButton);
    fireEvent.press(fixButton);
    await advanceTime();

    expect(listVisibleTitles()).toHaveLength(3);
  });

  test('when no recharge is enough, it says what would remain and points to the planner', async () => {
    await renderApp({ tasks: [buildSpentTask(10), buildDrain('A', 40), buildDrain('B', 40)] });
    expect(screen.getByText(/With Nap you would still be 45 over. Try “What\sfits\?”/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Move /)).not.toBeOnTheScreen();
  });

  test('a feasible day that dips offers to move the recharge earlier', async () => {
    await renderApp({ tasks: [buildSpentTask(40), buildDrain('Gym', 45), buildRecharge('Short nap', 20)] });
    await pressControl('Move Short nap earlier');
    expect(listVisibleTitles()).toEqual(['Short nap', 'Gym']);
  });

  test('a day that went below 0 and came back says so', async () => {
    await renderApp({
      tasks: [
        buildSpentTask(10),
        buildDrain('Gym', 25, { done: true }),
        buildRecharge('Nap', 20, { done: true }),
      ],
    });
    expect(screen.getByText('You went 15 over earlier.')).toBeOnTheScreen();
  });

  test('done tasks below 0 get a kind word and a recharge', async () => {
    await renderApp({ tasks: [buildSpentTask(10), buildDrain('Gym', 25, { done: true })] });
    expect(screen.getByText("You've already given 15 more than you had. Rest counts too.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add Walk +20' })).toBeOnTheScreen();
  });
});

test('"I have less than this" records the difference as a done drain', async () => {
  await renderApp();
  await pressControl('Energy', 'progressbar');

  moveSlider('Your real energy', 35);
  await pressControl('Set to 35%');

  expect(getMeter()).toHaveAccessibilityValue({ now: 35 });
  expect(getTaskRow('Low energy')).toHaveAccessibleName('Low energy, −65');
});

describe('adding with the budget in view', () => {
  test('a task with a chosen cost takes three taps and its title', async () => {
    await renderApp();

    focusQuickAdd();
    fillField('Add a task', 'Call the bank');
    await pressControl('−35', 'radio');
    await pressControl('Add task');

    expect(getTaskRow('Call the bank')).toHaveAccessibleName(/−35/);
  });

  test('the meter previews the task in the field', async () => {
    await renderApp({ tasks: [buildDrain('Report', 30)] });

    focusQuickAdd();
    await pressControl('−20', 'radio');

    expect(screen.getByText('With this task you end at 50%')).toBeOnTheScreen();
  });

  test('a recent task takes two taps, and has its last energy and folder', async () => {
    await renderApp({
      tasks: [
        buildDrain('Standup', 5, { date: '2027-01-10', done: true }),
        buildDrain('Standup', 15, { date: YESTERDAY, done: true, folderId: WORK_ID }),
        buildDrain('Email', 10),
      ],
    });

    focusQuickAdd();
    await pressControl('Standup −15');

    expect(getTaskRow('Standup')).toHaveAccessibleName(/−15, Work/);
  });

  test('an empty day offers starters to a new user', async () => {
    await renderApp();
    await pressControl('Focused work −30');
    expect(listVisibleTitles()).toEqual(['Focused work']);
  });

  test('the editor says where the day would end as the slider moves', async () => {
    await renderApp({ tasks: [buildDrain('Report', 30, { date: TOMORROW })] });
    await pressControl('Next day');
    await pressControl('New task');
    await advanceTime();

    moveSlider('Energy amount', 30);
    expect(screen.getByText('Fits. Friday would end at 40%')).toBeOnTheScreen();

    moveSlider('Energy amount', 85);
    expect(screen.getByText('Friday would be 15 over')).toBeOnTheScreen();
  });
});
