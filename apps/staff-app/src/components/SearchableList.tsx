import { SearchField } from '@chalkline/ui';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { matchesSearch } from '../formatting/search';
import { GroupedList, type GroupedListProps } from './GroupedList';
import { NoMatchesCard } from './NoMatchesCard';

export const MAX_ITEMS_WITHOUT_SEARCH = 7;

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
  const [search, setSearch] = useState('');
  const isSearching = search !== '';
  const loadedCount = query.data?.length ?? 0;
  const matches = query.data?.filter(
    (item) => !isSearching || matchesSearch(getSearchText(item), search),
  );
  const hasSearch = isSearching || loadedCount > MAX_ITEMS_WITHOUT_SEARCH;

  // A search covers the whole list, so it loads the remaining pages.
  const fetchNextPage = useEffectEvent(() => 'fetchNextPage' in query && query.fetchNextPage());
  useEffect(() => {
    if (isSearching) {
      fetchNextPage();
    }
  }, [isSearching, loadedCount]);

  return (
    <GroupedList
      {...listProps}
      query={{ ...query, data: matches }}
      emptyState={isSearching ? <NoMatchesCard /> : emptyState}
      header={
        (header || hasSearch) && (
          <>
            {header}
            {hasSearch && (
              <SearchField label={searchLabel} value={search} onChangeText={setSearch} />
            )}
          </>
        )
      }
    />
  );
}
