import { getEarlierDate, toDateKey } from '@/lib/dates';
import { diffReminders, listReminders } from '@/lib/reminders';

import { createSerialQueue } from './serialQueue';
import type { StoreContext } from './state';

/**
 * Makes the pending notifications equal to the soonest future reminders. A scheduler call that
 * fails does not stop the others; the first error is thrown at the end.
 */
async function reconcileReminders(context: StoreContext, rescheduleAll: boolean): Promise<void> {
  const { services, repository, enqueue } = context;
  const { scheduler, clock } = services;
  const notificationPermission = await scheduler.getPermission();
  const pendingReminders = await scheduler.listPending();

  // A request that is due and not yet delivered can belong to a day before today.
  const today = toDateKey(clock.getCurrentTime());
  const startDate = pendingReminders.map(({ date }) => date).reduce(getEarlierDate, today);
  const tasks = await enqueue(() => repository.listReminderTasks(startDate));
  const reminders = listReminders(tasks, context.getState().dateFormatter.formatTime);
  const { expectedReminders, missingReminders, obsoleteTaskIds } = diffReminders(
    reminders,
    pendingReminders,
    clock.getCurrentTime(),
  );
  context.setState({ notificationPermission, hasFutureReminder: expectedReminders.length > 0 });

  const errors: unknown[] = [];
  const notificationIds = new Map(pendingReminders.map(({ taskId }) => [taskId, taskId]));
  for (const taskId of obsoleteTaskIds) {
    await scheduler.cancel(taskId).catch((error: unknown) => errors.push(error));
    notificationIds.delete(taskId);
  }
  if (notificationPermission === 'granted') {
    for (const { taskId, triggerAt, title, body, ...target } of rescheduleAll
      ? expectedReminders
      : missingReminders) {
      try {
        const notificationId = await scheduler.schedule(taskId, triggerAt, title, body, target);
        if (notificationId !== null) notificationIds.set(taskId, notificationId);
      } catch (error) {
        errors.push(error);
      }
    }
  }

  await enqueue(() => repository.setNotificationIds(notificationIds));
  if (errors.length > 0) throw errors[0];
}

function reportReconcileError({ services, setState }: StoreContext, error: unknown): void {
  services.system.logError(error);
  // A reconcile follows every undoable action, whose toast must keep its text and its Undo.
  setState(({ toast }) => {
    const undoToast = toast?.buildUndoChanges && !toast.isError ? toast : null;
    const text = undoToast
      ? `${undoToast.text}. Couldn't set a reminder.`
      : "Couldn't set a reminder. Your tasks are saved.";
    return { toast: { ...undoToast, text, isError: true } };
  });
}

/** Runs never overlap, and all requests that arrive during a run share the next one. */
export function createReconciler(getContext: () => StoreContext): StoreContext['requestReconcile'] {
  const enqueueRun = createSerialQueue();
  let nextRun: Promise<void> | null = null;
  let isRescheduleRequested = false;

  return (options) => {
    isRescheduleRequested ||= options?.rescheduleAll ?? false;
    nextRun ??= enqueueRun(async () => {
      const rescheduleAll = isRescheduleRequested;
      nextRun = null;
      isRescheduleRequested = false;
      await reconcileReminders(getContext(), rescheduleAll).catch((error: unknown) => {
        isRescheduleRequested ||= rescheduleAll;
        reportReconcileError(getContext(), error);
      });
    });
    return nextRun;
  };
}
