import { getSignedEnergy, type DaySummary } from '../energy';
import type { DateKey, EnergyEffect, Task } from '../model';

export type UpcomingDay = Pick<DaySummary, 'date' | 'plannedEnergy'>;

export interface Destination {
  date: DateKey;
  /** Where the day ends with the rescheduled task on it. */
  plannedEnergy: number;
  isBelowReserve: boolean;
}

function toDestination(task: EnergyEffect, day: UpcomingDay, reserveEnergy: number): Destination {
  const plannedEnergy = day.plannedEnergy + getSignedEnergy(task);
  return { date: day.date, plannedEnergy, isBelowReserve: plannedEnergy < reserveEnergy };
}

export function listDestinations(
  task: EnergyEffect,
  days: UpcomingDay[],
  reserveEnergy: number,
): Destination[] {
  return days.map((day) => toDestination(task, day, reserveEnergy));
}

/** The destination rule: the first of `days` that keeps `reserveEnergy`, else the one with the most energy. */
export function findDestination(task: EnergyEffect, days: UpcomingDay[], reserveEnergy: number): Destination {
  const destinations = listDestinations(task, days, reserveEnergy);
  return (
    destinations.find((destination) => !destination.isBelowReserve) ??
    destinations.reduce((best, other) => (other.plannedEnergy > best.plannedEnergy ? other : best))
  );
}

/** Returns `days` with `energyChange` added to the `plannedEnergy` of `date`. */
export function adjustPlannedEnergy(days: UpcomingDay[], date: DateKey, energyChange: number): UpcomingDay[] {
  return days.map((day) =>
    day.date === date ? { date, plannedEnergy: day.plannedEnergy + energyChange } : day,
  );
}

/**
 * Gives each of `tasks` a destination, counting the tasks already sent to each day. Tasks with an
 * entry in `chosenDates` are counted first, so that the automatic choices work around them.
 */
export function assignDestinations(
  tasks: Task[],
  upcomingDays: UpcomingDay[],
  reserveEnergy: number,
  chosenDates: ReadonlyMap<string, DateKey>,
): { destinations: Map<string, Destination>; resultingDays: UpcomingDay[] } {
  const destinations = new Map<string, Destination>();
  let days = upcomingDays;
  const chosenTasks = tasks.filter((task) => chosenDates.has(task.id));
  const automaticTasks = tasks.filter((task) => !chosenDates.has(task.id));
  for (const task of [...chosenTasks, ...automaticTasks]) {
    const chosenDay = days.find((day) => day.date === chosenDates.get(task.id));
    const destination = findDestination(task, chosenDay ? [chosenDay] : days, reserveEnergy);
    destinations.set(task.id, destination);
    days = adjustPlannedEnergy(days, destination.date, getSignedEnergy(task));
  }
  return { destinations, resultingDays: days };
}
