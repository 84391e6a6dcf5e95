import { addDays } from 'date-fns/addDays';
import { v5 as createUuidV5 } from 'uuid';

import { getSkipKey, type ChangeSet } from '../changeSet';
import {
  getEarlierDate,
  getLaterDate,
  getRelativeRange,
  getWeekday,
  MAX_DATE,
  shiftDate,
  toDateKey,
  toLocalDate,
} from '../dates';
import type { DateKey, DateRange, Routine, Task } from '../model';
import { buildUndoneTask } from '../taskChanges';

export const MAX_BACKFILL_DAY_COUNT = 7;

/** Part of the backup format: another namespace would give stored occurrences other ids. */
const OCCURRENCE_ID_NAMESPACE = '3f0c6d52-8a4b-4e6f-9d1e-5b7a2c9e4f10';

/** SHA-1 is slow in an interpreter, and each calendar or reminder read needs the same ids again. */
const occurrenceIdCache = new Map<string, string>();

/** A skip or a stored task: either one prevents a routine from producing an occurrence on `date`. */
export interface Exclusion {
  routineId: string | null;
  date: DateKey;
}

export function getOccurrenceId(routineId: string, date: DateKey): string {
  const key = getSkipKey({ routineId, date });
  const id = occurrenceIdCache.get(key) ?? createUuidV5(key, OCCURRENCE_ID_NAMESPACE);
  occurrenceIdCache.set(key, id);
  return id;
}

/** Returns an untouched occurrence: its `updatedAt` is `routine.createdAt`, so any edit wins a merge. */
export function buildOccurrence(routine: Routine, date: DateKey): Task {
  const { order, createdAt } = routine;
  const id = getOccurrenceId(routine.id, date);
  return buildUndoneTask(routine, { id, date, order, routineId: routine.id, createdAt });
}

export function isUntouchedOccurrence(task: Task, routine: Routine): boolean {
  return !task.done && task.updatedAt === routine.createdAt;
}

export function isRoutineActive(routine: Routine, date: DateKey): boolean {
  return routine.endDate === null || date <= routine.endDate;
}

export function isScheduledOn(routine: Routine, date: DateKey): boolean {
  return (
    date >= routine.startDate && isRoutineActive(routine, date) && routine.weekdays.includes(getWeekday(date))
  );
}

function listRoutineOccurrences(
  routine: Routine,
  range: DateRange,
  excludedKeys: ReadonlySet<string>,
  maxCount: number,
): Task[] {
  const endDate = getEarlierDate(range.endDate, routine.endDate ?? MAX_DATE);
  if (routine.materializedThroughDate >= endDate) return [];
  const firstComputedDate = getLaterDate(routine.startDate, shiftDate(routine.materializedThroughDate, 1));
  const lastDay = toLocalDate(endDate);

  const occurrences: Task[] = [];
  let day = toLocalDate(getLaterDate(range.startDate, firstComputedDate));
  for (; day <= lastDay && occurrences.length < maxCount; day = addDays(day, 1)) {
    if (!routine.weekdays.includes(day.getDay())) continue;
    const date = toDateKey(day);
    if (excludedKeys.has(getSkipKey({ routineId: routine.id, date }))) continue;
    occurrences.push(buildOccurrence(routine, date));
  }
  return occurrences;
}

/** Computes the occurrences in `range` that come after each routine's `materializedThroughDate`. */
export function listOccurrences(
  routines: Routine[],
  exclusions: Exclusion[],
  range: DateRange,
  maxCountPerRoutine = Infinity,
): Task[] {
  const excludedKeys = new Set(exclusions.filter(({ routineId }) => routineId !== null).map(getSkipKey));
  return routines.flatMap((routine) =>
    listRoutineOccurrences(routine, range, excludedKeys, maxCountPerRoutine),
  );
}

/** A `materializedThroughDate` after `today` means that the clock was set back. */
export function needsMaterialization({ materializedThroughDate, endDate }: Routine, today: DateKey): boolean {
  return (
    materializedThroughDate > today || materializedThroughDate < getEarlierDate(today, endDate ?? MAX_DATE)
  );
}

/** Stores the computed occurrences up to `today`, going back at most `MAX_BACKFILL_DAY_COUNT` days. */
export function materializeRoutines(routines: Routine[], exclusions: Exclusion[], today: DateKey): ChangeSet {
  const dueRoutines = routines
    .filter((routine) => needsMaterialization(routine, today))
    .map((routine) => ({
      ...routine,
      materializedThroughDate: getEarlierDate(routine.materializedThroughDate, shiftDate(today, -1)),
    }));
  return {
    tasks: listOccurrences(dueRoutines, exclusions, getRelativeRange(today, -MAX_BACKFILL_DAY_COUNT, 0)),
    routines: dueRoutines.map((routine) => ({ ...routine, materializedThroughDate: today })),
  };
}
