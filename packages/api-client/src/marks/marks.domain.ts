import { fetchAllPages } from '../cache/pagination';
import { prefetchRecords } from '../cache/prefetch-records';
import { hasTeachingRole } from '../classes/class-permissions';
import type { Domain } from '../domain';
import { listOwnMarkSheets } from '../generated';
import { getMarkSheetQueryKey } from '../generated/@tanstack/react-query.gen';
import * as writes from './marks.writes';

export const marksDomain: Domain = {
  writes: Object.values(writes),
  persistedOperations: ['getMarkSheet'],

  async prefetchQueries(account) {
    if (hasTeachingRole(account)) {
      await prefetchRecords({
        operationId: 'listOwnMarkSheets',
        fetchRecords: (signal) => fetchAllPages((query) => listOwnMarkSheets({ query, signal })),
        getRecordKey: ({ classId }) => getMarkSheetQueryKey({ path: { class_id: classId } }),
      });
    }
  },
};
