import type { ApiConfig } from '@chalkline/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { v4 as uuidv4 } from 'uuid';

import type { Adapters } from './adapters';

export function createApiConfig(
  apiUrl: string,
  { tokenStore, files }: Pick<Adapters, 'tokenStore' | 'files'>,
): ApiConfig {
  const baseUrl = apiUrl.replace(/\/$/, '');
  return { baseUrl, storage: AsyncStorage, tokenStore, fileStore: files, createUuid };
}

function createUuid(): string {
  // Hermes has no global `crypto`, which uuid would use by default.
  return uuidv4({ random: getRandomBytes(16) });
}
