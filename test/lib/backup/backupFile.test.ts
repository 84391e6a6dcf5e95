import { readdirSync } from 'node:fs';

import { parseBackup } from '@/lib/backup/backupFile';

import { encodeJson, FIXTURE_DIRECTORY, readFixture, readJsonFixture } from '../../support/fixtures';

const REFUSAL_CAUSES: Record<string, string> = {
  'ambiguous-date.json': "Task 2 has a date that isn't written as YYYY-MM-DD: 01/02/2027",
  'duplicate-task-id.json': 'Task 2 has the same id as task 1',
  'empty.json': 'It is empty',
  'energy-out-of-range.json': "Task 2 has an energy that isn't a whole number from 1 to 100: 0",
  'impossible-date.json': "Task 2 has a date that doesn't exist: 2027-02-30",
  'newer-version.json': 'It was made by a newer version of Leeway',
  'other-json.json': "It wasn't made by Leeway",
  'truncated.json': "It is incomplete, or isn't a JSON file",
  'utf16.json': "It isn't saved as UTF-8",
  'windows-1252.json': "It isn't saved as UTF-8",
};

function parseWithFirstTask(changes: object) {
  const file = readJsonFixture('backups/accepted/clean.json');
  Object.assign(file.tasks[0], changes);
  return parseBackup(encodeJson(file));
}

test.each(readdirSync(`${FIXTURE_DIRECTORY}/backups/refused`))('%s is refused with its cause', (name) => {
  expect(() => parseBackup(readFixture(`backups/refused/${name}`))).toThrow(
    expect.objectContaining({ message: REFUSAL_CAUSES[name] }),
  );
});

test.each([
  [{ title: undefined }, 'Task 1 is missing "title"'],
  [{ title: '  ' }, 'Task 1 has a title that is blank'],
  [{ title: 'a\0b' }, 'Task 1 has a title with a damaged character'],
  [{ notes: 'a'.repeat(1001) }, 'Task 1 has a note longer than 1000 characters'],
  [{ energy: '25' }, 'Task 1 has an energy that isn\'t a whole number from 1 to 100: "25"'],
  [{ createdAt: 'yesterday' }, 'Task 1 has a timestamp that'],
  [{ createdAt: 5 }, 'Task 1 has a timestamp that'],
  [{ time: '24:00' }, "Task 1 has a time that isn't written as HH:mm: 24:00"],
  [{ done: 'yes' }, "Task 1 has a value that isn't true or false: yes"],
  [
    { updatedAt: '2027-01-21T09:00:00' },
    "Task 1 has a timestamp that isn't written like 2027-01-21T09:00:00Z",
  ],
])('a task with %j is refused', (changes, expectedCause) => {
  expect(() => parseWithFirstTask(changes)).toThrow(expectedCause);
});

test('a done task without doneAt takes its updatedAt', () => {
  expect(parseWithFirstTask({ doneAt: null }).tasks[0].doneAt).toBe('2027-01-21T09:00:00.000Z');
});

test('an undone task is never cleared', () => {
  expect(parseWithFirstTask({ done: false, cleared: true }).tasks[0]).toMatchObject({
    cleared: false,
    doneAt: null,
  });
});
