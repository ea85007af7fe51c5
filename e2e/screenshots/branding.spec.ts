import { test } from '../support/preview';

test('branding', async ({ preview }) => {
  await preview.openSignedIn('demo', 'grace.okafor');
  await preview.pressTab('Admin');
  await preview.pressButton('Branding');
  await preview.captureScreen('branding', 'Choose a splash image');
});
