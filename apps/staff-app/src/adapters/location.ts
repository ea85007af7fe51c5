import type { LocationFix } from '@chalkline/api-client/trips';

import type { Coordinate } from './map';

/**
 * `undetermined`: the phone can still show its permission prompt. `denied`: only its settings can
 * grant the permission. `disabled`: location is switched off for the whole phone.
 */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'disabled';

/** `fixes` is oldest first. A background task stays alive until the promise settles. */
export type FixHandler = (fixes: readonly LocationFix[]) => Promise<void>;

export interface LocationAdapter {
  /** Asks for permission if necessary. Resolves to null if the user denies it. */
  getCurrentCoordinate(): Promise<Coordinate | null>;
  getAccess(): Promise<LocationAccess>;
  /** Shows the phone's permission prompt. */
  requestAccess(): Promise<LocationAccess>;
  /** Asks the user to switch location on for the whole phone. */
  requestServices(): Promise<void>;
  setFixHandler(handler: FixHandler): void;
  /** Call it in the foreground. Updates continue in the background until `stopUpdates`. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}
