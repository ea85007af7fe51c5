import { expect, test } from '../support/preview';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

test('chat list and conversations', async ({ preview, page, context }) => {
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.getText('See all chats').scrollIntoViewIfNeeded();
  await preview.captureScreen('chat-home', 'Unread chats');
  await preview.pressTab('Chat');
  await preview.captureScreen('chats', 'Julia Reed');
  await preview.pressButton('Year 5 teachers');
  await preview.pressButton('Play voice message');
  await expect(preview.getText(/0:0[2-6] \//)).toBeVisible();
  await preview.pressButton('Pause voice message');
  await preview.captureScreen('chat-group', 'This goes home today.');

  await preview.pressButton('Attach photos or files');
  await preview.pickFiles('Gallery', [
    await preview.createPhoto('IMG_0042.jpg'),
    await preview.createPhoto(`${LONG_NAME}.jpg`, 'lightsalmon'),
  ]);
  await preview.pressButton('Add 2 photos');
  await preview.fillField('Message', 'Two places for lunch: www.example.org/park');
  await preview.pressButton('Attach photos or files');
  await preview.captureScreen('chat-attachments', 'IMG_0042.jpg');
  await preview.pressButton('Close attachments');
  await preview.pressButton('Send');
  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toHaveCount(2);

  await context.grantPermissions(['microphone']);
  await page.getByRole('button', { name: 'Record a voice message' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  await preview.captureScreen('chat-recording', 'Slide left to cancel');
  await page.mouse.move(352, 600, { steps: 5 });
  await page.mouse.up();
  await preview.captureScreen('chat-hands-free', 'Recording, up to 2 minutes');
  await preview.pressButton('Group details');
  await preview.pressButton('Back');
  await preview.captureScreen('chat-recording-review', 'Recording stopped');
});

test('failed message and offline draft', async ({ preview, page, context }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((data) =>
      data.includes('message:send') ? socket.close() : server.send(data),
    );
  });
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.pressButton('Find a student');
  await page.getByRole('searchbox').fill('Maximiliana');
  await preview.pressButton(LONG_NAME);
  await preview.getText('Guardians').waitFor();
  await preview.scrollBy(1000);
  await preview.captureScreen('chat-student-profile', 'Guardians');
  await preview.pressButton('Message guardian');
  await preview.fillField('Message', 'We’re back by 15:00.');
  await preview.pressButton('Send');
  await expect(preview.getText('Not sent')).toBeVisible();
  await context.setOffline(true);
  await preview.fillField('Message', 'See you then');
  await preview.captureScreen('chat-offline', 'You’re offline');
});

test('new chats and groups', async ({ preview, page }) => {
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.pressTab('Chat');
  await preview.pressButton('New chat');
  await preview.captureScreen('chat-new', 'Carmen Silva');
  await preview.pressTab('Parents');
  await preview.captureScreen('chat-new-parent', 'Guardian of');
  await preview.pressTab('Staff');
  await preview.pressButton('New group');
  await preview.fillField('Group name', LONG_NAME);
  for (const name of ['Carmen Silva', 'Grace Okafor']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await preview.captureScreen('chat-new-group', '2 colleagues chosen');
  await preview.pressButton('Create group');
  await preview.pressButton('Record a voice message');
  await preview.captureScreen('chat-microphone-denied', 'Allow the microphone');
  await preview.pressButton('Cancel');
  await preview.pressButton('Group details');
  await preview.captureScreen('chat-group-details', 'Carmen Silva');
  await preview.pressButton('Add members');
  await preview.captureScreen('chat-add-members', 'Dina Haddad');
  await preview.pressButton('Back');
  await preview.pressButton('Rename group');
  await preview.captureScreen('chat-rename-group', 'Save name');
});

test('error state', async ({ preview, page }) => {
  await page.route(/\/messages/, (route) => route.abort());
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.pressButton('Year 5 teachers');
  await preview.captureScreen('chat-error', 'Couldn’t load the messages');
});

test('empty states and the parent app’s key', async ({ preview }) => {
  await preview.openSignedIn('single-rider', 'grace.okafor');
  await preview.pressTab('Chat');
  await preview.captureScreen('chats-empty', 'No chats yet');
  await preview.pressButton('Start a chat');
  await preview.pressButton('Sam Ortiz');
  await preview.captureScreen('chat-empty', 'No messages yet');
  await preview.pressButton('Back');

  await preview.pressTab('Admin');
  await preview.pressButton('Parent app');
  await preview.captureScreen('parent-app-empty', 'No key yet');
  await preview.pressButton('Create key');
  await preview.captureScreen('parent-app-secret', 'Your new key');
  await preview.pressButton('Done');
  await preview.captureScreen('parent-app', 'Key ending in');
});
