import { screen } from '@testing-library/react-native';

import { getBarValue } from '@/components/stats/DayChart';
import { shiftDate } from '@/lib/dates';
import { summarizeDay } from '@/lib/energy';

import { buildDrain, TODAY, TOMORROW, YESTERDAY } from '../support/builders';
import { readFixture } from '../support/fixtures';
import {
  chooseBackupFile,
  listVisibleTitles,
  pressControl,
  renderApp,
  selectTab,
  toggleCheckbox,
} from '../support/renderApp';

describe('Calendar', () => {
  test.each([
    [0, 'Sun'],
    [1, 'Mon'],
    [6, 'Sat'],
  ])('with firstWeekday %i, weeks start on %s', async (firstWeekday, expectedName) => {
    await renderApp({ beforeLaunch: ({ system }) => void (system.locale.firstWeekday = firstWeekday) });
    await selectTab('Calendar');
    expect(screen.getAllByText(/^(Sun|Mon|Tue|Wed|Thu|Fri|Sat)$/)[0]).toHaveTextContent(expectedName);
  });

  test('the arrows cross the turn of the year, and Today returns', async () => {
    await renderApp();
    await selectTab('Calendar');

    await pressControl('Previous month');
    expect(screen.getByRole('button', { name: '31 December 2026, no tasks' })).toBeOnTheScreen();

    await pressControl('Today');
    expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
  });

  test('tapping a planned day opens it', async () => {
    await renderApp({ tasks: [buildDrain('Gym', 30, { date: TOMORROW })] });
    await selectTab('Calendar');

    await pressControl('22 January 2027, planned, 1 task');

    expect(listVisibleTitles()).toEqual(['Gym']);
  });

  test('it is current when its tab is shown again', async () => {
    await renderApp({ tasks: [buildDrain('Gym', 30)] });
    await selectTab('Calendar');
    await selectTab('Day');

    await toggleCheckbox('Gym');
    await selectTab('Calendar');

    expect(screen.getByRole('button', { name: '21 January 2027, perfect, 1 task' })).toBeOnTheScreen();
  });

  test('Coming up names the tasks and where the day ends', async () => {
    await renderApp({
      tasks: [buildDrain('Gym', 45, { date: TOMORROW }), buildDrain('Email', 15, { date: TOMORROW })],
    });
    await selectTab('Calendar');
    expect(screen.getByRole('button', { name: 'Fri 22, Gym, Email, ends at 40%' })).toBeOnTheScreen();
  });
});

describe('Stats', () => {
  test('the empty state shows when only future tasks are done', async () => {
    await renderApp({ tasks: [buildDrain('A', 10), buildDrain('B', 10, { date: TOMORROW, done: true })] });
    await selectTab('Stats');
    expect(screen.getByText('Complete tasks to see statistics')).toBeOnTheScreen();
  });

  test('the history fixture shows its expected figures', async () => {
    const { services } = await renderApp();
    await selectTab('Settings');
    await chooseBackupFile(services, readFixture('history-backup.json'));
    await pressControl('Merge');

    await selectTab('Stats');

    expect(screen.getByLabelText('72% consistency. 21 perfect days out of 29 with tasks')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 off days')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 overload days')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        /August 147, September 154, October 146, November 158, December 140, January 102/,
      ),
    ).toBeOnTheScreen();
  });

  test('a day that ends at 0 has a bar, and a day without tasks has none', () => {
    expect(getBarValue(summarizeDay(TODAY, [buildDrain('A', 100, { done: true })], TODAY))).toBeGreaterThan(
      0,
    );
    expect(getBarValue(summarizeDay(TODAY, [], TODAY))).toBe(0);
  });

  test('tapping a bar shows its day, and can open it', async () => {
    await renderApp({ tasks: [buildDrain('Gym', 30, { date: YESTERDAY, done: true })] });
    await selectTab('Stats');

    await pressControl('20 Jan, perfect, 70%');
    await pressControl(/Perfect · 70% left · Open\sday/);

    expect(listVisibleTitles()).toEqual(['Gym']);
  });

  test('an insight shows its raw counts', async () => {
    const tasks = [1, 2, 3, 4].map((dayCount) =>
      buildDrain('Gym', 30, { date: shiftDate(TODAY, -dayCount), done: dayCount === 1 }),
    );
    await renderApp({ tasks });

    await selectTab('Stats');

    expect(screen.getByText('Often left')).toBeOnTheScreen();
    expect(screen.getByText('Done on 1 of 4 days')).toBeOnTheScreen();
  });
});
