import { useSchoolTime, useSchoolTimeConverter } from '@chalkline/api-client';
import {
  useRiderStatuses,
  useRosterTrip,
  useTripDetails,
  type DriverTrip,
  type TripDetails,
} from '@chalkline/api-client/trips';
import { Button, SegmentedControl, Timeline, useConfirmation, type Option } from '@chalkline/ui';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState, type ReactNode } from 'react';

import { combineQueries } from '../../../components/combine-queries';
import { RecordLoader } from '../../../components/RecordLoader';
import { Screen } from '../../../components/Screen';
import { formatRelativeDate } from '../../../formatting/dates';
import { joinDetails } from '../../../formatting/details';
import { useScreenParams } from '../../../navigation/screen-definition';
import { EndRouteButton } from '../EndRouteButton';
import { RiderList } from '../RiderList';
import { RunningLateButton } from '../RunningLateButton';
import { StaffChatButton } from '../StaffChatButton';
import { buildTripSections, SCHOOL_SECTION_KEY } from '../trip-sections';
import { DIRECTION_LABELS } from '../trip-text';
import { TripMap } from '../TripMap';
import { useTripActions } from '../use-trip-actions';
import { buildTimeline } from './trip-timeline';
import { TripStatusCard } from './TripStatusCard';

type TripView = 'students' | 'timeline';

const VIEW_OPTIONS: Option<TripView>[] = [
  { value: 'students', label: 'Students' },
  { value: 'timeline', label: 'Timeline' },
];

/** An admin's view of one trip. */
export function TripScreen(): ReactNode {
  const { id } = useScreenParams<'Trip'>();
  const query = combineQueries(useRosterTrip(id), useTripDetails(id));
  return (
    <RecordLoader query={query} title="Trip" subject="this trip">
      {([trip, details]) => <TripContent key={id} trip={trip} details={details} />}
    </RecordLoader>
  );
}

function TripContent({ trip, details }: { trip: DriverTrip; details: TripDetails }): ReactNode {
  const requestConfirmation = useConfirmation();
  const convertTimestamp = useSchoolTimeConverter();
  const today = useSchoolTime().date;
  const statuses = useRiderStatuses(trip).data ?? [];
  const actions = useTripActions(trip);
  const [view, setView] = useState<TripView>('students');
  const [isMarkingConfirmed, setIsMarkingConfirmed] = useState(false);

  const isActive = trip.status === 'active';
  const isMarking = isActive && isMarkingConfirmed;
  const sections = buildTripSections(trip.direction, trip.route.stops, statuses).filter(
    // School repeats the stops' students, which only helps with marking them.
    ({ key }) => isMarking || key !== SCHOOL_SECTION_KEY,
  );

  function confirmMarking(): void {
    requestConfirmation({
      title: 'Finish this trip for the driver?',
      message: 'Use this if their phone can’t. Check where each student is before you mark them.',
      icon: PencilSimpleIcon,
      hue: 'transport',
      confirmLabel: 'Record marks',
      onConfirm: () => {
        setIsMarkingConfirmed(true);
        setView('students');
      },
    });
  }

  const footer = isMarking ? (
    <EndRouteButton
      isRemote
      statuses={statuses}
      onMark={actions.markRider}
      onEnd={actions.endTrip}
    />
  ) : (
    <Button
      label="Finish for the driver"
      icon={PencilSimpleIcon}
      variant="tonal"
      hue="transport"
      onPress={confirmMarking}
    />
  );

  return (
    <Screen
      title={trip.route.routeName}
      subtitle={joinDetails(formatRelativeDate(trip.date, today), DIRECTION_LABELS[trip.direction])}
      actions={
        <>
          {isActive && <RunningLateButton trip={trip} />}
          <StaffChatButton userId={trip.startedBy} accessibilityLabel="Message the driver" />
        </>
      }
      footer={isActive && footer}
    >
      <RiderList
        trip={trip}
        sections={view === 'students' ? sections : []}
        isReadOnly={!isMarking}
        actions={actions}
        header={
          <>
            {isActive && (
              <TripMap
                isActive
                sections={sections}
                busCoordinate={details.position}
                busStatus={details.signal.status}
              />
            )}
            <TripStatusCard trip={trip} details={details} statuses={statuses} />
            {trip.status !== 'planned' && (
              <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
            )}
          </>
        }
        footer={
          view === 'timeline' && <Timeline entries={buildTimeline(details, convertTimestamp)} />
        }
      />
    </Screen>
  );
}
