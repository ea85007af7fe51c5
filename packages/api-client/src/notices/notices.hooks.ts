import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { CURSOR_PAGINATION, usePagedItems } from '../cache/pagination';
import type { PagedQueryState, QueryState } from '../cache/query-state';
import * as api from '../generated';
import {
  countUnreadNoticesOptions,
  getNotificationSettingsOptions,
  listNoticesInfiniteOptions,
} from '../generated/@tanstack/react-query.gen';
import { useLifecycleStore } from '../lifecycle';
import { matchesDefinition } from '../queue/write-definition';
import { useQueuedWrites } from '../queue/write-queue.hooks';
import { updateNotificationSettingsWrite } from './notices.writes';

export function useNotices(): PagedQueryState<api.NoticeResponse> {
  const query = useInfiniteQuery({ ...listNoticesInfiniteOptions(), ...CURSOR_PAGINATION });
  return usePagedItems(query);
}

export function useUnreadNoticeCount(): number {
  return useQuery(countUnreadNoticesOptions()).data?.count ?? 0;
}

/** Returns the user's preferences with the latest pending change applied. */
export function useNotifPrefs(): QueryState<api.NotifPrefs> {
  const { data, error, refetch } = useQuery(getNotificationSettingsOptions());
  const pendingWrite = useQueuedWrites()
    .filter((write) => matchesDefinition(write, updateNotificationSettingsWrite))
    .findLast(({ rejection }) => rejection === null);
  return { data: (pendingWrite?.variables.body ?? data)?.notifPrefs, error, refetch };
}

export function useNoticeEvents(onEvent: (event: api.NoticeEvent) => void): void {
  const socket = useLifecycleStore((state) => state.session?.socket);
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = (event: api.NoticeEvent): void => handleEvent(event);
    socket?.on('notice:new', listener);
    return () => void socket?.off('notice:new', listener);
  }, [socket]);
}

/**
 * Registers the phone's push token. As a query it runs again on every reconnection, which covers a
 * failed attempt, a rotated token and the new server session after a password change.
 */
export function usePushRegistration(
  getPushToken: () => Promise<api.PushTokenRequest | null>,
): void {
  useQuery({
    queryKey: ['pushRegistration'],
    staleTime: Infinity,
    queryFn: async ({ signal }) => {
      const body = await getPushToken();
      if (body) {
        await api.registerPushToken({ body, signal });
      }
      return body;
    },
  });
}
