import { expect, test } from '../support/preview';
import { fetchMorningRoster } from '../support/trips';

test('a trip run without a network reaches the server on reconnection', async ({
  preview,
  context,
}) => {
  const schoolCode = await preview.openSignedIn('single-rider', 'sam.ortiz');
  await preview.pressButton('Open route');
  await context.setOffline(true);

  await preview.pressButton('Start Route');
  await preview.pressButton('Mark Adam Reed boarded');
  await preview.pressButton('End Route');
  await preview.pressButton('Mark Adam Reed dropped');
  await preview.pressButton('Bus is empty, end route');
  await expect(preview.getText('4 changes saved on this phone')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(async () => (await fetchMorningRoster(schoolCode)).trip.status).toBe('ended');
});

test('a double tap on Boarded neither drops the student nor undoes the mark', async ({
  preview,
  page,
}) => {
  await preview.openSignedIn('single-rider', 'sam.ortiz');
  await preview.pressButton('Open route');
  await preview.pressButton('Start Route');

  await page.getByRole('button', { name: 'Mark Adam Reed boarded' }).dblclick({ delay: 100 });

  await preview.pressButton('End Route');
  await expect(preview.getText('1 student is still on board')).toBeVisible();
});
