import type { OperationId } from '../cache/query-client';
import * as api from '../generated';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

const SLOT_QUERIES: readonly OperationId[] = [
  'listSlots',
  'listSubjects',
  'listClasses',
  'getClass',
  'getSchoolSummary',
  'getAttendanceRoster',
];

export const createSlotWrite = defineWrite({
  operationId: 'createSlot',
  sendRequest: (variables: WriteVariables<api.CreateSlotData>, options) =>
    api.createSlot({ ...variables, ...options }),
  invalidates: SLOT_QUERIES,
});

export const updateSlotWrite = defineWrite({
  operationId: 'updateSlot',
  sendRequest: (variables: WriteVariables<api.UpdateSlotData>, options) =>
    api.updateSlot({ ...variables, ...options }),
  invalidates: SLOT_QUERIES,
});

export const deleteSlotWrite = defineWrite({
  operationId: 'deleteSlot',
  sendRequest: (variables: WriteVariables<api.DeleteSlotData>, options) =>
    api.deleteSlot({ ...variables, ...options }),
  invalidates: SLOT_QUERIES,
});
