import type { PagedQueryState, QueryState } from '@chalkline/api-client';
import { Button, GroupItem, SectionLabel, spacing, Stack } from '@chalkline/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListContent } from './ListContent';
import { QueryPlaceholder } from './QueryPlaceholder';

export interface GroupedListProps<Item> {
  query: QueryState<readonly Item[]> | PagedQueryState<Item>;
  /** Completes "Couldn’t load …", such as "the students". */
  subject: string;
  /** Usually returns a `ListRow`. */
  renderRow(item: Item): ReactNode;
  /** Consecutive items with the same label form one card under that label. */
  getSectionLabel?(item: Item): string;
  /** Usually a `StateCard`. Omit it only if the list cannot be empty. */
  emptyState?: ReactElement;
  /** Scrolls with the list, and stays mounted while the list loads. */
  header?: ReactNode;
}

/** The body of a list screen: one virtualised card of rows, with paging and every state. */
export function GroupedList<Item extends { id: string }>({
  query,
  subject,
  renderRow,
  getSectionLabel,
  emptyState,
  header,
}: GroupedListProps<Item>): ReactNode {
  const items = query.data ?? [];
  const labels = items.map((item) => getSectionLabel?.(item) ?? '');
  const fetchNextPage =
    'hasNextPage' in query && query.hasNextPage ? query.fetchNextPage : undefined;
  return (
    <ListContent
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const label = labels[index];
        const isFirst = label !== labels[index - 1];
        return (
          <Stack style={isFirst && index > 0 && styles.section}>
            {isFirst && label ? <SectionLabel label={label} /> : null}
            <GroupItem isFirst={isFirst} isLast={label !== labels[index + 1]}>
              {renderRow(item)}
            </GroupItem>
          </Stack>
        );
      }}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={
        query.data ? emptyState : <QueryPlaceholder query={query} subject={subject} />
      }
      // Scrolling loads the next page; the button retries it after a failure.
      ListFooterComponent={
        fetchNextPage && <Button label="Show more" variant="text" onPress={fetchNextPage} />
      }
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1.5}
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  section: { paddingTop: spacing.md },
});
