import { shallow } from 'zustand/vanilla/shallow';

import { createDateFormatter } from '@/lib/dateFormatter';
import { getMillisecondsUntilNextDay } from '@/lib/dates';
import type { RemoveListener } from '@/services/types';

import { runRead } from './reads';
import type { StoreContext } from './state';
import { refreshToday } from './today';

async function refreshAfterPause(context: StoreContext): Promise<void> {
  const { dateFormatter, isAlarmSettingsOpen } = context.getState();
  const locale = context.services.system.getLocale();
  if (!shallow(locale, dateFormatter.locale))
    context.setState({ dateFormatter: createDateFormatter(locale) });
  context.setState({ isAlarmSettingsOpen: false });
  await runRead(context, () => refreshToday(context));
  // Alarms that were set without the exact alarm permission stay inexact until they are set again.
  await context.requestReconcile({ rescheduleAll: isAlarmSettingsOpen });
}

/** Does the work of a cold start, then keeps the store current at midnight and on foreground. */
export function startLifecycle(context: StoreContext): RemoveListener {
  const { system, clock, backupFiles } = context.services;
  const launchTimeZone = system.getTimeZone();
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function startMidnightTimer(): void {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(handleResume, getMillisecondsUntilNextDay(clock.getCurrentTime()));
  }

  function handleResume(): void {
    // Hermes caches the UTC offset until it restarts.
    if (system.getTimeZone() !== launchTimeZone) {
      context.enqueue(system.reloadApp).catch(system.logError);
      return;
    }
    startMidnightTimer();
    void refreshAfterPause(context);
  }

  startMidnightTimer();
  const removeForegroundListener = system.addForegroundListener(handleResume);
  // Android's force stop cancels alarms that the notifications library still lists as pending.
  void context.requestReconcile({ rescheduleAll: true });
  // The receiver of a share may read the file late, so exports are deleted only at the next launch.
  backupFiles.deleteCachedFiles().catch(system.logError);

  return () => {
    clearTimeout(midnightTimer);
    removeForegroundListener();
  };
}
