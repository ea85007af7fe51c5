import type { DriverTrip, RiderStatus } from '@chalkline/api-client/trips';
import { ProgressBar, Stack, Text } from '@chalkline/ui';
import type { ReactNode } from 'react';

import { calculateRegion, type MapMarker } from '../../adapters';
import { MapCard } from '../../components/MapCard';
import { StopMarker, type StopMarkerState } from '../../components/StopMarker';
import { hasRemainingMarks, type TripSection } from './trip-sections';
import { formatProgress, formatRouteSize } from './trip-text';

const MAP_HEIGHT = 150;
/** How much of one rider's journey each state completes. */
const STATE_PROGRESS = { unmarked: 0, boarded: 0.5, dropped: 1, absent: 1 };

interface TripOverviewProps {
  trip: DriverTrip;
  sections: readonly TripSection[];
  statuses: readonly RiderStatus[];
}

/** The map of a planned or active trip, with its size or its progress. */
export function TripOverview({ trip, sections, statuses }: TripOverviewProps): ReactNode {
  const isActive = trip.status === 'active';
  const markers = buildStopMarkers(sections, isActive);
  const progressSum = statuses.reduce((sum, { state }) => sum + STATE_PROGRESS[state], 0);

  return (
    <>
      {markers.length > 0 && (
        <MapCard
          height={MAP_HEIGHT}
          region={calculateRegion(markers)}
          markers={markers}
          isInteractive={false}
        />
      )}
      <Stack gap="sm">
        <Text variant="rowTitle">
          {isActive ? formatProgress(statuses) : formatRouteSize(trip)}
        </Text>
        {isActive && (
          <ProgressBar
            hue="transport"
            accessibilityLabel="Route progress"
            progress={progressSum / Math.max(statuses.length, 1)}
          />
        )}
      </Stack>
    </>
  );
}

function buildStopMarkers(sections: readonly TripSection[], isActive: boolean): MapMarker[] {
  const currentSection = sections.find(hasRemainingMarks);

  function getMarkerState(section: TripSection): StopMarkerState {
    if (section === currentSection) {
      return 'current';
    }
    return isActive && !hasRemainingMarks(section) ? 'done' : 'upcoming';
  }

  return sections
    .flatMap((section) =>
      section.stop ? [{ ...section.stop, state: getMarkerState(section) }] : [],
    )
    .map(({ id, name, lat, lng, state }, index) => ({
      id,
      title: name,
      lat,
      lng,
      content: <StopMarker number={index + 1} state={state} />,
    }));
}
