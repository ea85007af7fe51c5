import { expect, jest, test } from '@jest/globals';
import { setItemAsync } from 'expo-secure-store';

import { nativeTokenStore } from './token-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: require('@jest/globals').jest.fn(),
}));

test('writes tokens so that a locked iPhone can read them', async () => {
  await nativeTokenStore.writeTokens('secret');

  expect(setItemAsync).toHaveBeenCalledWith('chalkline.tokens', 'secret', {
    keychainAccessible: 'after-first-unlock',
  });
});
