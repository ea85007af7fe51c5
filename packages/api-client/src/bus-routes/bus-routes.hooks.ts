import { useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '../cache/pagination';
import type { QueryState } from '../cache/query-state';
import * as api from '../generated';
import { getRouteOptions, listRoutesQueryKey } from '../generated/@tanstack/react-query.gen';

export function useBusRoutes(): QueryState<api.RouteSummaryResponse[]> {
  return useQuery({
    queryKey: listRoutesQueryKey(),
    queryFn: ({ signal }) => fetchAllPages((query) => api.listRoutes({ query, signal })),
  });
}

export function useBusRoute(routeId: string): QueryState<api.RouteResponse> {
  return useQuery(getRouteOptions({ path: { route_id: routeId } }));
}
