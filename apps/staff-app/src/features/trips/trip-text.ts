import type { SchoolTime, TripDirection, TripEventKind, TripResponse } from '@chalkline/api-client';
import type { DriverTrip, RiderState, RiderStatus } from '@chalkline/api-client/trips';
import type { Hue } from '@chalkline/ui';

import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';

export const DIRECTION_LABELS: Record<TripDirection, string> = { am: 'Morning', pm: 'Afternoon' };

export const EVENT_STYLES: Record<TripEventKind, { label: string; hue: Hue }> = {
  boarded: { label: 'Boarded', hue: 'success' },
  dropped: { label: 'Dropped', hue: 'transport' },
  absent: { label: 'Absent', hue: 'error' },
};

export function filterByState(statuses: readonly RiderStatus[], state: RiderState): RiderStatus[] {
  return statuses.filter((status) => status.state === state);
}

/** Returns "Morning · started 07:32". */
export function formatTripStatus(
  { direction, startedAt, endedAt }: TripResponse,
  convertTimestamp: (timestamp: string) => SchoolTime,
): string {
  const startText = startedAt ? `started ${convertTimestamp(startedAt).time}` : 'not started';
  const statusText = endedAt ? `ended ${convertTimestamp(endedAt).time}` : startText;
  return joinDetails(DIRECTION_LABELS[direction], statusText);
}

/** Returns "North Loop · Morning". */
export function formatTripName({ route, direction }: DriverTrip): string {
  return joinDetails(route.routeName, DIRECTION_LABELS[direction]);
}

/** Returns "07:32–08:04", or only the start until the trip ends. */
export function formatTimeRange(
  { startedAt, endedAt }: TripResponse,
  convertTimestamp: (timestamp: string) => SchoolTime,
): string {
  return [startedAt, endedAt]
    .flatMap((timestamp) => (timestamp ? convertTimestamp(timestamp).time : []))
    .join('–');
}

/** Returns "4 stops · 16 students". */
export function formatRouteSize({ route }: DriverTrip): string {
  return joinDetails(
    formatCount(route.stops.length, 'stop'),
    formatCount(route.riders.length, 'student'),
  );
}

/** Returns "9 on board · 1 absent · 6 to go", or "… 6 with no mark" if `hasEnded`. */
export function formatProgress(
  statuses: readonly RiderStatus[],
  { hasEnded = false } = {},
): string {
  const describeState = (state: RiderState, label: string): string | false => {
    const count = filterByState(statuses, state).length;
    return (count > 0 || state === 'boarded') && `${count} ${label}`;
  };
  return joinDetails(
    describeState('boarded', 'on board'),
    describeState('dropped', 'dropped'),
    describeState('absent', 'absent'),
    describeState('unmarked', hasEnded ? 'with no mark' : 'to go'),
  );
}
