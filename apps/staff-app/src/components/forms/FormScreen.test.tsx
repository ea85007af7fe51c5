import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';

async function openFilledForm() {
  const adapters = await renderSignedInApp(['teacher']);
  openScreen('ChangePassword');
  await fillField('Current password', 'old password');
  await fillField('New password', 'short');
  await fillField('Repeat new password', 'short');
  return adapters;
}

test('shows the server’s field message and keeps the input', async () => {
  await openFilledForm();
  mockServer.reject('PUT /account/password', 422, 'Invalid.', { newPassword: 'Too short.' });

  await pressButton('Save password');

  expect(await screen.findByText('Too short.')).toBeVisible();
  expect(screen.getByLabelText('Current password')).toHaveDisplayValue('old password');
});

test('shows an error that belongs to no field', async () => {
  await openFilledForm();

  await pressButton('Save password');

  expect(await screen.findByText('Can’t reach your school. Check your connection.')).toBeVisible();
});

test('disables the submit button while offline', async () => {
  const { network } = await openFilledForm();

  act(() => network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Save password' })).toBeDisabled();
});

test('asks before discarding changes', async () => {
  await openFilledForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('refuses a blank required text without a request', async () => {
  await renderSignedInApp(['admin']);
  openScreen('SubjectEditor');
  await fillField('Subject name', '  ');

  await pressButton('Save subject');

  expect(await screen.findByText('Enter the subject’s name.')).toBeVisible();
  expect(mockServer.listRequests('POST /subjects')).toEqual([]);
});
