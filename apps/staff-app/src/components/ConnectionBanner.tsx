import { useIsOffline, useQueueStatus } from '@chalkline/api-client';
import { Banner } from '@chalkline/ui';
import { useNavigation, useRoute } from '@react-navigation/native';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';

import { formatCount } from '../formatting/counts';

/** Reports refused writes, a missing connection and writes that wait for a retry. */
export function ConnectionBanner(): ReactNode {
  const navigation = useNavigation();
  const isQueueVisible = useRoute().name === 'UnsentChanges';
  const isOffline = useIsOffline();
  const { pendingCount, rejectedCount, isDelayed } = useQueueStatus();
  const openQueue = isQueueVisible ? undefined : () => navigation.navigate('UnsentChanges');
  const pendingText = formatCount(pendingCount, 'change');

  return (
    <>
      {rejectedCount > 0 && !isQueueVisible && (
        <Banner
          hue="error"
          icon={WarningIcon}
          message={`${formatCount(rejectedCount, 'change')} not saved. Tap to review.`}
          onPress={openQueue}
        />
      )}
      {isOffline && (
        <Banner
          hue="warning"
          icon={CloudSlashIcon}
          message={
            pendingCount > 0
              ? `You’re offline. ${pendingText} saved on this phone.`
              : 'You’re offline.'
          }
          onPress={pendingCount > 0 ? openQueue : undefined}
        />
      )}
      {!isOffline && isDelayed && (
        <Banner
          hue="warning"
          icon={CloudArrowUpIcon}
          message={`${pendingText} waiting to send.`}
          onPress={openQueue}
        />
      )}
    </>
  );
}
