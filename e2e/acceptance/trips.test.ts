import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createUserClient } from '../support/server';
import { fetchMorningRoster, startMorningTrip } from '../support/trips';
import {
  launchSignedInApp,
  pressButton,
  pressFirstButton,
  pressTab,
  signInUser,
  signOutUser,
  waitUntilQueueIsEmpty,
} from './app';

async function launchDriverApp() {
  const app = await launchSignedInApp('single-rider', 'sam.ortiz');
  await screen.findByText('North Loop');
  return app;
}

async function startRouteAndBoardAdam() {
  await pressButton('Open route');
  await pressButton('Start Route');
  await pressButton('Mark Adam Reed boarded');
  await screen.findByText('1 on board');
}

async function dropAdamAndEndRoute() {
  await pressFirstButton('Mark Adam Reed dropped');
  await pressButton('End Route');
  await pressButton('Bus is empty, end route');
  await screen.findByText('Ended');
}

async function launchAdminAppWithActiveTrip() {
  const { schoolCode } = await launchSignedInApp('single-rider', 'grace.okafor');
  return startMorningTrip(schoolCode);
}

test('check 2: End Route is blocked and names the student on board', async () => {
  await launchDriverApp();
  await startRouteAndBoardAdam();

  await pressButton('End Route');

  expect(await screen.findByText('1 student is still on board')).toBeVisible();
  expect(screen.getByText('Adam Reed')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Bus is empty, end route' })).toBeNull();
});

test('check 3: the trip shows Ended and Live Buses no longer lists it', async () => {
  const { schoolCode } = await launchDriverApp();
  await startRouteAndBoardAdam();

  await dropAdamAndEndRoute();

  await waitUntilQueueIsEmpty();
  expect(screen.getByText('Ended')).toBeVisible();
  expect((await fetchMorningRoster(schoolCode)).trip.status).toBe('ended');
  await signOutUser();
  await signInUser('grace.okafor');
  await pressTab('Buses');
  expect(await screen.findByText('No buses on the road')).toBeVisible();
});

test('check 4: a bus without an update for 3 minutes is shown as stale', async () => {
  const driver = await launchAdminAppWithActiveTrip();
  await driver.sendPosition({ ageMinutes: 3 });

  await pressTab('Buses');

  const row = await screen.findByRole('button', { name: /updated 3 min ago/ });
  expect(row).toHaveTextContent(/^North LoopStale/);
});

test('Live Buses follows a driver’s marks and positions', async () => {
  const driver = await launchAdminAppWithActiveTrip();
  await pressTab('Buses');
  await screen.findByLabelText('Stale: 1');

  await driver.boardFirstRider();
  await screen.findByText('1 on board · no position yet');
  await driver.sendPosition({ ageMinutes: 0 });

  expect(await screen.findByLabelText('Live: 1')).toBeVisible();
  expect(screen.getByLabelText('North Loop on the map')).toBeVisible();
});

test('a fix on the driver’s phone becomes the trip’s position', async () => {
  const { adapters, schoolCode } = await launchDriverApp();
  await startRouteAndBoardAdam();
  await waitUntilQueueIsEmpty();

  await adapters.location.emitFix({ lat: 24.71, lng: 46.67 });

  const admin = await createUserClient(schoolCode, 'grace.okafor');
  const [trip] = (await admin.get('/trips/active')).data.items;
  expect(trip.position).toMatchObject({ lat: 24.71, lng: 46.67 });
});

test('an admin records the drop and ends a trip whose phone has died', async () => {
  const driver = await launchAdminAppWithActiveTrip();
  await driver.boardFirstRider();
  await pressButton('North Loop');
  await pressButton('Finish for the driver');
  await pressButton('Record marks');

  await dropAdamAndEndRoute();

  await pressTab('Timeline');
  expect(await screen.findByText('By Grace Okafor')).toBeVisible();
  expect(screen.getByText('Adam Reed · marked by Grace Okafor')).toBeVisible();
});

test('an offline trip with a restart and a lost response arrives once, in order, with its times', async () => {
  const app = await launchDriverApp();
  app.setConnected(false);
  await startRouteAndBoardAdam();
  const restartedAtMs = Date.now();
  await app.restart();
  await pressButton('Continue route');
  await dropAdamAndEndRoute();
  const reconnectedAtMs = Date.now();

  app.proxy.dropNextResponse(/POST .*\/events/);
  app.setConnected(true);
  await waitUntilQueueIsEmpty();

  const sentActions = app.proxy.requestLines
    .filter((line) => line.startsWith('POST /api/v1/trips/'))
    .map((line) => line.split('/').at(-1));
  expect(sentActions).toEqual(['start', 'events', 'events', 'events', 'end']);
  const { trip, events } = await fetchMorningRoster(app.schoolCode);
  events.sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
  expect(events.map(({ kind }) => kind)).toEqual(['boarded', 'dropped']);
  expect(Date.parse(trip.startedAt)).toBeLessThan(Date.parse(events[0].at));
  expect(Date.parse(events[0].at)).toBeLessThan(restartedAtMs);
  expect(Date.parse(events[1].at)).toBeLessThan(Date.parse(trip.endedAt));
  expect(Date.parse(trip.endedAt)).toBeLessThan(reconnectedAtMs);
});

test('a saved mark is still shown after a restart without signal', async () => {
  const app = await launchDriverApp();
  await startRouteAndBoardAdam();
  await waitUntilQueueIsEmpty();

  app.setConnected(false);
  await app.restart();

  expect(await screen.findByText('1 on board')).toBeVisible();
});

test('unsent marks wait through another user’s session and are sent by their author', async () => {
  const app = await launchDriverApp();
  app.setConnected(false);
  await startRouteAndBoardAdam();
  await signOutUser();
  app.setConnected(true);
  await signInUser('grace.okafor');
  await signOutUser();
  expect((await fetchMorningRoster(app.schoolCode)).events).toEqual([]);

  await signInUser('sam.ortiz');

  await waitUntilQueueIsEmpty();
  expect((await fetchMorningRoster(app.schoolCode)).events).toMatchObject([{ kind: 'boarded' }]);
});
