import { combineChangeSets, type ChangeContext, type ChangeSet } from './changeSet';
import { getLaterDate, getNextTimestamp, getRelativeRange, getWeekday, listDates, shiftDate } from './dates';
import type { DateKey, Routine, Task, TaskFields, Weekday } from './model';
import { getNextOrder } from './ordering';
import { buildOccurrence, isScheduledOn, materializeRoutines } from './routines/occurrences';
import { stopRoutine, updateRoutine, type RoutineRows } from './routines/routineChanges';
import {
  createTask,
  detachOccurrence,
  pickTaskFields,
  removeTask,
  rescheduleTask,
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
  return {
    ...pickTaskFields(draft),
    title: normalizeLine(draft.title),
    notes: removeUnstorableCharacters(draft.notes),
    reminderOffsetMin: draft.time === null ? null : draft.reminderOffsetMin,
  };
}

/** Returns the first date from `draft.date` on that has the task. */
export function getFirstDate({ date, weekdays }: TaskDraft): DateKey {
  if (weekdays.length === 0 || weekdays.includes(getWeekday(date))) return date;
  return (
    listDates(getRelativeRange(date, 1, 6)).find((other) => weekdays.includes(getWeekday(other))) ?? date
  );
}

export function saveSingleTask(
  draft: TaskDraft,
  { task, dayTasks }: DraftRows,
  context: ChangeContext,
): ChangeSet {
  const fields = normalizeFields(draft);
  if (!task) return { tasks: [createTask(fields, draft.date, dayTasks, context)] };
  const editedTask = updateTask(task, fields, context.now);
  if (draft.date === task.date) return { tasks: [editedTask] };
  return rescheduleTask(editedTask, draft.date, dayTasks, context);
}

/** Creates a routine. An existing task becomes its first occurrence, and keeps its position and done state. */
export function startRoutine(draft: TaskDraft, rows: DraftRows, context: ChangeContext): ChangeSet {
  const { now, today, createId } = context;
  const { task, dayTasks, routines } = rows;
  const routine: Routine = {
    ...normalizeFields(draft),
    id: createId(),
    order: getNextOrder([...dayTasks, ...routines]),
    weekdays: draft.weekdays,
    startDate: draft.date,
    endDate: null,
    materializedThroughDate: shiftDate(getLaterDate(draft.date, today), -1),
    createdAt: now,
    updatedAt: now,
  };

  const firstOccurrences: Task[] = [];
  if (task) {
    const { done, doneAt, cleared } = task;
    const order = task.date === draft.date ? task.order : routine.order;
    const updatedAt = getNextTimestamp(routine.createdAt, now);
    firstOccurrences.push({
      ...buildOccurrence(routine, draft.date, order),
      done,
      doneAt,
      cleared,
      updatedAt,
    });
  } else if (draft.date < today && isScheduledOn(routine, draft.date)) {
    firstOccurrences.push(buildOccurrence(routine, draft.date));
  }

  return combineChangeSets([
    task ? removeTask(task) : {},
    { routines: [routine], tasks: firstOccurrences },
    materializeRoutines([routine], firstOccurrences, today),
  ]);
}

/** Saves `draft` to `routine` from today on. Without weekdays the routine stops, and the opened day remains. */
export function saveRoutine(
  draft: TaskDraft,
  routine: Routine,
  rows: DraftRows,
  context: ChangeContext,
): ChangeSet {
  const { task } = rows;
  const fields = normalizeFields(draft);
  const isStopping = draft.weekdays.length === 0;
  const routineChanges = isStopping
    ? stopRoutine(routine, rows, context)
    : updateRoutine(routine, { ...fields, weekdays: draft.weekdays }, rows, context);
  if (!task) return routineChanges;

  if (draft.date !== task.date) {
    const tasks = routineChanges.tasks?.filter(({ id }) => id !== task.id);
    return combineChangeSets([{ ...routineChanges, tasks }, saveSingleTask(draft, rows, context)]);
  }
  if (isStopping && !task.done && task.date >= context.today) {
    return combineChangeSets([routineChanges, detachOccurrence({ ...task, ...fields }, context)]);
  }
  return routineChanges;
}
