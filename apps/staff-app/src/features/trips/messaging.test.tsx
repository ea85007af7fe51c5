import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressRadio, pressTab } from '../../../test/interactions';
import { mockServer, renderSignedInApp } from '../../../test/render-app';
import { mockDriverTrip, MORNING_TRIP, ROUTE } from '../../../test/trip-fixtures';
import { navigationRef } from '../../navigation/navigation-ref';

const GUARDIANS_ROUTE = 'GET /trips/trip-am/guardians';

let adapters: Awaited<ReturnType<typeof renderSignedInApp>>;

beforeEach(async () => {
  mockDriverTrip(MORNING_TRIP);
  mockServer.respond(GUARDIANS_ROUTE, {
    guardians: [{ studentId: 'student-1', guardianId: 'guardian-1', name: 'Julia Reed' }],
  });
  adapters = await renderSignedInApp(['driver']);
  await pressTab('Route');
  await screen.findByText('Adam Reed');
});

function waitForScreen(name: string, id: string) {
  return waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params: { id } }),
  );
}

test('Message guardian opens the chat with that guardian', async () => {
  await pressButton(/Stop 1 of 1/);

  await pressButton('Message guardian');

  await waitForScreen('GuardianChat', 'guardian-1');
});

test('Stop Detail lists its students even if their guardians fail to load', async () => {
  mockServer.reject(GUARDIANS_ROUTE, 500);

  await pressButton(/Stop 1 of 1/);

  expect(await screen.findByText('Couldn’t load the guardians. Tap to reload.')).toBeVisible();
  expect(screen.getByText('Zoe Hart')).toBeVisible();
});

test('one tap opens the chat with an administrator', async () => {
  await pressButton('Message an administrator');

  await waitForScreen('StaffChat', 'admin-1');
});

test('Running late sends the chosen delay', async () => {
  mockServer.respond('POST /trips/trip-am/delay', { guardianCount: 3 });
  await pressButton('Running late');
  await pressRadio('20 min');

  await pressButton('Send “about 20 minutes late”');

  expect(await screen.findByText('Sent to 3 guardians')).toBeOnTheScreen();
  expect(mockServer.listRequests('POST /trips/trip-am/delay')).toMatchObject([
    { body: { minutes: 20 } },
  ]);
});

test('the link of Route assigned opens that route', async () => {
  mockServer.respond('GET /driver/schedule', {
    trips: [MORNING_TRIP, { ...MORNING_TRIP, id: 'trip-2', routeId: 'route-2' }],
    routes: [ROUTE, { ...ROUTE, routeId: 'route-2', routeName: 'Riverside' }],
  });

  adapters.links.receiveLink('app://route/route-2');

  expect(await screen.findByRole('heading', { name: 'Riverside' })).toBeVisible();
});
