import { shallow } from 'zustand/vanilla/shallow';

import { DESTINATION_DAY_COUNT, OVERDUE_DAY_COUNT, TEMPLATE_DAY_COUNT } from '@/constants/limits';
import type { Repository } from '@/db/repository';
import { getRelativeRange } from '@/lib/dates';
import { summarizeDays } from '@/lib/energy';
import type { DateKey, Task, TaskKey } from '@/lib/model';
import { rankTemplates } from '@/lib/templates';

import { reuseItems } from './reuseItems';
import type { AppState, StoreContext } from './state';

// Except for `runRead`, the functions here run inside a queue job.

export function readDayTasks(repository: Repository, date: DateKey): Promise<Task[]> {
  return repository.listTasks({ startDate: date, endDate: date });
}

export async function findTask(repository: Repository, { id, date }: TaskKey): Promise<Task | undefined> {
  return (await readDayTasks(repository, date)).find((task) => task.id === id);
}

/** Reads what the advice on `date` needs from other days. */
async function readNeighborDays(
  { repository, getState }: StoreContext,
  date: DateKey,
  today: DateKey,
): Promise<Pick<AppState, 'overdueTasks' | 'upcomingDays'>> {
  const overdueRange = getRelativeRange(today, -OVERDUE_DAY_COUNT, -1);
  const upcomingRange = getRelativeRange(date, 1, DESTINATION_DAY_COUNT);
  const overdueTasks = date === today ? await repository.listOverdueTasks(overdueRange) : [];
  const upcomingDays =
    date < today ? [] : summarizeDays(upcomingRange, await repository.listTasks(upcomingRange), today);
  return {
    overdueTasks: reuseItems(getState().overdueTasks, overdueTasks),
    upcomingDays: reuseItems(getState().upcomingDays, upcomingDays),
  };
}

async function readDayState(
  context: StoreContext,
  date: DateKey,
  today: DateKey,
): Promise<Partial<AppState>> {
  const dayTasks = reuseItems(context.getState().dayTasks, await readDayTasks(context.repository, date));
  return { today, selectedDate: date, dayTasks, ...(await readNeighborDays(context, date, today)) };
}

/** Reads the state that does not depend on the selected day. */
async function readSharedState(
  { repository, getState }: StoreContext,
  today: DateKey,
): Promise<Partial<AppState>> {
  const usages = await repository.listTitleUsages(getRelativeRange(today, 1 - TEMPLATE_DAY_COUNT, 0));
  const folders = await repository.listFolders();
  const settings = await repository.readSettings();
  const state = getState();
  return {
    recentTemplates: reuseItems(state.recentTemplates, rankTemplates(usages)),
    folders: reuseItems(state.folders, folders),
    settings: shallow(state.settings, settings) ? state.settings : settings,
    revision: state.revision + 1,
  };
}

/** Selects `date` in one state update, so the old day stays on screen until the new one is complete. */
export async function loadDay(context: StoreContext, date: DateKey): Promise<void> {
  context.setState(await readDayState(context, date, context.getState().today));
}

/** Reads all stored state, in one state update. */
export async function loadState(context: StoreContext, date: DateKey, today: DateKey): Promise<void> {
  context.setState({
    ...(await readDayState(context, date, today)),
    ...(await readSharedState(context, today)),
  });
}

export function reloadState(context: StoreContext): Promise<void> {
  const { selectedDate, today } = context.getState();
  return loadState(context, selectedDate, today);
}

/** Suffices after a write that only checks or un-checks a task of the selected day. */
export async function reloadDayTasks({ repository, getState, setState }: StoreContext): Promise<void> {
  const dayTasks = await readDayTasks(repository, getState().selectedDate);
  setState((state) => ({ dayTasks: reuseItems(state.dayTasks, dayTasks), revision: state.revision + 1 }));
}

/** Runs `read`. A failure opens the read error dialog and returns undefined. */
export async function catchReadError<Result>(
  context: StoreContext,
  read: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await read();
  } catch (error) {
    context.services.system.logError(error);
    context.setState({ hasReadError: true });
    return undefined;
  }
}

export function runRead<Result>(
  context: StoreContext,
  read: () => Promise<Result>,
): Promise<Result | undefined> {
  return context.enqueue(() => catchReadError(context, read));
}
