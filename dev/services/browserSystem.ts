import type { LocaleSettings } from '@/lib/dateFormatter';
import type { System } from '@/services/types';

import appConfig from '../../app.json';

/** `firstDay` counts from 1 for Monday to 7 for Sunday. Firefox lacks `getWeekInfo`. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

function getLocale(): LocaleSettings {
  const { locale: languageTag, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  return { languageTag, firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7, uses24HourClock: !hour12 };
}

export function createBrowserSystem(hasAlarmSettings: boolean): System {
  return {
    appVersion: appConfig.expo.version,
    hasAlarmSettings,
    getLocale,
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    addForegroundListener(listener) {
      function handleVisibilityChange(): void {
        if (!document.hidden) listener();
      }
      document.addEventListener('visibilitychange', handleVisibilityChange);
      return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
    },
    openAppSettings: async () => window.alert("On a phone, this opens Leeway's page in the system settings."),
    openAlarmSettings: async () => window.alert('On Android, this opens "Alarms & reminders".'),
    reloadApp: async () => window.location.reload(),
    logError: (error) => console.warn(error),
  };
}
