import type { ReminderResponse } from '@chalkline/api-client';
import { useReminders } from '@chalkline/api-client/reminders';
import { useEffect } from 'react';

import { useAdapters, type ScheduledNotification } from '../../adapters';

/**
 * Schedules the upcoming reminders on the phone, so that they fire offline. The first page of 50
 * stays within the 64 scheduled notifications that iOS keeps.
 */
export function useReminderSchedule(canNotify: boolean): void {
  const { notifications } = useAdapters();
  const reminders = useReminders('upcoming').data;
  useEffect(() => {
    if (canNotify && reminders) {
      void notifications.replaceSchedule(reminders.flatMap(listNotifications));
    }
  }, [canNotify, reminders, notifications]);
}

function listNotifications({
  id,
  text,
  approval,
  notifyAt,
}: ReminderResponse): ScheduledNotification[] {
  if (notifyAt === null) {
    return [];
  }
  const title = approval === 'pending' ? 'Reminder due, not yet approved' : 'Reminder due';
  return [
    {
      id,
      category: 'reminders',
      title,
      body: text,
      notifyAt,
      target: { deepLink: `app://reminder/${id}` },
    },
  ];
}
