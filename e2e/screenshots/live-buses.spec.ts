import { test } from '../support/preview';
import { createUserClient } from '../support/server';

test('live buses and a stale trip', async ({ preview, context }) => {
  await preview.openSignedIn('demo', 'grace.okafor');
  await preview.captureScreen('buses-home', '3 buses out');
  await preview.pressTab('Buses');
  await preview.captureScreen('buses-live', '3 on the road');
  await preview.pressButton('Open the full map');
  await preview.captureScreen('buses-map', 'Bus map');
  await preview.pressButton('Back');
  await preview.pressButton(/Hill Road.*Stale/);
  await preview.captureScreen('trip-stale', 'Dina Haddad');
  await preview.pressButton('Finish for the driver');
  await preview.pressButton('Record marks');
  await preview.scrollBy(300);
  await preview.captureScreen('trip-marking', 'End Route');
  await preview.pressButton('Back');
  await context.setOffline(true);
  await preview.captureScreen('buses-offline', 'Last known');
});

test('trip history', async ({ preview }) => {
  await preview.openSignedIn('demo', 'grace.okafor');
  await preview.pressTab('Buses');
  await preview.pressButton('Trip history');
  await preview.pressButton('Previous day');
  await preview.captureScreen('trip-history', 'North Loop');
  await preview.pressButton('North Loop');
  await preview.captureScreen('trip-ended', 'Sam Ortiz');
  await preview.pressTab('Timeline');
  await preview.captureScreen('trip-timeline', 'Route started');
});

test('loading and error states', async ({ preview, page }) => {
  await page.route('**/trips/active?*', () => undefined);
  await preview.openSignedIn('demo', 'grace.okafor');
  await preview.pressTab('Buses');
  await preview.captureScreen('buses-loading', 'Live Buses');
  await page.route(/\/trips(\/active)?\?/, (route) => route.abort());
  await page.reload();
  await preview.pressTab('Buses');
  await preview.captureScreen('buses-error', 'Try again');
  await preview.pressButton('Trip history');
  await preview.captureScreen('trip-history-error', 'Try again');
});

test('a route with a 40-character name', async ({ preview }) => {
  const schoolCode = await preview.openSignedIn('single-rider', 'sam.ortiz');
  const admin = await createUserClient(schoolCode, 'grace.okafor');
  const [{ id, driverId }] = (await admin.get('/routes')).data.items;
  await admin.put(`/routes/${id}`, { name: 'Featherstonehaugh Valley and Upper Downs', driverId });
  await preview.captureScreen('home-long-route', 'Featherstonehaugh');
  await preview.pressButton('Open route');
  await preview.captureScreen('route-long-name', 'Start Route');
});

test('a school without trips', async ({ preview }) => {
  await preview.openSignedIn('empty', 'alex.moreau');
  await preview.pressTab('Buses');
  await preview.captureScreen('buses-empty', 'No buses on the road');
  await preview.pressButton('See past trips');
  await preview.captureScreen('trip-history-empty', 'No trips on this day');
});

test('a driver’s location, stop and messages', async ({ preview, page }) => {
  await preview.openSignedIn('demo', 'sam.ortiz');
  await page.evaluate(() => (window.adapters.location.access = 'undetermined'));
  await preview.pressButton('Open route');
  await preview.pressButton('Start Route');
  await preview.captureScreen('location-explanation', 'Share the bus’s location');
  await preview.pressButton('Start without location');
  await preview.captureScreen('location-off', 'Your school can’t see this bus');
  await preview.pressButton('Tap to share its location');
  await preview.pressButton(/^Continue$/);
  await preview.pressButton('Mark Lina Koss boarded');
  await preview.scrollBy(-2000);
  await preview.captureScreen('location-live', /^Live$/);
  await preview.pressButton('Running late');
  await preview.captureScreen('running-late', 'Running late?');
  await preview.pressButton('Cancel');
  await preview.pressButton(/Stop 2 of 4/i);
  await preview.captureScreen('stop-detail', 'Message guardian');
  await preview.pressButton('Back');
  await preview.pressTab(/Chat/);
  await preview.captureScreen('active-trip-banner', 'North Loop is running');
});
