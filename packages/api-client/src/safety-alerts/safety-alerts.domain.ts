import { invalidateOperations } from '../cache/query-client';
import type { Domain } from '../domain';
import { resolveSafetyAlertWrite } from './safety-alerts.writes';

export const safetyAlertsDomain: Domain = {
  writes: [resolveSafetyAlertWrite],

  subscribeToEvents(socket) {
    socket.on('alert:update', () =>
      invalidateOperations(['listSafetyAlerts', 'getStudentToday', 'getAttendanceOverview']),
    );
  },
};
