import * as Notifications from 'expo-notifications';

import { createDeviceScheduler } from '@/services/device/scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = Notifications as unknown as Record<string, jest.Mock>;
const NOW = new Date('2027-01-21T10:00');
const TRIGGER_AT = new Date('2027-01-21T18:00');
const TARGET = { date: '2027-01-21', routineId: null };

function createScheduler() {
  return createDeviceScheduler({ getCurrentTime: () => NOW, sleep: async () => undefined });
}

async function scheduleRequest() {
  await createScheduler().schedule('task', TRIGGER_AT, 'Title', 'Body', TARGET);
  return library.scheduleNotificationAsync.mock.calls[0][0];
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ granted: true });
  library.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a request has the task id as identifier, and a DATE trigger on the channel', async () => {
  expect(await scheduleRequest()).toMatchObject({
    identifier: 'task',
    content: { title: 'Title', body: 'Body' },
    trigger: { type: 'date', date: TRIGGER_AT, channelId: 'reminders' },
  });
});

test('a pending request is read back without its trigger, which iOS does not report', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...(await scheduleRequest()), trigger: null },
  ]);
  expect(await createScheduler().listPending()).toEqual([
    { taskId: 'task', triggerAt: TRIGGER_AT, title: 'Title', body: 'Body', ...TARGET },
  ]);
});

test('a trigger that has passed is not scheduled', async () => {
  expect(await createScheduler().schedule('task', NOW, 'Title', 'Body', TARGET)).toBeNull();
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('without permission, nothing is scheduled', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await createScheduler().schedule('task', TRIGGER_AT, 'Title', 'Body', TARGET)).toBeNull();
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('cancel passes the identifier', async () => {
  await createScheduler().cancel('task');
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('task');
});

test('a channel of high importance is created before the prompt', async () => {
  library.requestPermissionsAsync.mockImplementation(async () => ({
    granted: library.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await createScheduler().requestPermission()).toBe('granted');
  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
    'reminders',
    expect.objectContaining({ importance: 6 }),
  );
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('the status denied with canAskAgain %s is %s', async (canAskAgain, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain });
  expect(await createScheduler().getPermission()).toBe(expectedPermission);
});

test('a notification shows with sound in the foreground', async () => {
  createScheduler();
  const [[handler]] = library.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('the tap that launched the app is reported and cleared', async () => {
  library.getLastNotificationResponse.mockReturnValue({ notification: { request: await scheduleRequest() } });
  const listener = jest.fn();

  createScheduler().addTapListener(listener);

  expect(listener).toHaveBeenCalledWith('task', TARGET);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a second tap on the same identifier is reported', async () => {
  const response = { notification: { request: await scheduleRequest() } };
  const listener = jest.fn();
  createScheduler().addTapListener(listener);
  const [[handleResponse]] = library.addNotificationResponseReceivedListener.mock.calls;

  handleResponse(response);
  handleResponse(response);

  expect(listener).toHaveBeenCalledTimes(2);
});
