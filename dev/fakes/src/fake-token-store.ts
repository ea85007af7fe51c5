import type { TokenStore } from '@chalkline/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'fake-token-store';

/** Stores the tokens unencrypted, so that they survive a reload. */
export const fakeTokenStore: TokenStore = {
  readTokens: () => AsyncStorage.getItem(STORAGE_KEY),
  writeTokens: (serializedTokens) => AsyncStorage.setItem(STORAGE_KEY, serializedTokens),
  deleteTokens: () => AsyncStorage.removeItem(STORAGE_KEY),
};
