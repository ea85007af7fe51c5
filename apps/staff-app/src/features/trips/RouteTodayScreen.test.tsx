import { createFakeAdapters } from '@chalkline/dev-fakes';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { pressButton, pressFirstButton, pressTab } from '../../../test/interactions';
import { mockServer, renderSignedInApp } from '../../../test/render-app';
import { ACTIVE_TRIP, mockDriverTrip, MORNING_TRIP } from '../../../test/trip-fixtures';
import * as markControls from './MarkControls';

async function openRoute(options?: object) {
  await renderSignedInApp(['driver'], options);
  await pressTab('Route');
}

async function openActiveTrip() {
  mockDriverTrip(ACTIVE_TRIP);
  await openRoute();
  await screen.findByText('0 on board · 2 to go');
}

async function boardAdam() {
  await pressButton('Mark Adam Reed boarded');
  await screen.findByText('1 on board · 1 to go');
}

test('a driver without a route sees the empty state', async () => {
  mockServer.respond('GET /driver/schedule', { trips: [], routes: [] });

  await openRoute();

  expect(await screen.findByText('No route assigned today')).toBeVisible();
});

test('Try again loads a route that failed to load', async () => {
  await openRoute();
  await screen.findByText('Couldn’t load your route');
  mockDriverTrip(MORNING_TRIP);

  await pressButton('Try again');

  expect(await screen.findByText('Morning · not started')).toBeVisible();
});

test('a planned trip lists its students without marks', async () => {
  mockDriverTrip(MORNING_TRIP);

  await openRoute();

  expect(await screen.findByText('Adam Reed')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Mark Adam Reed boarded' })).toBeNull();
});

test('a trip outside the school days is offered with a note', async () => {
  mockDriverTrip(MORNING_TRIP);

  await openRoute({ school: { schoolWeekdays: [1] } });

  expect(await screen.findByText('No school today')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start Route' })).toBeEnabled();
});

test('the stop list works without a map', async () => {
  mockDriverTrip(MORNING_TRIP);

  await openRoute({ adapters: { ...createFakeAdapters(), map: { isAvailable: false } } });

  expect(await screen.findByText('The map isn’t available on this phone.')).toBeVisible();
  expect(screen.getByText('Orchard Way')).toBeVisible();
});

test('a second trip cannot start while one is active', async () => {
  await openActiveTrip();

  await pressTab('Afternoon');

  expect(await screen.findByRole('button', { name: 'Start Route' })).toBeDisabled();
});

test('a mark re-renders no other student’s row', async () => {
  const controlsSpy = jest.spyOn(markControls, 'MarkControls');
  await openActiveTrip();
  controlsSpy.mockClear();

  await boardAdam();

  const renderedNames = controlsSpy.mock.calls.map(([{ status }]) => status.rider.fullName);
  expect(new Set(renderedNames)).toEqual(new Set(['Adam Reed']));
});

test('a refetch without the student keeps an unsent Boarded on screen', async () => {
  await openActiveTrip();
  await boardAdam();
  mockServer.respond('GET /trips/trip-am/roster', { trip: ACTIVE_TRIP, riders: [], events: [] });

  mockServer.socket.connect();

  expect(await screen.findByText('1 on board')).toBeVisible();
});

test('Undo restores the previous state', async () => {
  await openActiveTrip();
  await pressButton('Mark Adam Reed absent');
  await boardAdam();

  await pressFirstButton('Undo boarded for Adam Reed');

  expect(await screen.findByText('0 on board · 1 absent · 1 to go')).toBeVisible();
});

test('Drop all drops only the boarded students, after a confirmation', async () => {
  await openActiveTrip();
  await boardAdam();

  await pressButton('Drop all');
  await screen.findByText('Drop 1 student at school?');
  await pressButton('Drop all');

  expect(await screen.findByText('0 on board · 1 dropped · 1 to go')).toBeVisible();
});

test('End Route lists the unmarked students with the bus check', async () => {
  await openActiveTrip();

  await pressButton('End Route');

  expect(await screen.findByText('2 students with no mark')).toBeVisible();
  expect(screen.getByText('Check the bus')).toBeVisible();
});

test('a refused Boarded stays on its row and blocks End Route', async () => {
  await openActiveTrip();
  mockServer.reject('POST /trips/trip-am/events', 422);
  await pressButton('Mark Adam Reed boarded');
  await screen.findByText('Not saved: Boarded');

  await pressButton('End Route');

  expect(await screen.findByText('1 student is still on board')).toBeVisible();
});

test('an ended trip can be resumed', async () => {
  mockDriverTrip({ ...ACTIVE_TRIP, status: 'ended', endedAt: '2027-01-12T08:00:00Z' });
  await openRoute();

  await pressButton('Ended by mistake? Resume');
  await pressButton('Resume route');

  expect(await screen.findByText('Morning · started 07:32')).toBeVisible();
});
