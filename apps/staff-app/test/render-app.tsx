import type { Role } from '@chalkline/api-client';
import { createFakeAdapters } from '@chalkline/dev-fakes';
import { CommonActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { createAccount, storeSignIn } from '../../../packages/api-client/test/accounts';
import { MOCK_SERVER_URL } from '../../../packages/api-client/test/mock-server';
import { AppRoot, registerLocationTask } from '../src/AppRoot';
import { navigationRef } from '../src/navigation/navigation-ref';

export { mockServer } from '../../../packages/api-client/test/mock-server';

/** Renders the whole app against `mockServer`. */
export function renderApp(adapters = createFakeAdapters()) {
  registerLocationTask(MOCK_SERVER_URL, adapters);
  render(<AppRoot apiUrl={MOCK_SERVER_URL} adapters={adapters} />);
  return adapters;
}

/** Renders the app on Home, signed in with `roles`. `school` overrides the school's fields. */
export async function renderSignedInApp(
  roles: Role[],
  { school = {}, adapters = createFakeAdapters() } = {},
) {
  await storeSignIn(createAccount({ roles }, school), adapters.tokenStore);
  renderApp(adapters);
  await screen.findByRole('tab', { name: 'Home' });
  return adapters;
}

export function openScreen(name: string, params?: object) {
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
}
