import { getEnergyBand, summarizeDay } from '@/lib/energy';
import type { Task } from '@/lib/model';

import { readJsonFixture } from '../support/fixtures';

const cases: { name: string; today: string; tasks: Task[]; expected: { date: string } }[] =
  readJsonFixture('day-summaries.json');

test.each(cases)('day summary: $name', ({ today, tasks, expected }) => {
  expect(summarizeDay(expected.date, tasks, today)).toEqual(expected);
});

test.each([
  [51, 'high'],
  [50, 'medium'],
  [20, 'medium'],
  [19, 'low'],
])('energy %i is in the %s band', (energy, expectedBand) => {
  expect(getEnergyBand(energy)).toBe(expectedBand);
});
