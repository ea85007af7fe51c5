import { invalidateOperations } from '../cache/query-client';
import type { Domain } from '../domain';
import * as writes from './assignments.writes';

export const assignmentsDomain: Domain = {
  writes: Object.values(writes),

  subscribeToEvents(socket) {
    socket.on('notice:new', ({ notice }) => {
      if (notice.deepLink.startsWith('app://assignment/')) {
        invalidateOperations(['listAssignments', 'getAssignment']);
      }
    });
  },
};
