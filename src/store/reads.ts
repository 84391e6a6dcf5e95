import { shallow } from 'zustand/vanilla/shallow';

import { DESTINATION_DAY_COUNT, OVERDUE_DAY_COUNT, TEMPLATE_DAY_COUNT } from '@/constants/limits';
import type { Repository } from '@/db/repository';
import { getRelativeRange } from '@/lib/dates';
import { summarizeDays } from '@/lib/energy';
import type { DateKey, Task, TaskKey } from '@/lib/model';
import { rankTemplates } from '@/lib/templates';

import type { PlanningData, StoreContext } from './state';

// Except for `runRead`, the functions here run inside a queue job.

/** Returns `items` with unchanged objects, or the whole unchanged list, taken from `previousItems`. */
function reuseItems<Item extends object>(previousItems: Item[], items: Item[]): Item[] {
  const reusedItems = items.map((item, index) => {
    const previousItem = previousItems[index];
    return previousItem && shallow(previousItem, item) ? previousItem : item;
  });
  return shallow(previousItems, reusedItems) ? previousItems : reusedItems;
}

export function readDayTasks(repository: Repository, date: DateKey): Promise<Task[]> {
  return repository.listTasks({ startDate: date, endDate: date });
}

export async function findTask(repository: Repository, { id, date }: TaskKey): Promise<Task | undefined> {
  return (await readDayTasks(repository, date)).find((task) => task.id === id);
}

export async function readPlanningData(
  repository: Repository,
  date: DateKey,
  today: DateKey,
): Promise<PlanningData> {
  const upcomingRange = getRelativeRange(date, 1, DESTINATION_DAY_COUNT);
  const usages = await repository.listTitleUsages(getRelativeRange(today, 1 - TEMPLATE_DAY_COUNT, 0));
  return {
    recentTemplates: rankTemplates(usages),
    overdueTasks:
      date === today
        ? await repository.listOverdueTasks(getRelativeRange(today, -OVERDUE_DAY_COUNT, -1))
        : [],
    upcomingDays:
      date < today ? [] : summarizeDays(upcomingRange, await repository.listTasks(upcomingRange), today),
  };
}

function reusePlanningData(previous: PlanningData, next: PlanningData): PlanningData {
  return {
    overdueTasks: reuseItems(previous.overdueTasks, next.overdueTasks),
    upcomingDays: reuseItems(previous.upcomingDays, next.upcomingDays),
    recentTemplates: reuseItems(previous.recentTemplates, next.recentTemplates),
  };
}

/** Replaces the selected day in one state update, so the old day stays on screen until the new one is complete. */
export async function loadDay(
  context: StoreContext,
  date: DateKey,
  today = context.getState().today,
): Promise<void> {
  const dayTasks = await readDayTasks(context.repository, date);
  const planningData = await readPlanningData(context.repository, date, today);
  context.setState((state) => ({
    today,
    selectedDate: date,
    dayTasks: reuseItems(state.dayTasks, dayTasks),
    ...reusePlanningData(state, planningData),
  }));
}

/** Reads the state again after a write. The selected day comes first, because the meter waits for it. */
export async function reloadState({ repository, getState, setState }: StoreContext): Promise<void> {
  const { selectedDate, today } = getState();
  const dayTasks = await readDayTasks(repository, selectedDate);
  setState((state) => ({ dayTasks: reuseItems(state.dayTasks, dayTasks) }));

  const folders = await repository.listFolders();
  const settings = await repository.readSettings();
  const planningData = await readPlanningData(repository, selectedDate, today);
  setState((state) => ({
    ...reusePlanningData(state, planningData),
    folders: reuseItems(state.folders, folders),
    settings: shallow(state.settings, settings) ? state.settings : settings,
    revision: state.revision + 1,
  }));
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
