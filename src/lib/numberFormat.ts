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
