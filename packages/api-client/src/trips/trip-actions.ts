import { getCurrentTimestamp } from '../clock/clock';
import { createUuid } from '../config';
import type { LocationStatusRequest, RiderResponse, TripEventKind } from '../generated';
import type { WriteSummary } from '../queue/queued-write';
import { enqueueWrite } from '../queue/write-definition';
import { findRecentCoordinate } from './position-sharing';
import {
  endTripWrite,
  recordTripEventWrite,
  resumeTripWrite,
  setLocationStatusWrite,
  startTripWrite,
  undoTripEventWrite,
} from './trips.writes';

export function queueTripStart(
  tripId: string,
  locationStatus: LocationStatusRequest,
  summary: WriteSummary,
): Promise<void> {
  const body = { startedAt: getCurrentTimestamp(), ...locationStatus };
  return enqueueWrite(startTripWrite, { path: { trip_id: tripId }, body }, summary);
}

export function queueTripEnd(tripId: string, summary: WriteSummary): Promise<void> {
  const body = { endedAt: getCurrentTimestamp() };
  return enqueueWrite(endTripWrite, { path: { trip_id: tripId }, body }, summary);
}

export function queueTripResume(tripId: string, summary: WriteSummary): Promise<void> {
  const body = { resumedAt: getCurrentTimestamp() };
  return enqueueWrite(resumeTripWrite, { path: { trip_id: tripId }, body }, summary);
}

export function queueLocationStatus(
  tripId: string,
  body: LocationStatusRequest,
  summary: WriteSummary,
): Promise<void> {
  return enqueueWrite(setLocationStatusWrite, { path: { trip_id: tripId }, body }, summary);
}

/** The event carries the latest GPS fix if that is recent. It never waits for a new one. */
export function queueTripEvent(
  tripId: string,
  { rider, kind }: { rider: RiderResponse; kind: TripEventKind },
  summary: WriteSummary,
): Promise<void> {
  const body = {
    id: createUuid(),
    studentId: rider.studentId,
    kind,
    at: getCurrentTimestamp(),
    ...findRecentCoordinate(tripId),
  };
  return enqueueWrite(recordTripEventWrite, { path: { trip_id: tripId }, body, rider }, summary);
}

export function queueTripUndo(
  tripId: string,
  eventId: string,
  summary: WriteSummary,
): Promise<void> {
  const body = { eventId, at: getCurrentTimestamp() };
  return enqueueWrite(undoTripEventWrite, { path: { trip_id: tripId }, body }, summary);
}
