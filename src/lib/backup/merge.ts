import { getSkipKey } from '../changeSet';
import { indexById } from '../collections';
import { getEarlierDate, getLaterDate, toDateKey } from '../dates';
import type { DateKey, Folder, Routine, RoutineSkip, Snapshot, Task } from '../model';
import { isRoutineActive, isScheduledOn, isUntouchedOccurrence } from '../routines/occurrences';
import { listMissingOccurrences } from '../routines/routineChanges';
import { pickTaskFields } from '../taskChanges';
import { foldCase } from '../text';

/** The rows that a merge adds or overwrites, and the untouched occurrences that it removes. */
export interface MergeChanges extends Snapshot {
  deletedTaskIds: string[];
}

/** Matches the folders of `imported` to `localFolders` by id, then by name, and updates each `folderId`. */
export function mapFolders(imported: Snapshot, localFolders: Folder[]): Snapshot {
  const targetIds = new Map(localFolders.map(({ id }) => [id, id]));
  const idsByName = new Map(localFolders.map(({ id, name }) => [foldCase(name), id]));
  const newFolders: Folder[] = [];
  for (const folder of imported.folders) {
    if (targetIds.has(folder.id)) continue;
    const nameKey = foldCase(folder.name);
    if (!idsByName.has(nameKey)) {
      idsByName.set(nameKey, folder.id);
      newFolders.push(folder);
    }
    targetIds.set(folder.id, idsByName.get(nameKey) ?? folder.id);
  }

  function mapFolderId<Row extends Task | Routine>(row: Row): Row {
    const folderId = targetIds.get(row.folderId ?? '') ?? null;
    return folderId === row.folderId ? row : { ...row, folderId };
  }
  const { tasks, routines, skips } = imported;
  return { folders: newFolders, tasks: tasks.map(mapFolderId), routines: routines.map(mapFolderId), skips };
}

/** The newer `updatedAt` wins, and a tie keeps the local row. */
function selectNewerRow<Row extends Task | Routine>(localRow: Row | undefined, importedRow: Row): Row {
  return localRow && localRow.updatedAt >= importedRow.updatedAt ? localRow : importedRow;
}

function mergeRoutine(localRoutine: Routine | undefined, importedRoutine: Routine): Routine {
  if (!localRoutine) return importedRoutine;
  const routine = selectNewerRow(localRoutine, importedRoutine);
  const materializedThroughDate = getLaterDate(
    localRoutine.materializedThroughDate,
    importedRoutine.materializedThroughDate,
  );
  if (materializedThroughDate === routine.materializedThroughDate) return routine;
  return { ...routine, materializedThroughDate };
}

/**
 * Returns `task` as the merged routines and skips leave it, or null if they remove it. An untouched
 * occurrence follows its routine from the day of the routine's last edit on, because the phone that
 * did not make the edit has gone on storing the old version.
 */
function reconcileOccurrence(
  task: Task,
  routine: Routine | undefined,
  skipKeys: ReadonlySet<string>,
  today: DateKey,
): Task | null {
  if (!routine || !isUntouchedOccurrence(task, routine)) return task;
  if (skipKeys.has(getSkipKey(task)) || !isRoutineActive(routine, task.date)) return null;
  if (task.date < getEarlierDate(today, toDateKey(new Date(routine.updatedAt)))) return task;
  return isScheduledOn(routine, task.date) ? { ...task, ...pickTaskFields(routine) } : null;
}

function hasEqualFields(first: Task, second: Task | undefined): boolean {
  if (first === second) return true;
  const fields = Object.keys(first) as (keyof Task)[];
  return !!second && fields.every((field) => field === 'notificationId' || first[field] === second[field]);
}

function listNewSkips(localSkips: RoutineSkip[], importedSkips: RoutineSkip[]): RoutineSkip[] {
  const localKeys = new Set(localSkips.map(getSkipKey));
  return importedSkips.filter((skip) => !localKeys.has(getSkipKey(skip)));
}

export function buildMergeChanges(local: Snapshot, backup: Snapshot, today: DateKey): MergeChanges {
  const imported = mapFolders(backup, local.folders);
  const allSkips = [...local.skips, ...imported.skips];

  const localRoutines = indexById(local.routines);
  const routines = new Map(localRoutines);
  for (const routine of imported.routines) {
    routines.set(routine.id, mergeRoutine(localRoutines.get(routine.id), routine));
  }

  const localTasks = indexById(local.tasks);
  const winningTasks = new Map(localTasks);
  for (const task of imported.tasks) winningTasks.set(task.id, selectNewerRow(localTasks.get(task.id), task));

  const skipKeys = new Set(allSkips.map(getSkipKey));
  const mergedTasks = [...winningTasks.values()].flatMap(
    (task) => reconcileOccurrence(task, routines.get(task.routineId ?? ''), skipKeys, today) ?? [],
  );
  const todayRows = { occurrences: mergedTasks.filter((task) => task.date === today), skips: allSkips };
  const missingOccurrences = [...routines.values()].flatMap((routine) =>
    listMissingOccurrences(routine, todayRows, today),
  );
  const mergedIds = new Set(mergedTasks.map((task) => task.id));

  return {
    folders: imported.folders,
    routines: [...routines.values()].filter((routine) => routine !== localRoutines.get(routine.id)),
    skips: listNewSkips(local.skips, imported.skips),
    tasks: [
      ...mergedTasks.filter((task) => !hasEqualFields(task, localTasks.get(task.id))),
      ...missingOccurrences,
    ],
    deletedTaskIds: local.tasks.map((task) => task.id).filter((id) => !mergedIds.has(id)),
  };
}

export interface MergeCounts {
  addedTaskCount: number;
  updatedTaskCount: number;
  deletedTaskCount: number;
  addedFolderCount: number;
  changedRoutineCount: number;
}

export function countMergeChanges(local: Snapshot, changes: MergeChanges): MergeCounts {
  const localTaskIds = new Set(local.tasks.map((task) => task.id));
  const localRoutines = indexById(local.routines);
  const updatedTaskCount = changes.tasks.filter((task) => localTaskIds.has(task.id)).length;
  return {
    addedTaskCount: changes.tasks.length - updatedTaskCount,
    updatedTaskCount,
    deletedTaskCount: changes.deletedTaskIds.length,
    addedFolderCount: changes.folders.length,
    changedRoutineCount: changes.routines.filter(
      (routine) => routine.updatedAt !== localRoutines.get(routine.id)?.updatedAt,
    ).length,
  };
}
