import type { QueryState } from '@chalkline/api-client';
import { Banner } from '@chalkline/ui';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import type { ReactNode } from 'react';

interface RetryBannerProps {
  query: QueryState<unknown>;
  /** Completes "Couldn’t load …", such as "the guardians". */
  subject: string;
}

/** The error state of a part of a screen. Renders nothing unless `query` failed without data. */
export function RetryBanner({ query, subject }: RetryBannerProps): ReactNode {
  if (query.data !== undefined || !query.error) {
    return null;
  }
  return (
    <Banner
      hue="neutral"
      icon={CloudWarningIcon}
      message={`Couldn’t load ${subject}. Tap to reload.`}
      onPress={() => void query.refetch()}
    />
  );
}
