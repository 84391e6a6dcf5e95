import '@expo/metro-runtime';

import { App } from '@/App';
import { systemClock } from '@/services/systemClock';
import type { Services } from '@/services/types';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';

import { cancelClickAfterDrag } from './cancelClickAfterDrag';
import { consumePreviewOptions } from './previewOptions';
import { ReminderBanner } from './ReminderBanner';
import { openBrowserDatabase } from './services/browserDatabase';
import { browserFiles } from './services/browserFiles';
import { createBrowserSystem } from './services/browserSystem';
import { createFakeScheduler } from '../test/fakes/scheduler';

const PREVIEW_CSS = `
  body { background: #c9d3e4; }
  #root { position: relative; max-width: 430px; margin: 0 auto; overflow: clip; }
  textarea { field-sizing: content; }
  input:focus, textarea:focus { outline: none; }
  @media (prefers-color-scheme: dark) { body { background: #000000; } }
`;

const options = consumePreviewOptions();
const scheduler = createFakeScheduler(systemClock);
scheduler.permission = options.isPermissionDenied ? 'denied' : 'granted';

const system = createBrowserSystem(options.hasAlarmSettings);
// An invalid language tag makes the first date that is rendered throw.
if (options.fault === 'render')
  system.getLocale = () => ({ languageTag: '-', firstWeekday: 1, uses24HourClock: true });

const services: Services = {
  openDatabase: () => openBrowserDatabase(options),
  scheduler,
  backupFiles: browserFiles,
  clock: systemClock,
  haptics: { playCheck: () => undefined, playDrop: () => undefined },
  system,
  createId: () => createUuid(),
};

function PreviewApp(): ReactNode {
  return (
    <>
      <style>{PREVIEW_CSS}</style>
      <App services={services} />
      <ReminderBanner scheduler={scheduler} />
    </>
  );
}

cancelClickAfterDrag();
registerRootComponent(PreviewApp);
