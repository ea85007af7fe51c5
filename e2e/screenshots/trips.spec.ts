import { expect, test, type Preview } from '../support/preview';

async function scrollToEndRoute(preview: Preview) {
  await expect(async () => {
    await preview.scrollBy(5000);
    await expect(preview.getText('End Route')).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('a morning trip', async ({ preview }) => {
  await preview.openSignedIn('demo', 'sam.ortiz');
  await preview.captureScreen('home-driver', 'North Loop');
  await preview.pressButton('Open route');
  await preview.captureScreen('route-planned', 'Orchard Way');
  await preview.pressButton('Start Route');
  await preview.pressButton('Mark Adam Reed boarded');
  await preview.captureScreen('route-active', '1 on board');
  await preview.pressButton('Mark Émile Roux absent');
  await preview.pressButton('Mark Zoe Hart boarded');
  await preview.pressButton('Mark Lina Koss boarded');
  await preview.pressButton(/Mark Maximiliana .* boarded/);
  await preview.captureScreen('route-marks', 'Maximiliana');
  await scrollToEndRoute(preview);
  await preview.captureScreen('route-school', 'Drop all');
  await scrollToEndRoute(preview);
  await preview.pressButton('End Route');
  await preview.captureScreen('route-end-blocked', '4 students are still on board');
  await preview.pressButton('Back to route');
  await preview.pressButton('Drop all');
  await preview.captureScreen('route-drop-all', 'Drop 4 students at school?');
  await preview.pressButton('Drop all');
  await scrollToEndRoute(preview);
  await preview.pressButton('End Route');
  await preview.captureScreen('route-bus-check', 'Check the bus');
  await preview.pressButton('Bus is empty, end route');
  await preview.captureScreen('route-ended', 'nobody on board');
});

test('an afternoon trip without signal', async ({ preview, page, context }) => {
  await preview.openSignedIn('demo', 'sam.ortiz');
  await preview.pressButton('Open route');
  await preview.pressTab('Afternoon');
  await preview.pressButton('Start Route');
  const message = 'This student has already been dropped off.';
  await page.route(
    '**/events',
    (route) => route.fulfill({ status: 422, json: { code: 'invalid_transition', message } }),
    { times: 1 },
  );
  await preview.pressButton('Mark Adam Reed boarded');
  await preview.captureScreen('route-mark-refused', 'Not saved: Boarded');
  await context.setOffline(true);
  await page
    .getByRole('button', { name: /Mark .* absent/ })
    .nth(1)
    .click();
  await preview.captureScreen('route-offline', 'saved on this phone');
  await preview.pressButton('1 change not saved');
  await preview.captureScreen('unsent-changes', 'Waiting to send');
});

test('a driver without a route', async ({ preview, page }) => {
  await page.route('**/driver/schedule', () => undefined, { times: 1 });
  await preview.openSignedIn('demo', 'ray.walsh');
  await preview.pressTab('Route');
  await preview.captureScreen('route-loading', 'Route');
  await page.route('**/driver/schedule', (route) => route.abort());
  await page.reload();
  await preview.pressTab('Route');
  await preview.captureScreen('route-error', 'Couldn’t load your route');
  await page.unrouteAll();
  await preview.pressButton('Try again');
  await preview.captureScreen('route-empty', 'No route assigned today');
});
