import { randomUUID } from 'node:crypto';

import type { LocaleSettings } from '@/lib/dateFormatter';
import { systemClock } from '@/services/systemClock';
import type { BackupFiles, Clock, Database, PickedFile, Services, System } from '@/services/types';

import { createFakeDatabase, type FakeDatabase } from './database';
import { createFakeScheduler, type FakeScheduler } from './scheduler';

interface FakeBackupFiles extends BackupFiles {
  cachedFiles: { fileName: string; bytes: Uint8Array }[];
  /** What the picker returns; null is a cancel. */
  pickedFile: PickedFile | null;
  setPickedBytes: (bytes: Uint8Array) => void;
}

interface FakeSystem extends System {
  locale: LocaleSettings;
  timeZone: string;
  openedPages: string[];
  reloadCount: number;
  loggedErrors: unknown[];
  enterForeground: () => void;
}

export interface FakeServices extends Services {
  database: FakeDatabase;
  scheduler: FakeScheduler;
  backupFiles: FakeBackupFiles;
  system: FakeSystem;
  playedHaptics: string[];
}

function createFakeBackupFiles(): FakeBackupFiles {
  const files: FakeBackupFiles = {
    cachedFiles: [],
    pickedFile: null,
    setPickedBytes(bytes) {
      files.pickedFile = {
        byteCount: bytes.length,
        readBytes: async () => bytes,
        deleteCopy: () => undefined,
      };
    },
    shareFile: async (fileName, bytes) => void files.cachedFiles.push({ fileName, bytes }),
    pickFile: async () => files.pickedFile,
    deleteCachedFiles: async () => void (files.cachedFiles = []),
  };
  return files;
}

function createFakeSystem(): FakeSystem {
  const foregroundListeners = new Set<() => void>();
  const system: FakeSystem = {
    appVersion: '1.0.0',
    hasAlarmSettings: false,
    locale: { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true },
    timeZone: 'Pacific/Auckland',
    openedPages: [],
    reloadCount: 0,
    loggedErrors: [],
    getLocale: () => system.locale,
    getTimeZone: () => system.timeZone,
    addForegroundListener(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
    openAppSettings: async () => void system.openedPages.push('app'),
    openAlarmSettings: async () => void system.openedPages.push('alarms'),
    reloadApp: async () => void (system.reloadCount += 1),
    logError: (error) => system.loggedErrors.push(error),
  };
  return system;
}

/** One phone: its database, notifications and files outlive a restart of the app. */
export function createFakeServices(realDatabase: Database, clock: Clock = systemClock): FakeServices {
  const database = createFakeDatabase(realDatabase);
  const playedHaptics: string[] = [];
  return {
    database,
    playedHaptics,
    clock,
    openDatabase: async () => database,
    scheduler: createFakeScheduler(clock),
    backupFiles: createFakeBackupFiles(),
    system: createFakeSystem(),
    haptics: { playCheck: () => playedHaptics.push('check'), playDrop: () => playedHaptics.push('drop') },
    createId: randomUUID,
  };
}
