import type { OperationId } from '../cache/query-client';
import * as api from '../generated';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

const LIST_QUERIES: readonly OperationId[] = [
  'listClasses',
  'listTimetableClasses',
  'listSlots',
  'getSchoolSummary',
  'getAttendanceRoster',
  'getAttendanceOverview',
];
const CLASS_QUERIES: readonly OperationId[] = [
  ...LIST_QUERIES,
  'getClass',
  'listStudents',
  'getStudent',
];

export const createClassWrite = defineWrite({
  operationId: 'createClass',
  sendRequest: (variables: WriteVariables<api.CreateClassData>, options) =>
    api.createClass({ ...variables, ...options }),
  invalidates: LIST_QUERIES,
});

export const updateClassWrite = defineWrite({
  operationId: 'updateClass',
  sendRequest: (variables: WriteVariables<api.UpdateClassData>, options) =>
    api.updateClass({ ...variables, ...options }),
  invalidates: CLASS_QUERIES,
});

export const setClassStatusWrite = defineWrite({
  operationId: 'setClassStatus',
  sendRequest: (variables: WriteVariables<api.SetClassStatusData>, options) =>
    api.setClassStatus({ ...variables, ...options }),
  invalidates: CLASS_QUERIES,
});

export const deleteClassWrite = defineWrite({
  operationId: 'deleteClass',
  sendRequest: (variables: WriteVariables<api.DeleteClassData>, options) =>
    api.deleteClass({ ...variables, ...options }),
  invalidates: LIST_QUERIES,
});
