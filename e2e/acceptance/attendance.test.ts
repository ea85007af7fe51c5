import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUserClient } from '../support/server';
import {
  fillField,
  launchSignedInApp,
  pressButton,
  pressTab,
  selectOption,
  signInUser,
  signOutUser,
  waitUntilQueueIsEmpty,
} from './app';

test.each([
  ['', undefined],
  [', even if the first response is lost', /POST .*\/submit/],
])(
  'check 5: attendance submitted offline gives one record per student%s',
  async (_suffix, lostResponse) => {
    const app = await launchSignedInApp('demo', 'owen.price');
    await screen.findByText('5B register');
    app.setConnected(false);
    await pressButton('5B register');
    fireEvent.press(await screen.findByLabelText('Zoe Hart absent'));
    await pressButton('Submit attendance');
    await pressButton('Submit');
    await screen.findByText('Submitted. Waiting to send.');

    app.proxy.dropNextResponse(lostResponse);
    app.setConnected(true);
    await waitUntilQueueIsEmpty();

    const submissions = app.proxy.requestLines.filter((line) => line.endsWith('/submit'));
    const [sheetPath] = /\/attendance\/.*(?=\/submit)/.exec(submissions[0]);
    const client = await createUserClient(app.schoolCode, 'grace.okafor');
    const { records } = (await client.get(sheetPath)).data;
    expect(submissions).toHaveLength(lostResponse ? 2 : 1);
    expect(records).toHaveLength(22);
    expect(records.filter(({ status }) => status !== 'present')).toMatchObject([
      { fullName: 'Zoe Hart' },
    ]);
  },
);

test('a safety alert leaves Home once an officer resolves it with a note', async () => {
  await launchSignedInApp('demo', 'owen.price');

  await pressButton('Resolve');
  await fillField('Where is the child?', 'With the nurse.');
  await pressButton('Mark resolved');

  await screen.findByText('Your duties today');
  await waitFor(() => expect(screen.queryByText('Nia Brook isn’t in class')).toBeNull());
});

test('an officer marks a duty that an admin assigned as done', async () => {
  await launchSignedInApp('single-rider', 'grace.okafor');
  await pressTab('More');
  await pressButton('Duties');
  await pressButton('New duty');
  await fillField('Place', 'Library');
  await selectOption('Officer', /Owen Price/);
  await pressButton('Save duty');
  await screen.findByText('07:45–08:15 · Owen Price');
  await pressButton('Back');
  await signOutUser();
  await signInUser('owen.price');

  await pressButton('Mark Library done');

  expect(await screen.findByRole('button', { name: 'Mark Library not done' })).toBeVisible();
});
