import { updateQueryData } from '../cache/query-client';
import * as api from '../generated';
import { getApprovalOptions, getReminderOptions } from '../generated/@tanstack/react-query.gen';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

export const createReminderWrite = defineWrite({
  operationId: 'createReminder',
  sendRequest: (variables: WriteVariables<api.CreateReminderData>, options) =>
    api.createReminder({ ...variables, ...options }),
  invalidates: ['listReminders'],
});

export const updateReminderWrite = defineWrite({
  operationId: 'updateReminder',
  sendRequest: (variables: WriteVariables<api.UpdateReminderData>, options) =>
    api.updateReminder({ ...variables, ...options }),
  updateCache: (reminder) => cacheReminder(reminder),
  invalidates: ['listReminders'],
});

export const setReminderDoneWrite = defineWrite({
  operationId: 'setReminderDone',
  sendRequest: (variables: WriteVariables<api.SetReminderDoneData>, options) =>
    api.setReminderDone({ ...variables, ...options }),
  updateCache: (reminder) => cacheReminder(reminder),
  invalidates: ['listReminders'],
});

export const deleteReminderWrite = defineWrite({
  operationId: 'deleteReminder',
  sendRequest: (variables: WriteVariables<api.DeleteReminderData>, options) =>
    api.deleteReminder({ ...variables, ...options }),
  invalidates: ['listReminders'],
});

export const approveReminderWrite = defineWrite({
  operationId: 'approveReminder',
  sendRequest: (variables: WriteVariables<api.ApproveReminderData>, options) =>
    api.approveReminder({ ...variables, ...options }),
  updateCache: (reminder) => cacheApproval(reminder),
  invalidates: ['listApprovals'],
});

export const rejectReminderWrite = defineWrite({
  operationId: 'rejectReminder',
  sendRequest: (variables: WriteVariables<api.RejectReminderData>, options) =>
    api.rejectReminder({ ...variables, ...options }),
  updateCache: (reminder) => cacheApproval(reminder),
  invalidates: ['listApprovals'],
});

function cacheReminder(reminder: api.ReminderResponse): Promise<void> {
  const path = { reminder_id: reminder.id };
  return updateQueryData(getReminderOptions({ path }).queryKey, () => reminder);
}

function cacheApproval(reminder: api.ReminderResponse): Promise<void> {
  const path = { reminder_id: reminder.id };
  return updateQueryData(getApprovalOptions({ path }).queryKey, () => reminder);
}
