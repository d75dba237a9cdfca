import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { deviceReminders } from '@/device/reminders';
import { switchLanguage } from '@/i18n/i18n';
import { range } from '@/utils/collections';
import { addDays } from '@/utils/days';

const mockPending = new Map();
/** How many were pending after each change. */
const mockSizes = [];

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'UTC' }] }));
jest.mock('react-native', () => ({ AppState: { addEventListener() {} } }));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockSizes.push(mockPending.set(request.identifier, request).size),
  ),
  cancelScheduledNotificationAsync: async (identifier) =>
    mockPending.delete(identifier) && mockSizes.push(mockPending.size),
  cancelAllScheduledNotificationsAsync: async () => mockPending.clear(),
  getAllScheduledNotificationsAsync: async () => [...mockPending.values()],
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(async () => null),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const TEXT = {
  title: '1 thing needs attention',
  body: '1 open repair',
  link: 'cubbybook:///records/repairs',
};

const dated = (first, length) => ({
  dated: range(length)
    .map((index) => addDays(first, index))
    .map((day) => ({ ...TEXT, day, at: Date.parse(`${day}T09:00Z`) })),
});
const firstCallOf = (mock) => mock.mock.invocationCallOrder[0];

beforeEach(async () => {
  switchLanguage('en');
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T10:00Z'));
  await deviceReminders.cancelAll();
});

test('a repeating reminder has a daily trigger, on a channel that is made first', async () => {
  await deviceReminders.schedule('08:05', { daily: TEXT });
  expect([...mockPending.values()]).toEqual([
    {
      identifier: 'reminder-daily',
      content: { title: TEXT.title, body: TEXT.body, sound: true, data: { link: TEXT.link, time: '08:05' } },
      trigger: { type: 'daily', hour: 8, minute: 5, channelId: 'reminder' },
    },
  ]);
  const { setNotificationChannelAsync, scheduleNotificationAsync, setNotificationHandler } = Notifications;
  expect(setNotificationChannelAsync).toHaveBeenCalledWith('reminder', {
    name: 'Daily reminder',
    importance: 5,
  });
  expect(firstCallOf(setNotificationChannelAsync)).toBeLessThan(firstCallOf(scheduleNotificationAsync));
  expect(await setNotificationHandler.mock.lastCall[0].handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});

test('dated reminders are named by their day, replace the repeating one and skip a past time', async () => {
  await deviceReminders.schedule('09:00', { daily: TEXT });
  await deviceReminders.schedule('09:00', dated('2027-01-08', 2));
  expect([...mockPending.values()]).toMatchObject([
    {
      identifier: 'reminder-2027-01-09',
      trigger: { type: 'date', date: Date.parse('2027-01-09T09:00Z'), channelId: 'reminder' },
    },
  ]);
});

describe('opened while the alarm is late', () => {
  const at = (time) => Date.now.mockReturnValue(Date.parse(`2027-01-09T${time}Z`));

  test('today’s reminder stays pending, even with nothing else to plan, but not for good', async () => {
    await deviceReminders.schedule('09:00', dated('2027-01-09', 2));
    at('09:20');
    await deviceReminders.schedule('09:00', { dated: [] });
    expect([...mockPending.keys()]).toEqual(['reminder-2027-01-09']);
    at('11:00');
    await deviceReminders.schedule('09:00', { dated: [] });
    expect(mockPending.size).toBe(0);
  });

  test('before its time it is cancelled like any other', async () => {
    await deviceReminders.schedule('09:00', dated('2027-01-09', 1));
    at('08:50');
    await deviceReminders.schedule('09:00', { dated: [] });
    expect(mockPending.size).toBe(0);
  });

  test('the repeating one is not moved on to tomorrow, unless its text has changed', async () => {
    await deviceReminders.schedule('09:00', { daily: TEXT });
    at('09:20');
    await deviceReminders.schedule('09:00', { daily: TEXT });
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    await deviceReminders.schedule('09:00', { daily: { ...TEXT, body: '2 open repairs' } });
    expect(mockPending.get('reminder-daily').content.body).toBe('2 open repairs');
  });
});

test('the repeating one is handed over each time, so that it follows the time zone', async () => {
  await deviceReminders.schedule('08:05', { daily: TEXT });
  await deviceReminders.schedule('08:05', { daily: TEXT });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test('only the days that read differently, or that the system lost, are handed to it again', async () => {
  const plan = dated('2027-01-09', 60);
  await deviceReminders.schedule('09:00', plan);
  jest.clearAllMocks();
  plan.dated[1].body = '2 open repairs';
  mockPending.delete('reminder-2027-01-20');
  await deviceReminders.schedule('09:00', plan);
  expect(Notifications.scheduleNotificationAsync.mock.calls.map(([{ identifier }]) => identifier)).toEqual([
    'reminder-2027-01-10',
    'reminder-2027-01-20',
  ]);
});

test('replacing a whole plan never leaves none pending, nor more than iOS keeps', async () => {
  await deviceReminders.schedule('09:00', dated('2027-01-09', 60));
  mockSizes.length = 0;
  await deviceReminders.schedule('09:00', dated('2027-06-01', 30));
  expect(Math.min(...mockSizes)).toBeGreaterThan(0);
  expect(Math.max(...mockSizes)).toBeLessThanOrEqual(64);
  expect([...mockPending.keys()]).toEqual(
    range(30).map((index) => `reminder-${addDays('2027-06-01', index)}`),
  );
});

test.each([
  ['allowed', { status: 'granted', canAskAgain: true }, 'granted'],
  ['never asked on iOS', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
  ['never asked on Android 13', { status: 'denied', canAskAgain: true }, 'undetermined'],
  ['refused for good', { status: 'denied', canAskAgain: false }, 'denied'],
])('permission: %s', async (_, response, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
  expect(await deviceReminders.getPermission()).toBe(permission);
  expect(await deviceReminders.requestPermission()).toBe(permission);
  expect(firstCallOf(Notifications.setNotificationChannelAsync)).toBeLessThan(
    firstCallOf(Notifications.requestPermissionsAsync),
  );
});

test('a channel that the user has turned off reads as denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });
  expect(await deviceReminders.getPermission()).toBe('denied');
});

test('the system settings open through expo-linking', async () => {
  await deviceReminders.openSystemSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the tap that started the app and each later one are handed over and cleared', () => {
  const tapOn = (data) => ({ notification: { request: { content: { data } } } });
  const [handler, remove] = [jest.fn(), jest.fn()];
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ link: 'first' }));
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  const stop = deviceReminders.onTap(handler);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(tapOn({ link: 'second' }));
  listener(tapOn(undefined));
  stop();

  expect(handler.mock.calls).toEqual([['first'], ['second']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(3);
  expect(remove).toHaveBeenCalled();
});
