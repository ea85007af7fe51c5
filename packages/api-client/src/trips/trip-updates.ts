import { useAuthStore } from '../auth/auth.store';
import { invalidateOperations, queryClient } from '../cache/query-client';
import type { BusPositionResponse, TripChangeEvent, TripSummaryResponse } from '../generated';
import {
  getTripOptions,
  getTripQueryKey,
  getTripRosterQueryKey,
  listActiveTripsQueryKey,
} from '../generated/@tanstack/react-query.gen';
import type { ApiSocket } from '../socket/socket.client';

/** "Drop all" changes a trip once per student; the changes within this delay share one refetch. */
const REFETCH_DELAY_MS = 500;

export function subscribeToTripUpdates(socket: ApiSocket): void {
  const pendingChanges: TripChangeEvent[] = [];
  socket.on('bus:update', cachePosition);
  socket.on('trip:changed', (change) => {
    if (pendingChanges.length === 0) {
      setTimeout(() => invalidateChangedTrips(pendingChanges.splice(0)), REFETCH_DELAY_MS);
    }
    pendingChanges.push(change);
  });
  socket.on('notice:new', ({ notice }) => {
    if (notice.category === 'route') {
      invalidateOperations(['getDriverSchedule']);
    }
  });
}

function invalidateChangedTrips(changes: readonly TripChangeEvent[]): void {
  const userId = useAuthStore.getState().account?.user.id;
  invalidateOperations(['listActiveTrips', 'listTrips']);
  for (const tripId of new Set(changes.map((change) => change.tripId))) {
    const options = { path: { trip_id: tripId } };
    void queryClient.invalidateQueries({ queryKey: getTripQueryKey(options) });
    // The user's own writes update the roster and the schedule from their responses.
    if (changes.some((change) => change.tripId === tripId && change.actorId !== userId)) {
      void queryClient.invalidateQueries({ queryKey: getTripRosterQueryKey(options) });
      invalidateOperations(['getDriverSchedule']);
    }
  }
}

function cachePosition(position: BusPositionResponse): void {
  queryClient.setQueryData<TripSummaryResponse[]>(listActiveTripsQueryKey(), (trips) =>
    trips?.map((trip) => applyPosition(trip, position)),
  );
  queryClient.setQueryData(
    getTripOptions({ path: { trip_id: position.tripId } }).queryKey,
    (trip) => trip && applyPosition(trip, position),
  );
}

function applyPosition<Trip extends TripSummaryResponse>(
  trip: Trip,
  position: BusPositionResponse,
): Trip {
  const isTracked = trip.status === 'active' && trip.isLocationEnabled;
  const isNewer = !trip.position || Date.parse(position.at) > Date.parse(trip.position.at);
  return trip.id === position.tripId && isTracked && isNewer ? { ...trip, position } : trip;
}
