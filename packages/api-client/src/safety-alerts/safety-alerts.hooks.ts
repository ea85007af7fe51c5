import { useInfiniteQuery } from '@tanstack/react-query';

import { useHasRole } from '../auth/auth.hooks';
import { CURSOR_PAGINATION, usePagedItems } from '../cache/pagination';
import type { PagedQueryState } from '../cache/query-state';
import type { SafetyAlertResponse } from '../generated';
import { listSafetyAlertsInfiniteOptions } from '../generated/@tanstack/react-query.gen';

/** Loads the school's open alerts, or one student's. Loads nothing for other than officers and admins. */
export function useSafetyAlerts(studentId?: string): PagedQueryState<SafetyAlertResponse> {
  const result = useInfiniteQuery({
    ...listSafetyAlertsInfiniteOptions({ query: { studentId } }),
    ...CURSOR_PAGINATION,
    enabled: useHasRole('officer', 'admin'),
  });
  return usePagedItems(result);
}
