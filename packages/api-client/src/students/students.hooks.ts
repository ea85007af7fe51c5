import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION, usePagedItems } from '../cache/pagination';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import type {
  GuardianMatchResponse,
  ListStudentsData,
  StudentResponse,
  StudentSummaryResponse,
} from '../generated';
import {
  getStudentOptions,
  listGuardiansInfiniteOptions,
  listStudentsInfiniteOptions,
} from '../generated/@tanstack/react-query.gen';

/** Pages the students whom the user may read. The last result stays while a new search loads. */
export function useStudents(
  query: ListStudentsData['query'],
): PagedQueryState<StudentSummaryResponse> {
  const result = useInfiniteQuery({
    ...listStudentsInfiniteOptions({ query }),
    ...CURSOR_PAGINATION,
    placeholderData: keepPreviousData,
  });
  return usePagedItems(result);
}

export function useStudent(studentId: string): QueryState<StudentResponse> {
  return useQuery(getStudentOptions({ path: { student_id: studentId } }));
}

export function useGuardians(search: string): PagedQueryState<GuardianMatchResponse> {
  const result = useInfiniteQuery({
    ...listGuardiansInfiniteOptions({ query: { search } }),
    ...CURSOR_PAGINATION,
    placeholderData: keepPreviousData,
  });
  return usePagedItems(result);
}
