import { expect, test } from '../support/preview';

test('Home with two roles', async ({ preview }) => {
  await preview.openSignedIn('demo', 'tom.berg');
  await preview.captureScreen('home-teacher-officer', 'Registers');
});

test('Home in a new school', async ({ preview }) => {
  await preview.openSignedIn('empty', 'alex.moreau');
  await preview.captureScreen('home-new-school', 'Add your staff');
});

test('a teacher and officer in a school without classes', async ({ preview }) => {
  await preview.openSignedIn('staff-only', 'tom.berg');
  await preview.captureScreen('home-empty', 'You’re all caught up');
  await preview.pressTab('Attendance');
  await preview.captureScreen('attendance-no-classes', 'No registers yet');
  await preview.pressTab(/^Classes$/);
  await preview.captureScreen('classes-empty', 'No classes yet');
});

test('a signed-in launch', async ({ preview, page }) => {
  await preview.openSignedIn('demo', 'nadia.karim');
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1_000);
  await page.reload();
  await expect(async () => {
    await page.clock.runFor(100);
    await expect(page.getByText('Maple Grove School')).toBeVisible({ timeout: 200 });
  }).toPass();
  await preview.saveScreenshots('launch-splash');
});
