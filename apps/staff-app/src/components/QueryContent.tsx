import type { QueryState } from '@chalkline/api-client';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from './QueryPlaceholder';
import { ScrollContent } from './ScrollContent';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Completes "Couldn’t load …", such as "the timetable". */
  subject: string;
  children(data: Data): ReactNode;
}

/** The body of a screen that depends on `query`. Cached data wins over a failed refetch. */
export function QueryContent<Data>({
  query,
  subject,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScrollContent>
      <QueryPlaceholder query={query} subject={subject} />
    </ScrollContent>
  );
}
