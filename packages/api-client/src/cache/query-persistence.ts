import { matchQuery, type Query, type QueryKey } from '@tanstack/react-query';

import { getApiConfig } from '../config';
import { listKeys, readJsonByPrefix } from '../storage';
import { getOperationKey, queryClient, type OperationId } from './query-client';

const CACHE_PREFIX = 'cache/';
/** Increment when the response of a persisted operation changes incompatibly. */
const CACHE_VERSION = 1;
const MAX_AGE_MS = 14 * 24 * 60 * 60_000;

interface StoredQuery {
  storageKey: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

let lastStorageWrite: Promise<void> = Promise.resolve();

/** Loads the stored queries of `userId`, and deletes expired entries and those of other users. */
export async function restoreQueries(
  userId: string,
  operationIds: readonly OperationId[],
): Promise<void> {
  const { storage } = getApiConfig();
  for (const operationId of operationIds) {
    queryClient.setQueryDefaults(getOperationKey(operationId), { gcTime: Infinity });
  }

  const storedQueries = await readJsonByPrefix<StoredQuery>(storage, getUserPrefix(userId));
  const validQueries = storedQueries.filter(({ updatedAt }) => Date.now() - updatedAt < MAX_AGE_MS);
  for (const { queryKey, data, updatedAt } of validQueries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }

  const validKeys = new Set(validQueries.map(({ storageKey }) => storageKey));
  const allKeys = await listKeys(storage, CACHE_PREFIX);
  await storage.multiRemove(allKeys.filter((key) => !validKeys.has(key)));
}

/** Stores each update of `operationIds` under its own key. Returns the unsubscribe function. */
export function persistQueries(userId: string, operationIds: readonly OperationId[]): () => void {
  const isPersisted = (query: Query): boolean =>
    operationIds.some((id) => matchQuery({ queryKey: getOperationKey(id) }, query));

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && isPersisted(event.query)) {
      storeQuery(userId, event.query);
    } else if (event.type === 'removed' && isPersisted(event.query)) {
      const storageKey = getUserPrefix(userId) + event.query.queryHash;
      queueStorageWrite(storageKey, () => getApiConfig().storage.removeItem(storageKey));
    }
  });
}

/** Resolves once every cache update made so far is in storage. */
export function waitForStoredQueries(): Promise<void> {
  return lastStorageWrite;
}

export async function deleteStoredQueries(): Promise<void> {
  const { storage } = getApiConfig();
  await waitForStoredQueries();
  await storage.multiRemove(await listKeys(storage, CACHE_PREFIX));
}

function storeQuery(userId: string, { queryHash, queryKey, state }: Query): void {
  const { storage } = getApiConfig();
  const storageKey = getUserPrefix(userId) + queryHash;
  const query: StoredQuery = {
    storageKey,
    queryKey,
    data: state.data,
    updatedAt: state.dataUpdatedAt,
  };
  queueStorageWrite(storageKey, () => storage.setItem(storageKey, JSON.stringify(query)));
}

function queueStorageWrite(storageKey: string, writeEntry: () => Promise<void>): void {
  lastStorageWrite = lastStorageWrite
    .then(writeEntry)
    // The server still has this data, so a full disk must not block the write queue.
    .catch((error: unknown) => console.warn(`Cannot store ${storageKey}.`, error));
}

function getUserPrefix(userId: string): string {
  return `${CACHE_PREFIX}v${CACHE_VERSION}/${userId}/`;
}
