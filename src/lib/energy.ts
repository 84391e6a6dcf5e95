import { FULL_ENERGY } from '@/constants/limits';

import { compareStrings, groupBy } from './collections';
import { listDates } from './dates';
import type { DateKey, DateRange, EnergyEffect, Task } from './model';
import { compareTaskOrder } from './ordering';

export type DayStatus = 'empty' | 'perfect' | 'off' | 'overload' | 'projected';
export type EnergyBand = 'high' | 'medium' | 'low';

export interface DaySummary {
  date: DateKey;
  taskCount: number;
  doneCount: number;
  /** The energy after all done tasks, unclamped. */
  currentEnergy: number;
  /** `currentEnergy` clamped to 0–100. */
  finalEnergy: number;
  /** The lowest energy reached by the done tasks, unclamped. */
  minEnergy: number;
  /** The energy after all tasks, done or not, unclamped. */
  plannedEnergy: number;
  status: DayStatus;
}

export function getSignedEnergy({ kind, energy }: EnergyEffect): number {
  return kind === 'drain' ? -energy : energy;
}

export function clampEnergy(energy: number): number {
  return Math.min(FULL_ENERGY, Math.max(0, energy));
}

export function getEnergyBand(energy: number): EnergyBand {
  if (energy > 50) return 'high';
  return energy >= 20 ? 'medium' : 'low';
}

/** The projection rule: returns the unclamped energy after each of `tasks`, in the order given. */
export function projectEnergy(startEnergy: number, tasks: readonly EnergyEffect[]): number[] {
  let energy = startEnergy;
  return tasks.map((task) => (energy += getSignedEnergy(task)));
}

export function getEndEnergy(startEnergy: number, tasks: readonly EnergyEffect[]): number {
  return projectEnergy(startEnergy, tasks).at(-1) ?? startEnergy;
}

export function listUndoneTasks(tasks: readonly Task[]): Task[] {
  return tasks.filter((task) => !task.done);
}

function compareCompletionOrder(first: Task, second: Task): number {
  return compareStrings(first.doneAt ?? '', second.doneAt ?? '') || compareTaskOrder(first, second);
}

function getDayStatus(summary: Omit<DaySummary, 'status'>, today: DateKey): DayStatus {
  if (summary.taskCount === 0) return 'empty';
  if (summary.plannedEnergy < 0) return 'overload';
  if (summary.date > today) return 'projected';
  if (summary.minEnergy < 0) return 'overload';
  return summary.doneCount === summary.taskCount ? 'perfect' : 'off';
}

/** `tasks` must be all tasks of `date`, cleared ones included. */
export function summarizeDay(date: DateKey, tasks: readonly Task[], today: DateKey): DaySummary {
  const doneTasks = tasks.filter((task) => task.done).sort(compareCompletionOrder);
  const energyLevels = projectEnergy(FULL_ENERGY, doneTasks);
  const currentEnergy = energyLevels.at(-1) ?? FULL_ENERGY;
  const summary = {
    date,
    taskCount: tasks.length,
    doneCount: doneTasks.length,
    currentEnergy,
    finalEnergy: clampEnergy(currentEnergy),
    minEnergy: Math.min(FULL_ENERGY, ...energyLevels),
    plannedEnergy: getEndEnergy(currentEnergy, listUndoneTasks(tasks)),
  };
  return { ...summary, status: getDayStatus(summary, today) };
}

/** Returns one summary for every date in `range`, empty days included. */
export function summarizeDays(range: DateRange, tasks: readonly Task[], today: DateKey): DaySummary[] {
  const tasksByDate = groupBy(tasks, (task) => task.date);
  return listDates(range).map((date) => summarizeDay(date, tasksByDate.get(date) ?? [], today));
}
