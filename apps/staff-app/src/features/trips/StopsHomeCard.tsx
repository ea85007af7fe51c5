import { useSchoolTime } from '@chalkline/api-client';
import { useDriverTrips, useRiderStatuses, type DriverTrip } from '@chalkline/api-client/trips';
import { IconBlob, ListGroup, ListRow, SectionLabel } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';

import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { buildTripSections, hasRemainingMarks, type TripSection } from './trip-sections';
import { selectDefaultTrip } from './trip-selection';

/** The stops of the driver's planned or active trip, in driving order. */
export function StopsHomeCard(): ReactNode {
  const trip = selectDefaultTrip(useDriverTrips().data ?? [], useSchoolTime());
  return trip && trip.status !== 'ended' && <TripStops trip={trip} />;
}

function TripStops({ trip }: { trip: DriverTrip }): ReactNode {
  const statuses = useRiderStatuses(trip).data;
  if (!statuses || trip.route.stops.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label="Your stops" />
      <ListGroup>
        {buildTripSections(trip.direction, trip.route.stops, statuses)
          .filter(({ stop }) => stop)
          .map((section, index) => (
            <StopRow key={section.key} tripId={trip.id} section={section} index={index} />
          ))}
      </ListGroup>
    </>
  );
}

interface StopRowProps {
  tripId: string;
  section: TripSection;
  index: number;
}

function StopRow({ tripId, section, index }: StopRowProps): ReactNode {
  const navigation = useNavigation();
  const isDone = section.statuses.length > 0 && !hasRemainingMarks(section);
  return (
    <ListRow
      title={`${index + 1}. ${section.title}`}
      detail={joinDetails(
        formatCount(section.statuses.length, 'student'),
        isDone ? 'done' : section.stop?.notes,
      )}
      leading={
        <IconBlob
          icon={isDone ? CheckCircleIcon : MapPinIcon}
          hue={isDone ? 'success' : 'transport'}
        />
      }
      onPress={() => navigation.navigate('StopDetail', { tripId, sectionKey: section.key })}
    />
  );
}
