import { router } from 'expo-router';

import type { DateKey, Task } from '@/lib/model';
import { selectDate } from '@/store/actions/dayActions';
import type { StoreContext } from '@/store/state';

// `navigate`, unlike `push`, opens one screen on a double tap.

export type TaskEditorParams = {
  taskId?: string;
  date?: DateKey;
  routineId?: string;
  folderId?: string;
  /** Starts a new task as a routine. */
  repeat?: 'weekdays';
};

export const NO_FOLDER_ID = 'none';

export function openTaskEditor(params: TaskEditorParams): void {
  router.navigate({ pathname: '/task-editor', params });
}

/** An occurrence may have no stored row, so its date and routine are part of the route. */
export function openTask({ id, date, routineId }: Task): void {
  openTaskEditor(routineId === null ? { taskId: id, date } : { taskId: id, date, routineId });
}

export function openPlanner(): void {
  router.navigate('/planner');
}

export function openFolderEditor(folderId?: string): void {
  router.navigate({ pathname: '/folder-editor', params: folderId ? { folderId } : {} });
}

export async function openDay(store: StoreContext, date: DateKey): Promise<void> {
  await selectDate(store, date);
  router.navigate('/');
}

export function dismissToDay(): void {
  router.dismissTo('/');
}
