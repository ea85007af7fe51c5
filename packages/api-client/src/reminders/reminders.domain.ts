import { invalidateOperations } from '../cache/query-client';
import type { Domain } from '../domain';
import * as writes from './reminders.writes';

export const remindersDomain: Domain = {
  writes: Object.values(writes),
  // A reminder fires offline, and a tap on it must show its text.
  persistedOperations: ['listReminders'],

  subscribeToEvents(socket) {
    socket.on('reminder:changed', () =>
      invalidateOperations(['listReminders', 'getReminder', 'listApprovals', 'getApproval']),
    );
  },
};
