import '@/i18n/i18n';
import * as library from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: 'toile', title: 'Toile', body: 'Due', triggerAt: 1_800_000_000_000 };
const RESPONSE = { notification: { request: { identifier: 'toile' } } };

let notifications;
beforeEach(() => {
  jest.resetAllMocks();
  notifications = createExpoNotifications();
});
afterEach(() => jest.restoreAllMocks());

it('schedules a date trigger under the notification’s id', async () => {
  await notifications.replaceSchedule([NOTIFICATION]);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'toile',
    content: { title: 'Toile', body: 'Due', sound: true },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

it('leaves nothing scheduled when it is cleared during a replacement', async () => {
  const requests = new Set();
  library.scheduleNotificationAsync.mockImplementation(async (request) => requests.add(request));
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => requests.clear());

  await Promise.all([
    notifications.replaceSchedule([NOTIFICATION]),
    notifications.clearNotifications(),
  ]);

  expect(requests.size).toBe(0);
});

it('dismisses delivered notifications when it is cleared', async () => {
  await notifications.clearNotifications();

  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('has no permission when Android grants it but has notifications disabled', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied' });

  expect(await notifications.hasPermission()).toBe(false);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    library.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  });

  it('creates a named channel with the permission request', async () => {
    library.setNotificationChannelAsync.mockResolvedValue(null);

    await notifications.requestPermission();

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Milestone reminders',
      importance: 5,
    });
  });

  it('requests permission although the channel cannot be created', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    library.setNotificationChannelAsync.mockRejectedValue(new Error('no channel provider'));

    expect(await notifications.requestPermission()).toBe(true);
  });
});

it('reports the tap that launched the app to the first subscriber only', () => {
  library.getLastNotificationResponse.mockReturnValue(RESPONSE);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const onTap = jest.fn();

  notifications.subscribeToTaps(onTap);
  notifications.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([['toile']]);
});

it('reports a tap while the app runs', () => {
  const onTap = jest.fn();
  notifications.subscribeToTaps(onTap);

  library.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(onTap.mock.calls).toEqual([['toile']]);
});
