import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { COURSEWORK, openTeacherScreen } from '../../../test/coursework-fixtures';
import { fillField, pressButton } from '../../../test/interactions';
import { mockServer, renderSignedInApp } from '../../../test/render-app';
import { getOnlineClassStatus } from './online-class-status';

const ONLINE_CLASS = {
  ...COURSEWORK,
  id: 'online-1',
  startsAt: '2027-01-12T08:00:00Z',
  endsAt: '2027-01-12T08:45:00Z',
  durationMin: 45,
  meetingUrl: 'https://meet.example.org/5b',
  isCancelled: false,
};

function openOnlineClass() {
  mockServer.respond('GET /online-classes/online-1', ONLINE_CLASS);
  return openTeacherScreen('OnlineClass', { id: ONLINE_CLASS.id });
}

test.each([
  ['07:59', 'upcoming'],
  ['08:00', 'live'],
  ['08:44', 'live'],
  ['08:45', 'ended'],
])('at %s the status is %s', (time, expectedStatus) => {
  expect(getOnlineClassStatus(ONLINE_CLASS, { date: '2027-01-12', time, weekday: 2 })).toBe(
    expectedStatus,
  );
});

test('Join opens the meeting in the in-app browser', async () => {
  const { links } = await openOnlineClass();

  await pressButton('Join');

  expect(links.browserUrls).toEqual(['https://meet.example.org/5b']);
});

test('a cancelled class cannot be joined', async () => {
  mockServer.respond('POST /online-classes/online-1/cancel', {
    ...ONLINE_CLASS,
    isCancelled: true,
    meetingUrl: null,
  });
  await openOnlineClass();

  await pressButton('Cancel class');
  await screen.findByText('Cancel “Fractions”?');
  await pressButton('Cancel class');

  expect(await screen.findByText('Cancelled')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
});

test('the editor refuses a link that is not https', async () => {
  await openOnlineClass();
  await pressButton('Edit online class');
  await fillField('Meeting link', 'http://meet.example.org');

  await pressButton('Save online class');

  expect(await screen.findByText('Enter the full https:// link.')).toBeVisible();
});

test.each(['app://online-classes', 'app://online-class/online-1'])(
  '%s shows a free school the locked card',
  async (url) => {
    const { links } = await renderSignedInApp(['teacher'], { school: { plan: 'free' } });

    act(() => links.receiveLink(url));

    expect(await screen.findByText('Online classes are part of Plus')).toBeVisible();
  },
);
