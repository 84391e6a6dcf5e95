import type { Folder, Routine, Settings, Task, Weekday } from '@/lib/model';
import type { SqlValue } from '@/services/types';

// Columns have the names of the model's fields. SQLite stores a boolean as 0 or 1, and a list as JSON text.

export type TaskRow = Omit<Task, 'done' | 'cleared'> & { done: number; cleared: number };
export type RoutineRow = Omit<Routine, 'weekdays'> & { weekdays: string };
export type FolderRow = Omit<Folder, 'isBuiltIn'> & { isBuiltIn: number };
export type SettingsRow = Omit<Settings, 'notificationsAsked' | 'alarmSettingsOffered'> & {
  notificationsAsked: number;
  alarmSettingsOffered: number;
};

export type FieldValue = SqlValue | boolean | Weekday[];

const SHARED_COLUMNS = [
  'id',
  'title',
  'notes',
  'kind',
  'energy',
  'time',
  'order',
  'folderId',
  'reminderOffsetMin',
  'createdAt',
  'updatedAt',
] as const;

/** Without `notificationId`, which only `setNotificationIds` writes. */
export const TASK_COLUMNS = [...SHARED_COLUMNS, 'date', 'done', 'doneAt', 'cleared', 'routineId'] as const;
export const ROUTINE_COLUMNS = [
  ...SHARED_COLUMNS,
  'weekdays',
  'startDate',
  'endDate',
  'materializedThroughDate',
] as const;
export const FOLDER_COLUMNS = ['id', 'name', 'color', 'isBuiltIn', 'createdAt'] as const;
export const SKIP_COLUMNS = ['routineId', 'date'] as const;
export const SETTINGS_COLUMNS = [
  'notificationsAsked',
  'alarmSettingsOffered',
  'lastExportAt',
  'reserveEnergy',
  'plannerStrategy',
] as const;

export function toSqlValue(value: FieldValue): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

export function toTask(row: TaskRow): Task {
  return { ...row, done: row.done === 1, cleared: row.cleared === 1 };
}

export function toRoutine(row: RoutineRow): Routine {
  return { ...row, weekdays: JSON.parse(row.weekdays) as Weekday[] };
}

export function toFolder(row: FolderRow): Folder {
  return { ...row, isBuiltIn: row.isBuiltIn === 1 };
}

export function toSettings(row: SettingsRow): Settings {
  return {
    ...row,
    notificationsAsked: row.notificationsAsked === 1,
    alarmSettingsOffered: row.alarmSettingsOffered === 1,
  };
}

/** Matches a column against one parameter that holds a JSON array, so the list has no length limit. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';
