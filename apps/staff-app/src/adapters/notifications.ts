import type { NoticeCategory, PushTokenRequest } from '@chalkline/api-client';

/** `undetermined` means that the app may still ask; `denied` needs the phone's settings. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a tap on a notification opens. */
export interface LinkTarget {
  deepLink: string;
  /** Opens in the in-app browser, after `deepLink`. */
  url?: string | null;
  /** The notice to mark as read. */
  noticeId?: string;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  category: NoticeCategory;
  title: string;
  body: string;
  target: LinkTarget;
}

export interface ScheduledNotification extends LocalNotification {
  /** ISO 8601. */
  notifyAt: string;
}

export interface NotificationsAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to null in a build without push credentials. */
  getPushToken(): Promise<PushTokenRequest | null>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Cancels every scheduled notification, then schedules those that are still in the future. */
  replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the shown ones. */
  clearNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps(listener: (target: LinkTarget) => void): () => void;
}
