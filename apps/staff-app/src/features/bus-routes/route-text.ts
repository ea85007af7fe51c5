import type { RouteSummaryResponse } from '@chalkline/api-client';

import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';

/** Returns "4 stops · 16 students". */
export function formatRouteCounts({ stopIds, studentCount }: RouteSummaryResponse): string {
  return joinDetails(formatCount(stopIds.length, 'stop'), formatCount(studentCount, 'student'));
}
