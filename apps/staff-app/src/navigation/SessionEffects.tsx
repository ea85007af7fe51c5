import {
  useNoticeDelivery,
  useNotificationPermission,
} from '../features/notices/use-notifications';
import { useReminderSchedule } from '../features/reminders/use-reminder-schedule';
import { usePendingLink } from './deep-links';

/** Runs the hooks that last for the whole user session, whichever screen is open. */
export function SessionEffects(): null {
  const canNotify = useNotificationPermission() === 'granted';
  usePendingLink();
  useNoticeDelivery(canNotify);
  useReminderSchedule(canNotify);
  return null;
}
