import type { Reminder } from '@/lib/reminders';
import type { Clock, NotificationPermission, ReminderTapListener, Scheduler } from '@/services/types';

export interface FakeScheduler extends Scheduler {
  /** The pending requests, by notification id. */
  pending: Map<string, Reminder>;
  delivered: Reminder[];
  permission: NotificationPermission;
  /** What the user answers to the permission prompt. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  shouldThrow: boolean;
  /** Moves the requests that are due by the clock to `delivered`, and returns them. */
  deliverDue: () => Reminder[];
  /** Taps a notification. Without a listener, it is the tap that launches the app. */
  tap: (reminder: Reminder) => void;
}

export function createFakeScheduler(clock: Clock): FakeScheduler {
  let tapListener: ReminderTapListener | null = null;
  let launchReminder: Reminder | null = null;

  const scheduler: FakeScheduler = {
    pending: new Map(),
    delivered: [],
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    shouldThrow: false,

    async schedule(taskId, triggerAt, title, body, target) {
      if (scheduler.shouldThrow) throw new Error(`Injected failure for taskId=${taskId}`);
      if (scheduler.permission !== 'granted' || triggerAt <= clock.getCurrentTime()) return null;
      scheduler.pending.set(taskId, { taskId, triggerAt, title, body, ...target });
      return taskId;
    },
    cancel: async (notificationId) => void scheduler.pending.delete(notificationId),
    listPending: async () => [...scheduler.pending.values()],
    dismissDelivered: async () => void (scheduler.delivered = []),
    getPermission: async () => scheduler.permission,

    async requestPermission() {
      scheduler.promptCount += 1;
      if (scheduler.permission === 'undetermined') scheduler.permission = scheduler.promptAnswer;
      return scheduler.permission;
    },

    addTapListener(listener) {
      tapListener = listener;
      if (launchReminder) scheduler.tap(launchReminder);
      return () => (tapListener = null);
    },

    deliverDue() {
      const dueReminders = [...scheduler.pending.values()].filter(
        ({ triggerAt }) => triggerAt <= clock.getCurrentTime(),
      );
      for (const { taskId } of dueReminders) scheduler.pending.delete(taskId);
      scheduler.delivered.push(...dueReminders);
      return dueReminders;
    },

    tap(reminder) {
      launchReminder = tapListener ? null : reminder;
      tapListener?.(reminder.taskId, { date: reminder.date, routineId: reminder.routineId });
    },
  };
  return scheduler;
}
