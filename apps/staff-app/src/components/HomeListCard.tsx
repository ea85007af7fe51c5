import type { QueryState } from '@chalkline/api-client';
import { Button, ListGroup, SectionLabel, Skeleton } from '@chalkline/ui';
import { Fragment, type ReactNode } from 'react';

import { RetryBanner } from './RetryBanner';

const MAX_ROW_COUNT = 3;

interface HomeListCardProps<Item> {
  label: string;
  query: QueryState<readonly Item[]>;
  /** A plural noun that completes "Couldn’t load …" and "See all …". */
  subject: string;
  renderRow(item: Item): ReactNode;
  onSeeAll?(): void;
}

/** The first rows of a list on Home. Renders nothing for an empty list. */
export function HomeListCard<Item extends { id: string }>({
  label,
  query,
  subject,
  renderRow,
  onSeeAll,
}: HomeListCardProps<Item>): ReactNode {
  const items = query.data;
  if (!items) {
    return query.error ? (
      <RetryBanner query={query} subject={subject} />
    ) : (
      <Skeleton rowCount={1} />
    );
  }
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={label} />
      <ListGroup>
        {items.slice(0, MAX_ROW_COUNT).map((item) => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
        {onSeeAll && (
          <Button label={`See all ${subject}`} variant="text" size="small" onPress={onSeeAll} />
        )}
      </ListGroup>
    </>
  );
}
