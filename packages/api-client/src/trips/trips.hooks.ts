import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QueryState } from '../cache/query-state';
import type { DriverScheduleResponse, RouteRosterResponse, TripResponse } from '../generated';
import {
  getDriverScheduleOptions,
  getRiderAbsencesOptions,
  getTripRosterOptions,
} from '../generated/@tanstack/react-query.gen';
import type { QueuedWrite } from '../queue/queued-write';
import { useQueuedWrites } from '../queue/write-queue.hooks';
import { applyWritesToTrip, listRiderStatuses, type RiderStatus } from './pending-trip-writes';

/** A trip of the signed-in driver, with pending writes applied. */
export interface DriverTrip extends TripResponse {
  route: RouteRosterResponse;
  /** False until the server has the Start; until then the trip's riders are its route's. */
  isStartSaved: boolean;
}

export function useDriverTrips(): QueryState<DriverTrip[]> {
  const { data: schedule, error, refetch } = useQuery(getDriverScheduleOptions());
  const writes = useQueuedWrites();
  const data = useMemo(() => schedule && listDriverTrips(schedule, writes), [schedule, writes]);
  return { data, error, refetch };
}

export function useRiderStatuses(trip: DriverTrip): QueryState<RiderStatus[]> {
  const writes = useQueuedWrites();
  const {
    data: savedRoster,
    error,
    refetch,
  } = useQuery({
    ...getTripRosterOptions({ path: { trip_id: trip.id } }),
    enabled: trip.isStartSaved,
  });
  const data = useMemo(() => {
    const roster = trip.isStartSaved
      ? savedRoster
      : { trip, riders: trip.route.riders, events: [] };
    return roster && listRiderStatuses(roster, writes);
  }, [trip, savedRoster, writes]);
  return { data, error, refetch };
}

/** Returns the ids of the riders of an afternoon trip who are not at school today. */
export function useAbsentRiderIds(trip: TripResponse): readonly string[] | undefined {
  const options = getRiderAbsencesOptions({ path: { trip_id: trip.id } });
  return useQuery({ ...options, enabled: trip.direction === 'pm' }).data?.studentIds;
}

function listDriverTrips(
  { trips, routes }: DriverScheduleResponse,
  writes: readonly QueuedWrite[],
): DriverTrip[] {
  return routes.flatMap((route) =>
    trips
      .filter(({ routeId }) => routeId === route.routeId)
      .map((trip) => ({
        ...applyWritesToTrip(trip, writes),
        route,
        isStartSaved: trip.status !== 'planned',
      })),
  );
}
