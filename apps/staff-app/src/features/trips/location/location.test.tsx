import { signOut } from '@chalkline/api-client';
import { createFakeAdapters } from '@chalkline/dev-fakes';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { pressButton, pressTab } from '../../../../test/interactions';
import { mockServer, renderApp, renderSignedInApp } from '../../../../test/render-app';
import { ACTIVE_TRIP, mockDriverTrip, MORNING_TRIP, ROUTE } from '../../../../test/trip-fixtures';

const POSITION_ROUTE = 'POST /bus-positions';
const STATUS_ROUTE = 'PUT /trips/trip-am/location-status';

let adapters: ReturnType<typeof createFakeAdapters>;

beforeEach(() => {
  jest.clearAllMocks();
  adapters = createFakeAdapters();
  mockServer.handleEvent('bus:position', () => ({ result: null }));
  mockServer.respond(POSITION_ROUTE, null);
});

async function openRoute(trip: object) {
  mockDriverTrip(trip);
  await renderSignedInApp(['driver'], { adapters });
  await pressTab('Route');
}

async function openActiveTrip() {
  await openRoute(ACTIVE_TRIP);
  await waitForUpdates(true);
}

function waitForUpdates(isUpdating: boolean) {
  return waitFor(() => expect(adapters.location.isUpdating).toBe(isUpdating));
}

async function waitForRequestBody(route: string) {
  await waitFor(() => expect(mockServer.listRequests(route)).not.toEqual([]));
  return mockServer.listRequests(route)[0].body;
}

test('a planned trip is not tracked', async () => {
  await openRoute(MORNING_TRIP);

  await screen.findByText('Adam Reed');

  expect(adapters.location.isUpdating).toBe(false);
});

test('Start explains location before the permission prompt, then shares it', async () => {
  adapters.location.access = 'undetermined';
  await openRoute(MORNING_TRIP);
  await pressButton('Start Route');
  await screen.findByText('Share the bus’s location');
  expect(adapters.location.access).toBe('undetermined');

  await pressButton('Continue');

  await waitForUpdates(true);
});

test('a trip starts as Location off if the permission is denied', async () => {
  adapters.location.access = 'denied';
  await openRoute(MORNING_TRIP);

  await pressButton('Start Route');

  expect(await screen.findByText('Location off')).toBeVisible();
  expect(await waitForRequestBody('POST /trips/trip-am/start')).toMatchObject({
    isLocationEnabled: false,
  });
});

test('a permission granted in Settings switches location on', async () => {
  adapters.location.access = 'denied';
  adapters.openSettings = async () => {
    adapters.location.access = 'granted';
    for (const appState of ['background', 'active']) {
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
    }
  };
  await openRoute({ ...ACTIVE_TRIP, isLocationEnabled: false });

  await pressButton(/Tap to allow location in Settings/);

  expect(await waitForRequestBody(STATUS_ROUTE)).toEqual({ isLocationEnabled: true });
});

test('with location off for the whole phone, the banner asks to switch it on', async () => {
  adapters.location.access = 'disabled';
  await openRoute({ ...ACTIVE_TRIP, isLocationEnabled: false });

  await pressButton(/Tap to switch on this phone’s location/);

  expect(await adapters.location.getAccess()).toBe('granted');
});

test('updates that fail to start are reported as Location off', async () => {
  jest.spyOn(adapters.location, 'startUpdates').mockRejectedValue(new Error('Unavailable'));

  await openRoute(ACTIVE_TRIP);

  expect(await waitForRequestBody(STATUS_ROUTE)).toEqual({ isLocationEnabled: false });
});

test('of 60 fixes, one a second, those at 0, 15, 30 and 45 s are sent', async () => {
  await openActiveTrip();
  const startMs = Date.now() - 60_000;

  for (let second = 0; second < 60; second += 1) {
    await adapters.location.emitFix({ timestampMs: startMs + second * 1000 });
  }

  const times = mockServer.listEvents('bus:position').map(({ at }) => Date.parse(at));
  expect(times.map((time) => (time - times[0]) / 1000)).toEqual([0, 15, 30, 45]);
});

test('a fix puts the bus on the driver’s map', async () => {
  await openActiveTrip();

  await adapters.location.emitFix();

  expect(await screen.findByLabelText('Bus on the map')).toBeVisible();
});

test.each([
  ['closed', () => mockServer.socket.disconnect()],
  [
    'unresponsive',
    () => mockServer.handleEvent('bus:position', () => Promise.reject(new Error('Timeout'))),
  ],
])('a position is posted if the socket is %s', async (_state, breakSocket) => {
  await openActiveTrip();
  breakSocket();

  await adapters.location.emitFix({ lat: 24.71, lng: 46.67 });

  expect(mockServer.listRequests(POSITION_ROUTE)).toMatchObject([
    { body: { tripId: 'trip-am', lat: 24.71, lng: 46.67 } },
  ]);
});

test('a mark carries the latest valid fix', async () => {
  await openActiveTrip();
  await adapters.location.emitFix({ lat: 24.71, lng: 46.67 });
  await adapters.location.emitFix({ lat: 1, lng: 1, timestampMs: Date.now() - 45_000 });
  await adapters.location.emitFix({ lat: 0, lng: 0 });

  await pressButton('Mark Adam Reed boarded');

  expect(await waitForRequestBody('POST /trips/trip-am/events')).toMatchObject({
    lat: 24.71,
    lng: 46.67,
  });
});

test('a mark carries no fix that is over 30 s old', async () => {
  await openActiveTrip();
  await adapters.location.emitFix({ timestampMs: Date.now() - 31_000 });

  await pressButton('Mark Adam Reed boarded');

  expect(await waitForRequestBody('POST /trips/trip-am/events')).not.toHaveProperty('lat');
});

test('End stops the updates and lets the screen sleep, without waiting for the server', async () => {
  await openActiveTrip();
  expect(screen.UNSAFE_queryByType(adapters.KeepAwake)).not.toBeNull();

  await pressButton('End Route');
  await pressButton('Bus is empty, end route');

  await waitForUpdates(false);
  expect(screen.UNSAFE_queryByType(adapters.KeepAwake)).toBeNull();
});

test('an admin’s End stops the updates', async () => {
  await openActiveTrip();
  mockDriverTrip({ ...ACTIVE_TRIP, status: 'ended', endedAt: '2027-01-12T08:00:00Z' });

  mockServer.socket.receiveEvent('trip:changed', { tripId: 'trip-am', actorId: 'admin-1' });

  await waitForUpdates(false);
});

test('sign-out stops the updates', async () => {
  await openActiveTrip();

  await signOut();

  await waitForUpdates(false);
});

test('sharing resumes when a killed app is reopened', async () => {
  await openActiveTrip();
  await screen.unmountAsync();

  adapters = renderApp();

  await waitForUpdates(true);
});

test('the task posts positions without the app', async () => {
  await openActiveTrip();
  await screen.unmountAsync();

  await adapters.location.emitFix();

  expect(mockServer.listRequests(POSITION_ROUTE)).toMatchObject([
    { body: { tripId: 'trip-am' }, headers: { Authorization: 'Bearer access-token' } },
  ]);
});

test('the task stops without the app once the trip has ended', async () => {
  await openActiveTrip();
  await screen.unmountAsync();
  mockServer.handle(POSITION_ROUTE, () => [422, { code: 'trip_ended', message: 'Ended.' }]);

  await adapters.location.emitFix();

  expect(adapters.location.isUpdating).toBe(false);
});

test('a token read that throws on a locked phone loses only that position', async () => {
  await openActiveTrip();
  await screen.unmountAsync();
  jest.spyOn(adapters.tokenStore, 'readTokens').mockRejectedValueOnce(new Error('Locked'));

  await adapters.location.emitFix({ lat: 1, timestampMs: Date.now() - 15_000 });
  await adapters.location.emitFix({ lat: 2 });

  expect(mockServer.listRequests(POSITION_ROUTE)).toMatchObject([{ body: { lat: 2 } }]);
});

test('a colleague’s trip is tracked only once the cover driver takes it over', async () => {
  await openRoute({ ...ACTIVE_TRIP, startedBy: 'user-2' });
  await screen.findByText(/A colleague started this trip/);
  expect(adapters.location.isUpdating).toBe(false);

  await pressButton(/A colleague started this trip/);

  await waitForUpdates(true);
});

test('the banner on another screen returns to the active trip', async () => {
  await openActiveTrip();
  await pressTab('More');
  await pressButton('Account');

  await pressButton(`${ROUTE.routeName} is running`);

  expect(await screen.findByRole('button', { name: 'End Route' })).toBeVisible();
});
