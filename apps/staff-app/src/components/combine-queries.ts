import { isRecordUnavailable, type QueryState } from '@chalkline/api-client';

/** Returns a query that has data once both `first` and `second` have. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    error: isRecordUnavailable(second.error) ? second.error : (first.error ?? second.error),
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
