import { test } from '../support/preview';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

test('reminders', async ({ preview, page }) => {
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.captureScreen('reminders-home', 'Book the museum coach');
  await preview.pressButton('See all reminders');
  await preview.captureScreen('reminders', 'Overdue');
  await preview.pressButton('Book the museum coach');
  await preview.captureScreen('reminder-approved', 'The 53-seat coach');
  await preview.pressButton('View Meet at the main entrance');
  await preview.captureScreen('image-viewer', '1 of 2');
  await preview.pressButton('Close photo');
  await preview.pressButton('Back');
  await preview.pressButton('Science fair');
  await preview.captureScreen('reminder-rejected', 'Edit and ask again');
  await preview.pressButton('Edit and ask again');
  await preview.captureScreen('reminder-editor', 'Send for approval');
  await preview.pickFiles('Gallery', [
    await preview.createPhoto('IMG_0042.jpg'),
    await preview.createPhoto(`${LONG_NAME}.jpg`, 'lightsalmon'),
  ]);
  await preview.pressTab('Square');
  await preview.fillField('Description', 'The field behind the school');
  await preview.captureScreen('image-editor', 'Edit photo');
  await page.route('**/attachments/*', (route) => route.abort(), { times: 1 });
  await preview.pressButton('Add 2 photos');
  await preview.getText('Up to 10 photos').scrollIntoViewIfNeeded();
  await preview.captureScreen('attachment-field', 'Not uploaded');
});

test('approvals', async ({ preview, page }) => {
  await page.route(/\/api\/v1\/approvals/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('Mei Lin', LONG_NAME),
    });
  });
  await preview.openSignedIn('demo', 'grace.okafor');
  await preview.captureScreen('approvals-home', 'Order lab goggles');
  await preview.pressButton('See all approvals');
  await preview.captureScreen('approvals-pending', 'Order lab goggles');
  await preview.pressTab('Decided');
  await preview.captureScreen('approvals-decided', 'Rejected');
  await preview.pressTab('Pending');
  await preview.pressButton('Year 5 visit');
  await preview.captureScreen('approval', 'Asked for your approval');
  await preview.pressButton('Reject');
  await preview.pressButton('Reject request');
  await preview.captureScreen('approval-reject', 'Give a reason.');
});

test('empty and error states', async ({ preview, page }) => {
  await page.route(/status=done/, (route) => route.abort());
  await preview.openSignedIn('single-rider', 'owen.price');
  await preview.pressTab('More');
  await preview.pressButton(/^Reminders/);
  await preview.captureScreen('reminders-empty', 'No reminders');
  await preview.pressTab('Done');
  await preview.captureScreen('reminders-error', 'Couldn’t load your reminders');
});

test('a document in an attachment list', async ({ preview, page }) => {
  await page.route(/\/api\/v1\/reminders\/[\w-]+$/, async (route) => {
    const response = await route.fetch();
    const reminder = await response.json();
    Object.assign(reminder.images[1], { name: `${LONG_NAME}.pdf`, mime: 'application/pdf' });
    await route.fulfill({ response, json: reminder });
  });
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.pressButton('Book the museum coach');
  await preview.captureScreen('attachment-list', `${LONG_NAME}.pdf`);
});
