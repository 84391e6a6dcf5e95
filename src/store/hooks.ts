import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { DateFormatter } from '@/lib/dateFormatter';
import type { DateKey, Folder } from '@/lib/model';
import type { Services } from '@/services/types';

import type { AppStore } from './appStore';
import type { QueryContext } from './queries';
import { runRead } from './reads';
import type { AppState } from './state';

export const ServicesContext = createContext<Services | null>(null);
export const AppStoreContext = createContext<AppStore | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}

/** Returns the store, which is the first argument of every action. */
export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) throw new Error('useAppStore must be called inside AppStoreContext');
  return store;
}

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}

export function useToday(): DateKey {
  return useAppState((state) => state.today);
}

export function useDateFormatter(): DateFormatter {
  return useAppState((state) => state.dateFormatter);
}

export function useFolder(folderId: string | null): Folder | undefined {
  return useAppState((state) => state.folders.find((folder) => folder.id === folderId));
}

/**
 * Returns the result of `query`, or undefined before the first one. It runs again when `parameters`
 * or the stored data change, but only while the screen is focused; the previous result stays meanwhile.
 */
export function useQuery<Result, Parameters extends (string | number | null)[]>(
  query: (context: QueryContext, ...parameters: Parameters) => Promise<Result>,
  ...parameters: Parameters
): Result | undefined {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [loaded, setLoaded] = useState<{ key: string; result: Result }>();
  const key = useAppState((state) => (isFocused ? JSON.stringify([state.revision, parameters]) : null));
  const pendingKey = key === loaded?.key ? null : key;
  const runQuery = useEffectEvent(() =>
    runRead(store, () =>
      query({ repository: store.repository, today: store.getState().today }, ...parameters),
    ),
  );

  useEffect(() => {
    if (pendingKey === null) return undefined;
    let isCurrent = true;
    void runQuery().then((result) => {
      if (isCurrent && result !== undefined) setLoaded({ key: pendingKey, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [pendingKey]);

  return loaded?.result;
}
