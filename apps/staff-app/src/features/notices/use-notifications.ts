import { queryClient } from '@chalkline/api-client';
import { useNoticeEvents, usePushRegistration } from '@chalkline/api-client/notices';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters, type NotificationPermission } from '../../adapters';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Reads the permission again on each return to the app, as from the phone's settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  }).data;
}

/** Asks for permission, registers for push, and shows each `notice:new` that is not silenced. */
export function useNoticeDelivery(canNotify: boolean): void {
  const { notifications } = useAdapters();

  useEffect(() => {
    void notifications
      .requestPermission()
      .then((permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission));
  }, [notifications]);

  usePushRegistration(() => notifications.getPushToken());

  useNoticeEvents(({ notice: { id, category, title, body, deepLink, url }, isSilent }) => {
    if (canNotify && !isSilent) {
      const target = { deepLink, url, noticeId: id };
      void notifications.showNotification({ id, category, title, body, target });
    }
  });
}

/** Keeps one user's reminders and notices from showing to the phone's next user. */
export function useSignedOutCleanup(isSignedOut: boolean): void {
  const { notifications } = useAdapters();
  useEffect(() => {
    if (isSignedOut) {
      void notifications.clearNotifications();
    }
  }, [isSignedOut, notifications]);
}
