import { ORDER_STEP } from '@/constants/limits';

import type { ChangeSet } from '../changeSet';
import { indexById } from '../collections';
import type { Routine, Task } from '../model';
import { compareTaskOrder, getNextOrder } from '../ordering';

function listRoutinesOf(tasks: Task[], routines: Routine[]): Routine[] {
  const routinesById = indexById(routines);
  return tasks.flatMap((task) => routinesById.get(task.routineId ?? '') ?? []);
}

/** Returns the `order` of a new routine: before the routines that follow `task` in `dayTasks`, otherwise last. */
export function getNewRoutineOrder(task: Task | null, dayTasks: Task[], routines: Routine[]): number {
  const taskIndex = dayTasks.findIndex(({ id }) => id === task?.id);
  const [nextRoutine] = taskIndex < 0 ? [] : listRoutinesOf(dayTasks.slice(taskIndex + 1), routines);
  if (!nextRoutine) return getNextOrder([...dayTasks, ...routines]);
  const lowerOrders = routines.map(({ order }) => order).filter((order) => order < nextRoutine.order);
  return (Math.max(nextRoutine.order - 2 * ORDER_STEP, ...lowerOrders) + nextRoutine.order) / 2;
}

/**
 * Saves `changedTasks`, a manual reorder of `dayTasks`. If that changes the relative order of the day's
 * routines, they exchange their `order` values. So do `laterOccurrences`, the stored ones after that day,
 * unless they have an order of their own.
 */
export function propagateOrder(
  dayTasks: Task[],
  changedTasks: Task[],
  routines: Routine[],
  laterOccurrences: Task[],
): ChangeSet {
  const changedTasksById = indexById(changedTasks);
  const previousOccurrences = dayTasks.filter((task) => task.routineId !== null);
  const occurrences = previousOccurrences
    .map((task) => changedTasksById.get(task.id) ?? task)
    .sort(compareTaskOrder);
  if (occurrences.every(({ id }, index) => id === previousOccurrences[index]?.id))
    return { tasks: changedTasks };

  const dayRoutines = listRoutinesOf(occurrences, routines);
  const orders = dayRoutines.map(({ order }) => order).sort((first, second) => first - second);
  const changedRoutines = dayRoutines.map((routine, index) => ({
    ...routine,
    order: orders[index] ?? routine.order,
  }));
  const followingOccurrences = dayRoutines.flatMap((routine, index) =>
    laterOccurrences
      .filter((task) => task.routineId === routine.id && task.order === routine.order)
      .map((task) => ({ ...task, order: orders[index] ?? task.order })),
  );
  // Storing the day's occurrences keeps the computed ones from taking the exchanged values.
  return { tasks: [...changedTasks, ...occurrences, ...followingOccurrences], routines: changedRoutines };
}
