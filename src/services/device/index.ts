import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { systemClock } from '../systemClock';
import type { Services } from '../types';
import { deviceBackupFiles } from './backupFiles';
import { openDeviceDatabase } from './database';
import { createDeviceScheduler } from './scheduler';
import { createDeviceSystem } from './system';

export function createDeviceServices(): Services {
  const system = createDeviceSystem();
  return {
    openDatabase: openDeviceDatabase,
    scheduler: createDeviceScheduler(systemClock),
    backupFiles: deviceBackupFiles,
    clock: systemClock,
    haptics: {
      playCheck: () => void impactAsync(ImpactFeedbackStyle.Light).catch(system.logError),
      playDrop: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(system.logError),
    },
    system,
    createId: randomUUID,
  };
}
