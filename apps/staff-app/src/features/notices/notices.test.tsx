import { createFakeAdapters } from '@chalkline/dev-fakes';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../../../packages/api-client/test/accounts';
import { fillField, pressButton, setSwitch } from '../../../test/interactions';
import { REMINDER, respondWithItems } from '../../../test/reminder-fixtures';
import { mockServer, openScreen, renderApp, renderSignedInApp } from '../../../test/render-app';

const NOTICE = {
  id: 'notice-1',
  category: 'approvals',
  title: 'Grace Okafor approved your reminder',
  body: 'Coach',
  deepLink: 'app://reminder/reminder-1',
  url: null,
  createdAt: '2027-01-12T08:00:00Z',
  isRead: false,
};

beforeEach(() => {
  mockServer.respond('GET /reminders/reminder-1', REMINDER);
  mockServer.respond('GET /notices/unread-count', { count: 1 });
  mockServer.respond('POST /notices/*', '');
});

describe('notices', () => {
  test.each([
    [false, 1],
    [true, 0],
  ])(
    'with isSilent %s, the bell counts it and the phone shows %i',
    async (isSilent, shownCount) => {
      const { notifications } = await renderSignedInApp(['teacher']);
      await screen.findByRole('button', { name: 'Notifications, 1 unread' });
      mockServer.respond('GET /notices/unread-count', { count: 2 });

      act(() => void mockServer.socket.receiveEvent('notice:new', { notice: NOTICE, isSilent }));

      await screen.findByRole('button', { name: 'Notifications, 2 unread' });
      expect(notifications.shownNotifications).toHaveLength(shownCount);
    },
  );

  test('a tap in the list opens the record and marks the notice read', async () => {
    respondWithItems('GET /notices', NOTICE);
    await renderSignedInApp(['teacher']);
    await pressButton(/^Notifications/);

    await pressButton(/approved your reminder/);

    expect(await screen.findByText(REMINDER.text)).toBeVisible();
    expect(mockServer.listRequests('POST /notices/read')).toMatchObject([
      { body: { noticeId: 'notice-1' } },
    ]);
  });

  test('Mark all as read stops at the newest listed notice', async () => {
    respondWithItems('GET /notices', NOTICE);
    await renderSignedInApp(['teacher']);
    openScreen('Notices');

    await pressButton('Mark all as read');

    await screen.findByText('All marked as read');
    expect(mockServer.listRequests('POST /notices/read-all')[0].body).toEqual({
      until: NOTICE.createdAt,
    });
  });

  test('the push token is registered after sign-in', async () => {
    mockServer.respond('PUT /account/push-token', '');
    const adapters = createFakeAdapters();
    adapters.notifications.pushToken = { token: 'token-1', platform: 'ios' };

    await renderSignedInApp(['teacher'], { adapters });

    await waitFor(() =>
      expect(mockServer.listRequests('PUT /account/push-token')[0].body).toEqual({
        token: 'token-1',
        platform: 'ios',
      }),
    );
  });
});

describe('deep links', () => {
  async function launchByTap(deepLink: string) {
    const adapters = await renderSignedInApp(['teacher']);
    await screen.unmountAsync();
    adapters.notifications.tapNotification({ deepLink });
    return renderApp(adapters);
  }

  test('a tap that starts the app opens the record once, above Home', async () => {
    await launchByTap(NOTICE.deepLink);
    await screen.findByText(REMINDER.text);

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('the next launch opens Home', async () => {
    const adapters = await launchByTap(NOTICE.deepLink);
    await screen.findByText(REMINDER.text);
    await screen.unmountAsync();

    renderApp(adapters);

    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  });

  test('a link received while signed out opens after sign-in', async () => {
    const account = createAccount();
    mockServer.respond('GET /branding', account.school);
    mockServer.respond('POST /auth/sign-in', {
      accessToken: 'a',
      refreshToken: 'r',
      expiresInSeconds: 900,
      account,
    });
    const { links } = renderApp();
    await fillField('School code', 'MAPLE');
    act(() => links.receiveLink('chalkline://reminder/reminder-1'));

    await pressButton('Continue');
    await fillField('Username', 'sam.ortiz');
    await fillField('Password', 'a password');
    await pressButton('Sign in');

    expect(await screen.findByText(REMINDER.text)).toBeVisible();
  });

  test.each(['app://reminder/deleted', 'app://approval/reminder-1', 'app://unknown/1'])(
    '%s opens Home with "Item no longer available"',
    async (deepLink) => {
      mockServer.reject('GET /reminders/deleted', 404);

      await launchByTap(deepLink);

      expect(await screen.findByText('Item no longer available')).toBeOnTheScreen();
      expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    },
  );

  test.each([
    ['https://example.org/class', ['https://example.org/class']],
    ['http://example.org/class', []],
  ])('a notice with url %s opens %j in the browser', async (url, expectedUrls) => {
    const { notifications, links } = await renderSignedInApp(['teacher']);

    act(() => notifications.tapNotification({ deepLink: NOTICE.deepLink, url }));

    await screen.findByText(REMINDER.text);
    expect(links.browserUrls).toEqual(expectedUrls);
  });

  test('a tap cancels an open confirmation', async () => {
    const { notifications } = await renderSignedInApp(['teacher']);
    openScreen('ReminderEditor', {});
    await fillField('Remind me to', 'Order chalk');
    await pressButton('Back');
    await screen.findByText('Discard your changes?');

    act(() => notifications.tapNotification({ deepLink: NOTICE.deepLink }));

    await screen.findByText(REMINDER.text);
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });
});

describe('Notification Settings', () => {
  const SETTINGS_PATH = '/account/notification-settings';
  const PREFERENCES = {
    chat: true,
    route: true,
    approvals: true,
    reminders: true,
    academic: true,
    quietFrom: null,
    quietTo: null,
  };

  beforeEach(() => mockServer.respond(`GET ${SETTINGS_PATH}`, { notifPrefs: PREFERENCES }));

  test('consecutive changes are saved together', async () => {
    mockServer.handle(`PUT ${SETTINGS_PATH}`, ({ body }) => [200, body]);
    await renderSignedInApp(['teacher']);
    openScreen('NotificationSettings');

    await setSwitch('Chat', false);
    await setSwitch('Quiet hours', true);

    await waitFor(() =>
      expect(mockServer.listRequests(`PUT ${SETTINGS_PATH}`)[1].body).toEqual({
        notifPrefs: { ...PREFERENCES, chat: false, quietFrom: '21:00', quietTo: '06:00' },
      }),
    );
  });

  test('a refused change is reported and reverted', async () => {
    mockServer.reject(`PUT ${SETTINGS_PATH}`, 422, 'Not allowed.');
    await renderSignedInApp(['teacher']);
    openScreen('NotificationSettings');

    await setSwitch('Chat', false);

    await screen.findByText('Not allowed.');
    expect(await screen.findByRole('switch', { name: 'Chat', checked: true })).toBeVisible();
  });

  test('a denied permission links to the phone’s settings', async () => {
    const adapters = { ...createFakeAdapters(), openSettings: jest.fn() };
    adapters.notifications.permission = 'denied';
    await renderSignedInApp(['teacher'], { adapters });
    openScreen('NotificationSettings');

    await pressButton(/This phone blocks/);

    expect(adapters.openSettings).toHaveBeenCalledTimes(1);
  });
});
