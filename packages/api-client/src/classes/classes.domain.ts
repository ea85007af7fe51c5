import { fetchAllPages } from '../cache/pagination';
import { prefetchRecords } from '../cache/prefetch-records';
import { queryClient } from '../cache/query-client';
import type { Domain } from '../domain';
import { listOwnRosters } from '../generated';
import { getClassQueryKey } from '../generated/@tanstack/react-query.gen';
import { hasTeachingRole } from './class-permissions';
import { getClassListOptions } from './classes.queries';
import * as writes from './classes.writes';

export const classesDomain: Domain = {
  writes: Object.values(writes),
  persistedOperations: ['listClasses', 'getClass'],

  async prefetchQueries(account) {
    if (hasTeachingRole(account)) {
      await Promise.all([
        queryClient.query(getClassListOptions()),
        prefetchRecords({
          operationId: 'listOwnRosters',
          fetchRecords: (signal) => fetchAllPages((query) => listOwnRosters({ query, signal })),
          getRecordKey: ({ id }) => getClassQueryKey({ path: { class_id: id } }),
        }),
      ]);
    }
  },
};
