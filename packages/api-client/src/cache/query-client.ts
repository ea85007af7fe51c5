import { QueryClient, type DataTag, type QueryKey } from '@tanstack/react-query';

import type * as sdk from '../generated/sdk.gen';
import { isTransientError } from '../http/errors';

export type OperationId = keyof typeof sdk;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: 60 * 60_000,
      // Offline, a query fails instead of pausing, so that its screen can offer Try again.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      retryDelay: 500,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Returns the key prefix of every generated query of `operationId`. */
export function getOperationKey(operationId: OperationId): QueryKey {
  return [{ _id: operationId }];
}

export function invalidateOperations(operationIds: readonly OperationId[]): void {
  for (const operationId of operationIds) {
    void queryClient.invalidateQueries({ queryKey: getOperationKey(operationId) });
  }
}

/** Refetches every query that a mounted screen uses. */
export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}

/** Updates cached data. A fetch in flight is restarted, as its response may predate `update`. */
export async function updateQueryData<Data>(
  queryKey: DataTag<QueryKey, Data, unknown>,
  update: (data: Data | undefined) => Data | undefined,
): Promise<void> {
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, update);
  if (wasFetching) {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
  }
}
