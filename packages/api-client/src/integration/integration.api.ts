import { invalidateOperations } from '../cache/query-client';
import * as api from '../generated';

/** Replaces the school's key. It returns a secret, so it bypasses the write queue and the cache. */
export async function createIntegrationKey(): Promise<string> {
  try {
    return (await api.createIntegrationKey()).data.secret;
  } finally {
    invalidateOperations(['getIntegrationStatus']);
  }
}
