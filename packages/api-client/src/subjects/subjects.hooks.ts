import { useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '../cache/pagination';
import type { QueryState } from '../cache/query-state';
import * as api from '../generated';
import { listSubjectsQueryKey } from '../generated/@tanstack/react-query.gen';

export function useSubjects(): QueryState<api.SubjectResponse[]> {
  return useQuery({
    queryKey: listSubjectsQueryKey(),
    queryFn: ({ signal }) => fetchAllPages((query) => api.listSubjects({ query, signal })),
  });
}
