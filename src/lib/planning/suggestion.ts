import { MILLISECONDS_PER_MINUTE, toLocalDate } from '../dates';
import type { PlannerStrategy, Task } from '../model';
import { arrangeTasks, isTimedDrain, isUntimedDrain } from './feasibility';
import { sortByEnergy } from './overloadFixes';

const RECHARGE_EXPIRY_MIN = 120;

export interface PlannerInput {
  currentEnergy: number;
  /** The day's undone tasks, in list order. */
  dayTasks: Task[];
  /** Undone drains of earlier days, newest first. Empty unless the day is today. */
  overdueTasks: Task[];
  reserveEnergy: number;
  strategy: PlannerStrategy;
  now: Date;
}

export function isExpiredRecharge(task: Task, now: Date): boolean {
  if (task.kind !== 'recharge' || task.time === null) return false;
  const elapsedMilliseconds = now.getTime() - toLocalDate(task.date, task.time).getTime();
  return elapsedMilliseconds > RECHARGE_EXPIRY_MIN * MILLISECONDS_PER_MINUTE;
}

/** Returns the selected tasks in the order that the day has after the plan is applied. */
export function listSelectedTasks(input: PlannerInput, selectedIds: ReadonlySet<string>): Task[] {
  return [...input.dayTasks, ...input.overdueTasks].filter((task) => selectedIds.has(task.id));
}

/**
 * The selection test: returns the energy that `selectedIds` plus `task` lack to be feasible and to
 * end at or above the reserve. 0 means that `task` can be selected.
 */
export function getSelectionDeficit(
  input: PlannerInput,
  selectedIds: ReadonlySet<string>,
  task: Task,
): number {
  const tasks = listSelectedTasks(input, new Set(selectedIds).add(task.id));
  const { energyDeficit, plannedEnergy } = arrangeTasks(input.currentEnergy, tasks);
  return Math.max(energyDeficit, input.reserveEnergy - plannedEnergy);
}

/** Returns the ids of the tasks that the planner selects when it opens. */
export function suggestSelection(input: PlannerInput): Set<string> {
  const { dayTasks, overdueTasks, strategy, now } = input;
  const fixedTasks = dayTasks.filter(
    (task) => isTimedDrain(task) || (task.kind === 'recharge' && !isExpiredRecharge(task, now)),
  );
  const selectedIds = new Set(fixedTasks.map((task) => task.id));

  const candidateGroups = [
    dayTasks.filter((task) => task.routineId !== null),
    dayTasks.filter((task) => task.routineId === null),
    overdueTasks,
  ];
  for (const group of candidateGroups) {
    const drains = group.filter(isUntimedDrain);
    for (const task of strategy === 'mostTasks' ? sortByEnergy(drains) : drains) {
      if (getSelectionDeficit(input, selectedIds, task) === 0) selectedIds.add(task.id);
    }
  }
  return selectedIds;
}
