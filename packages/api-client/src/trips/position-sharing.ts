/** Sends the phone's GPS fixes during a trip. Needs neither React nor a user session. */
import { create } from 'zustand';

import { useAuthStore } from '../auth/auth.store';
import { invalidateOperations } from '../cache/query-client';
import { convertToServerTimeMs } from '../clock/clock';
import { getApiConfig } from '../config';
import { recordBusPosition, type BusPositionRequest } from '../generated';
import { getErrorBody, isRecordUnavailable, isTransientError } from '../http/errors';
import type { SocketClient } from '../socket/socket.client';
import { readJson } from '../storage';

const STORAGE_KEY = 'shared-trip/v1';
const SEND_INTERVAL_MS = 15_000;
/** Fixes jitter, and one that is slightly early must not postpone the send to the next fix. */
const SEND_TOLERANCE_MS = 500;
/** Together, these timeouts fit into the 15 s that Android gives a background task. */
const SOCKET_TIMEOUT_MS = 4_000;
const POST_TIMEOUT_MS = 8_000;
const MAX_FIX_AGE_MS = 30_000;

export interface LocationFix {
  lat: number;
  lng: number;
  /** In metres per second; null if unknown. */
  speed: number | null;
  /** On the phone's clock. */
  timestampMs: number;
}

interface SharedTrip {
  userId: string;
  tripId: string;
}

interface SharingState {
  /** The trip for which this phone sends positions. Undefined until it is read from storage. */
  sharedTrip: SharedTrip | null | undefined;
  latestFix: LocationFix | null;
  lastSentAtMs: number;
}

export const useSharingStore = create<SharingState>(() => ({
  sharedTrip: undefined,
  latestFix: null,
  lastSentAtMs: 0,
}));

export async function restoreSharedTrip(): Promise<void> {
  const sharedTrip = await readJson<SharedTrip>(getApiConfig().storage, STORAGE_KEY);
  useSharingStore.setState({ sharedTrip });
}

/** Sets the trip that later fixes belong to. With null, or while signed out, they are discarded. */
export async function setSharedTrip(tripId: string | null): Promise<void> {
  if (tripId && tripId === getSharedTripId()) {
    return;
  }
  const { storage } = getApiConfig();
  const userId = useAuthStore.getState().account?.user.id;
  const sharedTrip = tripId && userId ? { userId, tripId } : null;
  useSharingStore.setState({ ...useSharingStore.getInitialState(), sharedTrip });
  await (sharedTrip
    ? storage.setItem(STORAGE_KEY, JSON.stringify(sharedTrip))
    : storage.removeItem(STORAGE_KEY));
}

export function getSharedTripId(): string | null {
  const { sharedTrip } = useSharingStore.getState();
  const userId = useAuthStore.getState().account?.user.id;
  return sharedTrip && sharedTrip.userId === userId ? sharedTrip.tripId : null;
}

/** Returns where the bus of `tripId` is, if this phone has a fix within `MAX_FIX_AGE_MS`. */
export function findRecentCoordinate(tripId: string): { lat: number; lng: number } | undefined {
  const { latestFix } = useSharingStore.getState();
  const isRecent = latestFix && Date.now() - latestFix.timestampMs <= MAX_FIX_AGE_MS;
  return isRecent && tripId === getSharedTripId()
    ? { lat: latestFix.lat, lng: latestFix.lng }
    : undefined;
}

/**
 * Keeps `fix` as the latest, and sends it if `SEND_INTERVAL_MS` has passed. A failed send is not
 * retried, because the next fix replaces it. `socketClient` is undefined without a user session.
 */
export async function shareFix(fix: LocationFix, socketClient?: SocketClient): Promise<void> {
  const tripId = getSharedTripId();
  const { latestFix, lastSentAtMs } = useSharingStore.getState();
  if (!tripId || isOutdated(fix, latestFix)) {
    return;
  }
  // The difference is negative after the phone's clock is set back.
  const isDue = Math.abs(fix.timestampMs - lastSentAtMs) >= SEND_INTERVAL_MS - SEND_TOLERANCE_MS;
  useSharingStore.setState({ latestFix: fix, ...(isDue && { lastSentAtMs: fix.timestampMs }) });
  if (!isDue) {
    return;
  }

  const { timestampMs, ...values } = fix;
  const at = new Date(convertToServerTimeMs(timestampMs)).toISOString();
  try {
    await sendPosition({ tripId, ...values, at }, socketClient);
  } catch (error) {
    await handleSendFailure(error, { hasSession: socketClient !== undefined });
  }
}

function isOutdated(fix: LocationFix, latestFix: LocationFix | null): boolean {
  // A `latestFix` in the future predates a change of the phone's clock.
  return (
    latestFix !== null &&
    fix.timestampMs < latestFix.timestampMs &&
    latestFix.timestampMs <= Date.now()
  );
}

async function sendPosition(body: BusPositionRequest, socketClient?: SocketClient): Promise<void> {
  if (socketClient?.socket.connected) {
    try {
      await socketClient.sendEvent('bus:position', body, SOCKET_TIMEOUT_MS);
      return;
    } catch (error) {
      // A socket that dropped while the phone slept can still report that it is connected.
      if (!isTransientError(error)) {
        throw error;
      }
    }
  }
  await recordBusPosition({ body, timeout: POST_TIMEOUT_MS });
}

async function handleSendFailure(
  error: unknown,
  { hasSession }: { hasSession: boolean },
): Promise<void> {
  const { code } = getErrorBody(error);
  const isTripClosed = code === 'trip_ended' || isRecordUnavailable(error);
  if (code === 'trip_not_started') {
    // The position arrived before the queued Start, so the next fix is sent at once.
    useSharingStore.setState({ lastSentAtMs: 0 });
  } else if (isTripClosed && hasSession) {
    // The app decides from the schedule, since a queued write may make the trip active again.
    invalidateOperations(['getDriverSchedule']);
  } else if (isTripClosed) {
    await setSharedTrip(null);
  }
}
