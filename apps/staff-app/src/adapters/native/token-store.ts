import type { TokenStore } from '@chalkline/api-client';
import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'chalkline.tokens';
// With the default accessibility, a locked iPhone cannot read the tokens.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStore: TokenStore = {
  readTokens: () => SecureStore.getItemAsync(TOKENS_KEY, OPTIONS),
  writeTokens: (serializedTokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, serializedTokens, OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
