import type { TripEventKind, TripEventResponse } from '../generated';

export type RiderState = TripEventKind | 'unmarked';

/** The only order in which a rider's events can occur. */
const EVENT_ORDER: readonly TripEventKind[] = ['absent', 'boarded', 'dropped'];

const ALLOWED_KINDS: Record<RiderState, readonly TripEventKind[]> = {
  unmarked: ['absent', 'boarded'],
  absent: ['boarded'],
  boarded: ['dropped'],
  dropped: [],
};

/** Returns the event that defines a rider's state. `events` may be in any order. */
export function findLatestEvent<Event extends Pick<TripEventResponse, 'kind'>>(
  events: readonly Event[],
): Event | undefined {
  return EVENT_ORDER.flatMap((kind) => events.filter((event) => event.kind === kind)).at(-1);
}

export function listAllowedKinds(state: RiderState): readonly TripEventKind[] {
  return ALLOWED_KINDS[state];
}
