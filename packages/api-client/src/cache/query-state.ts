/** The part of a query result that a screen needs. `data` is undefined until the first load. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  fetchNextPage(): void;
}
