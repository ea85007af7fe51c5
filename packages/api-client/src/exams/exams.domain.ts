import { invalidateOperations } from '../cache/query-client';
import type { Domain } from '../domain';
import * as writes from './exams.writes';

export const examsDomain: Domain = {
  writes: Object.values(writes),

  subscribeToEvents(socket) {
    socket.on('notice:new', ({ notice: { deepLink } }) => {
      if (deepLink.startsWith('app://exam/')) {
        invalidateOperations(['listExams', 'getExamResults']);
      } else if (deepLink.startsWith('app://exam-schedule/')) {
        invalidateOperations(['listExamSchedules']);
      }
    });
  },
};
