import { ORDER_STEP } from '@/constants/limits';

import { compareStrings } from './collections';
import type { Task } from './model';

// No function here changes `updatedAt`: a merge must not prefer a drag over a check-off.

const MIN_ORDER_GAP = 1;

type Ordered = Pick<Task, 'id' | 'order' | 'createdAt'>;

/** Equal `order` values arise from merges and routines; the fallbacks make the result deterministic. */
export function compareTaskOrder(first: Ordered, second: Ordered): number {
  return (
    first.order - second.order ||
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.id, second.id)
  );
}

/** Returns the `order` that sorts after all of `items`. */
export function getNextOrder(items: readonly { order: number }[]): number {
  return items.reduce((maxOrder, item) => Math.max(maxOrder, item.order), 0) + ORDER_STEP;
}

/** Assigns `order` in steps of `ORDER_STEP`, and returns the tasks whose value changed. */
function renumberTasks(tasks: readonly Task[]): Task[] {
  return tasks.flatMap((task, index) => {
    const order = (index + 1) * ORDER_STEP;
    return order === task.order ? [] : [{ ...task, order }];
  });
}

/** Moves `task` directly before `nextTaskId`, or to the end if it is null. Returns the changed tasks. */
export function moveTaskBefore(dayTasks: readonly Task[], task: Task, nextTaskId: string | null): Task[] {
  const otherTasks = dayTasks.filter(({ id }) => id !== task.id);
  const index = otherTasks.findIndex(({ id }) => id === nextTaskId);
  const nextTask = otherTasks[index];
  if (!nextTask) return [{ ...task, order: getNextOrder(otherTasks) }];

  const previousOrder = otherTasks[index - 1]?.order ?? nextTask.order - 2 * ORDER_STEP;
  const gap = (nextTask.order - previousOrder) / 2;
  if (gap >= MIN_ORDER_GAP) return [{ ...task, order: previousOrder + gap }];
  return renumberTasks([...otherTasks.slice(0, index), task, ...otherTasks.slice(index)]);
}

/**
 * Puts `sequence`, a subset of `dayTasks`, in the given order; the other tasks keep their indexes.
 * Returns the changed tasks.
 */
export function applySequence(dayTasks: readonly Task[], sequence: readonly Task[]): Task[] {
  const sequenceIds = new Set(sequence.map((task) => task.id));
  const remainingTasks = [...sequence];
  const orderedTasks = dayTasks.map((task) => (sequenceIds.has(task.id) && remainingTasks.shift()) || task);
  const isUnchanged = orderedTasks.every((task, index) => task.id === dayTasks[index]?.id);
  return isUnchanged ? [] : renumberTasks(orderedTasks);
}

/** Puts timed tasks first, by time; untimed tasks follow in their current order. Returns the changed tasks. */
export function sortTasksByTime(dayTasks: readonly Task[]): Task[] {
  const sequence = [...dayTasks].sort(
    (first, second) =>
      compareStrings(first.time ?? '24:00', second.time ?? '24:00') || compareTaskOrder(first, second),
  );
  return applySequence(dayTasks, sequence);
}
