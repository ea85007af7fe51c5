import { getErrorBody, getErrorStatus, type QueryState } from '@chalkline/api-client';
import { Skeleton, StateCard } from '@chalkline/ui';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import type { ReactNode } from 'react';

import { LockedCard } from './LockedCard';

interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  /** Completes "Couldn’t load …", such as "the timetable". */
  subject: string;
  rowCount?: number;
}

/** What a query without data shows: a skeleton, the locked card, or its error with Try again. */
export function QueryPlaceholder({ query, subject, rowCount }: QueryPlaceholderProps): ReactNode {
  if (!query.error) {
    return <Skeleton rowCount={rowCount} />;
  }
  if (getErrorStatus(query.error) === 402) {
    return <LockedCard />;
  }
  return (
    <StateCard
      icon={CloudWarningIcon}
      hue="error"
      title={`Couldn’t load ${subject}`}
      message={getErrorBody(query.error).message}
      action={{
        label: 'Try again',
        icon: ArrowClockwiseIcon,
        variant: 'tonal',
        hue: 'neutral',
        onPress: () => void query.refetch(),
      }}
    />
  );
}
