import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PagedQueryState } from './query-state';

const MAX_PAGE_SIZE = 200;

/** The options of a query that uses `fetchAllPages`, for a hook and a prefetch to share. */
export interface ListQueryOptions<Item> {
  queryKey: QueryKey;
  queryFn(context: { signal: AbortSignal }): Promise<Item[]>;
}

/** Spread into `useInfiniteQuery` after a generated `<operation>InfiniteOptions`. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }): string | null => nextCursor,
  // The generated options type `select` with unresolved type parameters, which hides the page type.
  select: undefined,
};

/** Flattens the loaded pages of `query` into one list. */
export function usePagedItems<Item>(
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>,
): PagedQueryState<Item> {
  const { data, error, refetch, fetchNextPage, hasNextPage } = query;
  return {
    data: useMemo(() => data?.pages.flatMap(({ items }) => items), [data]),
    error,
    refetch,
    hasNextPage,
    fetchNextPage: () => {
      if (hasNextPage) {
        void fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}

/** Loads a whole list that is short enough for a picker, such as a school's classes. */
export async function fetchAllPages<Item>(
  fetchPage: (page: {
    cursor: string;
    limit: number;
  }) => Promise<{ data: { items: Item[]; nextCursor: string | null } }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor = '';
  do {
    const { data } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...data.items);
    cursor = data.nextCursor ?? '';
  } while (cursor);
  return items;
}
