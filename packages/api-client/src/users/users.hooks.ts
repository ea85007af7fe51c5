import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION, fetchAllPages, usePagedItems } from '../cache/pagination';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import * as api from '../generated';
import {
  getUserOptions,
  listStaffQueryKey,
  listUsersInfiniteOptions,
} from '../generated/@tanstack/react-query.gen';

export function useUsers(query: api.ListUsersData['query']): PagedQueryState<api.UserResponse> {
  const result = useInfiniteQuery({
    ...listUsersInfiniteOptions({ query }),
    ...CURSOR_PAGINATION,
    placeholderData: keepPreviousData,
  });
  return usePagedItems(result);
}

/** Loads a user for the editor. Nothing is cached, so the form never starts from outdated roles. */
export function useUser(userId: string): QueryState<api.UserResponse> {
  return useQuery({ ...getUserOptions({ path: { user_id: userId } }), gcTime: 0 });
}

/** Returns every active user's name and roles. All roles may call it. */
export function useStaff(): QueryState<api.StaffMemberResponse[]> {
  return useQuery({
    queryKey: listStaffQueryKey(),
    queryFn: ({ signal }) => fetchAllPages((query) => api.listStaff({ query, signal })),
  });
}
