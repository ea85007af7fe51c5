import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createUserClient } from '../support/server';
import { launchSignedInApp, pressButton, pressTab, signInUser, signOutUser } from './app';

test('check 11: a new logo shows on the splash after sign-out and sign-in', async () => {
  const { adapters, schoolCode } = await launchSignedInApp('empty', 'alex.moreau');
  await pressTab('Admin');
  await pressButton('Branding');
  adapters.files.selectFiles({ name: 'Crest.png' });

  await pressButton('Choose a logo');
  await screen.findByText('Logo saved');
  await pressButton('Back');
  await signOutUser();
  await signInUser('alex.moreau');
  await signOutUser();

  const { logoUrl } = (await createUserClient(schoolCode, 'alex.moreau')).account.school;
  expect(screen.getByLabelText('Birch Lane School logo')).toHaveProp('source', [
    { uri: expect.stringContaining(logoUrl) },
  ]);
});
