import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount, useHasRole } from '../auth/auth.hooks';
import type { QueryState } from '../cache/query-state';
import { convertToServerTimeMs } from '../clock/clock';
import { useServerTimeMs } from '../clock/clock.hooks';
import type {
  DriverScheduleResponse,
  RiderGuardianResponse,
  RouteRosterResponse,
  TripResponse,
} from '../generated';
import {
  getDriverScheduleOptions,
  getRiderAbsencesOptions,
  getTripGuardiansOptions,
  getTripRosterOptions,
} from '../generated/@tanstack/react-query.gen';
import type { QueuedWrite } from '../queue/queued-write';
import { useQueuedWrites } from '../queue/write-queue.hooks';
import { STALE_AFTER_MS } from './bus-signal';
import { applyWritesToTrip, listRiderStatuses, type RiderStatus } from './pending-trip-writes';
import { useSharingStore, type LocationFix } from './position-sharing';

/** A trip as its driver sees it, with the signed-in user's pending writes applied. */
export interface DriverTrip extends TripResponse {
  route: RouteRosterResponse;
  /** False until the server has the Start; until then the trip's riders are its route's. */
  isStartSaved: boolean;
}

/** Loads nothing for a user who is not a driver. */
export function useDriverTrips({ refetchOnMount = true } = {}): QueryState<DriverTrip[]> {
  const enabled = useHasRole('driver');
  const {
    data: schedule,
    error,
    refetch,
  } = useQuery({ ...getDriverScheduleOptions(), enabled, refetchOnMount });
  const writes = useQueuedWrites();
  const data = useMemo(() => schedule && listDriverTrips(schedule, writes), [schedule, writes]);
  return { data, error, refetch };
}

/** Loads a trip from its roster, as an admin can for any trip. */
export function useRosterTrip(tripId: string, { isEnabled = true } = {}): QueryState<DriverTrip> {
  const writes = useQueuedWrites();
  const options = getTripRosterOptions({ path: { trip_id: tripId } });
  const { data: roster, error, refetch } = useQuery({ ...options, enabled: isEnabled });
  const data = useMemo(
    () =>
      roster && { ...applyWritesToTrip(roster.trip, writes), route: roster, isStartSaved: true },
    [roster, writes],
  );
  return { data, error, refetch };
}

/** Prefers the driver's schedule, which has planned trips offline too. */
export function useTrip(tripId: string): QueryState<DriverTrip> {
  const scheduleQuery = useDriverTrips();
  const ownTrip = scheduleQuery.data?.find(({ id }) => id === tripId);
  const rosterQuery = useRosterTrip(tripId, { isEnabled: !ownTrip });
  return ownTrip ? { ...scheduleQuery, data: ownTrip } : rosterQuery;
}

/**
 * Returns the active trip that this phone is on: null if there is none, undefined until that is
 * known. A colleague's trip counts only after `setSharedTrip`, as a cover driver may be elsewhere.
 */
export function useDrivenTrip(): DriverTrip | null | undefined {
  const userId = useAccount().user.id;
  const isDriver = useHasRole('driver');
  // Every screen calls this hook.
  const trips = useDriverTrips({ refetchOnMount: false }).data;
  const sharedTripId = useSharingStore(({ sharedTrip }) =>
    sharedTrip?.userId === userId ? sharedTrip.tripId : undefined,
  );
  if (!isDriver) {
    return null;
  }
  return (
    trips
      ?.filter(({ status }) => status === 'active')
      // `startedBy` is null while this phone's Start is queued.
      .filter(({ id, startedBy }) => (startedBy ?? userId) === userId || id === sharedTripId)
      .reduce<DriverTrip | null>(
        (latest, trip) => (latest && latest.date >= trip.date ? latest : trip),
        null,
      )
  );
}

/** Returns this phone's latest GPS fix on the trip `tripId`. */
export function useLatestFix(tripId: string): (LocationFix & { isStale: boolean }) | null {
  const nowMs = useServerTimeMs();
  const fix = useSharingStore(({ sharedTrip, latestFix }) =>
    sharedTrip?.tripId === tripId ? latestFix : null,
  );
  return (
    fix && { ...fix, isStale: nowMs - convertToServerTimeMs(fix.timestampMs) > STALE_AFTER_MS }
  );
}

export function useContactAdminId(): string | null | undefined {
  return useQuery(getDriverScheduleOptions()).data?.contactAdminId;
}

export function useTripGuardians(tripId: string): QueryState<RiderGuardianResponse[]> {
  const { data, error, refetch } = useQuery(getTripGuardiansOptions({ path: { trip_id: tripId } }));
  return { data: data?.guardians, error, refetch };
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
