import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION, usePagedItems } from '../cache/pagination';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import type {
  AssignmentResponse,
  AssignmentSummaryResponse,
  ListAssignmentsData,
} from '../generated';
import {
  getAssignmentOptions,
  listAssignmentsInfiniteOptions,
} from '../generated/@tanstack/react-query.gen';

export function useAssignments(
  query: ListAssignmentsData['query'],
): PagedQueryState<AssignmentSummaryResponse> {
  return usePagedItems(
    useInfiniteQuery({ ...listAssignmentsInfiniteOptions({ query }), ...CURSOR_PAGINATION }),
  );
}

export function useAssignment(assignmentId: string): QueryState<AssignmentResponse> {
  return useQuery(getAssignmentOptions({ path: { assignment_id: assignmentId } }));
}
