import { MAX_PENDING_REMINDER_COUNT } from '@/constants/limits';

import { compareStrings } from './collections';
import { MILLISECONDS_PER_MINUTE, toLocalDate } from './dates';
import type { DateKey, Task, TimeOfDay } from './model';
import { formatSignedEnergy } from './numberFormat';

/** Identifies the day that a tap on the notification opens. */
export interface ReminderTarget {
  date: DateKey;
  routineId: string | null;
}

/** A notification request. `taskId` is also the request's identifier. */
export interface Reminder extends ReminderTarget {
  taskId: string;
  triggerAt: Date;
  title: string;
  body: string;
}

export interface ReminderChanges {
  /** The reminders that should be pending: the soonest future ones. */
  expectedReminders: Reminder[];
  /** The expected reminders that are not pending in their current form. */
  missingReminders: Reminder[];
  obsoleteTaskIds: string[];
}

export function getTriggerTime(task: Pick<Task, 'date' | 'time' | 'reminderOffsetMin'>): Date | null {
  if (task.time === null || task.reminderOffsetMin === null) return null;
  const taskTime = toLocalDate(task.date, task.time).getTime();
  return new Date(taskTime - task.reminderOffsetMin * MILLISECONDS_PER_MINUTE);
}

/** Returns the reminders of the undone `tasks`, past ones included, soonest first. */
export function listReminders(tasks: Task[], formatTime: (time: TimeOfDay) => string): Reminder[] {
  const reminders = tasks.flatMap((task) => {
    const triggerAt = getTriggerTime(task);
    if (task.done || triggerAt === null || task.time === null) return [];
    const title = `Planned for ${formatTime(task.time)}`;
    const body = `${task.title} · ${formatSignedEnergy(task)} energy`;
    return [{ taskId: task.id, date: task.date, routineId: task.routineId, triggerAt, title, body }];
  });
  return reminders.sort(
    (first, second) =>
      first.triggerAt.getTime() - second.triggerAt.getTime() || compareStrings(first.taskId, second.taskId),
  );
}

function getContentKey({ taskId, date, triggerAt, title, body }: Reminder): string {
  return [taskId, date, triggerAt.getTime(), title, body].join('\n');
}

/**
 * Compares the result of `listReminders` with `pendingReminders`. An unchanged request whose trigger
 * has passed is not obsolete, because Android may still deliver it late.
 */
export function diffReminders(
  reminders: Reminder[],
  pendingReminders: Reminder[],
  now: Date,
): ReminderChanges {
  const dueReminders = reminders.filter((reminder) => reminder.triggerAt <= now);
  const expectedReminders = reminders.slice(
    dueReminders.length,
    dueReminders.length + MAX_PENDING_REMINDER_COUNT,
  );
  const validKeys = new Set([...dueReminders, ...expectedReminders].map(getContentKey));
  const pendingKeys = new Set(pendingReminders.map(getContentKey));
  return {
    expectedReminders,
    missingReminders: expectedReminders.filter((reminder) => !pendingKeys.has(getContentKey(reminder))),
    obsoleteTaskIds: pendingReminders
      .filter((reminder) => !validKeys.has(getContentKey(reminder)))
      .map((reminder) => reminder.taskId),
  };
}
