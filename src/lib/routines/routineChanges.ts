import { combineChangeSets, type ChangeContext, type ChangeSet } from '../changeSet';
import { getNextTimestamp, shiftDate } from '../dates';
import type { DateKey, Routine, RoutineSkip, Task, Timestamp } from '../model';
import { pickTaskFields, updateTask } from '../taskChanges';
import { buildOccurrence, isRoutineActive, isScheduledOn, isUntouchedOccurrence } from './occurrences';

/** The stored occurrences and the skips of all routines, from today on. */
export interface RoutineRows {
  occurrences: Task[];
  skips: RoutineSkip[];
}

/**
 * Gives an undone `occurrence` the fields of `routine`, or deletes it if the routine has left its date.
 * A touched occurrence gets a new `updatedAt`, because its older copy on another phone must not win a merge.
 */
function buildOccurrenceUpdate(
  occurrence: Task,
  previousRoutine: Routine,
  routine: Routine,
  now: Timestamp,
): ChangeSet {
  const { date } = occurrence;
  // A task that was turned into a routine can be on a weekday that the routine never had.
  const hasLostWeekday = isScheduledOn(previousRoutine, date) && !isScheduledOn(routine, date);
  if (hasLostWeekday || !isRoutineActive(routine, date)) return { deletedTaskIds: [occurrence.id] };
  const fields = pickTaskFields(routine);
  const isUntouched = isUntouchedOccurrence(occurrence, routine);
  return { tasks: [isUntouched ? { ...occurrence, ...fields } : updateTask(occurrence, fields, now)] };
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
    .map((occurrence) => buildOccurrenceUpdate(occurrence, previousRoutine, routine, now));
  const tasks = listMissingOccurrences(routine, rows, today);
  return combineChangeSets([{ routines: [routine], tasks }, ...occurrenceChanges]);
}

export function buildRoutineStop(routine: Routine, rows: RoutineRows, context: ChangeContext): ChangeSet {
  return updateRoutine(routine, { endDate: shiftDate(context.today, -1) }, rows, context);
}
