import { createFakeAdapters } from '@chalkline/dev-fakes';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { createAccount, storeSignIn } from '../../../../../packages/api-client/test/accounts';
import { pressButton, pressTab } from '../../../test/interactions';
import { mockServer, renderApp, renderSignedInApp } from '../../../test/render-app';

async function renderFirstSignIn(roles: string[]) {
  const adapters = createFakeAdapters();
  await storeSignIn(createAccount({ roles, tourSeen: false }), adapters.tokenStore);
  renderApp(adapters);
}

test('the second card explains this user’s role tabs', async () => {
  await renderFirstSignIn(['teacher', 'driver']);

  await pressButton('Next');

  expect(
    screen.getAllByText(/^\w+\. $/, { normalizer: String }).map(({ children }) => children[0]),
  ).toEqual(['Route', 'Classes']);
});

test('the fourth card leads to Home, even if the server cannot be told', async () => {
  await renderFirstSignIn(['teacher']);

  for (const label of ['Next', 'Next', 'Next', 'Get started']) {
    await pressButton(label);
  }

  expect(await screen.findByText('Morning, Sam')).toBeVisible();
});

test('Skip sets tourSeen on the server', async () => {
  await renderFirstSignIn(['teacher']);

  await pressButton('Skip');

  await waitFor(() => expect(mockServer.listRequests('PUT /account/tour-seen')).not.toEqual([]));
});

test('More replays the Tour', async () => {
  await renderSignedInApp(['driver']);
  await pressTab('More');

  await pressButton('Tour');

  expect(await screen.findByText('Your day at a glance')).toBeVisible();
});
