import { fetchAllPages, type ListQueryOptions } from '../cache/pagination';
import * as api from '../generated';
import { listBehaviourEntriesQueryKey } from '../generated/@tanstack/react-query.gen';

export function getEntryListOptions(
  studentId: string,
): ListQueryOptions<api.BehaviourEntryResponse> {
  const path = { student_id: studentId };
  return {
    queryKey: listBehaviourEntriesQueryKey({ path }),
    queryFn: ({ signal }) =>
      fetchAllPages((query) => api.listBehaviourEntries({ path, query, signal })),
  };
}
