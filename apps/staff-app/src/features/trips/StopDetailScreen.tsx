import { refetchActiveQueries } from '@chalkline/api-client';
import {
  useRiderStatuses,
  useTrip,
  useTripGuardians,
  type DriverTrip,
} from '@chalkline/api-client/trips';
import { Banner, SectionLabel, StateCard } from '@chalkline/ui';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';
import type { ReactNode } from 'react';

import { calculateRegion } from '../../adapters';
import { MapCard } from '../../components/MapCard';
import { RecordLoader } from '../../components/RecordLoader';
import { RetryBanner } from '../../components/RetryBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StopMarker } from '../../components/StopMarker';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { StopStudentCard } from './StopStudentCard';
import { buildTripSections, type TripSection } from './trip-sections';

const MAP_HEIGHT = 130;

export function StopDetailScreen(): ReactNode {
  const { tripId } = useScreenParams<'StopDetail'>();
  return (
    <RecordLoader query={useTrip(tripId)} title="Stop" subject="this stop">
      {(trip) => <SectionLoader trip={trip} />}
    </RecordLoader>
  );
}

function SectionLoader({ trip }: { trip: DriverTrip }): ReactNode {
  return (
    <RecordLoader query={useRiderStatuses(trip)} title="Stop" subject="this stop">
      {(statuses) => (
        <StopDetail
          trip={trip}
          sections={buildTripSections(trip.direction, trip.route.stops, statuses)}
        />
      )}
    </RecordLoader>
  );
}

function StopDetail({ trip, sections }: { trip: DriverTrip; sections: TripSection[] }): ReactNode {
  const { sectionKey } = useScreenParams<'StopDetail'>();
  const guardiansQuery = useTripGuardians(trip.id);
  const section = sections.find(({ key }) => key === sectionKey);
  const { stop, statuses = [] } = section ?? {};
  const stopNumber = sections.filter((item) => item.stop).findIndex((item) => item === section) + 1;
  const marker = <StopMarker number={stopNumber} state="current" />;

  return (
    <Screen
      title={section?.title ?? 'Stop'}
      subtitle={joinDetails(section?.caption, trip.route.routeName)}
    >
      <ScrollContent onRefresh={refetchActiveQueries}>
        {stop && (
          <MapCard
            height={MAP_HEIGHT}
            region={calculateRegion([stop])}
            markers={[{ ...stop, title: stop.name, content: marker }]}
            isInteractive={false}
          />
        )}
        {stop?.notes ? <Banner hue="transport" icon={NoteIcon} message={stop.notes} /> : null}
        <RetryBanner query={guardiansQuery} subject="the guardians" />
        {statuses.length > 0 ? (
          <SectionLabel label={formatCount(statuses.length, 'student')} />
        ) : (
          <StateCard
            icon={StudentIcon}
            hue="transport"
            title="No students at this stop"
            message="An administrator can add them to the route."
          />
        )}
        {statuses.map((status) => (
          <StopStudentCard
            key={status.rider.studentId}
            status={status}
            guardiansQuery={guardiansQuery}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
