import type { PushTokenRequest } from '@chalkline/api-client';
import type {
  LinkTarget,
  LocalNotification,
  NotificationPermission,
  NotificationsAdapter,
  ScheduledNotification,
} from '@chalkline/staff-app/adapters';

/** Records notifications in memory and fires the tap handler. */
export class FakeNotifications implements NotificationsAdapter {
  permission: NotificationPermission = 'granted';
  pushToken: PushTokenRequest | null = null;
  shownNotifications: LocalNotification[] = [];
  scheduledNotifications: readonly ScheduledNotification[] = [];
  private tapListener: ((target: LinkTarget) => void) | undefined;
  private launchTarget: LinkTarget | undefined;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async getPushToken(): Promise<PushTokenRequest | null> {
    return this.pushToken;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shownNotifications.push(notification);
  }

  async replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void> {
    this.scheduledNotifications = notifications;
  }

  async clearNotifications(): Promise<void> {
    this.shownNotifications = [];
    this.scheduledNotifications = [];
  }

  subscribeToTaps(listener: (target: LinkTarget) => void): () => void {
    this.tapListener = listener;
    if (this.launchTarget) {
      listener(this.launchTarget);
      this.launchTarget = undefined;
    }
    return () => {
      this.tapListener = undefined;
    };
  }

  /** While the app is not rendered, the tap is the one that launches it. */
  tapNotification(target: LinkTarget): void {
    if (this.tapListener) {
      this.tapListener(target);
    } else {
      this.launchTarget = target;
    }
  }
}
