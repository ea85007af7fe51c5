import { SearchField } from '@chalkline/ui';
import { useState, type ReactNode } from 'react';

import { matchesSearch } from '../formatting/search';
import { GroupedList, type GroupedListProps } from './GroupedList';
import { NoMatchesCard } from './NoMatchesCard';

export const MAX_ITEMS_WITHOUT_SEARCH = 7;

interface SearchableListProps<Item> extends GroupedListProps<Item> {
  searchLabel: string;
  getSearchText(item: Item): string;
}

/** A fully loaded `GroupedList` that is searched on the phone once it is long. */
export function SearchableList<Item extends { id: string }>({
  query: { data: items, error, refetch },
  searchLabel,
  getSearchText,
  header,
  emptyState,
  ...listProps
}: SearchableListProps<Item>): ReactNode {
  const [search, setSearch] = useState('');
  const matches = items?.filter((item) => matchesSearch(getSearchText(item), search));
  const hasSearch = search !== '' || (items?.length ?? 0) > MAX_ITEMS_WITHOUT_SEARCH;
  return (
    <GroupedList
      {...listProps}
      query={{ data: matches, error, refetch }}
      emptyState={search ? <NoMatchesCard /> : emptyState}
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
