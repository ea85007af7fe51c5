import { fetchAllPages, type ListQueryOptions } from '../cache/pagination';
import * as api from '../generated';
import { listSlotsQueryKey } from '../generated/@tanstack/react-query.gen';

/** Whose timetable to load. */
export type SlotFilter = { classId: string } | { teacherId: string };

export function getSlotListOptions(filter: SlotFilter): ListQueryOptions<api.SlotResponse> {
  return {
    queryKey: listSlotsQueryKey({ query: filter }),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => api.listSlots({ query: { ...page, ...filter }, signal })),
  };
}
