import { afterEach, expect, test } from '@jest/globals';

import { prefetchRecords } from './prefetch-records';
import { queryClient } from './query-client';

afterEach(() => queryClient.clear());

test('a record that was updated while the list loaded is not overwritten', async () => {
  await prefetchRecords({
    operationId: 'listOwnMarkSheets',
    getRecordKey: () => ['record'],
    fetchRecords: async () => {
      queryClient.setQueryData(['record'], 'saved');
      return ['outdated'];
    },
  });

  expect(queryClient.getQueryData(['record'])).toBe('saved');
});
