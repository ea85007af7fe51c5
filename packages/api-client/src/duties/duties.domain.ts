import { invalidateOperations } from '../cache/query-client';
import type { Domain } from '../domain';
import * as writes from './duties.writes';

export const dutiesDomain: Domain = {
  writes: Object.values(writes),

  subscribeToEvents(socket) {
    socket.on('notice:new', ({ notice }) => {
      if (notice.deepLink === 'app://duties') {
        invalidateOperations(['listDuties']);
      }
    });
  },
};
