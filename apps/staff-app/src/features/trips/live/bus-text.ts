import type { RiderCounts } from '@chalkline/api-client';
import type { LiveBus } from '@chalkline/api-client/trips';

import { formatCount } from '../../../formatting/counts';
import { joinDetails } from '../../../formatting/details';

/** Returns "3 on the road · 41 students on board". */
export function formatBusTotals(buses: readonly LiveBus[]): string {
  const boardedCount = buses.reduce((sum, { counts }) => sum + counts.boarded, 0);
  return joinDetails(
    `${buses.length} on the road`,
    buses.length > 0 && `${formatCount(boardedCount, 'student')} on board`,
  );
}

/** Returns "updated 3 min ago", or nothing for a bus whose location is off. */
export function formatLastUpdate({ position, signal }: LiveBus): string | undefined {
  if (signal.status === 'locationOff') {
    return undefined;
  }
  return position ? `updated ${formatAge(signal.ageMs)}` : 'no position yet';
}

/** Returns "11 dropped · 1 absent". */
export function formatRiderCounts({ boarded, dropped, absent }: RiderCounts): string {
  const text = joinDetails(
    boarded > 0 && `${boarded} on board`,
    dropped > 0 && `${dropped} dropped`,
    absent > 0 && `${absent} absent`,
  );
  return text || 'no marks';
}

function formatAge(ageMs: number): string {
  const seconds = Math.floor(ageMs / 1000);
  if (seconds < 5) {
    return 'just now';
  }
  if (seconds < 60) {
    return `${seconds} s ago`;
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min ago` : `${Math.floor(minutes / 60)} h ago`;
}
