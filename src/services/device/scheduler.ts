import * as Notifications from 'expo-notifications';

import type { Reminder } from '@/lib/reminders';

import type { Clock, NotificationPermission, ReminderTapListener, RemoveListener, Scheduler } from '../types';

const CHANNEL_ID = 'reminders';

/** iOS does not report a request's trigger date, and Android may drop a null, so both are encoded here. */
type ReminderData = { date: string; routineId: string; triggerTime: number };

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Android 13+ reports the status `denied` before the first prompt, so only `canAskAgain` tells them apart.
  return canAskAgain ? 'undetermined' : 'denied';
}

function toReminder({ identifier, content }: Notifications.NotificationRequest): Reminder {
  const { date, routineId, triggerTime } = content.data as ReminderData;
  return {
    taskId: identifier,
    date,
    routineId: routineId || null,
    triggerAt: new Date(triggerTime),
    title: content.title ?? '',
    body: content.body ?? '',
  };
}

/** Android 13+ shows its prompt only once a channel exists. The call does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Task reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function addTapListener(listener: ReminderTapListener): RemoveListener {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const { taskId, date, routineId } = toReminder(response.notification.request);
    listener(taskId, { date, routineId });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createDeviceScheduler(clock: Clock): Scheduler {
  // Without a handler nothing shows in the foreground, and without sound Android shows no banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function getPermission(): Promise<NotificationPermission> {
    return toPermission(await Notifications.getPermissionsAsync());
  }

  return {
    getPermission,
    addTapListener,

    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async schedule(taskId, triggerAt, title, body, { date, routineId }) {
      if ((await getPermission()) !== 'granted') return null;
      await createChannel();
      if (triggerAt <= clock.getCurrentTime()) return null;
      const data: ReminderData = { date, routineId: routineId ?? '', triggerTime: triggerAt.getTime() };
      return Notifications.scheduleNotificationAsync({
        identifier: taskId,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    listPending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(toReminder),
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
  };
}
