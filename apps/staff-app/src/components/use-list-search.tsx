import { SearchField } from '@chalkline/ui';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { matchesSearch } from '../formatting/search';

export const MAX_ITEMS_WITHOUT_SEARCH = 7;

interface ListSearchOptions<Item> {
  items: readonly Item[] | undefined;
  label: string;
  getSearchText(item: Item): string;
  fetchNextPage?(): void;
}

interface ListSearch<Item> {
  matches: Item[] | undefined;
  isSearching: boolean;
  /** Null while the list is short. */
  searchField: ReactNode;
}

/** The state of a search that the phone runs. */
export function useListSearch<Item>({
  items,
  label,
  getSearchText,
  fetchNextPage,
}: ListSearchOptions<Item>): ListSearch<Item> {
  const [search, setSearch] = useState('');
  const isSearching = search !== '';
  const loadedCount = items?.length ?? 0;

  // A search covers the whole list, so it loads the remaining pages.
  const loadNextPage = useEffectEvent(() => fetchNextPage?.());
  useEffect(() => {
    if (isSearching) {
      loadNextPage();
    }
  }, [isSearching, loadedCount]);

  return {
    matches: items?.filter((item) => !isSearching || matchesSearch(getSearchText(item), search)),
    isSearching,
    searchField:
      isSearching || loadedCount > MAX_ITEMS_WITHOUT_SEARCH ? (
        <SearchField label={label} value={search} onChangeText={setSearch} />
      ) : null,
  };
}
