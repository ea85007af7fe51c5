import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';

import { nativeNotifications } from './notifications';

jest.mock('expo-notifications', () => {
  const { fn } = require('@jest/globals').jest;
  return {
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: fn(),
    getDevicePushTokenAsync: fn(),
    scheduleNotificationAsync: fn(),
    cancelAllScheduledNotificationsAsync: fn(),
    addNotificationResponseReceivedListener: fn(),
    getLastNotificationResponse: fn(),
    clearLastNotificationResponse: fn(),
  };
});

const TARGET = { deepLink: 'app://reminder/1', url: null };
const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

function createResponse(date: number) {
  return { notification: { date, request: { identifier: 'notice-1', content: { data: TARGET } } } };
}

beforeEach(() => void jest.clearAllMocks());

test.each([
  [{ type: 'push' }, false],
  [{ type: 'date' }, true],
  [null, true],
])('in the foreground, trigger %j shows a banner: %s', async (trigger, isShown) => {
  expect((await handleNotification({ request: { trigger } })).shouldShowBanner).toBe(isShown);
});

test.each([
  ['the launch tap again', 1, 1],
  ['a later delivery of the same notice', 2, 2],
])('the listener receives %s', (_name, date, expectedCount) => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse(1));
  nativeNotifications.subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse(date));

  expect(listener.mock.calls).toEqual(Array(expectedCount).fill([TARGET]));
});

test('the launch tap is cleared once it is read', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse(1));

  nativeNotifications.subscribeToTaps(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a notification whose time has passed is not scheduled again', async () => {
  await nativeNotifications.replaceSchedule([
    { id: 'past', category: 'reminders', notifyAt: '2020-01-01T00:00:00Z' },
    { id: 'future', category: 'reminders', notifyAt: '2099-01-01T00:00:00Z' },
  ]);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        identifier: 'future',
        trigger: { type: 'date', date: Date.UTC(2099, 0), channelId: 'reminders' },
      },
    ],
  ]);
});

test('a build without push credentials has no token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No credentials'));

  expect(await nativeNotifications.getPushToken()).toBeNull();
});
