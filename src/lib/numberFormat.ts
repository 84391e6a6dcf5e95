import type { EnergyEffect } from './model';

const MINUS_SIGN = '\u2212';

/** "−15" for a drain and "+10" for a recharge. */
export function formatSignedEnergy({ kind, energy }: EnergyEffect): string {
  return `${kind === 'drain' ? MINUS_SIGN : '+'}${energy}`;
}

export function formatPercent(value: number): string {
  return `${value < 0 ? MINUS_SIGN : ''}${Math.abs(value)}%`;
}

/** "1 task" or "3 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "3 tasks and 1 routine". A count of 0 is left out, so the result can be empty. */
export function formatContentCounts(taskCount: number, routineCount: number): string {
  const parts = [
    taskCount > 0 && formatCount(taskCount, 'task'),
    routineCount > 0 && formatCount(routineCount, 'routine'),
  ];
  return parts.filter(Boolean).join(' and ');
}
