import { DESTINATION_DAY_COUNT, OVERDUE_DAY_COUNT } from '@/constants/limits';
import type { ChangeContext, ChangeSet } from '@/lib/changeSet';
import { getRelativeRange, shiftDate } from '@/lib/dates';
import type { DateKey, Task, TaskKey, TaskTemplate } from '@/lib/model';
import { moveTaskBefore, sortTasksByTime } from '@/lib/ordering';
import { buildPlanChanges, type Plan } from '@/lib/planning/plan';
import { propagateOrder } from '@/lib/routines/routineOrder';
import {
  clearDoneTasks,
  createLowEnergyTasks,
  createTask,
  expandTemplate,
  buildTaskDeletion,
  buildReschedule,
  toggleTaskDone,
} from '@/lib/taskChanges';
import { abbreviateTitle, normalizeLine } from '@/lib/text';

import { commitChanges, type CommitOptions } from '../commit';
import { findTask, readDayTasks, reloadDayTasks, reloadState } from '../reads';
import type { StoreContext } from '../state';

type BuildChanges<Input> = (input: Input, changeContext: ChangeContext) => ChangeSet | Promise<ChangeSet>;

export function describeAddition({ title }: TaskTemplate): string {
  return `Added ${abbreviateTitle(title)}`;
}

export function describeMove({ title }: Task, dateText: string): string {
  return `Moved ${abbreviateTitle(title)} to ${dateText}`;
}

/** Changes nothing if an earlier job has removed the task. */
function commitTaskChanges(
  context: StoreContext,
  key: TaskKey,
  buildChanges: BuildChanges<Task>,
  options: CommitOptions,
): Promise<boolean> {
  async function buildTaskChanges(changeContext: ChangeContext): Promise<ChangeSet> {
    const task = await findTask(context.repository, key);
    return task ? buildChanges(task, changeContext) : {};
  }
  return commitChanges(context, buildTaskChanges, options);
}

function commitDayChanges(
  context: StoreContext,
  date: DateKey,
  buildChanges: BuildChanges<Task[]>,
  undoText?: string,
): Promise<boolean> {
  return commitChanges(
    context,
    async (changeContext) => buildChanges(await readDayTasks(context.repository, date), changeContext),
    { undoText },
  );
}

/** Saves the result of `reorder`. From today on, the day's routines keep the new relative order. */
function commitOrder(
  context: StoreContext,
  date: DateKey,
  reorder: (dayTasks: Task[]) => Task[],
  undoText?: string,
): Promise<boolean> {
  async function buildChanges(dayTasks: Task[], { today }: ChangeContext): Promise<ChangeSet> {
    const changedTasks = reorder(dayTasks);
    if (date < today || changedTasks.length === 0) return { tasks: changedTasks };
    const { occurrences } = await context.repository.readRoutineRows(shiftDate(date, 1));
    return propagateOrder(dayTasks, changedTasks, await context.repository.listRoutines(), occurrences);
  }
  return commitDayChanges(context, date, buildChanges, undoText);
}

/** Adds a task to the end of the selected day. */
export function addTask(context: StoreContext, template: TaskTemplate, undoText?: string): Promise<boolean> {
  async function buildChanges(changeContext: ChangeContext): Promise<ChangeSet> {
    const date = context.getState().selectedDate;
    const fields = expandTemplate({ ...template, title: normalizeLine(template.title) });
    return { tasks: [createTask(fields, date, await readDayTasks(context.repository, date), changeContext)] };
  }
  return commitChanges(context, buildChanges, { undoText });
}

export function toggleTask(context: StoreContext, key: TaskKey, undoText?: string): Promise<boolean> {
  context.services.haptics.playCheck();
  function reload(): Promise<void> {
    return key.date === context.getState().selectedDate ? reloadDayTasks(context) : reloadState(context);
  }
  return commitTaskChanges(context, key, (task, { now }) => ({ tasks: [toggleTaskDone(task, now)] }), {
    undoText,
    reload,
  });
}

/** Deletes an ordinary task, or skips an occurrence. */
export function deleteTask(context: StoreContext, task: Task): Promise<boolean> {
  const verb = task.routineId === null ? 'Deleted' : 'Skipped';
  return commitTaskChanges(context, task, buildTaskDeletion, {
    undoText: `${verb} ${abbreviateTitle(task.title)}`,
  });
}

export function rescheduleTask(context: StoreContext, task: Task, date: DateKey): Promise<boolean> {
  const { dateFormatter, today } = context.getState();
  return commitTaskChanges(
    context,
    task,
    async (latestTask, changeContext) =>
      buildReschedule(latestTask, date, await readDayTasks(context.repository, date), changeContext),
    { undoText: describeMove(task, dateFormatter.formatNearDate(date, today)) },
  );
}

/** Moves a task directly before `nextTaskId`, or to the end of its day if that is null. */
export function reorderTask(
  context: StoreContext,
  key: TaskKey,
  nextTaskId: string | null,
): Promise<boolean> {
  return commitOrder(context, key.date, (dayTasks) => {
    const task = dayTasks.find(({ id }) => id === key.id);
    return task ? moveTaskBefore(dayTasks, task, nextTaskId) : [];
  });
}

export function sortDayByTime(context: StoreContext, date: DateKey): Promise<boolean> {
  return commitOrder(context, date, sortTasksByTime, 'Sorted by time');
}

export function clearCompletedTasks(context: StoreContext, date: DateKey): Promise<boolean> {
  return commitDayChanges(
    context,
    date,
    (dayTasks, { now }) => ({ tasks: clearDoneTasks(dayTasks, now) }),
    'Completed tasks cleared',
  );
}

export function recordLowEnergy(context: StoreContext, energyLevel: number): Promise<boolean> {
  async function buildChanges(changeContext: ChangeContext): Promise<ChangeSet> {
    const todayTasks = await readDayTasks(context.repository, changeContext.today);
    return { tasks: createLowEnergyTasks(energyLevel, todayTasks, changeContext) };
  }
  return commitChanges(context, buildChanges, { undoText: `Energy set to ${energyLevel}%` });
}

export function applyPlan(context: StoreContext, plan: Plan, undoText: string): Promise<boolean> {
  async function buildChanges(changeContext: ChangeContext): Promise<ChangeSet> {
    const range = getRelativeRange(plan.date, -OVERDUE_DAY_COUNT, DESTINATION_DAY_COUNT);
    return buildPlanChanges(plan, await context.repository.listTasks(range), changeContext);
  }
  return commitChanges(context, buildChanges, { undoText });
}
