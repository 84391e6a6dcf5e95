import { getFolderNameError, getNotesError, getTitleError, normalizeLine } from '@/lib/text';

import { buildFolder } from '../support/builders';

test('a title of 120 emoji is valid, because length counts code points', () => {
  expect(getTitleError('😀'.repeat(120))).toBeNull();
});

test('a title of 121 code points is too long', () => {
  expect(getTitleError('😀'.repeat(121))).toBe("Keep it to 120 characters. That's 1 too many.");
});

test('notes of 1001 code points are too long', () => {
  expect(getNotesError('a'.repeat(1001))).toBe("Keep it to 1000 characters. That's 1 too many.");
});

test('a pasted line loses its NUL, line breaks and outer spaces', () => {
  expect(normalizeLine(' Call\0\r\nthe bank ')).toBe('Call the bank');
});

test.each([
  ['Été', 'été'],
  ['Été', 'E\u0301te\u0301'],
  ['Учёба', ' УЧЁБА '],
  ['Straße', 'STRASSE'],
])('the folder name "%s" clashes with "%s"', (existingName, name) => {
  expect(getFolderNameError(name, [buildFolder(existingName)])).toBe(
    `You already have a folder called ${existingName}.`,
  );
});
