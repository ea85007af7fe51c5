import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createUserClient, listPushes } from '../support/server';
import {
  fillField,
  launchSignedInApp,
  pressButton,
  pressTab,
  selectOption,
  setSwitch,
  signInUser,
  signOutUser,
  waitUntilQueueIsEmpty,
} from './app';

async function openReminders() {
  await pressTab('More');
  await pressButton(/^Reminders/);
}

async function startReminder(text: string) {
  await openReminders();
  await screen.findByText('No reminders');
  await pressButton('New reminder');
  await fillField('Remind me to', text);
}

test('check 7: the owner sees Rejected and the approver’s reason', async () => {
  await launchSignedInApp('single-rider', 'nadia.karim');
  await startReminder('Book the museum coach');
  await setSwitch('Needs approval', true);
  await selectOption('Approver', 'Grace Okafor');
  await pressButton('Send for approval');
  await screen.findByText('Pending');
  await pressButton('Back');
  await signOutUser();

  await signInUser('grace.okafor');
  await pressButton(/Book the museum coach/);
  await pressButton('Reject');
  await fillField('Reason', 'Use the school bus instead.');
  await pressButton('Reject request');
  await screen.findByText('Request rejected');
  await signOutUser();

  await signInUser('nadia.karim');
  await openReminders();
  expect(await screen.findByText('Rejected')).toBeVisible();
  expect(screen.getByText('Use the school bus instead.')).toBeVisible();
});

test('a push for a deleted record opens Home with "Item no longer available"', async () => {
  const { schoolCode, adapters } = await launchSignedInApp('single-rider', 'grace.okafor');
  const owner = await createUserClient(schoolCode, 'nadia.karim');
  const approverId = (await owner.get('/approvers')).data.items[0].id;
  const { data: reminder } = await owner.post('/reminders', {
    text: 'Order lab goggles',
    dueAt: '2099-01-12T10:00',
    images: [],
    needsApproval: true,
    approverId,
  });
  await owner.delete(`/reminders/${reminder.id}`);
  await waitFor(async () => expect(await listPushes(approverId)).toHaveLength(1));
  const [push] = await listPushes(approverId);

  act(() => adapters.notifications.tapNotification(push));

  expect(await screen.findByText('Item no longer available')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a queued write uploads its photo after a lost response and a restart', async () => {
  const { schoolCode, adapters, proxy, restart } = await launchSignedInApp(
    'single-rider',
    'nadia.karim',
  );
  await startReminder('Fix the gate');
  adapters.files.selectFiles({ name: 'Gate.png' });
  proxy.dropNextResponse(/^PUT \/api\/v1\/attachments/);
  await pressButton('Gallery');
  await pressButton('Add photo');
  await screen.findByRole('button', { name: 'Retry Gate.png' });
  proxy.dropNextResponse(/^PUT \/api\/v1\/attachments/);
  await pressButton('Save reminder');
  await screen.findByText('Waiting to send');

  await restart();
  await waitUntilQueueIsEmpty();

  const client = await createUserClient(schoolCode, 'nadia.karim');
  const { items } = (await client.get('/reminders')).data;
  expect(items).toMatchObject([{ text: 'Fix the gate', images: [{ name: 'Gate.png' }] }]);
  expect(adapters.files.storedUris.size).toBe(0);
});
