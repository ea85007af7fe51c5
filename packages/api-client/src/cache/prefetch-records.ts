import type { QueryKey } from '@tanstack/react-query';

import { getOperationKey, queryClient, type OperationId } from './query-client';

interface RecordPrefetch<Item> {
  /** The list operation that `fetchRecords` calls. */
  operationId: OperationId;
  fetchRecords(signal: AbortSignal): Promise<Item[]>;
  getRecordKey(record: Item): QueryKey;
}

/** Fills the queries of many records from one list. Concurrent calls share one request. */
export async function prefetchRecords<Item>({
  operationId,
  fetchRecords,
  getRecordKey,
}: RecordPrefetch<Item>): Promise<void> {
  await queryClient.query({
    queryKey: getOperationKey(operationId),
    queryFn: async ({ signal }) => {
      const requestedAt = Date.now();
      const records = await fetchRecords(signal);
      for (const record of records) {
        const queryKey = getRecordKey(record);
        // A write that was saved while the list loaded has left newer data in the cache.
        if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) < requestedAt) {
          queryClient.setQueryData(queryKey, record, { updatedAt: requestedAt });
        }
      }
      return records.length;
    },
  });
}
