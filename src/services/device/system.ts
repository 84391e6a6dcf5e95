import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';

import type { System } from '../types';

const ANDROID_12_API_LEVEL = 31;
/** expo-localization counts weekdays from 1 for Sunday. */
const LOCALIZATION_MONDAY = 2;

export function createDeviceSystem(): System {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    hasAlarmSettings: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

    getLocale() {
      const [{ firstWeekday, uses24hourClock }] = getCalendars();
      return {
        languageTag: getLocales()[0].languageTag,
        firstWeekday: (firstWeekday ?? LOCALIZATION_MONDAY) - 1,
        uses24HourClock: uses24hourClock ?? true,
      };
    },

    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') listener();
      });
      return () => subscription.remove();
    },

    getTimeZone: () => getCalendars()[0].timeZone,
    openAppSettings: () => Linking.openSettings(),
    openAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
    reloadApp: () => reloadAppAsync('The time zone changed'),
    logError: (error) => console.error(error),
  };
}
