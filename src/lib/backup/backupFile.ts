import type * as z from 'zod/mini';

import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '@/constants/limits';

import type { DateKey, Routine, Snapshot, Task, Timestamp } from '../model';
import { dropUntimedReminder } from '../taskChanges';
import { truncateText } from '../text';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  headerSchema,
  version1Schema,
  version2AdditionsSchema,
  type RoutineRecord,
  type TaskRecord,
} from './schema';

export interface Backup extends Snapshot {
  exportedAt: Timestamp;
}

/** `message` names the cause in the user's words. */
export class InvalidBackupError extends Error {}

const MAX_QUOTED_VALUE_LENGTH = 40;
/** Text that is empty, has outer spaces, or reads as a number or a boolean. */
const MISLEADING_WITHOUT_QUOTES = /^$|^\s|\s$|^-?\d+(\.\d+)?$|^(true|false|null)$/;
const RECORD_NOUNS: Record<string, string> = {
  tasks: 'Task',
  folders: 'Folder',
  routines: 'Routine',
  skips: 'Skipped day',
};

export function getBackupFileName(today: DateKey): string {
  return `leeway-backup-${today}.json`;
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES)
    throw new InvalidBackupError(`It is larger than ${MAX_BACKUP_MEGABYTES} MB`);
}

/** @throws InvalidBackupError if the result would be too large to import. */
export function serializeBackup(snapshot: Snapshot, exportedAt: Timestamp): Uint8Array<ArrayBuffer> {
  const file = { format: BACKUP_FORMAT, schemaVersion: BACKUP_SCHEMA_VERSION, exportedAt, ...snapshot };
  const bytes = new TextEncoder().encode(JSON.stringify(file));
  assertBackupSize(bytes.length);
  return bytes;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new InvalidBackupError("It isn't saved as UTF-8", { cause });
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new InvalidBackupError('It is empty');
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new InvalidBackupError("It is incomplete, or isn't a JSON file", { cause });
  }
}

function describeIssue({ path, message, input }: z.core.$ZodIssue): string {
  const [listName, index] = path;
  const subject = typeof index === 'number' ? `${RECORD_NOUNS[String(listName)]} ${index + 1}` : 'It';
  if (input === undefined) return `${subject} is missing "${String(path.at(-1))}"`;
  const value =
    typeof input === 'string' && !MISLEADING_WITHOUT_QUOTES.test(input) ? input : JSON.stringify(input);
  return `${subject} has ${message}: ${truncateText(value, MAX_QUOTED_VALUE_LENGTH)}`;
}

function validateJson<Output>(schema: z.ZodMiniType<Output>, json: unknown): Output {
  const result = schema.safeParse(json, { reportInput: true });
  if (result.success) return result.data;
  throw new InvalidBackupError(result.error.issues.slice(0, 1).map(describeIssue).join());
}

function assertUniqueIds(listName: string, records: { id: string }[]): void {
  const noun = RECORD_NOUNS[listName] ?? listName;
  const firstIndexes = new Map<string, number>();
  records.forEach(({ id }, index) => {
    const firstIndex = firstIndexes.get(id);
    if (firstIndex !== undefined) {
      throw new InvalidBackupError(
        `${noun} ${index + 1} has the same id as ${noun.toLowerCase()} ${firstIndex + 1}`,
      );
    }
    firstIndexes.set(id, index);
  });
}

/** `done` and `time` decide the fields that depend on them, as the database constraints require. */
function toTask(record: TaskRecord, routineIds: ReadonlySet<string>): Task {
  const { done, routineId } = record;
  return {
    ...dropUntimedReminder(record),
    doneAt: done ? (record.doneAt ?? record.updatedAt) : null,
    cleared: done && record.cleared,
    notificationId: null,
    routineId: routineId && routineIds.has(routineId) ? routineId : null,
  };
}

function toRoutine(record: RoutineRecord): Routine {
  return { ...dropUntimedReminder(record), weekdays: [...new Set(record.weekdays)].sort() };
}

/** Validates the whole file. @throws InvalidBackupError */
export function parseBackup(bytes: Uint8Array): Backup {
  const json = parseJson(decodeText(bytes));
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new InvalidBackupError("It wasn't made by Leeway");
  if (Number(header.data.schemaVersion) > BACKUP_SCHEMA_VERSION) {
    throw new InvalidBackupError('It was made by a newer version of Leeway');
  }

  const { schemaVersion, exportedAt, folders, tasks } = validateJson(version1Schema, json);
  const { routines, skips } =
    schemaVersion === 1 ? { routines: [], skips: [] } : validateJson(version2AdditionsSchema, json);
  assertUniqueIds('folders', folders);
  assertUniqueIds('tasks', tasks);
  assertUniqueIds('routines', routines);

  const routineIds = new Set(routines.map((routine) => routine.id));
  return {
    exportedAt,
    folders,
    tasks: tasks.map((task) => toTask(task, routineIds)),
    routines: routines.map(toRoutine),
    skips: skips.filter((skip) => routineIds.has(skip.routineId)),
  };
}
