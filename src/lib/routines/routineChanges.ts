import { combineChangeSets, type ChangeContext, type ChangeSet } from '../changeSet';
import { indexById } from '../collections';
import { getNextTimestamp, shiftDate } from '../dates';
import type { DateKey, Routine, RoutineSkip, Task } from '../model';
import { compareTaskOrder } from '../ordering';
import { buildOccurrence, isScheduledOn } from './occurrences';

/** The stored occurrences and the skips of all routines, from today on. */
export interface RoutineRows {
  occurrences: Task[];
  skips: RoutineSkip[];
}

/** Returns what `routine` now produces for the date of `occurrence`, at the same list position. */
export function rebuildOccurrence(routine: Routine, occurrence: Task): Task | null {
  const { date, order } = occurrence;
  return isScheduledOn(routine, date) ? buildOccurrence(routine, date, order) : null;
}

/** Returns today's occurrence if `routine` is scheduled today, is past computing it, and has no row or skip. */
export function listMissingOccurrences(routine: Routine, rows: RoutineRows, today: DateKey): Task[] {
  const isExcluded = [...rows.occurrences, ...rows.skips].some(
    ({ routineId, date }) => routineId === routine.id && date === today,
  );
  const isMissing = !isExcluded && routine.materializedThroughDate >= today && isScheduledOn(routine, today);
  return isMissing ? [buildOccurrence(routine, today)] : [];
}

/** Applies `changes` from today on. Past days, done occurrences and skips stay as they are. */
export function updateRoutine(
  previousRoutine: Routine,
  changes: Partial<Routine>,
  rows: RoutineRows,
  { now, today }: ChangeContext,
): ChangeSet {
  const routine = {
    ...previousRoutine,
    ...changes,
    updatedAt: getNextTimestamp(previousRoutine.updatedAt, now),
  };
  const occurrenceChanges = rows.occurrences
    .filter((occurrence) => occurrence.routineId === routine.id && !occurrence.done)
    .map((occurrence) => {
      const replacement = rebuildOccurrence(routine, occurrence);
      return replacement ? { tasks: [replacement] } : { deletedTaskIds: [occurrence.id] };
    });
  const tasks = listMissingOccurrences(routine, rows, today);
  return combineChangeSets([{ routines: [routine], tasks }, ...occurrenceChanges]);
}

export function stopRoutine(routine: Routine, rows: RoutineRows, context: ChangeContext): ChangeSet {
  return updateRoutine(routine, { endDate: shiftDate(context.today, -1) }, rows, context);
}

/**
 * Saves `changedTasks`, a manual reorder of `dayTasks`, and gives the routines of that day the same
 * relative order on later days. The routines exchange their existing `order` values.
 */
export function propagateOrder(dayTasks: Task[], changedTasks: Task[], routines: Routine[]): ChangeSet {
  const changedTasksById = indexById(changedTasks);
  const routinesById = indexById(routines);
  const occurrences = dayTasks
    .map((task) => changedTasksById.get(task.id) ?? task)
    .filter((task) => task.routineId !== null)
    .sort(compareTaskOrder);
  const dayRoutines = occurrences.flatMap((task) => routinesById.get(task.routineId ?? '') ?? []);
  const orders = dayRoutines.map((routine) => routine.order).sort((first, second) => first - second);
  const changedRoutines = dayRoutines.flatMap((routine, index) => {
    const order = orders[index] ?? routine.order;
    return order === routine.order ? [] : [{ ...routine, order }];
  });
  if (changedRoutines.length === 0) return { tasks: changedTasks };
  // Storing the day's occurrences keeps the computed ones from taking the exchanged values.
  return { tasks: [...changedTasks, ...occurrences], routines: changedRoutines };
}
