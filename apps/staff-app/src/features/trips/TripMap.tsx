import type { SignalStatus } from '@chalkline/api-client/trips';
import type { ReactNode } from 'react';

import { calculateRegion, type Coordinate, type MapMarker } from '../../adapters';
import { MapCard } from '../../components/MapCard';
import { StopMarker, type StopMarkerState } from '../../components/StopMarker';
import { BusMarker } from './BusMarker';
import { hasRemainingMarks, type TripSection } from './trip-sections';

const MAP_HEIGHT = 150;

interface TripMapProps {
  sections: readonly TripSection[];
  isActive: boolean;
  busCoordinate: Coordinate | null;
  busStatus: SignalStatus;
}

/** A trip's stops, in driving order, and its bus. */
export function TripMap({ sections, isActive, busCoordinate, busStatus }: TripMapProps): ReactNode {
  const markers = buildStopMarkers(sections, isActive);
  if (busCoordinate) {
    const { lat, lng } = busCoordinate;
    markers.push({ id: 'bus', title: 'Bus', lat, lng, content: <BusMarker status={busStatus} /> });
  }
  return (
    markers.length > 0 && (
      <MapCard
        height={MAP_HEIGHT}
        region={calculateRegion(markers)}
        markers={markers}
        isInteractive={false}
      />
    )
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
