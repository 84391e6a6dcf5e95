import { act, fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { buildDrain, buildTask, TODAY, TOMORROW, WORK_ID, YESTERDAY } from '../support/builders';
import {
  advanceTime,
  getMeter,
  getTaskRow,
  listVisibleTitles,
  pressControl,
  quickAddTask,
  renderApp,
  runRowAction,
  selectMenuOption,
  toggleCheckbox,
} from '../support/renderApp';

function buildTasks(...titles: string[]) {
  return titles.map((title) => buildTask({ title }));
}

/** Reports a drop as the list does at the end of a drag. */
function dropRow(from: number, to: number) {
  const { data: rows, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList as never).props;
  const data = [...rows];
  data.splice(to, 0, ...data.splice(from, 1));
  act(() => onDragEnd({ data, from, to }));
}

describe('the list', () => {
  test('a row names its title, energy, time, folder and reminder', async () => {
    await renderApp({
      tasks: [buildDrain('Report', 30, { time: '11:00', folderId: WORK_ID, reminderOffsetMin: 5 })],
    });
    expect(getTaskRow('Report')).toHaveAccessibleName('Report, −30, 11:00, Work, then 70%, reminder');
  });

  test('below 0, the meter reads 0% and how far over', async () => {
    await renderApp({ tasks: [buildDrain('A', 70, { done: true }), buildDrain('B', 45, { done: true })] });
    expect(getMeter()).toHaveAccessibilityValue({ now: 0, text: '0%, 15 over' });
  });

  test('a check-off plays a haptic', async () => {
    const { services } = await renderApp({ tasks: buildTasks('A') });
    await toggleCheckbox('A');
    expect(services.playedHaptics).toEqual(['check']);
  });

  test('twenty fast taps on one checkbox end unchecked', async () => {
    await renderApp({ tasks: buildTasks('A') });

    for (let count = 0; count < 20; count += 1) fireEvent.press(screen.getByRole('checkbox', { name: 'A' }));
    await advanceTime();

    expect(screen.getByRole('checkbox', { name: 'A' })).not.toBeChecked();
  });

  test('with B cleared, dragging D above C gives A, D, C, also after a restart', async () => {
    const tasks = [
      buildDrain('A', 5),
      buildDrain('B', 5, { done: true, cleared: true }),
      ...buildTasks('C', 'D'),
    ];
    const { restartApp } = await renderApp({ tasks });

    dropRow(2, 1);
    await advanceTime();
    expect(listVisibleTitles()).toEqual(['A', 'D', 'C']);

    await restartApp();
    expect(listVisibleTitles()).toEqual(['A', 'D', 'C']);
  });

  test('a dropped order is held during the retry, and reverts when that fails', async () => {
    const { services } = await renderApp({ tasks: buildTasks('A', 'B') });
    services.database.failNextWrites(2);

    dropRow(1, 0);
    await advanceTime();
    expect(listVisibleTitles()).toEqual(['B', 'A']);

    await advanceTime(1000);
    expect(listVisibleTitles()).toEqual(['A', 'B']);
  });

  test('Reorder moves a row with taps', async () => {
    await renderApp({ tasks: buildTasks('A', 'B', 'C') });

    await selectMenuOption('Reorder');
    await pressControl('Move down A');

    expect(listVisibleTitles()).toEqual(['B', 'A', 'C']);
  });

  test('Sort by time puts timed tasks first', async () => {
    await renderApp({
      tasks: [
        buildDrain('A', 5),
        buildDrain('B', 5, { time: '14:00' }),
        buildDrain('C', 5, { time: '09:00' }),
      ],
    });
    await selectMenuOption('Sort by time');
    expect(listVisibleTitles()).toEqual(['C', 'B', 'A']);
  });

  test('Undo brings a deleted task back in its position', async () => {
    await renderApp({ tasks: buildTasks('A', 'B') });
    await runRowAction('A', 'Delete');
    expect(screen.getByText('Deleted A')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(listVisibleTitles()).toEqual(['A', 'B']);
  });

  test('a later write dismisses Undo', async () => {
    await renderApp({ tasks: buildTasks('A', 'B') });
    await runRowAction('A', 'Delete');

    await toggleCheckbox('B');

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('Undo reverts Clear completed', async () => {
    await renderApp({ tasks: [buildDrain('A', 5, { done: true })] });
    await selectMenuOption('Clear completed');
    await pressControl('Clear');

    await pressControl('Undo');

    expect(listVisibleTitles()).toEqual(['A']);
  });

  test('un-checking a cleared task makes it uncleared', async () => {
    await renderApp({ tasks: [buildDrain('A', 5, { done: true, cleared: true }), buildDrain('B', 5)] });
    await selectMenuOption('Show cleared');

    await toggleCheckbox('A');
    await selectMenuOption('Hide cleared');

    expect(listVisibleTitles()).toEqual(['A', 'B']);
  });
});

describe('quick-add', () => {
  test('it adds a drain of 10 without a time, last', async () => {
    await renderApp({ tasks: buildTasks('A') });
    await quickAddTask('B');
    expect(getTaskRow('B')).toHaveAccessibleName('B, −10, then 80%');
  });

  test('it ignores blank input', async () => {
    await renderApp();
    await quickAddTask('   ');
    expect(listVisibleTitles()).toEqual([]);
  });

  test('it keeps a title that is too long, and says so', async () => {
    await renderApp();
    await quickAddTask('a'.repeat(121));
    expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('a'.repeat(121));
    expect(screen.getByText(/Keep it to 120 characters/)).toBeOnTheScreen();
  });

  test('emoji, quotes, markup and SQL come back unchanged after a restart', async () => {
    const titles = ['Сон 👩‍👩‍👧', `O'Neil's "100%" <b>x</b>`, "'); DROP TABLE tasks; --", 'Nap +20'];
    const { restartApp } = await renderApp();

    for (const title of titles) await quickAddTask(title);
    await restartApp();

    expect(listVisibleTitles()).toEqual(titles);
  });
});

describe('the date', () => {
  test('away from today, a Today button returns', async () => {
    await renderApp({ tasks: buildTasks('A') });
    await pressControl('Previous day');

    await pressControl('Today');

    expect(listVisibleTitles()).toEqual(['A']);
    expect(screen.queryByRole('button', { name: 'Today' })).not.toBeOnTheScreen();
  });

  test('after a night in the background, the new day shows at 100% and quick-add uses it', async () => {
    const { resumeApp, repository } = await renderApp({ tasks: [buildDrain('A', 30, { done: true })] });

    await resumeApp(`${TOMORROW}T07:00`);
    await quickAddTask('B');

    expect(getMeter()).toHaveAccessibilityValue({ now: 100 });
    expect((await repository.readSnapshot()).tasks[1]).toMatchObject({ title: 'B', date: TOMORROW });
  });

  test('when midnight passes on screen, the new day shows at 100%', async () => {
    await renderApp({ now: `${TODAY}T23:59:58`, tasks: [buildDrain('A', 30, { done: true })] });

    await advanceTime(3000);

    expect(screen.getByText(/^Friday,? 22 January$/)).toBeOnTheScreen();
    expect(getMeter()).toHaveAccessibilityValue({ now: 100 });
  });

  test('a user on another date stays there overnight', async () => {
    const { resumeApp } = await renderApp({ tasks: [buildTask({ title: 'A', date: YESTERDAY })] });
    await pressControl('Previous day');

    await resumeApp(`${TOMORROW}T07:00`);

    expect(listVisibleTitles()).toEqual(['A']);
  });
});
