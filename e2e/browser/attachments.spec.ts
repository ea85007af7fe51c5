import { expect, test } from '../support/preview';
import { createUserClient } from '../support/server';

test('photos are cropped, rotated and compressed before they upload', async ({ preview, page }) => {
  const schoolCode = await preview.openSignedIn('empty', 'alex.moreau');
  await preview.pressTab('More');
  await preview.pressButton(/^Reminders/);
  await preview.pressButton('New reminder');
  await preview.fillField('Remind me to', 'Mow the field');
  const photo = await preview.createPhoto('IMG_0042.jpg');
  await preview.pickFiles('Gallery', [photo, photo, photo]);

  const corner = page.getByRole('slider', { name: 'Top left corner' });
  await corner.hover();
  const left = await corner.boundingBox();
  const right = await page.getByRole('slider', { name: 'Top right corner' }).boundingBox();
  await page.mouse.down();
  await page.mouse.move((left.x + right.x + left.width) / 2, left.y + left.height / 2, {
    steps: 40,
  });
  await page.mouse.up();
  await preview.pressTab('Photo 2');
  await preview.pressButton(/^Rotate/);
  await preview.pressButton('Add 3 photos');
  await preview.pressButton('Save reminder');
  await expect(preview.getText('Reminder saved')).toBeVisible();

  const client = await createUserClient(schoolCode, 'alex.moreau');
  const [cropped, rotated, unedited] = (await client.get('/reminders')).data.items[0].images;
  expect(cropped.width / cropped.height).toBeCloseTo(2 / 3, 1);
  expect(rotated).toMatchObject({ width: 1536, height: 2048 });
  expect(unedited).toMatchObject({ width: 2048, height: 1536 });
});

test('the viewer changes photo on a swipe and zooms on a double tap', async ({ preview, page }) => {
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.pressButton('Book the museum coach');
  await preview.pressButton('View Meet at the main entrance');
  await page.getByRole('dialog').getByText('1 of 2').waitFor();

  await page.mouse.move(320, 420);
  await page.mouse.down();
  await page.mouse.move(80, 420, { steps: 10 });
  await page.mouse.up();
  await expect(preview.getText('2 of 2')).toBeVisible();
  await page.mouse.dblclick(195, 420, { delay: 30 });

  const image = page.getByRole('dialog').getByAltText('The 53-seat coach');
  await expect.poll(async () => (await image.boundingBox())?.width).toBe(390 * 2.5);
});
