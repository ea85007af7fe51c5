import { createFakeAdapters } from '@chalkline/dev-fakes';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';
import { nativeBilling } from '../../adapters/native/billing';

async function openSubscription(adapters = createFakeAdapters()) {
  mockServer.respond('GET /subscription', { plan: 'free' });
  await renderSignedInApp(['admin'], { adapters, school: { plan: 'free' } });
  openScreen('Subscription');
  return adapters;
}

test('Restore sends the receipt of an earlier purchase', async () => {
  const { billing } = await openSubscription();
  const receipt = await billing.purchase('school-1');
  mockServer.respond('POST /subscription/receipts', { plan: 'plus' });

  await pressButton('Restore a purchase');

  await screen.findByText('Your school now has Plus');
  expect(mockServer.listRequests('POST /subscription/receipts')).toMatchObject([
    { body: { receipt } },
  ]);
});

test('Restore reports that there is no earlier purchase', async () => {
  await openSubscription();

  await pressButton('Restore a purchase');

  expect(await screen.findByText('No earlier purchase found')).toBeOnTheScreen();
});

test('the production billing offers no purchase', async () => {
  await openSubscription({ ...createFakeAdapters(), billing: nativeBilling });

  expect(await screen.findByText(/^Plus can’t be bought in this app/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Upgrade to Plus' })).toBeNull();
});
