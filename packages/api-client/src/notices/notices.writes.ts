import { updateQueryData, type OperationId } from '../cache/query-client';
import * as api from '../generated';
import { getNotificationSettingsOptions } from '../generated/@tanstack/react-query.gen';
import { defineWrite, enqueueWrite, type WriteVariables } from '../queue/write-definition';

export const NOTICE_OPERATIONS: readonly OperationId[] = ['listNotices', 'countUnreadNotices'];

export const markNoticeReadWrite = defineWrite({
  operationId: 'markNoticeRead',
  sendRequest: (variables: WriteVariables<api.MarkNoticeReadData>, options) =>
    api.markNoticeRead({ ...variables, ...options }),
  invalidates: NOTICE_OPERATIONS,
});

export const markAllNoticesReadWrite = defineWrite({
  operationId: 'markAllNoticesRead',
  sendRequest: (variables: WriteVariables<api.MarkAllNoticesReadData>, options) =>
    api.markAllNoticesRead({ ...variables, ...options }),
  invalidates: NOTICE_OPERATIONS,
});

export const updateNotificationSettingsWrite = defineWrite({
  operationId: 'updateNotificationSettings',
  sendRequest: (variables: WriteVariables<api.UpdateNotificationSettingsData>, options) =>
    api.updateNotificationSettings({ ...variables, ...options }),
  updateCache: (settings) =>
    updateQueryData(getNotificationSettingsOptions().queryKey, () => settings),
  // The preferences decide each reminder's `notifyAt`.
  invalidates: ['listReminders', 'getReminder'],
});

export function markNoticeRead(noticeId: string): Promise<void> {
  return enqueueWrite(
    markNoticeReadWrite,
    { body: { noticeId } },
    { title: 'Mark as read', detail: '1 notification' },
  );
}
