import { getSignedEnergy, projectEnergy } from '../energy';
import type { TaskFields } from '../model';

export type PlannedTask = Pick<TaskFields, 'kind' | 'energy' | 'time'>;

export interface Arrangement<Item extends PlannedTask> {
  /** The input order, with untimed recharge tasks moved up as far as needed. */
  orderedTasks: Item[];
  /** The untimed recharge tasks that were moved. */
  promotedTasks: Item[];
  /** How far below 0 the lowest drain, or the end, of `orderedTasks` is. 0 means feasible. */
  energyDeficit: number;
  plannedEnergy: number;
}

function isUntimedRecharge(task: PlannedTask): boolean {
  return task.kind === 'recharge' && task.time === null;
}

export function isUntimedDrain(task: PlannedTask): boolean {
  return task.kind === 'drain' && task.time === null;
}

export function isTimedDrain(task: PlannedTask): boolean {
  return task.kind === 'drain' && task.time !== null;
}

/**
 * The feasibility rule, for undone `tasks` in list order. A recharge task that starts below 0 is
 * not a deficit by itself, so a day whose `currentEnergy` is negative can still become feasible.
 */
export function arrangeTasks<Item extends PlannedTask>(
  currentEnergy: number,
  tasks: readonly Item[],
): Arrangement<Item> {
  const remainingRecharges = tasks.filter(isUntimedRecharge);
  const orderedTasks: Item[] = [];
  const promotedTasks: Item[] = [];
  let energy = currentEnergy;
  let minEnergy = 0;

  function appendTask(task: Item): void {
    orderedTasks.push(task);
    energy += getSignedEnergy(task);
  }

  for (const task of tasks) {
    if (task.kind === 'drain') {
      while (energy < task.energy) {
        const recharge = remainingRecharges.shift();
        if (!recharge) break;
        promotedTasks.push(recharge);
        appendTask(recharge);
      }
      appendTask(task);
      minEnergy = Math.min(minEnergy, energy);
    } else if (task.time !== null) {
      appendTask(task);
    } else if (remainingRecharges[0] === task) {
      remainingRecharges.shift();
      appendTask(task);
    }
  }

  const energyDeficit = Math.max(0, -minEnergy, -energy);
  return { orderedTasks, promotedTasks, energyDeficit, plannedEnergy: energy };
}

/** Returns the first drain of `tasks` whose projection is below 0, and by how much. */
export function findFirstDeficit<Item extends PlannedTask>(
  currentEnergy: number,
  tasks: readonly Item[],
): { task: Item; energyDeficit: number } | null {
  const energyLevels = projectEnergy(currentEnergy, tasks);
  for (const [index, task] of tasks.entries()) {
    const energyAfterTask = energyLevels[index] ?? 0;
    if (task.kind === 'drain' && energyAfterTask < 0) return { task, energyDeficit: -energyAfterTask };
  }
  return null;
}
