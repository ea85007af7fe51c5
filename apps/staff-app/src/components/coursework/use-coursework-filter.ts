import { useState } from 'react';

import type { Period } from '../periods';
import { useDebouncedSearch } from '../use-debounced-search';

export interface CourseworkFilter {
  /** The query parameters of the list operation. */
  parameters: { classId: string | undefined; period: Period; search: string };
  searchFieldProps: ReturnType<typeof useDebouncedSearch>['fieldProps'];
  setPeriod(period: Period): void;
}

/** The state of a `CourseworkListScreen`. Without `classId` it covers all of the user's classes. */
export function useCourseworkFilter(classId: string | undefined): CourseworkFilter {
  const [period, setPeriod] = useState<Period>('upcoming');
  const { search, fieldProps } = useDebouncedSearch();
  return { parameters: { classId, period, search }, searchFieldProps: fieldProps, setPeriod };
}
