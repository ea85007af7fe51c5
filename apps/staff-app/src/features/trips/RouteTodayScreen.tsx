import { useSchoolTime, useSchoolTimeConverter } from '@chalkline/api-client';
import {
  useAbsentRiderIds,
  useContactAdminId,
  useDriverTrips,
  useRiderStatuses,
  type DriverTrip,
} from '@chalkline/api-client/trips';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatLongDate, formatShortDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { EndRouteButton } from './EndRouteButton';
import { StartRouteButton } from './location/StartRouteButton';
import { NoRouteCard } from './NoRouteCard';
import { RiderList } from './RiderList';
import { RunningLateButton } from './RunningLateButton';
import { StaffChatButton } from './StaffChatButton';
import { buildTripSections } from './trip-sections';
import { findActiveTrip } from './trip-selection';
import { formatTripStatus } from './trip-text';
import { TripOverview } from './TripOverview';
import { TripSummary } from './TripSummary';
import { TripSwitcher } from './TripSwitcher';
import { useSelectedTrip } from './use-selected-trip';
import { useTripActions } from './use-trip-actions';

export function RouteTodayScreen(): ReactNode {
  const query = useDriverTrips();
  const today = useSchoolTime().date;
  const trips = query.data ?? [];
  const [trip, selectTrip] = useSelectedTrip(trips);

  if (trip) {
    return <DriverTripScreen key={trip.id} trip={trip} trips={trips} onSelectTrip={selectTrip} />;
  }
  return (
    <Screen title="Route" subtitle={formatLongDate(today)} actions={<AdminChatButton />}>
      <QueryContent query={query} subject="your route">
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            <NoRouteCard />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function AdminChatButton(): ReactNode {
  return (
    <StaffChatButton userId={useContactAdminId()} accessibilityLabel="Message an administrator" />
  );
}

interface DriverTripScreenProps {
  trip: DriverTrip;
  trips: readonly DriverTrip[];
  onSelectTrip(tripId: string): void;
}

function DriverTripScreen({ trip, trips, onSelectTrip }: DriverTripScreenProps): ReactNode {
  const query = useRiderStatuses(trip);
  const absentRiderIds = useAbsentRiderIds(trip);
  const actions = useTripActions(trip);
  const today = useSchoolTime().date;
  const statusText = formatTripStatus(trip, useSchoolTimeConverter());
  const canActivate = trip.date === today && !findActiveTrip(trips, today);

  function endTrip(): void {
    // Selecting the trip keeps its summary on screen once it is no longer the default.
    onSelectTrip(trip.id);
    actions.endTrip();
  }

  return (
    <Screen
      title={trip.route.routeName}
      subtitle={joinDetails(trip.date !== today && formatShortDate(trip.date, today), statusText)}
      actions={
        <>
          {trip.status !== 'ended' && <RunningLateButton trip={trip} />}
          <AdminChatButton />
        </>
      }
      footer={
        trip.status === 'planned' && (
          <StartRouteButton isDisabled={!canActivate} onStart={actions.startTrip} />
        )
      }
    >
      <QueryContent query={query} subject="the students">
        {(statuses) => {
          const sections = buildTripSections(trip.direction, trip.route.stops, statuses);
          return (
            <RiderList
              // A new list starts at the top, where the first stop or the summary is.
              key={trip.status}
              sections={sections}
              trip={trip}
              isReadOnly={trip.status === 'ended'}
              absentRiderIds={absentRiderIds}
              actions={actions}
              header={
                <>
                  <TripSwitcher trip={trip} trips={trips} onSelectTrip={onSelectTrip} />
                  {trip.status === 'ended' ? (
                    <TripSummary
                      trip={trip}
                      statuses={statuses}
                      onResume={canActivate ? actions.resumeTrip : undefined}
                    />
                  ) : (
                    <TripOverview trip={trip} sections={sections} statuses={statuses} />
                  )}
                </>
              }
              footer={
                trip.status === 'active' && (
                  <EndRouteButton statuses={statuses} onMark={actions.markRider} onEnd={endTrip} />
                )
              }
            />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
