import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';

async function renderParentApp(key: object | null) {
  mockServer.respond('GET /school/integration-key', { key });
  await renderSignedInApp(['admin']);
  openScreen('ParentApp');
}

test('a new key is shown only until its sheet closes', async () => {
  mockServer.respond('POST /school/integration-key', { secret: 'new-secret' });
  await renderParentApp(null);
  await pressButton('Create key');
  await screen.findByText('new-secret');

  await pressButton('Done');

  await waitFor(() => expect(screen.queryByText('new-secret')).not.toBeOnTheScreen());
});

test('a key is revoked after a confirmation', async () => {
  mockServer.respond('DELETE /school/integration-key', null);
  await renderParentApp({ suffix: '9f2c', createdAt: '2027-01-11T09:00:00Z' });

  await pressButton('Revoke key');
  await pressButton('Revoke');

  expect(await screen.findByText('Key revoked')).toBeOnTheScreen();
});
