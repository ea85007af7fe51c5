import { useLiveBuses } from '@chalkline/api-client/trips';
import { IconButton, spacing, Stack, StateCard } from '@chalkline/ui';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MapMarker } from '../../../adapters';
import { MapCard } from '../../../components/MapCard';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { calculateBusRegion, useBusMarkers } from './bus-markers';
import { formatBusTotals } from './bus-text';

export function BusMapScreen(): ReactNode {
  const query = useLiveBuses();
  const markers = useBusMarkers(query.data ?? []);
  const [resetCount, setResetCount] = useState(0);

  return (
    <Screen title="Bus map" subtitle={query.data && formatBusTotals(query.data)}>
      <QueryContent query={query} subject="the buses">
        {() => (
          <Stack isFlexible style={styles.content}>
            {markers.length > 0 ? (
              <InteractiveMap
                key={resetCount}
                markers={markers}
                onReset={() => setResetCount(resetCount + 1)}
              />
            ) : (
              <StateCard
                icon={MapTrifoldIcon}
                hue="transport"
                title="No buses on the map"
                message="A bus appears here once it shares its location."
              />
            )}
          </Stack>
        )}
      </QueryContent>
    </Screen>
  );
}

interface InteractiveMapProps {
  markers: readonly MapMarker[];
  onReset(): void;
}

/** The region is calculated once, so that a moving bus never undoes the user's pan or zoom. */
function InteractiveMap({ markers, onReset }: InteractiveMapProps): ReactNode {
  const [region] = useState(() => calculateBusRegion(markers));
  return (
    <MapCard
      region={region}
      markers={markers}
      isInteractive
      action={
        <IconButton icon={CrosshairIcon} accessibilityLabel="Show all buses" onPress={onReset} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
