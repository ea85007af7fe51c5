import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { CURSOR_PAGINATION, fetchAllPages, usePagedItems } from '../cache/pagination';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import { convertToServerTimeMs } from '../clock/clock';
import { useServerTimeMs } from '../clock/clock.hooks';
import * as api from '../generated';
import {
  getTripOptions,
  listActiveTripsQueryKey,
  listTripsInfiniteOptions,
} from '../generated/@tanstack/react-query.gen';
import { useIsOffline } from '../socket/connectivity.store';
import {
  getBusSignal,
  sortBySignal,
  STALE_AFTER_MS,
  type BusSignal,
  type LiveBus,
} from './bus-signal';

/** `signal` has a meaning only while the trip is active. */
export type TripDetails = api.TripDetailsResponse & LiveBus;

/** Returns the school's active trips, problems first. Socket events and a timer update them. */
export function useLiveBuses(): QueryState<LiveBus[]> {
  const query = useQuery({
    queryKey: listActiveTripsQueryKey(),
    queryFn: ({ signal }) => fetchAllPages((page) => api.listActiveTrips({ query: page, signal })),
    // A cached position marks the query as fresh, even if its counts were invalidated.
    staleTime: 0,
  });
  const getSignal = useSignalGetter(query);
  const buses = query.data?.map((trip) => ({ ...trip, signal: getSignal(trip) }));
  return { data: buses && sortBySignal(buses), error: query.error, refetch: query.refetch };
}

export function useTripDetails(tripId: string): QueryState<TripDetails> {
  const query = useQuery({ ...getTripOptions({ path: { trip_id: tripId } }), staleTime: 0 });
  const getSignal = useSignalGetter(query);
  const { data, error, refetch } = query;
  return { data: data && { ...data, signal: getSignal(data) }, error, refetch };
}

/** Pages the trips that were started for the `yyyy-MM-dd` date `date`. */
export function useTripHistory(date: string): PagedQueryState<api.TripSummaryResponse> {
  const options = listTripsInfiniteOptions({ query: { date } });
  return usePagedItems(useInfiniteQuery({ ...options, ...CURSOR_PAGINATION }));
}

function useSignalGetter({
  isFetching,
  isError,
  dataUpdatedAt,
}: UseQueryResult): (trip: api.TripSummaryResponse) => BusSignal {
  const nowMs = useServerTimeMs();
  const isOffline = useIsOffline();
  const isCatchingUp = isFetching && nowMs - convertToServerTimeMs(dataUpdatedAt) > STALE_AFTER_MS;
  const isDataCurrent = !isOffline && !isError && !isCatchingUp;
  return (trip) => getBusSignal(trip, { nowMs, isDataCurrent });
}
