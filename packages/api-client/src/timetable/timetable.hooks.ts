import { useQueries, useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '../cache/pagination';
import type { QueryState } from '../cache/query-state';
import * as api from '../generated';
import {
  getSlotOptions,
  listHolidaysOptions,
  listTimetableClassesQueryKey,
} from '../generated/@tanstack/react-query.gen';
import { getSlotListOptions, type SlotFilter } from './timetable.queries';

/** Returns the weekly slots of a class or a teacher, by weekday and start. */
export function useSlots(filter: SlotFilter): QueryState<api.SlotResponse[]> {
  return useQuery(getSlotListOptions(filter));
}

/** Loads a slot for the editor. Nothing is cached, so the form never starts from outdated times. */
export function useSlot(slotId: string): QueryState<api.SlotResponse> {
  return useQuery({ ...getSlotOptions({ path: { slot_id: slotId } }), gcTime: 0 });
}

/** Returns the name of every current class, including those that a teacher cannot open. */
export function useTimetableClasses(): QueryState<api.ClassNameResponse[]> {
  return useQuery({
    queryKey: listTimetableClassesQueryKey(),
    queryFn: ({ signal }) => fetchAllPages((query) => api.listTimetableClasses({ query, signal })),
  });
}

/** Returns the public holidays in the years of `dates`. A year that fails to load has none. */
export function useHolidays(dates: readonly string[]): api.HolidayResponse[] {
  const years = [...new Set(dates.map((date) => Number(date.slice(0, 4))))];
  const results = useQueries({
    queries: years.map((year) => listHolidaysOptions({ query: { year } })),
  });
  return results.flatMap(({ data }) => data?.items ?? []);
}
