import type { LiveBus } from '@chalkline/api-client/trips';
import { useNavigation } from '@react-navigation/native';

import { calculateRegion, type MapMarker, type MapRegion } from '../../../adapters';
import { BusMarker } from '../BusMarker';

/** Keeps the labels of the outermost buses inside the map and clear of its button. */
const LABEL_PADDING_FACTOR = 1.4;

/** Returns a marker, which opens the trip, for each of `buses` that has a position. */
export function useBusMarkers(buses: readonly LiveBus[]): MapMarker[] {
  const navigation = useNavigation();
  return buses.flatMap(({ id, routeName, position, signal }) =>
    position
      ? {
          id,
          title: routeName,
          lat: position.lat,
          lng: position.lng,
          content: <BusMarker status={signal.status} label={routeName} />,
          onPress: () => navigation.navigate('Trip', { id }),
        }
      : [],
  );
}

/** Returns the region that shows all of `markers`, which must not be empty. */
export function calculateBusRegion(markers: readonly MapMarker[]): MapRegion {
  const { latSpan, lngSpan, ...center } = calculateRegion(markers);
  return {
    ...center,
    latSpan: latSpan * LABEL_PADDING_FACTOR,
    lngSpan: lngSpan * LABEL_PADDING_FACTOR,
  };
}
