import type { Clock } from './types';

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  sleep: (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds)),
};
