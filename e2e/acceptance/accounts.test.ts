import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createSchool, createUserClient, PASSWORD } from '../support/server';
import {
  enterSchoolCode,
  fillField,
  launchApp,
  launchSignedInApp,
  pressButton,
  pressTab,
  submitCredentials,
} from './app';

async function fillNewPassword() {
  await fillField('New password', 'a new password');
  await fillField('Repeat new password', 'a new password');
}

test('an unknown school code is reported at its field', async () => {
  await launchApp();

  await enterSchoolCode('NOWHERE');

  expect(await screen.findByText(/^No school has this code/)).toBeVisible();
});

test('a temporary password must be replaced before Home opens', async () => {
  await launchApp();
  await enterSchoolCode(await createSchool('new'));
  await submitCredentials('alex.moreau');

  await fillNewPassword();
  await pressButton('Save and continue');
  await pressButton('Skip');

  expect(await screen.findByText('Morning, Alex')).toBeVisible();
});

test('changing the password keeps this phone signed in', async () => {
  const app = await launchSignedInApp('empty', 'alex.moreau');
  await pressTab('More');
  await pressButton('Account');
  await pressButton('Change password');

  await fillField('Current password', PASSWORD);
  await fillNewPassword();
  await pressButton('Save password');
  await screen.findByText('Password changed');
  await app.restart();

  expect(await screen.findByText('Morning, Alex')).toBeVisible();
});

test('a password change on another phone opens sign-in', async () => {
  const { schoolCode } = await launchSignedInApp('empty', 'alex.moreau');
  const client = await createUserClient(schoolCode, 'alex.moreau');

  await client.put('/account/password', { currentPassword: PASSWORD, newPassword: 'new password' });

  expect(await screen.findByText(/^You were signed out/)).toBeVisible();
});

test('the offline banner shows while only the server is unreachable', async () => {
  const { proxy } = await launchSignedInApp('empty', 'alex.moreau');

  proxy.setConnected(false);

  expect(await screen.findByText('You’re offline.')).toBeVisible();
});
