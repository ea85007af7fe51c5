import type { TripSummaryResponse } from '../generated';

export const STALE_AFTER_MS = 120_000;

/** `unknown` means that this phone's own data is out of date. */
export type SignalStatus = 'stale' | 'locationOff' | 'live' | 'unknown';

export interface BusSignal {
  status: SignalStatus;
  /** The time since the newest position, or since Start. */
  ageMs: number;
}

export interface LiveBus extends TripSummaryResponse {
  signal: BusSignal;
}

const STATUS_ORDER: readonly SignalStatus[] = ['stale', 'locationOff', 'live', 'unknown'];

/** `isDataCurrent` is false while this phone may have missed updates of `trip`. */
export function getBusSignal(
  trip: TripSummaryResponse,
  { nowMs, isDataCurrent }: { nowMs: number; isDataCurrent: boolean },
): BusSignal {
  const updatedAt = trip.position?.at ?? trip.startedAt;
  const ageMs = updatedAt ? Math.max(nowMs - Date.parse(updatedAt), 0) : 0;
  if (!trip.isLocationEnabled) {
    return { status: 'locationOff', ageMs };
  }
  if (!isDataCurrent) {
    return { status: 'unknown', ageMs };
  }
  return { status: ageMs > STALE_AFTER_MS ? 'stale' : 'live', ageMs };
}

/** Puts problems first, and otherwise keeps the order of `buses`. */
export function sortBySignal(buses: readonly LiveBus[]): LiveBus[] {
  return STATUS_ORDER.flatMap((status) => buses.filter(({ signal }) => signal.status === status));
}
