import type {
  RiderResponse,
  TripEventKind,
  TripEventResponse,
  TripResponse,
  TripRosterResponse,
} from '../generated';
import type { QueuedWrite } from '../queue/queued-write';
import { matchesDefinition, type WriteDefinition } from '../queue/write-definition';
import { findLatestEvent, listAllowedKinds, type RiderState } from './trip-transitions';
import {
  endTripWrite,
  recordTripEventWrite,
  resumeTripWrite,
  setLocationStatusWrite,
  startTripWrite,
  undoTripEventWrite,
} from './trips.writes';

export interface RiderStatus {
  rider: RiderResponse;
  state: RiderState;
  latestEvent: TripEventResponse | undefined;
  /** The kinds of this rider's events that are in the "Not saved" list. */
  rejectedKinds: TripEventKind[];
}

/** Returns `trip` as it will be once the pending entries of `writes` are saved. */
export function applyWritesToTrip(
  trip: TripResponse,
  writes: readonly QueuedWrite[],
): TripResponse {
  return writes.filter(({ rejection }) => !rejection).reduce(applyWriteToTrip, trip);
}

function applyWriteToTrip(trip: TripResponse, write: QueuedWrite): TripResponse {
  if (trip.status === 'planned' && targetsTrip(write, startTripWrite, trip)) {
    const { isLocationEnabled = true } = write.variables.body;
    return { ...trip, status: 'active', startedAt: write.createdAt, isLocationEnabled };
  }
  if (targetsTrip(write, setLocationStatusWrite, trip)) {
    return { ...trip, ...write.variables.body };
  }
  if (trip.status === 'active' && targetsTrip(write, endTripWrite, trip)) {
    return { ...trip, status: 'ended', endedAt: write.createdAt };
  }
  const isBoarding =
    targetsTrip(write, recordTripEventWrite, trip) && write.variables.body.kind === 'boarded';
  if (trip.status === 'ended' && (isBoarding || targetsTrip(write, resumeTripWrite, trip))) {
    return { ...trip, status: 'active', endedAt: null };
  }
  return trip;
}

/** Returns each rider's status with `writes` applied. Applying a saved write again is harmless. */
export function listRiderStatuses(
  { trip, riders, events: savedEvents }: Pick<TripRosterResponse, 'trip' | 'riders' | 'events'>,
  writes: readonly QueuedWrite[],
): RiderStatus[] {
  const events = writes
    .filter(({ rejection }) => !rejection)
    .reduce((result, write) => applyWriteToEvents(result, write, trip), savedEvents);
  const eventWrites = writes.filter((write) => targetsTrip(write, recordTripEventWrite, trip));

  const ridersById = new Map(riders.map((rider) => [rider.studentId, rider]));
  for (const { rider, body } of eventWrites.map(({ variables }) => variables)) {
    if (body.kind === 'boarded' && !ridersById.has(rider.studentId)) {
      ridersById.set(rider.studentId, rider);
    }
  }

  return [...ridersById.values()].map((rider) => {
    const latestEvent = findStudentEvent(events, rider.studentId);
    const rejectedKinds = eventWrites
      .filter(
        ({ rejection, variables }) => rejection && variables.body.studentId === rider.studentId,
      )
      .map(({ variables }) => variables.body.kind);
    return { rider, state: latestEvent?.kind ?? 'unmarked', latestEvent, rejectedKinds };
  });
}

function applyWriteToEvents(
  events: TripEventResponse[],
  write: QueuedWrite,
  trip: TripResponse,
): TripEventResponse[] {
  if (targetsTrip(write, undoTripEventWrite, trip)) {
    return events.filter(({ id }) => id !== write.variables.body.eventId);
  }
  if (targetsTrip(write, recordTripEventWrite, trip)) {
    const { id, studentId, kind, at } = write.variables.body;
    const state = findStudentEvent(events, studentId)?.kind ?? 'unmarked';
    return listAllowedKinds(state).includes(kind)
      ? [...events, { id, studentId, kind, at }]
      : events;
  }
  return events;
}

function findStudentEvent(
  events: TripEventResponse[],
  studentId: string,
): TripEventResponse | undefined {
  return findLatestEvent(events.filter((event) => event.studentId === studentId));
}

function targetsTrip<Variables extends { path: { trip_id: string } }>(
  write: QueuedWrite,
  definition: WriteDefinition<Variables>,
  trip: TripResponse,
): write is QueuedWrite<Variables> {
  return matchesDefinition(write, definition) && write.variables.path.trip_id === trip.id;
}
