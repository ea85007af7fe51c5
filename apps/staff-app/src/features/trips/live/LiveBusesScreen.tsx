import { useLiveBuses, type LiveBus, type SignalStatus } from '@chalkline/api-client/trips';
import { IconButton, Row, StateCard, StatTile } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ArrowsOutIcon } from 'phosphor-react-native/src/icons/ArrowsOut';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { GroupedList } from '../../../components/GroupedList';
import { MapCard } from '../../../components/MapCard';
import { Screen } from '../../../components/Screen';
import { SIGNAL_STYLES } from '../signal-styles';
import { calculateBusRegion, useBusMarkers } from './bus-markers';
import { formatBusTotals } from './bus-text';
import { LiveBusRow } from './LiveBusRow';

const MAP_HEIGHT_RATIO = 0.34;
const COUNTED_STATUSES: readonly SignalStatus[] = ['live', 'stale', 'locationOff'];

export function LiveBusesScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useLiveBuses();
  const buses = query.data;
  const openHistory = (): void => navigation.navigate('TripHistory');

  return (
    <Screen
      title="Live Buses"
      subtitle={buses && formatBusTotals(buses)}
      actions={
        <IconButton
          icon={ClockCounterClockwiseIcon}
          accessibilityLabel="Trip history"
          onPress={openHistory}
        />
      }
    >
      <GroupedList
        query={query}
        subject="the buses"
        header={buses && buses.length > 0 && <BusOverview buses={buses} />}
        renderRow={(bus) => <LiveBusRow bus={bus} />}
        emptyState={
          <StateCard
            icon={BusIcon}
            hue="transport"
            title="No buses on the road"
            message="A bus appears here when its driver starts the route."
            action={{
              label: 'See past trips',
              variant: 'tonal',
              hue: 'transport',
              onPress: openHistory,
            }}
          />
        }
      />
    </Screen>
  );
}

function BusOverview({ buses }: { buses: readonly LiveBus[] }): ReactNode {
  const navigation = useNavigation();
  const windowHeight = useWindowDimensions().height;
  const markers = useBusMarkers(buses);
  const countBuses = (status: SignalStatus): number =>
    buses.filter(({ signal }) => signal.status === status).length;

  return (
    <>
      {markers.length > 0 && (
        <MapCard
          height={Math.round(windowHeight * MAP_HEIGHT_RATIO)}
          region={calculateBusRegion(markers)}
          markers={markers}
          isInteractive={false}
          action={
            <IconButton
              icon={ArrowsOutIcon}
              accessibilityLabel="Open the full map"
              onPress={() => navigation.navigate('BusMap')}
            />
          }
        />
      )}
      {countBuses('unknown') === 0 && (
        <Row gap="sm">
          {COUNTED_STATUSES.map((status) => (
            <StatTile
              key={status}
              isCompact
              value={countBuses(status)}
              label={SIGNAL_STYLES[status].label}
              hue={countBuses(status) > 0 ? SIGNAL_STYLES[status].hue : 'neutral'}
            />
          ))}
        </Row>
      )}
    </>
  );
}
