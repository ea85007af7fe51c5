import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION, usePagedItems } from '../cache/pagination';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import type { ListOnlineClassesData, OnlineClassResponse } from '../generated';
import {
  getOnlineClassOptions,
  listOnlineClassesInfiniteOptions,
} from '../generated/@tanstack/react-query.gen';

export function useOnlineClasses(
  query: ListOnlineClassesData['query'],
): PagedQueryState<OnlineClassResponse> {
  return usePagedItems(
    useInfiniteQuery({ ...listOnlineClassesInfiniteOptions({ query }), ...CURSOR_PAGINATION }),
  );
}

export function useOnlineClass(onlineClassId: string): QueryState<OnlineClassResponse> {
  return useQuery(getOnlineClassOptions({ path: { online_class_id: onlineClassId } }));
}
