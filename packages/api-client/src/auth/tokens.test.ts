import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { fakeTokenStore } from '../../../../dev/fakes/src/fake-token-store';
import { createAccount, storeSignIn } from '../../test/accounts';
import { MOCK_SERVER_URL, mockServer } from '../../test/mock-server';
import { getAccount } from '../generated';
import { configureHttpClient } from '../http/axios';
import { restoreAuthState, useAuthStore } from './auth.store';
import { clearCachedTokens } from './tokens';

const NEW_TOKEN = { accessToken: 'new-token', expiresInSeconds: 900 };

async function restoreSignIn({ tokenLifetimeMs = 900_000, tokenStore = fakeTokenStore } = {}) {
  await storeSignIn(createAccount(), tokenStore, tokenLifetimeMs);
  configureHttpClient({ baseUrl: MOCK_SERVER_URL, storage: AsyncStorage, tokenStore });
  clearCachedTokens();
  await restoreAuthState();
}

function listSentTokens() {
  return mockServer.listRequests('GET /account').map(({ headers }) => headers.Authorization);
}

test('refreshes a token before it expires', async () => {
  await restoreSignIn({ tokenLifetimeMs: 30_000 });
  mockServer.respond('POST /auth/refresh', NEW_TOKEN);

  await getAccount();

  expect(listSentTokens()).toEqual(['Bearer new-token']);
});

test('shares one refresh between concurrent requests', async () => {
  await restoreSignIn({ tokenLifetimeMs: 0 });
  mockServer.respond('POST /auth/refresh', NEW_TOKEN);

  await Promise.all([getAccount(), getAccount(), getAccount()]);

  expect(mockServer.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('repeats a request once with a new token after a 401', async () => {
  await restoreSignIn();
  mockServer.respond('POST /auth/refresh', NEW_TOKEN);
  mockServer.reject('GET /account', 401);

  await expect(getAccount()).rejects.toThrow('Status 401');

  expect(listSentTokens()).toEqual(['Bearer access-token', 'Bearer new-token']);
});

test('signs out if the server refuses the refresh token', async () => {
  await restoreSignIn({ tokenLifetimeMs: 0 });
  mockServer.reject('POST /auth/refresh', 401);

  await expect(getAccount()).rejects.toThrow('Status 401');

  expect(useAuthStore.getState()).toMatchObject({ account: null, isSessionExpired: true });
});

test.each([500, 503])('stays signed in if the refresh fails with %i', async (status) => {
  await restoreSignIn({ tokenLifetimeMs: 0 });
  mockServer.reject('POST /auth/refresh', status);

  await expect(getAccount()).rejects.toThrow(`Status ${status}`);

  expect(useAuthStore.getState().account?.user.id).toBe('user-1');
});

test('stays signed in if the token store is locked', async () => {
  const readTokens = () => Promise.reject(new Error('Locked'));
  await restoreSignIn({ tokenStore: { ...fakeTokenStore, readTokens } });

  await expect(getAccount()).rejects.toThrow('Locked');

  expect(useAuthStore.getState().account?.user.id).toBe('user-1');
});

test('signs out if the token store is empty', async () => {
  await restoreSignIn();
  await fakeTokenStore.deleteTokens();

  await expect(getAccount()).rejects.toThrow('no tokens for user user-1');

  expect(useAuthStore.getState().account).toBeNull();
});
