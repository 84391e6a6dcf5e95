import { getCalendars } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, Linking, Platform } from 'react-native';

import { openDeviceDatabase } from '@/services/device/database';
import { createDeviceSystem } from '@/services/device/system';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-US' }],
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test.each([
  [
    { firstWeekday: 1, uses24hourClock: false },
    { firstWeekday: 0, uses24HourClock: false },
  ],
  [
    { firstWeekday: 7, uses24hourClock: true },
    { firstWeekday: 6, uses24HourClock: true },
  ],
  [
    { firstWeekday: null, uses24hourClock: null },
    { firstWeekday: 1, uses24HourClock: true },
  ],
])('the calendar %j gives the locale %j', (calendar, expectedLocale) => {
  (getCalendars as jest.Mock).mockReturnValue([calendar]);
  expect(createDeviceSystem().getLocale()).toEqual({ languageTag: 'en-US', ...expectedLocale });
});

test.each([30, 31])(
  'only Android has Alarms & reminders, from API level 31 on; the level is %i',
  (apiLevel) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    expect(createDeviceSystem().hasAlarmSettings).toBe(Platform.OS === 'android' && apiLevel === 31);
  },
);

test('Alarms & reminders opens through its intent', async () => {
  await createDeviceSystem().openAlarmSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test('only the state active counts as foreground', () => {
  const listener = jest.fn();
  createDeviceSystem().addForegroundListener(listener);
  const handleChange = (AppState.addEventListener as jest.Mock).mock.lastCall[1];

  ['inactive', 'background', 'active'].forEach((status) => handleChange(status));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the database opens in the default directory, and passes values as bound parameters', async () => {
  const connection = { runAsync: jest.fn() };
  (openDatabaseAsync as jest.Mock).mockResolvedValue(connection);

  await (await openDeviceDatabase()).run('SELECT ?', ["'; --"]);

  expect(openDatabaseAsync).toHaveBeenCalledWith('leeway.db', { useNewConnection: true });
  expect(connection.runAsync).toHaveBeenCalledWith('SELECT ?', ["'; --"]);
});
