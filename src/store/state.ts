import type { StoreApi } from 'zustand/vanilla';

import type { Repository } from '@/db/repository';
import type { ChangeSet } from '@/lib/changeSet';
import type { DateFormatter } from '@/lib/dateFormatter';
import type { DateKey, Folder, Settings, Task, TaskTemplate, Timestamp } from '@/lib/model';
import type { UpcomingDay } from '@/lib/planning/destination';
import type { NotificationPermission, Services } from '@/services/types';

import type { Enqueue } from './serialQueue';

export interface ToastMessage {
  text: string;
  isError?: boolean;
  /** Builds the changes that Undo commits. Replacing the toast ends the offer. */
  buildUndoChanges?: (now: Timestamp) => ChangeSet;
}

export interface AppState {
  today: DateKey;
  selectedDate: DateKey;
  /** All tasks of `selectedDate` in list order, cleared ones included. */
  dayTasks: Task[];
  /** Undone drains of earlier days; empty unless today is selected. */
  overdueTasks: Task[];
  /** The days that a task can be rescheduled to; empty on a past day. */
  upcomingDays: UpcomingDay[];
  recentTemplates: TaskTemplate[];
  folders: Folder[];
  settings: Settings;
  dateFormatter: DateFormatter;
  /** Increases whenever stored data or `today` changes; screens query again on it. */
  revision: number;
  hasReadError: boolean;
  toast: ToastMessage | null;
  /** Null until the first reconcile has read it. */
  notificationPermission: NotificationPermission | null;
  hasFutureReminder: boolean;
  isPermissionBannerDismissed: boolean;
  isAlarmOfferVisible: boolean;
  /** True from opening "Alarms & reminders" until the app returns to the foreground. */
  isAlarmSettingsOpen: boolean;
}

/** The dependencies of every store function. */
export interface StoreContext extends Pick<StoreApi<AppState>, 'getState' | 'setState'> {
  services: Services;
  repository: Repository;
  /** Serializes all use of `repository`. A job must not wait for another job. */
  enqueue: Enqueue;
  /** Starts a reconcile. `rescheduleAll` also renews the requests that are listed as pending. */
  requestReconcile: (options?: { rescheduleAll: boolean }) => Promise<void>;
}
