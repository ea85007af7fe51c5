import { useSchoolTime } from '@chalkline/api-client';
import type { DriverTrip } from '@chalkline/api-client/trips';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useScreenParams } from '../../navigation/screen-definition';
import { getCurrentDirection, selectDefaultTrip } from './trip-selection';

/**
 * Returns the trip on screen and the function that switches it. The driver's choice lasts until
 * another tab is selected, or until noon or midnight passes.
 */
export function useSelectedTrip(
  trips: readonly DriverTrip[],
): [trip: DriverTrip | undefined, selectTrip: (tripId: string) => void] {
  const now = useSchoolTime();
  const linkedRouteId = useScreenParams<'RouteToday'>()?.id;
  const linkedTrips = trips.filter(({ routeId }) => routeId === linkedRouteId);
  const routeKey = useRoute().key;
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const period = `${now.date} ${getCurrentDirection(now.time)}`;
  const [selection, setSelection] = useState<{ tripId: string; period: string } | null>(null);

  if (selection && (!isTabSelected || selection.period !== period)) {
    setSelection(null);
  }
  return [
    trips.find(({ id }) => id === selection?.tripId) ??
      selectDefaultTrip(linkedTrips, now) ??
      selectDefaultTrip(trips, now),
    (tripId) => setSelection({ tripId, period }),
  ];
}
