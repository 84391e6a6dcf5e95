import { MAX_TASK_ENERGY } from '@/constants/limits';

import { combineChangeSets, type ChangeContext, type ChangeSet } from './changeSet';
import { getNextTimestamp } from './dates';
import { summarizeDay } from './energy';
import type { DateKey, Task, TaskFields, TaskTemplate, Timestamp } from './model';
import { getNextOrder } from './ordering';

export const LOW_ENERGY_TITLE = 'Low energy';

export function pickTaskFields(source: TaskFields): TaskFields {
  const { title, notes, kind, energy, time, folderId, reminderOffsetMin } = source;
  return { title, notes, kind, energy, time, folderId, reminderOffsetMin };
}

/** A reminder needs a time. */
export function dropUntimedReminder<Fields extends TaskFields>(fields: Fields): Fields {
  return fields.time === null && fields.reminderOffsetMin !== null
    ? { ...fields, reminderOffsetMin: null }
    : fields;
}

export function expandTemplate({ title, kind, energy, folderId }: TaskTemplate): TaskFields {
  return { title, kind, energy, folderId, notes: '', time: null, reminderOffsetMin: null };
}

export function buildUndoneTask(
  fields: TaskFields,
  identity: Pick<Task, 'id' | 'date' | 'order' | 'routineId' | 'createdAt'>,
): Task {
  return {
    ...pickTaskFields(fields),
    ...identity,
    done: false,
    doneAt: null,
    cleared: false,
    notificationId: null,
    updatedAt: identity.createdAt,
  };
}

/** Returns a new task that sorts after `dayTasks`, the existing tasks of `date`. */
export function createTask(
  fields: TaskFields,
  date: DateKey,
  dayTasks: readonly Task[],
  { now, createId }: ChangeContext,
): Task {
  const order = getNextOrder(dayTasks);
  return buildUndoneTask(fields, { id: createId(), date, order, routineId: null, createdAt: now });
}

export function updateTask(task: Task, changes: Partial<Task>, now: Timestamp): Task {
  return { ...task, ...changes, updatedAt: getNextTimestamp(task.updatedAt, now) };
}

export function toggleTaskDone(task: Task, now: Timestamp): Task {
  const changes = task.done ? { done: false, doneAt: null, cleared: false } : { done: true, doneAt: now };
  return updateTask(task, changes, now);
}

export function clearDoneTasks(dayTasks: readonly Task[], now: Timestamp): Task[] {
  return dayTasks
    .filter((task) => task.done && !task.cleared)
    .map((task) => updateTask(task, { cleared: true }, now));
}

/** Deletes `task`. An occurrence also gets a skip, so that its routine does not produce it again. */
export function buildTaskDeletion({ id, routineId, date }: Task): ChangeSet {
  return { deletedTaskIds: [id], skips: routineId === null ? [] : [{ routineId, date }] };
}

/** Skips `occurrence` and stores its content as an ordinary task under a new id. */
export function detachOccurrence(occurrence: Task, { now, createId }: ChangeContext): ChangeSet {
  const task = { ...occurrence, id: createId(), routineId: null, createdAt: now, updatedAt: now };
  return combineChangeSets([buildTaskDeletion(occurrence), { tasks: [task] }]);
}

/** Moves `task` to `date`, after `destinationTasks`. An occurrence becomes an ordinary task there. */
export function buildReschedule(
  task: Task,
  date: DateKey,
  destinationTasks: readonly Task[],
  context: ChangeContext,
): ChangeSet {
  const movedTask = updateTask(task, { date, order: getNextOrder(destinationTasks) }, context.now);
  if (task.routineId === null) return { tasks: [movedTask] };
  return { ...buildTaskDeletion(task), tasks: detachOccurrence(movedTask, context).tasks };
}

/**
 * Returns the done drains that lower today's `currentEnergy` to `energyLevel`. A surplus can make
 * the difference exceed `MAX_TASK_ENERGY`, which takes more than one task.
 */
export function createLowEnergyTasks(
  energyLevel: number,
  todayTasks: Task[],
  context: ChangeContext,
): Task[] {
  const { today, now } = context;
  const tasks: Task[] = [];
  let difference = summarizeDay(today, todayTasks, today).currentEnergy - energyLevel;
  while (difference > 0) {
    const energy = Math.min(difference, MAX_TASK_ENERGY);
    const fields = expandTemplate({ title: LOW_ENERGY_TITLE, kind: 'drain', energy, folderId: null });
    tasks.push({ ...createTask(fields, today, [...todayTasks, ...tasks], context), done: true, doneAt: now });
    difference -= energy;
  }
  return tasks;
}
