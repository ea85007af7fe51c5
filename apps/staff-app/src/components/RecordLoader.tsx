import type { QueryState } from '@chalkline/api-client';
import type { ReactNode } from 'react';

import { useUnavailableRedirect } from '../navigation/use-unavailable-redirect';
import { QueryPlaceholder } from './QueryPlaceholder';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface RecordLoaderProps<Data> {
  query: QueryState<Data>;
  /** The screen's title until the record is loaded. */
  title: string;
  /** Completes "Couldn’t load …", such as "the class". */
  subject: string;
  /** Returns the whole screen. */
  children(data: Data): ReactNode;
}

/** Renders a screen whose header or form needs its record, and leaves it if the record is gone. */
export function RecordLoader<Data>({
  query,
  title,
  subject,
  children,
}: RecordLoaderProps<Data>): ReactNode {
  useUnavailableRedirect(query.error);
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryPlaceholder query={query} subject={subject} />
      </ScrollContent>
    </Screen>
  );
}
