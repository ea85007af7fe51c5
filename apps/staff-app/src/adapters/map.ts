import type { ComponentType, ReactNode } from 'react';

const MIN_REGION_DEGREES = 0.008;
const REGION_PADDING_FACTOR = 1.5;

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface MapRegion extends Coordinate {
  latSpan: number;
  lngSpan: number;
}

export interface MapMarker extends Coordinate {
  id: string;
  title: string;
  /** Drawn centred on the coordinate. */
  content: ReactNode;
  onPress?(): void;
}

export interface MapProps {
  /** The map moves when these values change; the user can pan in between. */
  region: MapRegion;
  markers: readonly MapMarker[];
  /** False for a map inside a scrolling list, whose gestures it would capture. */
  isInteractive: boolean;
  onPressCoordinate?(coordinate: Coordinate): void;
}

export interface MapAdapter {
  /** False if this build cannot show a map; `MapView` must not be rendered then. */
  isAvailable: boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapProps>;
}

/** Returns the region that shows all of `coordinates`, which must not be empty. */
export function calculateRegion(coordinates: readonly Coordinate[]): MapRegion {
  const [lat, latSpan] = calculateExtent(coordinates.map((coordinate) => coordinate.lat));
  const [lng, lngSpan] = calculateExtent(coordinates.map((coordinate) => coordinate.lng));
  return { lat, lng, latSpan, lngSpan };
}

function calculateExtent(values: number[]): [center: number, span: number] {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const span = Math.max((maximum - minimum) * REGION_PADDING_FACTOR, MIN_REGION_DEGREES);
  return [(minimum + maximum) / 2, span];
}
