import { execFileSync } from 'node:child_process';

import { getOccurrenceId } from '@/lib/routines/occurrences';

test.each([
  ['Pacific/Auckland', ['2027-04-02', '2027-04-03', '2027-04-04', '2027-04-05', '2027-04-06']],
  ['Pacific/Auckland', ['2027-09-24', '2027-09-25', '2027-09-26', '2027-09-27', '2027-09-28']],
  ['America/Santiago', ['2027-04-02', '2027-04-03', '2027-04-04', '2027-04-05', '2027-04-06']],
  ['America/Santiago', ['2027-09-03', '2027-09-04', '2027-09-05', '2027-09-06', '2027-09-07']],
])('a daily routine occurs once a day around the daylight-saving change in %s, %j', (timeZone, dates) => {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', `${__dirname}/listOccurrenceDates.ts`, dates[0], dates[4]],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  );
  expect(JSON.parse(output)).toEqual({ dates, offsetChangeMin: 60 });
});

test('an occurrence id is the version 5 UUID of its routine id and date', () => {
  expect(getOccurrenceId('routine', '2027-01-21')).toBe('743b188e-ceb5-5a40-b58f-684bc48f3a5c');
});
