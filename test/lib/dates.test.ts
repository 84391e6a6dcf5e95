import { createDateFormatter } from '@/lib/dateFormatter';
import {
  getMillisecondsUntilNextDay,
  getNextTimestamp,
  isDateKey,
  listMonthWeeks,
  shiftDate,
  shiftMonth,
  toDateKey,
} from '@/lib/dates';
import { buildTimeOfDay, formatTimeOfDay } from '@/lib/timeOfDay';

import { TODAY } from '../support/builders';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

function listMonthDates(month: string) {
  return listMonthWeeks(month, MONDAY).flat().filter(Boolean);
}

test('a date key is the local date, also when the UTC date differs', () => {
  expect(toDateKey(new Date('2027-01-20T12:00:00Z'))).toBe('2027-01-21');
});

test('May 2027 takes six rows when weeks start on Monday', () => {
  expect(listMonthWeeks('2027-05', MONDAY)).toHaveLength(6);
});

test('February of a leap year ends on the 29th', () => {
  expect(listMonthDates('2028-02').at(-1)).toBe('2028-02-29');
});

test.each(['2027-04', '2027-09'])('the daylight-saving month %s has each of its 30 days once', (month) => {
  const expectedDates = Array.from(
    { length: 30 },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
  expect(listMonthDates(month)).toEqual(expectedDates);
});

test.each([
  [SUNDAY, 5],
  [MONDAY, 4],
  [SATURDAY, 6],
])('with firstWeekday %i, Friday 1 January 2027 is in column %i', (firstWeekday, expectedIndex) => {
  expect(listMonthWeeks('2027-01', firstWeekday)[0].indexOf('2027-01-01')).toBe(expectedIndex);
});

test('days and months shift over the turn of the year', () => {
  expect([shiftDate('2026-12-31', 1), shiftMonth('2027-01', -1)]).toEqual(['2027-01-01', '2026-12']);
});

test('the day on which daylight saving ends lasts 25 hours', () => {
  expect(getMillisecondsUntilNextDay(new Date('2027-04-04T00:00'))).toBe(25 * 3_600_000);
});

test.each(['2027-02-30', '21/01/2027', '2027-1-2', ''])('"%s" is not a date key', (text) => {
  expect(isDateKey(text)).toBe(false);
});

test('a timestamp advances although the clock was set back', () => {
  expect(getNextTimestamp('2027-01-21T10:00:00.000Z', '2027-01-21T09:00:00.000Z')).toBe(
    '2027-01-21T10:00:00.001Z',
  );
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['18:30', '6:30 PM'],
])('%s reads %s on a 12-hour clock', (time, expectedText) => {
  expect(formatTimeOfDay(time, false)).toBe(expectedText);
});

test('a time wraps around midnight', () => {
  expect([buildTimeOfDay(0, -1), buildTimeOfDay(24, 0)]).toEqual(['23:59', '00:00']);
});

test('a date a week ahead is not named by its weekday, which would read as today', () => {
  const { formatNearDate } = createDateFormatter({
    languageTag: 'en-GB',
    firstWeekday: 1,
    uses24HourClock: true,
  });
  expect([formatNearDate('2027-01-27', TODAY), formatNearDate('2027-01-28', TODAY)]).toEqual([
    'Wednesday',
    '28 Jan',
  ]);
});
