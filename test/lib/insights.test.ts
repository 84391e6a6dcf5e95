import { getRelativeRange, shiftDate } from '@/lib/dates';
import { summarizeDays } from '@/lib/energy';
import { findInsights } from '@/lib/insights';

import { buildDrain, TODAY } from '../support/builders';

/** Each string is a day of titles. A title that starts with "-" is undone. */
function findInsightsFor(days: string[]) {
  const tasks = days.flatMap((day, index) =>
    day.split(' ').map((title) =>
      buildDrain(title.replace('-', ''), 1, {
        date: shiftDate(TODAY, -1 - index),
        done: !title.startsWith('-'),
      }),
    ),
  );
  return findInsights(tasks, summarizeDays(getRelativeRange(TODAY, -30, -1), tasks, TODAY));
}

test('a task done on 60% of its days is often undone, whatever the case of its title', () => {
  expect(findInsightsFor(['Gym', 'gym', 'GYM', '-Gym', '-Gym'])).toMatchObject([
    { kind: 'oftenUndone', doneDayCount: 3, listedDayCount: 5 },
  ]);
});

test('a task listed on three days gives no insight', () => {
  expect(findInsightsFor(['-Gym', '-Gym', '-Gym'])).toEqual([]);
});

test('a share of perfect days that is exactly 20 points higher is positive', () => {
  const days = ['Walk', 'Walk', 'Walk', 'Walk -a', 'Walk -b', 'c', 'd', '-e', '-f', '-g'];
  expect(findInsightsFor(days)).toMatchObject([
    { title: 'Walk', kind: 'positive', perfectDayCount: 3, otherPerfectDayCount: 2, otherDayCount: 5 },
  ]);
});

test('a lower share of perfect days is negative', () => {
  const days = ['Commute -a', 'Commute -b', 'Commute', 'Commute', 'c', 'd', 'e', 'f'];
  expect(findInsightsFor(days)).toMatchObject([{ title: 'Commute', kind: 'negative' }]);
});

test('a comparison needs four other days with tasks', () => {
  expect(findInsightsFor(['Walk', 'Walk', 'Walk', 'Walk', '-a', '-b', '-c'])).toEqual([]);
});

test('only the five strongest insights remain', () => {
  const insights = findInsightsFor(['a -b -c -d -e -f', ...Array(3).fill('-a -b -c -d -e -f')]);
  expect(insights.map((insight) => insight.title)).toEqual(['b', 'c', 'd', 'e', 'f']);
});
