import { fetchAllPages, type ListQueryOptions } from '../cache/pagination';
import * as api from '../generated';
import { listClassesQueryKey } from '../generated/@tanstack/react-query.gen';

export function getClassListOptions(isArchived = false): ListQueryOptions<api.ClassResponse> {
  return {
    queryKey: listClassesQueryKey({ query: { isArchived } }),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => api.listClasses({ query: { ...page, isArchived }, signal })),
  };
}
