import { useIsOffline } from '@chalkline/api-client';
import { useLatestFix, type DriverTrip, type RiderStatus } from '@chalkline/api-client/trips';
import { Pill, ProgressBar, Row, Stack, Text } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LocationBanner } from './location/LocationBanner';
import { SIGNAL_STYLES } from './signal-styles';
import type { TripSection } from './trip-sections';
import { formatProgress, formatRouteSize } from './trip-text';
import { TripMap } from './TripMap';

/** How much of one rider's journey each state completes. */
const STATE_PROGRESS = { unmarked: 0, boarded: 0.5, dropped: 1, absent: 1 };

interface TripOverviewProps {
  trip: DriverTrip;
  sections: readonly TripSection[];
  statuses: readonly RiderStatus[];
}

/** The map of a planned or active trip, with its size or its progress. */
export function TripOverview({ trip, sections, statuses }: TripOverviewProps): ReactNode {
  const isOffline = useIsOffline();
  const latestFix = useLatestFix(trip.id);
  const isActive = trip.status === 'active';
  const busCoordinate = trip.isLocationEnabled ? latestFix : null;
  const busStatus = latestFix?.isStale ? 'unknown' : 'live';
  const progressSum = statuses.reduce((sum, { state }) => sum + STATE_PROGRESS[state], 0);

  return (
    <>
      {isActive && <LocationBanner trip={trip} />}
      <TripMap
        sections={sections}
        isActive={isActive}
        busCoordinate={busCoordinate}
        busStatus={busStatus}
      />
      <Stack gap="sm">
        <Text variant="rowTitle">
          {isActive ? formatProgress(statuses) : formatRouteSize(trip)}
        </Text>
        {isActive && (
          <Row style={styles.progressLine}>
            <Stack isFlexible>
              <ProgressBar
                hue="transport"
                accessibilityLabel="Route progress"
                progress={progressSum / Math.max(statuses.length, 1)}
              />
            </Stack>
            {busCoordinate && !isOffline && <Pill {...SIGNAL_STYLES[busStatus]} />}
            {!trip.isLocationEnabled && <Pill {...SIGNAL_STYLES.locationOff} />}
          </Row>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  // Reserves the height of the pill, so that the first fix does not move the rows below.
  progressLine: { minHeight: 24 },
});
