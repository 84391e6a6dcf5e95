import { fireEvent, screen } from '@testing-library/react-native';

import { buildDrain, buildRoutine, TOMORROW } from '../support/builders';
import {
  advanceTime,
  fillField,
  getTaskRow,
  listVisibleTitles,
  openTaskRow,
  pressControl,
  renderApp,
  runRowAction,
  selectTab,
} from '../support/renderApp';

async function renderNewTask(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('New task');
  fillField('Title', 'Gym');
  return app;
}

describe('a task', () => {
  test('a blank title shows its error at the field and saves nothing', async () => {
    const { repository } = await renderNewTask();
    fillField('Title', ' ');

    await pressControl('Save');

    expect(screen.getByText('Give this task a title.')).toBeOnTheScreen();
    expect((await repository.readSnapshot()).tasks).toEqual([]);
  });

  test('a double tap on Save makes one task', async () => {
    await renderNewTask();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(listVisibleTitles()).toEqual(['Gym']);
  });

  test('a stepper moves to the next multiple of five', async () => {
    await renderApp({ tasks: [buildDrain('Gym', 33)] });
    await openTaskRow('Gym');

    await pressControl('More energy');
    await pressControl('Save');

    expect(getTaskRow('Gym')).toHaveAccessibleName(/−35/);
  });

  test("saving shows the task's day", async () => {
    await renderNewTask();
    await pressControl('Date, Today');

    await pressControl('Tomorrow');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
    expect(listVisibleTitles()).toEqual(['Gym']);
  });

  test('the date grid shows which days are overloaded', async () => {
    await renderNewTask({
      tasks: [buildDrain('A', 70, { date: TOMORROW }), buildDrain('B', 70, { date: TOMORROW })],
    });
    await pressControl('Date, Today');
    expect(screen.getByRole('button', { name: '22 January 2027, overload, 2 tasks' })).toBeOnTheScreen();
  });

  test('a 12-hour phone picks a time with AM and PM', async () => {
    await renderNewTask({ beforeLaunch: ({ system }) => void (system.locale.uses24HourClock = false) });
    await pressControl('Time, Any time');

    await pressControl('PM', 'radio');
    await pressControl('6', 'radio');
    await pressControl('Set 6:00 PM');
    await pressControl('Save');

    expect(getTaskRow('Gym')).toHaveAccessibleName(/6:00 PM/);
  });

  test('removing the time disables the reminder, with a hint', async () => {
    await renderApp({ tasks: [buildDrain('Gym', 30, { time: '18:00', reminderOffsetMin: 5 })] });
    await openTaskRow('Gym');

    await pressControl('Remove time');

    expect(
      screen.getByRole('switch', { name: /Set a time to get a reminder/, checked: false }),
    ).toBeDisabled();
  });

  test('the folder picker creates a folder', async () => {
    await renderNewTask();
    await pressControl('Folder, No folder');
    await pressControl('New folder');

    fillField('Name', 'Sport');
    await pressControl('Create folder');
    await pressControl('Save');

    expect(getTaskRow('Gym')).toHaveAccessibleName(/Sport/);
  });

  test('closing with changes asks, and Keep editing keeps the draft', async () => {
    await renderNewTask();

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gym');
  });

  test('Discard closes without saving', async () => {
    await renderNewTask();

    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.getByText('No tasks for this day')).toBeOnTheScreen();
  });

  test('Delete asks first, and then offers Undo on the Day screen', async () => {
    await renderApp({ tasks: [buildDrain('Gym', 30)] });
    await openTaskRow('Gym');

    await pressControl('Delete task');
    await pressControl('Delete');
    expect(listVisibleTitles()).toEqual([]);

    await pressControl('Undo');
    expect(listVisibleTitles()).toEqual(['Gym']);
  });
});

describe('a routine', () => {
  function renderRoutine() {
    return renderApp({ routines: [buildRoutine({ title: 'Stretch', time: '07:00' })] });
  }

  async function renderRoutineEditor() {
    await renderRoutine();
    await selectTab('Folders');
    await pressControl(/^Routines/);
    await pressControl(/^Stretch/);
  }

  test('Repeat on chosen days puts the task on those days', async () => {
    await renderNewTask();
    await pressControl('Repeat, Never');
    await pressControl('Thursday', 'checkbox');
    await pressControl('Saturday', 'checkbox');
    await pressControl('Done');

    await pressControl('Save');

    expect(getTaskRow('Gym')).toHaveAccessibleName(/Repeats/);
    await pressControl('Next day');
    expect(listVisibleTitles()).toEqual([]);
    await pressControl('Next day');
    expect(listVisibleTitles()).toEqual(['Gym']);
  });

  test.each([
    ['Only this day', ['Stretch']],
    ['From today on', ['Yoga']],
  ])('after renaming tomorrow\'s occurrence with "%s", today lists %j', async (scope, expectedTitles) => {
    await renderRoutine();
    await pressControl('Next day');
    await openTaskRow('Stretch');
    fillField('Title', 'Yoga');

    await pressControl('Save');
    await pressControl(scope);

    expect(listVisibleTitles()).toEqual(['Yoga']);
    await pressControl('Today');
    expect(listVisibleTitles()).toEqual(expectedTitles);
  });

  test.each([
    ['Only this day', ['Stretch']],
    ['From today on', []],
  ])('after deleting with "%s", tomorrow lists %j', async (scope, expectedTitles) => {
    await renderRoutine();
    await openTaskRow('Stretch');

    await pressControl('Delete task');
    await pressControl(scope);

    await pressControl('Next day');
    expect(listVisibleTitles()).toEqual(expectedTitles);
  });

  test('a row offers Skip in place of Delete and Tomorrow, with Undo', async () => {
    await renderRoutine();
    expect(getTaskRow('Stretch').props.accessibilityActions).toMatchObject([{ name: 'Skip' }]);

    await runRowAction('Stretch', 'Skip');
    expect(listVisibleTitles()).toEqual([]);

    await pressControl('Undo');
    expect(listVisibleTitles()).toEqual(['Stretch']);
  });

  test('the Routines list edits a routine', async () => {
    await renderRoutineEditor();

    await pressControl('Repeat, Every day');
    await pressControl('Weekdays', 'radio');
    await pressControl('Done');
    await pressControl('Save');

    expect(screen.getByText('Weekdays · 07:00')).toBeOnTheScreen();
  });

  test('Repeat set to Never in the Routines list asks before it stops the routine', async () => {
    await renderRoutineEditor();
    await pressControl('Repeat, Every day');
    await pressControl('Never', 'radio');
    await pressControl('Done');

    await pressControl('Save');

    expect(screen.getByText('Stop Stretch?')).toBeOnTheScreen();
  });

  test('the Routines list stops a routine', async () => {
    await renderRoutineEditor();

    await pressControl('Stop routine');
    await pressControl('Stop');

    expect(screen.getByText('No routines yet')).toBeOnTheScreen();
  });
});
