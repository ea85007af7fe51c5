import type { StopResponse } from '@chalkline/api-client';

import type { Coordinate } from '../../adapters';

export const MAX_DEGREES = { lat: 90, lng: 180 };

const DEGREES_PATTERN = /^[-+]?\d+([.,]\d+)?$/;

export interface StopValues {
  name: string;
  lat: string;
  lng: string;
  notes: string;
}

/** Parses decimal degrees with a point or a comma. Returns NaN for any other `text`. */
export function parseDegrees(text: string): number {
  return DEGREES_PATTERN.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

export function isValidDegrees(text: string, axis: keyof Coordinate): boolean {
  return Math.abs(parseDegrees(text)) <= MAX_DEGREES[axis];
}

/** Rounds to five decimals, which is about one metre. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(5);
}

export function createStopValues(stop?: StopResponse): StopValues {
  return stop
    ? {
        name: stop.name,
        lat: formatDegrees(stop.lat),
        lng: formatDegrees(stop.lng),
        notes: stop.notes,
      }
    : { name: '', lat: '', lng: '', notes: '' };
}
