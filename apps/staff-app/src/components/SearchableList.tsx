import type { ReactNode } from 'react';

import { GroupedList, type GroupedListProps } from './GroupedList';
import { NoMatchesCard } from './NoMatchesCard';
import { useListSearch } from './use-list-search';

interface SearchableListProps<Item> extends GroupedListProps<Item> {
  searchLabel: string;
  getSearchText(item: Item): string;
}

/** A `GroupedList` that is searched on the phone once it is long. */
export function SearchableList<Item extends { id: string }>({
  query,
  searchLabel,
  getSearchText,
  header,
  emptyState,
  ...listProps
}: SearchableListProps<Item>): ReactNode {
  const { matches, isSearching, searchField } = useListSearch({
    items: query.data,
    label: searchLabel,
    getSearchText,
    fetchNextPage: 'fetchNextPage' in query ? query.fetchNextPage : undefined,
  });

  return (
    <GroupedList
      {...listProps}
      query={{ ...query, data: matches }}
      emptyState={isSearching ? <NoMatchesCard /> : emptyState}
      header={
        (header || searchField) && (
          <>
            {header}
            {searchField}
          </>
        )
      }
    />
  );
}
