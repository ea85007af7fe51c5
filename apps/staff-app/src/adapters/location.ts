import type { Coordinate } from './map';

export interface LocationAdapter {
  /** Asks for permission if necessary. Resolves to null if the user denies it. */
  getCurrentCoordinate(): Promise<Coordinate | null>;
}
