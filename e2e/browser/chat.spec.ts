import { randomUUID } from 'node:crypto';

import { expect, Preview, test } from '../support/preview';
import { createUserClient } from '../support/server';
import { connectSocket } from '../support/socket';

test.use({ permissions: ['microphone'] });

test('a second user plays a recording from the microphone', async ({ preview, page, browser }) => {
  const schoolCode = await preview.openSignedIn('demo', 'nadia.karim');
  const recipient = new Preview(await browser.newPage());
  await recipient.open();
  await recipient.enterSchoolCode(schoolCode);
  await recipient.submitCredentials('tom.berg');
  for (const user of [recipient, preview]) {
    await user.pressTab('Chat');
    await user.pressButton('Whole school');
  }

  await page.getByRole('button', { name: 'Record a voice message' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/0:0[4-9]/);
  await page.mouse.up();
  await recipient.pressButton('Play voice message');

  await expect(recipient.getText(/0:0[1-9] \/ 0:/)).toBeVisible();
  await expect(recipient.page.getByRole('button', { name: 'Play voice message' })).toBeVisible();
  await recipient.page.close();
});

test('sliding left cancels a recording', async ({ preview, page }) => {
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.pressTab('Chat');
  await preview.pressButton('Whole school');
  await page.getByRole('button', { name: 'Record a voice message' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);

  await page.mouse.move(150, 810, { steps: 5 });
  await page.mouse.up();
  await preview.fillField('Message', 'Never mind');
  await preview.pressButton('Send');

  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play voice message' })).toHaveCount(0);
});

/** Sends Nadia the unread messages "Message 1" to "Message <count>" and opens their chat. */
async function openUnreadChat(preview: Preview, count: number) {
  const schoolCode = await preview.openSignedIn('single-rider', 'nadia.karim');
  const sender = await createUserClient(schoolCode, 'tom.berg');
  const userId = (await createUserClient(schoolCode, 'nadia.karim')).account.user.id;
  const conversationId = (await sender.post('/conversations/direct', { userId })).data.id;
  const socket = connectSocket(sender.accessToken);
  for (let sequence = 1; sequence <= count; sequence += 1) {
    const text = `Message ${sequence}`;
    await socket.emitWithAck('message:send', { conversationId, clientId: randomUUID(), text });
  }
  socket.disconnect();
  await preview.pressButton(`Tom Berg, ${count} unread`);
}

test('a conversation opens at its first unread message', async ({ preview }) => {
  await openUnreadChat(preview, 30);

  await expect(preview.getText(/^Message 1$/)).toBeInViewport();
});

test('scrolling up loads older history', async ({ preview }) => {
  await openUnreadChat(preview, 70);
  await expect(preview.getText(/^Message 70$/)).toBeInViewport();

  await expect(async () => {
    await preview.scrollBy(-2000);
    await expect(preview.getText(/^Message 1$/)).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 20_000 });
});
