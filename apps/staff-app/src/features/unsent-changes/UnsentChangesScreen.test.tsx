import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../../test/interactions';
import { mockServer, renderSignedInApp } from '../../../test/render-app';
import { ACTIVE_TRIP, MORNING_TRIP, ROUTE } from '../../../test/trip-fixtures';

const START_ROUTE = 'POST /trips/trip-am/start';

beforeEach(async () => {
  mockServer.respond('GET /driver/schedule', { trips: [MORNING_TRIP], routes: [ROUTE] });
  mockServer.reject(START_ROUTE, 403, 'Only this route’s driver can start it.');
  await renderSignedInApp(['driver']);
  await pressTab('Route');
  await pressButton('Start Route');
  await pressButton('1 change not saved. Tap to review.');
});

test('a refused write shows its values and the reason', async () => {
  expect(await screen.findByText('North Loop · Morning')).toBeVisible();
  expect(screen.getByText('Only this route’s driver can start it.')).toBeVisible();
});

test('Retry sends the same body again', async () => {
  mockServer.respond(START_ROUTE, { ...ROUTE, trip: ACTIVE_TRIP, events: [] });

  await pressButton('Retry Start Route');

  await screen.findByText('Everything is sent');
  const [firstRequest, secondRequest] = mockServer.listRequests(START_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('Discard removes the write after a confirmation, without sending it', async () => {
  await pressButton('Discard Start Route');
  await screen.findByText('Discard this change?');
  await pressButton('Discard');

  await screen.findByText('Everything is sent');
  expect(mockServer.listRequests(START_ROUTE)).toHaveLength(1);
});
