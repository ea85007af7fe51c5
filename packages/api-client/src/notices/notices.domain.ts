import { invalidateOperations } from '../cache/query-client';
import type { Domain } from '../domain';
import {
  markAllNoticesReadWrite,
  markNoticeReadWrite,
  NOTICE_OPERATIONS,
  updateNotificationSettingsWrite,
} from './notices.writes';

export const noticesDomain: Domain = {
  writes: [markNoticeReadWrite, markAllNoticesReadWrite, updateNotificationSettingsWrite],

  subscribeToEvents(socket) {
    socket.on('notice:new', () => invalidateOperations(NOTICE_OPERATIONS));
  },
};
