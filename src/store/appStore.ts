import { createStore, type StoreApi } from 'zustand/vanilla';

import { openRepository } from '@/db/repository';
import { createDateFormatter } from '@/lib/dateFormatter';
import { toDateKey } from '@/lib/dates';
import type { Database, Services } from '@/services/types';

import { createReconciler } from './reconcile';
import { createSerialQueue } from './serialQueue';
import type { AppState, StoreContext } from './state';
import { refreshToday } from './today';

export type AppStore = StoreApi<AppState> & StoreContext;

async function createAppStore(services: Services, database: Database): Promise<AppStore> {
  const now = services.clock.getCurrentTime();
  const repository = await openRepository(database, now.toISOString());
  const initialState: AppState = {
    today: toDateKey(now),
    selectedDate: toDateKey(now),
    dayTasks: [],
    overdueTasks: [],
    upcomingDays: [],
    recentTemplates: [],
    folders: [],
    settings: await repository.readSettings(),
    dateFormatter: createDateFormatter(services.system.getLocale()),
    revision: 0,
    hasReadError: false,
    toast: null,
    notificationPermission: null,
    hasFutureReminder: false,
    isPermissionBannerDismissed: false,
    isAlarmOfferVisible: false,
    isAlarmSettingsOpen: false,
  };
  const store: AppStore = {
    ...createStore(() => initialState),
    services,
    repository,
    enqueue: createSerialQueue(),
    requestReconcile: createReconciler(() => store),
  };
  await refreshToday(store);
  return store;
}

/** Opens the database and loads today. On failure the database is closed and left as it is. */
export async function openAppStore(services: Services): Promise<AppStore> {
  const database = await services.openDatabase();
  try {
    return await createAppStore(services, database);
  } catch (error) {
    await database.close();
    throw error;
  }
}
