import { BUILT_IN_FOLDERS } from '@/constants/folders';
import type { ChangeContext } from '@/lib/changeSet';
import type { Folder, Routine, Task } from '@/lib/model';
import type { TaskDraft } from '@/lib/taskDraft';

/** A Thursday. */
export const TODAY = '2027-01-21';
export const YESTERDAY = '2027-01-20';
export const TOMORROW = '2027-01-22';
export const NOW = `${TODAY}T10:00`;
export const CREATED_AT = '2026-01-01T08:00:00.000Z';
export const WORK_ID = BUILT_IN_FOLDERS[0].id;

const DEFAULT_FIELDS = {
  title: 'Task',
  notes: '',
  kind: 'drain' as const,
  energy: 10,
  time: null,
  folderId: null,
  reminderOffsetMin: null,
};

let sequenceNumber = 0;

/** Tasks sort, and count as done, in the order in which they are built. */
export function buildTask(fields: Partial<Task> = {}): Task {
  sequenceNumber += 1;
  return {
    ...DEFAULT_FIELDS,
    id: `task-${sequenceNumber}`,
    date: TODAY,
    order: sequenceNumber * 1000,
    done: false,
    doneAt: fields.done ? CREATED_AT : null,
    cleared: false,
    notificationId: null,
    routineId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildDrain(title: string, energy: number, fields: Partial<Task> = {}): Task {
  return buildTask({ title, energy, ...fields });
}

export function buildRecharge(title: string, energy: number, fields: Partial<Task> = {}): Task {
  return buildTask({ title, energy, kind: 'recharge', ...fields });
}

/** A cleared drain that leaves `currentEnergy` on today's meter. */
export function buildSpentTask(currentEnergy: number): Task {
  return buildDrain('Morning', 100 - currentEnergy, { done: true, cleared: true });
}

/** By default a daily routine that starts today and has no stored occurrence. */
export function buildRoutine(fields: Partial<Routine> = {}): Routine {
  sequenceNumber += 1;
  return {
    ...DEFAULT_FIELDS,
    id: `routine-${sequenceNumber}`,
    order: sequenceNumber * 1000,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startDate: TODAY,
    endDate: null,
    materializedThroughDate: YESTERDAY,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildFolder(name: string, fields: Partial<Folder> = {}): Folder {
  return { id: `folder-${name}`, name, color: '#8B5CF6', isBuiltIn: false, createdAt: CREATED_AT, ...fields };
}

export function buildDraft(fields: Partial<TaskDraft> = {}): TaskDraft {
  return { ...DEFAULT_FIELDS, date: TODAY, weekdays: [], ...fields };
}

export function buildChangeContext(): ChangeContext {
  return {
    now: new Date(NOW).toISOString(),
    today: TODAY,
    createId: () => `created-${(sequenceNumber += 1)}`,
  };
}

export function listTitles(tasks: { title: string }[]): string[] {
  return tasks.map((task) => task.title);
}
