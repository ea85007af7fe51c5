import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { holdRecordButton, releaseRecordButton } from '../../apps/staff-app/test/record-gesture';
import { runParentCommand } from '../support/parent-client';
import {
  fillField,
  launchSignedInApp,
  pressButton,
  pressTab,
  signInUser,
  signOutUser,
  toggleCheckbox,
} from './app';

async function openChat(name: RegExp) {
  await pressTab(/^Chat/);
  await pressButton(name);
}

test('check 8: the other members receive and play a 10-second voice message', async () => {
  const { adapters } = await launchSignedInApp('single-rider', 'nadia.karim');
  await openChat(/^New chat/);
  await pressButton(/^New group/);
  await fillField('Group name', 'Museum trip');
  await toggleCheckbox(/Tom Berg/);
  await toggleCheckbox(/Grace Okafor/);
  await pressButton('Create group');
  await holdRecordButton(adapters, 10_000);
  releaseRecordButton();
  await screen.findByLabelText('Sent');

  for (const [index, username] of ['tom.berg', 'grace.okafor'].entries()) {
    await pressButton('Back');
    await signOutUser();
    await signInUser(username);
    await pressButton(/^Museum trip, 2 unread/);
    await pressButton('Play voice message, 0:10');

    await waitFor(() => expect(adapters.audio.players).toHaveLength(index + 1));
    const { headers } = await axios.get(adapters.audio.players[index].uri);
    expect(headers['content-type']).toBe('audio/mp4');
    expect(screen.getByRole('button', { name: 'Pause voice message, 0:10' })).toBeVisible();
  }
});

test('a driver’s message reaches the parent client, and the reply appears live', async () => {
  const { schoolCode } = await launchSignedInApp('demo', 'sam.ortiz');
  await openChat(/^New chat/);
  await pressTab('Parents');
  await pressButton(/Julia Reed/);
  await fillField('Message', 'Adam left his bag on the bus.');
  await pressButton('Send');
  await screen.findByLabelText('Sent');

  const feed = await runParentCommand(schoolCode, 'events');
  await runParentCommand(schoolCode, 'send', 'Julia Reed', 'Sam Ortiz', 'Thank you, Sam!');

  expect(feed).toContain('Adam left his bag on the bus.');
  expect(await screen.findByText('Thank you, Sam!')).toBeVisible();
});

test('a message that was sent while the phone was offline appears on reconnection', async () => {
  const { schoolCode, setConnected } = await launchSignedInApp('demo', 'nadia.karim');
  await openChat(/^Julia Reed/);
  await screen.findByText('Of course.');
  setConnected(false);
  await runParentCommand(schoolCode, 'send', 'Julia Reed', 'Nadia Karim', 'I’m at the gate.');

  setConnected(true);

  expect(await screen.findByText('I’m at the gate.')).toBeVisible();
});

test('a group that the user leaves disappears from the list', async () => {
  await launchSignedInApp('demo', 'tom.berg');
  await openChat(/^Year 5 teachers/);
  await pressButton('Group details');

  await pressButton('Leave group');
  await pressButton('Leave');

  await screen.findByText('You left Year 5 teachers');
  await waitFor(() => expect(screen.queryByText('Year 5 teachers')).not.toBeOnTheScreen());
});
