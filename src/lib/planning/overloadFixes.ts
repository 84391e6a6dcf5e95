import type { EnergyEffect, Task, TaskTemplate } from '../model';
import { STARTER_TEMPLATES } from '../templates';
import { findDestination, type Destination, type UpcomingDay } from './destination';
import { arrangeTasks, isUntimedDrain, type PlannedTask } from './feasibility';

export interface RechargeFix {
  template: TaskTemplate;
  /** The deficit that remains with the recharge task added; 0 if the day becomes feasible. */
  remainingDeficit: number;
}

export interface RescheduleFix {
  task: Task;
  destination: Destination;
}

export function sortByEnergy<Item extends EnergyEffect>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => first.energy - second.energy);
}

/** Returns the smallest sufficient recharge among `recentTemplates`, else among the starters, else the largest. */
export function findRechargeFix(
  currentEnergy: number,
  undoneTasks: readonly PlannedTask[],
  recentTemplates: TaskTemplate[],
): RechargeFix {
  const fixes = [...sortByEnergy(recentTemplates), ...sortByEnergy(STARTER_TEMPLATES)]
    .filter((template) => template.kind === 'recharge')
    .map((template) => {
      const { energyDeficit } = arrangeTasks(currentEnergy, [...undoneTasks, { ...template, time: null }]);
      return { template, remainingDeficit: energyDeficit };
    });
  return fixes.reduce((best, fix) => (fix.remainingDeficit < best.remainingDeficit ? fix : best));
}

/** Returns the smallest untimed drain without which the day is feasible. It is never an occurrence. */
export function findRescheduleFix(
  currentEnergy: number,
  undoneTasks: Task[],
  upcomingDays: UpcomingDay[],
  reserveEnergy: number,
): RescheduleFix | null {
  const candidates = undoneTasks.filter((task) => isUntimedDrain(task) && task.routineId === null);
  const task = sortByEnergy(candidates).find((candidate) => {
    const otherTasks = undoneTasks.filter((other) => other !== candidate);
    return arrangeTasks(currentEnergy, otherTasks).energyDeficit === 0;
  });
  return task ? { task, destination: findDestination(task, upcomingDays, reserveEnergy) } : null;
}
