import { updateSettings } from '../commit';
import type { AppState, StoreContext } from '../state';
import { showError } from '../toasts';

async function runWithErrorToast(
  context: StoreContext,
  text: string,
  call: () => Promise<unknown>,
): Promise<void> {
  try {
    await call();
  } catch (error) {
    showError(context, error, text);
  }
}

/** True when reminders arrived through an import, before the user enabled one on this phone. */
export function canPromptForPermission({ settings, notificationPermission }: AppState): boolean {
  return !settings.notificationsAsked && notificationPermission === 'undetermined';
}

/** Shows the system's permission prompt the first time that it is called. */
export async function requestPermissionOnce(context: StoreContext): Promise<void> {
  if (context.getState().settings.notificationsAsked) return;
  await runWithErrorToast(context, "Couldn't ask to send notifications.", async () => {
    await context.services.scheduler.requestPermission();
    await updateSettings(context, { notificationsAsked: true });
  });
}

export async function openAppSettings(context: StoreContext): Promise<void> {
  await runWithErrorToast(
    context,
    "Couldn't open the system settings.",
    context.services.system.openAppSettings,
  );
}

export async function openAlarmSettings(context: StoreContext): Promise<void> {
  context.setState({ isAlarmOfferVisible: false, isAlarmSettingsOpen: true });
  await runWithErrorToast(
    context,
    "Couldn't open Alarms & reminders.",
    context.services.system.openAlarmSettings,
  );
}

export async function offerAlarmSettings(context: StoreContext): Promise<void> {
  if (!context.services.system.hasAlarmSettings || context.getState().settings.alarmSettingsOffered) return;
  await updateSettings(context, { alarmSettingsOffered: true });
  context.setState({ isAlarmOfferVisible: true });
}

export function dismissAlarmOffer(context: StoreContext): void {
  context.setState({ isAlarmOfferVisible: false });
}

export function dismissPermissionBanner(context: StoreContext): void {
  context.setState({ isPermissionBannerDismissed: true });
}
