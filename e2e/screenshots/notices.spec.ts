import { test } from '../support/preview';

test('notices', async ({ preview, page }) => {
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.pressButton('Notifications');
  await preview.captureScreen('notices', 'Mark all as read');
  await page.evaluate("adapters.notifications.permission = 'denied'");
  await preview.pressButton('Notification Settings');
  await preview.captureScreen('notification-settings-denied', 'This phone blocks');
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await preview.getText('Until').waitFor();
  await preview.scrollBy(600);
  await preview.captureScreen('notification-settings-quiet', 'Until');
});

test('no notices', async ({ preview }) => {
  await preview.openSignedIn('empty', 'alex.moreau');
  await preview.pressButton('Notifications');
  await preview.captureScreen('notices-empty', 'No notifications yet');
});
