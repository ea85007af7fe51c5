import { queryOptions } from '@tanstack/react-query';

import { updateQueryData } from '../cache/query-client';
import * as api from '../generated';
import { getRecentBehaviourOptions } from '../generated/@tanstack/react-query.gen';
import { defineWrite, type WriteVariables } from '../queue/write-definition';
import { getEntryListOptions } from './behaviour.queries';
import { removeEntry, upsertEntry } from './entry-list';

type DeletionVariables = WriteVariables<api.DeleteBehaviourEntryData> & { studentId: string };

export const createBehaviourEntryWrite = defineWrite({
  operationId: 'createBehaviourEntry',
  sendRequest: (variables: WriteVariables<api.CreateBehaviourEntryData>, options) =>
    api.createBehaviourEntry({ ...variables, ...options }),
  updateCache: (entry) => cacheEntry(entry),
});

export const updateBehaviourEntryWrite = defineWrite({
  operationId: 'updateBehaviourEntry',
  sendRequest: (variables: WriteVariables<api.UpdateBehaviourEntryData>, options) =>
    api.updateBehaviourEntry({ ...variables, ...options }),
  updateCache: (entry) => cacheEntry(entry),
});

export const deleteBehaviourEntryWrite = defineWrite({
  operationId: 'deleteBehaviourEntry',
  sendRequest: ({ path }: DeletionVariables, options) =>
    api.deleteBehaviourEntry({ path, ...options }),
  updateCache: (_response, { studentId, path }) =>
    updateEntries(studentId, (entries) => removeEntry(entries, path.entry_id)),
});

function cacheEntry(entry: api.BehaviourEntryResponse): Promise<void> {
  return updateEntries(entry.studentId, (entries) => upsertEntry(entries, entry));
}

async function updateEntries(
  studentId: string,
  update: (entries: api.BehaviourEntryResponse[]) => api.BehaviourEntryResponse[],
): Promise<void> {
  await updateQueryData(
    queryOptions(getEntryListOptions(studentId)).queryKey,
    (entries) => entries && update(entries),
  );
  await updateQueryData(
    getRecentBehaviourOptions().queryKey,
    (recent) => recent && { ...recent, entries: update(recent.entries) },
  );
}
