import { useAuthStore } from '@chalkline/api-client';
import { createFakeAdapters } from '@chalkline/dev-fakes';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../../../test/interactions';
import { mockServer, renderSignedInApp } from '../../../../test/render-app';
import { ACTIVE_TRIP } from '../../../../test/trip-fixtures';

const POSITION = {
  tripId: 'trip-am',
  lat: 51.48,
  lng: -2.61,
  speed: 8,
  at: '2027-01-12T08:03:00Z',
};
const LIVE_BUS = {
  ...ACTIVE_TRIP,
  routeName: 'North Loop',
  counts: { boarded: 9, dropped: 0, absent: 1 },
  position: POSITION,
};
const STALE_BUS = {
  ...LIVE_BUS,
  id: 'trip-2',
  routeName: 'Hill Road',
  position: { ...POSITION, at: '2027-01-12T08:01:00Z' },
};
const UNTRACKED_BUS = {
  ...LIVE_BUS,
  id: 'trip-3',
  routeName: 'Riverside',
  isLocationEnabled: false,
  position: null,
};

function mockBuses(items: object[]) {
  mockServer.respond('GET /trips/active', { items, nextCursor: null });
}

async function openLiveBuses(buses: object[], adapters = createFakeAdapters()) {
  mockBuses(buses);
  await renderSignedInApp(['admin'], { adapters });
  await pressTab('Buses');
  await screen.findByText(/^\d+ on the road/);
  return adapters;
}

function listMarkers(adapters) {
  return screen.UNSAFE_getByType(adapters.map.MapView).props.markers;
}

test('problems are listed first', async () => {
  await openLiveBuses([LIVE_BUS, UNTRACKED_BUS, STALE_BUS]);

  const [firstRow, secondRow, thirdRow] = screen.getAllByRole('button', { name: /9 on board/ });

  expect(firstRow).toHaveTextContent('Hill RoadStale9 on board · updated 3 min ago');
  expect(secondRow).toHaveTextContent('RiversideLocation off9 on board');
  expect(thirdRow).toHaveTextContent(/^North LoopLive/);
});

test('the list works without a map', async () => {
  await openLiveBuses([LIVE_BUS], { ...createFakeAdapters(), map: { isAvailable: false } });

  expect(screen.getByText('The map isn’t available on this phone.')).toBeVisible();
  expect(screen.getByText('North Loop')).toBeVisible();
});

test('a bus turns stale without any event', async () => {
  await openLiveBuses([LIVE_BUS]);

  useAuthStore.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + 120_000 }));

  expect(await screen.findByLabelText('Stale: 1')).toBeVisible();
});

test('only a newer position of a tracked bus moves a marker', async () => {
  const adapters = await openLiveBuses([STALE_BUS, UNTRACKED_BUS]);

  for (const values of [
    { tripId: UNTRACKED_BUS.id, lat: 1, at: '2027-01-12T08:04:00Z' },
    { tripId: STALE_BUS.id, lat: 2, at: '2027-01-12T08:04:00Z' },
    { tripId: STALE_BUS.id, lat: 3, at: '2027-01-12T08:03:15Z' },
  ]) {
    mockServer.socket.receiveEvent('bus:update', { ...POSITION, ...values });
  }

  await screen.findByLabelText('Live: 1');
  expect(listMarkers(adapters)).toMatchObject([{ title: 'Hill Road', lat: 2 }]);
});

test('a trip that ends leaves the list', async () => {
  await openLiveBuses([LIVE_BUS]);
  mockBuses([]);

  mockServer.socket.receiveEvent('trip:changed', { tripId: LIVE_BUS.id, actorId: 'user-2' });

  expect(await screen.findByText('No buses on the road')).toBeVisible();
});

test('an offline admin sees no stale bus', async () => {
  const adapters = await openLiveBuses([STALE_BUS]);

  adapters.network.setConnected(false);

  expect(await screen.findByText('You’re offline.')).toBeVisible();
  expect(screen.queryByText('Stale')).toBeNull();
});

test('the history shows the trips of the chosen day', async () => {
  const counts = { boarded: 0, dropped: 9, absent: 1 };
  const trip = { ...LIVE_BUS, status: 'ended', endedAt: '2027-01-11T08:02:00Z', counts };
  mockServer.handle('GET /trips', ({ query }) => [
    200,
    { items: query.date === '2027-01-11' ? [trip] : [], nextCursor: null },
  ]);
  await openLiveBuses([]);
  await pressButton('Trip history');

  await pressButton('Previous day');

  expect(await screen.findByText('07:32–08:02 · 9 dropped · 1 absent')).toBeVisible();
});

test('a link to an unavailable trip opens Home', async () => {
  mockServer.reject('GET /trips/trip-9', 404);
  const adapters = await openLiveBuses([]);

  adapters.links.receiveLink('app://trip/trip-9');

  expect(await screen.findByText('Item no longer available')).toBeOnTheScreen();
});
