import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '../cache/query-state';
import type { CountryResponse, SchoolSummaryResponse } from '../generated';
import {
  getSchoolSummaryOptions,
  listCountriesOptions,
} from '../generated/@tanstack/react-query.gen';

export function useSchoolSummary(): QueryState<SchoolSummaryResponse> {
  return useQuery(getSchoolSummaryOptions());
}

export function useCountries(): QueryState<CountryResponse[]> {
  return useQuery({ ...listCountriesOptions(), staleTime: Infinity, select: ({ items }) => items });
}
