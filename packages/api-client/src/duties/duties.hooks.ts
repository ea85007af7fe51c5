import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION, usePagedItems } from '../cache/pagination';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import type { DutyResponse, ListDutiesData } from '../generated';
import { getDutyOptions, listDutiesInfiniteOptions } from '../generated/@tanstack/react-query.gen';

export function useDuties(query: ListDutiesData['query']): PagedQueryState<DutyResponse> {
  const result = useInfiniteQuery({
    ...listDutiesInfiniteOptions({ query }),
    ...CURSOR_PAGINATION,
  });
  return usePagedItems(result);
}

export function useDuty(dutyId: string): QueryState<DutyResponse> {
  return useQuery(getDutyOptions({ path: { duty_id: dutyId } }));
}
