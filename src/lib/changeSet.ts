import { indexById } from './collections';
import { getNextTimestamp } from './dates';
import type { DateKey, Folder, Routine, RoutineSkip, Settings, Task, Timestamp } from './model';

/** The rows to upsert and the keys to delete in one transaction. The last upsert of an id wins. */
export interface ChangeSet {
  tasks?: Task[];
  deletedTaskIds?: string[];
  routines?: Routine[];
  skips?: RoutineSkip[];
  deletedSkips?: RoutineSkip[];
  folders?: Folder[];
  deletedFolderIds?: string[];
  settings?: Settings;
}

/** The impure inputs of a function that builds a `ChangeSet`. */
export interface ChangeContext {
  now: Timestamp;
  today: DateKey;
  createId: () => string;
}

/** The stored rows that a `ChangeSet` overwrites or deletes. */
export interface PreviousRows {
  tasks: Task[];
  routines: Routine[];
  skips: RoutineSkip[];
}

export function getSkipKey({ routineId, date }: { routineId: string | null; date: DateKey }): string {
  return `${routineId}/${date}`;
}

export function isEmptyChangeSet({ settings, ...rowLists }: ChangeSet): boolean {
  return !settings && Object.values(rowLists).every((rows) => rows.length === 0);
}

/** Concatenates the task, routine and skip changes of `changeSets`. */
export function combineChangeSets(changeSets: ChangeSet[]): ChangeSet {
  return {
    tasks: changeSets.flatMap((changeSet) => changeSet.tasks ?? []),
    deletedTaskIds: changeSets.flatMap((changeSet) => changeSet.deletedTaskIds ?? []),
    routines: changeSets.flatMap((changeSet) => changeSet.routines ?? []),
    skips: changeSets.flatMap((changeSet) => changeSet.skips ?? []),
  };
}

/** A row that was only reordered keeps its `updatedAt`; every other restored row gets a new one. */
function restoreRows<Row extends Task | Routine>(previous: Row[], written: Row[], now: Timestamp): Row[] {
  const writtenRowsById = indexById(written);
  return previous.map((row) => {
    const writtenRow = writtenRowsById.get(row.id);
    if (writtenRow?.updatedAt === row.updatedAt) return row;
    return { ...row, updatedAt: getNextTimestamp((writtenRow ?? row).updatedAt, now) };
  });
}

/** Returns the changes that undo the task, routine and skip changes of `changeSet`. */
export function invertChangeSet(changeSet: ChangeSet, previousRows: PreviousRows, now: Timestamp): ChangeSet {
  const { tasks = [], routines = [], skips = [] } = changeSet;
  const previousTasksById = indexById(previousRows.tasks);
  const previousSkipKeys = new Set(previousRows.skips.map(getSkipKey));
  return {
    tasks: restoreRows(previousRows.tasks, tasks, now),
    deletedTaskIds: tasks.map((task) => task.id).filter((id) => !previousTasksById.has(id)),
    routines: restoreRows(previousRows.routines, routines, now),
    deletedSkips: skips.filter((skip) => !previousSkipKeys.has(getSkipKey(skip))),
  };
}
