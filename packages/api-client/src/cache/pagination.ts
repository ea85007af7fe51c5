import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PagedQueryState } from './query-state';

/** Spread into `useInfiniteQuery` after a generated `<operation>InfiniteOptions`. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }): string | null => nextCursor,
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
