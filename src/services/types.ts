import type { LocaleSettings } from '@/lib/dateFormatter';
import type { Reminder, ReminderTarget } from '@/lib/reminders';

export type SqlValue = string | number | null;

/** One SQLite connection. Callers must not overlap calls. */
export interface Database {
  /** Runs one or more statements that have no parameters. */
  execute: (sql: string) => Promise<void>;
  run: (sql: string, parameters: SqlValue[]) => Promise<void>;
  getAll: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** `undetermined` means not granted, while the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type RemoveListener = () => void;

export type ReminderTapListener = (taskId: string, target: ReminderTarget) => void;

/** Local notifications. A request's identifier is its `taskId`, so scheduling again replaces it. */
export interface Scheduler {
  /** Returns the notification id, or null if permission is missing or `triggerAt` has passed. */
  schedule: (
    taskId: string,
    triggerAt: Date,
    title: string,
    body: string,
    target: ReminderTarget,
  ) => Promise<string | null>;
  cancel: (notificationId: string) => Promise<void>;
  listPending: () => Promise<Reminder[]>;
  dismissDelivered: () => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** `listener` also receives the tap that launched the app. */
  addTapListener: (listener: ReminderTapListener) => RemoveListener;
}

export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the copy that the picker made; the user's file is not touched. */
  deleteCopy: () => void;
}

export interface BackupFiles {
  /** Writes the file and opens the share sheet. Resolves also when the user cancels. */
  shareFile: (fileName: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Returns null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  deleteCachedFiles: () => Promise<void>;
}

export interface Clock {
  getCurrentTime: () => Date;
  sleep: (milliseconds: number) => Promise<void>;
}

interface Haptics {
  playCheck: () => void;
  playDrop: () => void;
}

export interface System {
  appVersion: string;
  /** Whether the phone has the "Alarms & reminders" page, which is Android 12 and later. */
  hasAlarmSettings: boolean;
  getLocale: () => LocaleSettings;
  getTimeZone: () => string | null;
  addForegroundListener: (listener: () => void) => RemoveListener;
  openAppSettings: () => Promise<void>;
  openAlarmSettings: () => Promise<void>;
  reloadApp: () => Promise<void>;
  /** Writes to the device log only. */
  logError: (error: unknown) => void;
}

/** Everything that differs between the phone, the preview and the tests. */
export interface Services {
  openDatabase: () => Promise<Database>;
  scheduler: Scheduler;
  backupFiles: BackupFiles;
  clock: Clock;
  haptics: Haptics;
  system: System;
  createId: () => string;
}
