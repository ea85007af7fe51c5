import type { QueryState } from '@chalkline/api-client';
import { Banner, Button, ListGroup, SectionLabel, Skeleton } from '@chalkline/ui';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { Fragment, type ReactNode } from 'react';

const MAX_ROW_COUNT = 3;

interface HomeListCardProps<Item> {
  label: string;
  query: QueryState<readonly Item[]>;
  /** A plural noun that completes "Couldn’t load …" and "See all …". */
  subject: string;
  renderRow(item: Item): ReactNode;
  onSeeAll(): void;
}

/** The first rows of a list on Home. Renders nothing for an empty list. */
export function HomeListCard<Item extends { id: string }>({
  label,
  query: { data: items, error, refetch },
  subject,
  renderRow,
  onSeeAll,
}: HomeListCardProps<Item>): ReactNode {
  if (!items) {
    return error ? (
      <Banner
        hue="neutral"
        icon={CloudWarningIcon}
        message={`Couldn’t load ${subject}. Tap to reload.`}
        onPress={() => void refetch()}
      />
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
        <Button label={`See all ${subject}`} variant="text" size="small" onPress={onSeeAll} />
      </ListGroup>
    </>
  );
}
