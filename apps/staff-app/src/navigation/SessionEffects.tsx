import type { ReactNode } from 'react';

import {
  useNoticeDelivery,
  useNotificationPermission,
} from '../features/notices/use-notifications';
import { useReminderSchedule } from '../features/reminders/use-reminder-schedule';
import { LocationSharing } from '../features/trips/location/LocationSharing';
import { usePendingLink } from './deep-links';

/** Runs the hooks that last for the whole user session, whichever screen is open. */
export function SessionEffects(): ReactNode {
  const canNotify = useNotificationPermission() === 'granted';
  usePendingLink();
  useNoticeDelivery(canNotify);
  useReminderSchedule(canNotify);
  return <LocationSharing />;
}
