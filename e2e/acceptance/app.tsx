import { createFakeAdapters } from '@chalkline/dev-fakes';
import { AppRoot, registerLocationTask } from '@chalkline/staff-app/AppRoot';
import { afterEach, expect } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressTab } from '../../apps/staff-app/test/interactions';
import { createSchool, PASSWORD } from '../support/server';
import { NetworkProxy } from './network-proxy';

export * from '../../apps/staff-app/test/interactions';

const proxies: NetworkProxy[] = [];

afterEach(() => proxies.splice(0).forEach((proxy) => proxy.stop()));

/** Renders the whole app against the real server. */
export async function launchApp() {
  const adapters = createFakeAdapters();
  const proxy = new NetworkProxy();
  proxies.push(proxy);
  const apiUrl = await proxy.start();
  const element = <AppRoot apiUrl={apiUrl} adapters={adapters} />;
  registerLocationTask(apiUrl, adapters);
  render(element);

  return {
    adapters,
    proxy,
    setConnected(isConnected: boolean) {
      proxy.setConnected(isConnected);
      act(() => adapters.network.setConnected(isConnected));
    },
    /** Discards everything that is not in storage, as killing the app does. */
    async restart() {
      await screen.unmountAsync();
      render(element);
    },
  };
}

/** Creates a school from `scenario`, launches the app and signs in as `username`. */
export async function launchSignedInApp(scenario: string, username: string) {
  const schoolCode = await createSchool(scenario);
  const app = await launchApp();
  await enterSchoolCode(schoolCode);
  await signInUser(username);
  return { ...app, schoolCode };
}

export async function enterSchoolCode(schoolCode: string) {
  await fillField('School code', schoolCode);
  await pressButton('Continue');
}

export async function submitCredentials(username: string, password = PASSWORD) {
  await fillField('Username', username);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function signInUser(username: string, password = PASSWORD) {
  await submitCredentials(username, password);
  await screen.findByRole('tab', { name: 'Home' });
}

/** Signs out, starting from any tab. */
export async function signOutUser() {
  await pressTab('More');
  await pressButton('Account');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });
  await pressButton('Sign out');
  await screen.findByText('Welcome back');
}

export function waitUntilQueueIsEmpty() {
  return waitFor(async () => {
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.startsWith('queue/'))).toEqual([]);
  });
}
