import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION, usePagedItems } from '../cache/pagination';
import { getOperationKey, queryClient } from '../cache/query-client';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import type {
  ClassRosterResponse,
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

export type StudentOverview = StudentSummaryResponse & Pick<StudentResponse, 'isTeaching'>;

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

/** Falls back to a cached roster, so that a profile opens offline on its first visit. */
export function useStudentOverview(studentId: string): QueryState<StudentOverview> {
  const { data, error, refetch } = useStudent(studentId);
  return { data: data ?? findRosterStudent(studentId), error, refetch };
}

export function useGuardians(search: string): PagedQueryState<GuardianMatchResponse> {
  const result = useInfiniteQuery({
    ...listGuardiansInfiniteOptions({ query: { search } }),
    ...CURSOR_PAGINATION,
    placeholderData: keepPreviousData,
  });
  return usePagedItems(result);
}

function findRosterStudent(studentId: string): StudentOverview | undefined {
  const queries = queryClient.getQueriesData<ClassRosterResponse>({
    queryKey: getOperationKey('getClass'),
  });
  for (const [, roster] of queries) {
    const student = roster?.students.find(({ id }) => id === studentId);
    if (roster && student) {
      return { ...student, isTeaching: roster.isTeaching };
    }
  }
  return undefined;
}
