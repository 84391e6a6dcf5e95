import type { TimeOfDay } from './model';

const MINUTES_PER_DAY = 24 * 60;

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `hour` and `minute` may be out of range; the result wraps around midnight. */
export function buildTimeOfDay(hour: number, minute: number): TimeOfDay {
  const minuteOfDay = (hour * 60 + minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}

export function toTwelveHour(hour: number): number {
  return hour % 12 || 12;
}

export function formatTimeOfDay(time: TimeOfDay, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const { hour, minute } = parseTimeOfDay(time);
  return `${toTwelveHour(hour)}:${padTwoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}
