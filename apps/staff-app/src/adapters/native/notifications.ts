import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTICE_CATEGORY_LABELS } from '../../formatting/notice-categories';
import type {
  LinkTarget,
  LocalNotification,
  NotificationPermission,
  NotificationsAdapter,
} from '../notifications';

Notifications.setNotificationHandler({
  async handleNotification({ request: { trigger } }) {
    // The open app shows each notice when it arrives on the socket, so its push is a duplicate.
    const isShown = !(trigger && 'type' in trigger && trigger.type === 'push');
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

let lastScheduleChange: Promise<void> = Promise.resolve();

export const nativeNotifications: NotificationsAdapter = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createChannels();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async getPushToken() {
    try {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    } catch {
      // The call throws in a build without push credentials, where local notifications still work.
      return null;
    }
  },

  showNotification: (notification) =>
    scheduleNotification(
      notification,
      Platform.OS === 'android' ? { channelId: notification.category } : null,
    ),

  replaceSchedule: (notifications) =>
    changeSchedule(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const notification of notifications) {
        const date = Date.parse(notification.notifyAt);
        if (date > Date.now()) {
          const type = Notifications.SchedulableTriggerInputTypes.DATE;
          await scheduleNotification(notification, {
            type,
            date,
            channelId: notification.category,
          });
        }
      }
    }),

  clearNotifications: () =>
    changeSchedule(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  subscribeToTaps(listener) {
    let lastTapKey: string | undefined;

    function handleResponse({
      notification: { request, date },
    }: Notifications.NotificationResponse): void {
      // A collapsed notice keeps its identifier, so `date` distinguishes its deliveries.
      const tapKey = `${request.identifier}/${date}`;
      const target = parseTarget(request.content.data ?? {});
      Notifications.clearLastNotificationResponse();
      if (target && tapKey !== lastTapKey) {
        lastTapKey = tapKey;
        listener(target);
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  },
};

/** Runs changes one at a time, so that an earlier one cannot schedule after a later one cancels. */
function changeSchedule(change: () => Promise<void>): Promise<void> {
  lastScheduleChange = lastScheduleChange.then(change, change);
  return lastScheduleChange;
}

async function scheduleNotification(
  { id, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, sound: true, data: { ...target } };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

async function createChannels(): Promise<void> {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    for (const [category, name] of Object.entries(NOTICE_CATEGORY_LABELS)) {
      await Notifications.setNotificationChannelAsync(category, { name, importance });
    }
  }
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function parseTarget({ deepLink, url, noticeId }: Record<string, unknown>): LinkTarget | null {
  if (typeof deepLink !== 'string') {
    return null;
  }
  return {
    deepLink,
    url: typeof url === 'string' ? url : null,
    noticeId: typeof noticeId === 'string' ? noticeId : undefined,
  };
}
