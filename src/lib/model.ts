/** A local calendar date as `YYYY-MM-DD`. String order equals date order. */
export type DateKey = string;
/** A local calendar month as `YYYY-MM`. */
export type MonthKey = string;
/** A local wall-clock time as `HH:mm`. */
export type TimeOfDay = string;
/** A UTC instant in the format of `Date.toISOString`. String order equals time order. */
export type Timestamp = string;
/** 0 for Sunday to 6 for Saturday, as returned by `Date.getDay`. */
export type Weekday = number;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: DateKey;
  endDate: DateKey;
}

export type TaskKind = 'drain' | 'recharge';

export interface EnergyEffect {
  kind: TaskKind;
  energy: number;
}

/** The fields that a one-tap suggestion copies into a new task. */
export interface TaskTemplate extends EnergyEffect {
  title: string;
  folderId: string | null;
}

/** The user-editable fields that a task and a routine share. */
export interface TaskFields extends TaskTemplate {
  notes: string;
  time: TimeOfDay | null;
  reminderOffsetMin: number | null;
}

export interface Task extends TaskFields {
  id: string;
  date: DateKey;
  order: number;
  done: boolean;
  doneAt: Timestamp | null;
  cleared: boolean;
  notificationId: string | null;
  /** Set when the task is an occurrence of a routine. */
  routineId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** Locates a task, including an occurrence that has no stored row yet. */
export type TaskKey = Pick<Task, 'id' | 'date'>;

export interface Routine extends TaskFields {
  id: string;
  order: number;
  weekdays: Weekday[];
  startDate: DateKey;
  endDate: DateKey | null;
  /** Occurrences up to this date exist only as stored rows; later ones are computed on read. */
  materializedThroughDate: DateKey;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface RoutineSkip {
  routineId: string;
  date: DateKey;
}

export interface Folder {
  id: string;
  name: string;
  color: string;
  isBuiltIn: boolean;
  createdAt: Timestamp;
}

export type PlannerStrategy = 'listOrder' | 'mostTasks';

export interface Settings {
  notificationsAsked: boolean;
  alarmSettingsOffered: boolean;
  lastExportAt: Timestamp | null;
  reserveEnergy: number;
  plannerStrategy: PlannerStrategy;
}

/** Everything that a backup holds. */
export interface Snapshot {
  folders: Folder[];
  tasks: Task[];
  routines: Routine[];
  skips: RoutineSkip[];
}
