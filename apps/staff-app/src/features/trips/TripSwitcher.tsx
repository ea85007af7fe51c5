import { useIsSchoolDay, useSchoolTime, type TripDirection } from '@chalkline/api-client';
import type { DriverTrip } from '@chalkline/api-client/trips';
import { Banner, ChoicePills, SegmentedControl, type Option } from '@chalkline/ui';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import type { ReactNode } from 'react';

import { formatLongDate } from '../../formatting/dates';
import { DIRECTION_LABELS } from './trip-text';

const DIRECTION_OPTIONS: Option<TripDirection>[] = [
  { value: 'am', label: DIRECTION_LABELS.am },
  { value: 'pm', label: DIRECTION_LABELS.pm },
];

interface TripSwitcherProps {
  trip: DriverTrip;
  trips: readonly DriverTrip[];
  onSelectTrip(tripId: string): void;
}

/** Switches between today's routes and directions, and points to other trips that are active. */
export function TripSwitcher({ trip, trips, onSelectTrip }: TripSwitcherProps): ReactNode {
  const today = useSchoolTime().date;
  const isSchoolDay = useIsSchoolDay();
  const todayTrips = trips.filter(({ date }) => date === today);
  const routes = [...new Set(todayTrips.map(({ route }) => route))];
  const otherActiveTrips = trips.filter(({ id, status }) => status === 'active' && id !== trip.id);
  const listRouteTrips = (routeId: string): DriverTrip[] =>
    todayTrips.filter((todayTrip) => todayTrip.routeId === routeId);

  function selectTodayTrip(routeId: string, direction: TripDirection): void {
    const routeTrips = listRouteTrips(routeId);
    const match =
      routeTrips.find((routeTrip) => routeTrip.direction === direction) ?? routeTrips[0];
    if (match) {
      onSelectTrip(match.id);
    }
  }

  return (
    <>
      {routes.some(({ routeId }) => routeId !== trip.routeId) && (
        <ChoicePills
          hue="transport"
          options={routes.map(({ routeId, routeName }) => ({ value: routeId, label: routeName }))}
          selectedValues={[trip.routeId]}
          onPress={(routeId) => selectTodayTrip(routeId, trip.direction)}
        />
      )}
      {listRouteTrips(trip.routeId).length > 1 && (
        <SegmentedControl
          options={DIRECTION_OPTIONS}
          value={trip.direction}
          onChange={(direction) => selectTodayTrip(trip.routeId, direction)}
        />
      )}
      {otherActiveTrips.map((activeTrip) => (
        <Banner
          key={activeTrip.id}
          hue="warning"
          icon={BusIcon}
          message={describeActiveTrip(activeTrip, today)}
          onPress={() => onSelectTrip(activeTrip.id)}
        />
      ))}
      {!isSchoolDay && trip.status === 'planned' && (
        <Banner hue="neutral" icon={CalendarXIcon} message="No school today" />
      )}
    </>
  );
}

function describeActiveTrip({ route, direction, date }: DriverTrip, today: string): string {
  const tripName = `${route.routeName}’s ${DIRECTION_LABELS[direction].toLowerCase()} trip`;
  return date === today
    ? `${tripName} is still running. End it before you start another.`
    : `${tripName} on ${formatLongDate(date)} wasn’t ended.`;
}
