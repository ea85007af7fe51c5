import { test } from '../support/preview';

test('the Tour', async ({ preview }) => {
  await preview.openSignedIn('single-rider', 'nadia.karim');
  await preview.pressTab('More');
  await preview.pressButton('Tour');
  await preview.captureScreen('tour-home', 'Your day at a glance');
  await preview.pressButton('Next');
  await preview.captureScreen('tour-role', 'Your lessons and classes');
  await preview.pressButton('Next');
  await preview.captureScreen('tour-chat', 'Reach anyone at once');
  await preview.pressButton('Next');
  await preview.captureScreen('tour-more', 'And everything else');
});
