import * as z from 'zod/mini';

import {
  MAX_FOLDER_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TASK_ENERGY,
  MAX_TITLE_LENGTH,
  MIN_TASK_ENERGY,
  REMINDER_OFFSETS_MIN,
} from '@/constants/limits';

import { countExcessLength, removeUnstorableCharacters } from '../text';

// Each error text continues the sentence "Task 2 has ...", which users read.

export const BACKUP_FORMAT = 'energy-todo-backup';
export const BACKUP_SCHEMA_VERSION = 2;

const MAX_ID_LENGTH = 100;
/** Above this magnitude, adding `ORDER_STEP` or halving a gap loses precision. */
const MAX_ORDER = 2 ** 52;

function createTextSchema(noun: string, maxLength: number): z.ZodMiniString<string> {
  return z.string(`${noun} that isn't text`).check(
    z.refine(
      (text) => countExcessLength(text, maxLength) === 0,
      `${noun} longer than ${maxLength} characters`,
    ),
    z.refine((text) => removeUnstorableCharacters(text) === text, `${noun} with a damaged character`),
  );
}

function createNonBlankSchema(noun: string, maxLength: number): z.ZodMiniString<string> {
  return createTextSchema(noun, maxLength).check(z.regex(/\S/, `${noun} that is blank`));
}

const idSchema = createNonBlankSchema('an id', MAX_ID_LENGTH);
const flagSchema = z.boolean("a value that isn't true or false");

const dateSchema = z.iso.date({
  error: ({ input }) =>
    /^\d{4}-\d{2}-\d{2}$/.test(String(input))
      ? "a date that doesn't exist"
      : "a date that isn't written as YYYY-MM-DD",
});

/** Skips the slow parse for a timestamp that already has the stored form, as all exported ones do. */
function toUtcTimestamp(text: string): string {
  return /\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString();
}

const timestampSchema = z.iso
  .datetime({ offset: true, abort: true, error: "a timestamp that isn't written like 2027-01-21T09:00:00Z" })
  .check(z.overwrite(toUtcTimestamp));

const energyError = `an energy that isn't a whole number from ${MIN_TASK_ENERGY} to ${MAX_TASK_ENERGY}`;
const orderError = "a list position that isn't a usable number";
const timeError = "a time that isn't written as HH:mm";
const colorError = "a colour that isn't written as #RRGGBB";
const weekdaysError = "repeat days that aren't numbers from 0 to 6";
const recordError = "content that can't be read";
const listError = "a list that can't be read";

const sharedFields = {
  id: idSchema,
  title: createNonBlankSchema('a title', MAX_TITLE_LENGTH),
  notes: createTextSchema('a note', MAX_NOTES_LENGTH),
  kind: z.enum(['drain', 'recharge'], "a type that isn't drain or recharge"),
  energy: z.int(energyError).check(z.gte(MIN_TASK_ENERGY, energyError), z.lte(MAX_TASK_ENERGY, energyError)),
  time: z.nullable(z.string(timeError).check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, timeError))),
  order: z.number(orderError).check(z.gte(-MAX_ORDER, orderError), z.lte(MAX_ORDER, orderError)),
  folderId: z.nullable(z.string("a folder id that isn't text")),
  reminderOffsetMin: z.nullable(
    z.literal(
      REMINDER_OFFSETS_MIN,
      `a reminder that isn't ${REMINDER_OFFSETS_MIN.join(', ')} minutes before`,
    ),
  ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

const taskSchema = z.object(
  {
    ...sharedFields,
    date: dateSchema,
    done: flagSchema,
    doneAt: z.nullable(timestampSchema),
    cleared: flagSchema,
    routineId: z.nullish(z.string("a routine id that isn't text")),
  },
  recordError,
);

const routineSchema = z.object(
  {
    ...sharedFields,
    weekdays: z
      .array(z.literal([0, 1, 2, 3, 4, 5, 6], weekdaysError), weekdaysError)
      .check(z.minLength(1, 'no repeat days')),
    startDate: dateSchema,
    endDate: z.nullable(dateSchema),
    materializedThroughDate: dateSchema,
  },
  recordError,
);

const folderSchema = z.object(
  {
    id: idSchema,
    name: createNonBlankSchema('a name', MAX_FOLDER_NAME_LENGTH),
    color: z.string(colorError).check(z.regex(/^#[0-9a-f]{6}$/i, colorError)),
    isBuiltIn: flagSchema,
    createdAt: timestampSchema,
  },
  recordError,
);

export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.optional(z.unknown()),
});

export const version1Schema = z.object({
  schemaVersion: z.literal(
    [1, BACKUP_SCHEMA_VERSION],
    `a version that isn't a number from 1 to ${BACKUP_SCHEMA_VERSION}`,
  ),
  exportedAt: timestampSchema,
  folders: z.array(folderSchema, listError),
  tasks: z.array(taskSchema, listError),
});

export const version2AdditionsSchema = z.object({
  routines: z.array(routineSchema, listError),
  skips: z.array(z.object({ routineId: idSchema, date: dateSchema }, recordError), listError),
});

export type TaskRecord = z.infer<typeof taskSchema>;
export type RoutineRecord = z.infer<typeof routineSchema>;
