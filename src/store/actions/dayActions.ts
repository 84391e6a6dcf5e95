import { shiftDate } from '@/lib/dates';
import type { DateKey } from '@/lib/model';
import type { ReminderTarget } from '@/lib/reminders';

import { loadDay, runRead } from '../reads';
import type { StoreContext } from '../state';
import { refreshToday } from '../today';

export async function selectDate(context: StoreContext, date: DateKey): Promise<void> {
  await runRead(context, () => loadDay(context, date));
}

/** Reads `selectedDate` inside the queue, so that fast taps add up. */
export async function shiftSelectedDate(context: StoreContext, dayCount: number): Promise<void> {
  await runRead(context, () => loadDay(context, shiftDate(context.getState().selectedDate, dayCount)));
}

/** Prefers the stored date, because the task may have moved since its notification was delivered. */
export async function selectReminderDate(
  context: StoreContext,
  taskId: string,
  target: ReminderTarget,
): Promise<void> {
  await runRead(context, async () => {
    await refreshToday(context);
    const task = await context.repository.findStoredTask(taskId);
    await loadDay(context, task?.date ?? target.date);
  });
}

export async function retryRead(context: StoreContext): Promise<void> {
  context.setState({ hasReadError: false });
  await runRead(context, () => refreshToday(context));
}
