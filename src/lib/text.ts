import { MAX_FOLDER_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';

import type { Folder } from './model';

/** SQLite truncates text at NUL, and UTF-8 cannot encode an unpaired surrogate. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns a title or name as it is stored: one trimmed line. */
export function normalizeLine(text: string): string {
  return removeUnstorableCharacters(text)
    .replace(/[\r\n]+/g, ' ')
    .trim();
}

/** Returns a key that is equal for texts that differ only in case or Unicode composition. */
export function foldCase(text: string): string {
  // Upper-casing first unifies letters with several lower-case forms, such as "ß" and "ss".
  return text.trim().toUpperCase().toLowerCase().normalize('NFC');
}

/** Returns the number of code points in `text` beyond `maxLength`. */
export function countExcessLength(text: string, maxLength: number): number {
  return text.length <= maxLength ? 0 : Math.max(0, Array.from(text).length - maxLength);
}

function getLengthError(text: string, maxLength: number): string | null {
  const excessLength = countExcessLength(text, maxLength);
  return excessLength > 0 ? `Keep it to ${maxLength} characters. That's ${excessLength} too many.` : null;
}

export function getTitleError(text: string): string | null {
  const title = normalizeLine(text);
  return title === '' ? 'Give this task a title.' : getLengthError(title, MAX_TITLE_LENGTH);
}

export function getNotesError(notes: string): string | null {
  return getLengthError(notes, MAX_NOTES_LENGTH);
}

export function getFolderNameError(text: string, otherFolders: Folder[]): string | null {
  const name = normalizeLine(text);
  if (name === '') return 'Give this folder a name.';
  const duplicate = otherFolders.find((folder) => foldCase(folder.name) === foldCase(name));
  if (duplicate) return `You already have a folder called ${duplicate.name}.`;
  return getLengthError(name, MAX_FOLDER_NAME_LENGTH);
}

/** Shortens `text` to at most `maxLength` code points, ending in an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (countExcessLength(text, maxLength) === 0) return text;
  const prefix = Array.from(text).slice(0, maxLength - 1);
  return `${prefix.join('').trimEnd()}…`;
}

/** Shortens a title for use inside a button label or a toast. */
export function abbreviateTitle(title: string): string {
  return truncateText(title, 28);
}
