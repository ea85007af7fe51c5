import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '../src/config';
import { mockServer } from './mock-server';

export function createAccount(user = {}, school = {}) {
  return {
    user: {
      id: 'user-1',
      schoolId: 'school-1',
      username: 'sam.ortiz',
      displayName: 'Sam Ortiz',
      roles: ['teacher'],
      isActive: true,
      mustChangePassword: false,
      tourSeen: true,
      ...user,
    },
    school: {
      id: 'school-1',
      name: 'Maple Grove School',
      code: 'MAPLE',
      logoUrl: null,
      splashUrl: null,
      countryCode: 'GB',
      timeZone: 'UTC',
      utcOffsetMinutes: 0,
      schoolWeekdays: [1, 2, 3, 4, 5],
      plan: 'plus',
      ...school,
    },
    // The app follows the server's clock, so tests run on this Tuesday morning.
    serverTime: '2027-01-12T08:04:00Z',
  };
}

/** Leaves storage as a previous launch with `account` signed in would have. */
export async function storeSignIn(
  account: ReturnType<typeof createAccount>,
  tokenStore: TokenStore,
  tokenLifetimeMs = 900_000,
) {
  const { user, school, serverTime } = account;
  const clockOffsetMs = Date.parse(serverTime) - Date.now();
  const authState = { account: { user, school }, rememberedSchool: school, clockOffsetMs };
  await AsyncStorage.setItem('auth/v1', JSON.stringify(authState));
  await tokenStore.writeTokens(
    JSON.stringify({
      userId: user.id,
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
      expiresAtMs: Date.now() + tokenLifetimeMs,
    }),
  );
  mockServer.respond('GET /account', account);
}
