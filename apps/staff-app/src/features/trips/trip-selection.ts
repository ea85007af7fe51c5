import type { SchoolTime, TripDirection, TripResponse } from '@chalkline/api-client';

export function getCurrentDirection(time: string): TripDirection {
  return time < '12:00' ? 'am' : 'pm';
}

/** Returns today's active trip, else a trip in the current direction, preferring a planned one. */
export function selectDefaultTrip<Trip extends TripResponse>(
  trips: readonly Trip[],
  now: SchoolTime,
): Trip | undefined {
  const currentTrips = trips.filter(
    ({ date, direction }) => date === now.date && direction === getCurrentDirection(now.time),
  );
  return (
    findActiveTrip(trips, now.date) ??
    currentTrips.find(({ status }) => status === 'planned') ??
    currentTrips[0]
  );
}

export function findActiveTrip<Trip extends TripResponse>(
  trips: readonly Trip[],
  date: string,
): Trip | undefined {
  return trips.find((trip) => trip.date === date && trip.status === 'active');
}
