import type { PagedQueryState, ReminderResponse } from '@chalkline/api-client';
import { SearchField, StateCard } from '@chalkline/ui';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';

import { GroupedList } from '../../components/GroupedList';
import { matchesSearch } from '../../formatting/search';

const MAX_ROWS_WITHOUT_SEARCH = 7;

interface ReminderListProps {
  query: PagedQueryState<ReminderResponse>;
  subject: string;
  statusControl: ReactElement;
  emptyState: ReactElement;
  getSearchText(reminder: ReminderResponse): string;
  getSectionLabel?(reminder: ReminderResponse): string;
  renderRow(reminder: ReminderResponse): ReactNode;
}

/** The body of Reminders and Approvals. A long list gets a search field. */
export function ReminderList({
  query,
  statusControl,
  emptyState,
  getSearchText,
  ...listProps
}: ReminderListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const loadedCount = query.data?.length ?? 0;
  const matches = query.data?.filter((reminder) =>
    matchesSearch(getSearchText(reminder), searchText),
  );

  // A search covers the whole list, so it loads the remaining pages.
  const fetchNextPage = useEffectEvent(query.fetchNextPage);
  useEffect(() => {
    if (isSearching) {
      fetchNextPage();
    }
  }, [isSearching, loadedCount]);

  return (
    <GroupedList
      {...listProps}
      query={{ ...query, data: matches }}
      header={
        <>
          {statusControl}
          {(isSearching || loadedCount > MAX_ROWS_WITHOUT_SEARCH) && (
            <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
          )}
        </>
      }
      emptyState={
        isSearching ? (
          <StateCard
            icon={MagnifyingGlassIcon}
            hue="neutral"
            title="No matches"
            message="Try another word."
          />
        ) : (
          emptyState
        )
      }
    />
  );
}
