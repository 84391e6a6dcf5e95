import { combineChangeSets, type ChangeContext, type ChangeSet } from './changeSet';
import { getNextTimestamp, getRelativeRange, getWeekday, listDates, shiftDate } from './dates';
import type { DateKey, Routine, Task, TaskFields, Weekday } from './model';
import { buildOccurrence, getOccurrenceId, isScheduledOn, materializeRoutines } from './routines/occurrences';
import { buildRoutineStop, updateRoutine, type RoutineRows } from './routines/routineChanges';
import { getNewRoutineOrder } from './routines/routineOrder';
import {
  createTask,
  detachOccurrence,
  dropUntimedReminder,
  pickTaskFields,
  buildTaskDeletion,
  buildReschedule,
  updateTask,
} from './taskChanges';
import { normalizeLine, removeUnstorableCharacters } from './text';

/** The state of the Task editor. Empty `weekdays` means that the task does not repeat. */
export interface TaskDraft extends TaskFields {
  date: DateKey;
  weekdays: Weekday[];
}

/** Whether a save or delete applies to one occurrence, or to its routine from today on. */
export type EditScope = 'occurrence' | 'routine';

/** The current rows that saving a draft depends on. */
export interface DraftRows extends RoutineRows {
  /** The edited task; null for a new task and for a routine opened from the routine list. */
  task: Task | null;
  /** All tasks on `draft.date`. */
  dayTasks: Task[];
  routines: Routine[];
}

function normalizeFields(draft: TaskDraft): TaskFields {
  const fields = {
    ...pickTaskFields(draft),
    title: normalizeLine(draft.title),
    notes: removeUnstorableCharacters(draft.notes),
  };
  return dropUntimedReminder(fields);
}

/** Returns the members of `fields` that differ from `original`. A changed reminder brings its time along. */
function getChangedFields(fields: TaskFields, original: TaskFields): Partial<TaskFields> {
  const names = (Object.keys(fields) as (keyof TaskFields)[]).filter(
    (name) => fields[name] !== original[name],
  );
  if (names.includes('reminderOffsetMin') && fields.reminderOffsetMin !== null) names.push('time');
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

/** Returns the first date from `draft.date` on that has the task. */
export function getFirstDate({ date, weekdays }: TaskDraft): DateKey {
  if (weekdays.length === 0 || weekdays.includes(getWeekday(date))) return date;
  return (
    listDates(getRelativeRange(date, 1, 6)).find((other) => weekdays.includes(getWeekday(other))) ?? date
  );
}

/** An unchanged task is not written, because a new `updatedAt` would win a merge against a real change. */
export function saveSingleTask(
  draft: TaskDraft,
  { task, dayTasks }: DraftRows,
  context: ChangeContext,
): ChangeSet {
  const fields = normalizeFields(draft);
  if (!task) return { tasks: [createTask(fields, draft.date, dayTasks, context)] };
  const editedTask = updateTask(task, fields, context.now);
  if (draft.date !== task.date) return buildReschedule(editedTask, draft.date, dayTasks, context);
  return Object.keys(getChangedFields(fields, task)).length === 0 ? {} : { tasks: [editedTask] };
}

/**
 * Makes `task` the occurrence of `routine` on its `startDate`. An ordinary task keeps its id, so that
 * a merge matches it with its older copy; an occurrence of a stopped routine gets a new one.
 */
function convertToOccurrence(task: Task, routine: Routine): ChangeSet {
  const date = routine.startDate;
  const id = task.routineId === null ? task.id : getOccurrenceId(routine.id, date);
  const order = task.date === date ? task.order : routine.order;
  // An `updatedAt` equal to `routine.createdAt` would mark the occurrence as untouched.
  const timestamp = getNextTimestamp(routine.createdAt, routine.createdAt);
  const occurrence = updateTask(
    task,
    { ...pickTaskFields(routine), id, date, order, routineId: routine.id },
    timestamp,
  );
  return { ...(id === task.id ? {} : buildTaskDeletion(task)), tasks: [occurrence] };
}

/** Creates a routine. Of the past days, only `draft.date` can get an occurrence. */
export function startRoutine(draft: TaskDraft, rows: DraftRows, context: ChangeContext): ChangeSet {
  const { now, today, createId } = context;
  const { task, dayTasks, routines } = rows;
  const routine: Routine = {
    ...normalizeFields(draft),
    id: createId(),
    order: getNewRoutineOrder(task, dayTasks, routines),
    weekdays: draft.weekdays,
    startDate: draft.date,
    endDate: null,
    materializedThroughDate: shiftDate(today, -1),
    createdAt: now,
    updatedAt: now,
  };
  const hasPastOccurrence = draft.date < today && isScheduledOn(routine, draft.date);
  const pastOccurrences = hasPastOccurrence ? [buildOccurrence(routine, draft.date)] : [];
  const firstDayChanges = task ? convertToOccurrence(task, routine) : { tasks: pastOccurrences };
  const dueChanges = materializeRoutines([routine], firstDayChanges.tasks ?? [], today);
  return combineChangeSets([{ routines: [routine] }, firstDayChanges, dueChanges]);
}

/**
 * Saves `draft` to `routine` from today on. Only the fields that the user changed apply, because the
 * opened occurrence can be older than the routine. Without weekdays the routine stops, and the opened day remains.
 */
export function saveRoutine(
  draft: TaskDraft,
  routine: Routine,
  rows: DraftRows,
  context: ChangeContext,
): ChangeSet {
  const { task } = rows;
  const { date, weekdays } = draft;
  const fields = normalizeFields(draft);
  const editedRoutine = dropUntimedReminder({
    ...routine,
    ...getChangedFields(fields, task ?? routine),
    weekdays,
  });
  const isStopping = weekdays.length === 0;
  const routineChanges = isStopping
    ? buildRoutineStop(routine, rows, context)
    : updateRoutine(routine, editedRoutine, rows, context);
  if (!task) return routineChanges;

  const isReplaced = !task.done && task.date >= context.today;
  const isDateNewlyScheduled =
    date >= context.today && isScheduledOn(editedRoutine, date) && !isScheduledOn(routine, date);
  if (date !== task.date && !(isReplaced && isDateNewlyScheduled)) {
    const tasks = routineChanges.tasks?.filter(({ id }) => id !== task.id);
    return combineChangeSets([{ ...routineChanges, tasks }, saveSingleTask(draft, rows, context)]);
  }
  if (isStopping && isReplaced) {
    return combineChangeSets([routineChanges, detachOccurrence({ ...task, ...fields }, context)]);
  }
  return routineChanges;
}
