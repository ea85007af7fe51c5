import { expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { useAuthStore } from '@chalkline/api-client';
import { ThemeProvider } from '@chalkline/ui';

import { createAccount } from '../../../../packages/api-client/test/accounts';
import { LaunchSplash } from './LaunchSplash';

function renderSplash(account: object | null) {
  useAuthStore.setState({ account });
  render(<LaunchSplash />, { wrapper: ThemeProvider });
}

function querySchoolName() {
  return screen.queryByText('Oak Lane', { includeHiddenElements: true });
}

test('a signed-in launch shows the school’s splash', () => {
  renderSplash(createAccount({}, { name: 'Oak Lane' }));

  expect(querySchoolName()).toBeOnTheScreen();
});

test('the splash ends after 600 ms', () => {
  jest.useFakeTimers();
  renderSplash(createAccount({}, { name: 'Oak Lane' }));

  act(() => jest.advanceTimersByTime(600));

  expect(querySchoolName()).not.toBeOnTheScreen();
});

test('signing in after the launch shows no splash', () => {
  renderSplash(null);

  act(() => useAuthStore.setState({ account: createAccount({}, { name: 'Oak Lane' }) }));

  expect(querySchoolName()).not.toBeOnTheScreen();
});
