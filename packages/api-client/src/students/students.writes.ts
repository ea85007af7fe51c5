import type { OperationId } from '../cache/query-client';
import * as api from '../generated';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

const STUDENT_QUERIES: readonly OperationId[] = [
  'listStudents',
  'getStudent',
  'listGuardians',
  'listClasses',
  'getClass',
  'listRoutes',
  'getRoute',
  'getSchoolSummary',
  'getDriverSchedule',
  'getTripRoster',
  'getAttendanceRoster',
  'getAttendanceOverview',
];

export const createStudentWrite = defineWrite({
  operationId: 'createStudent',
  sendRequest: (variables: WriteVariables<api.CreateStudentData>, options) =>
    api.createStudent({ ...variables, ...options }),
  invalidates: STUDENT_QUERIES,
});

export const updateStudentWrite = defineWrite({
  operationId: 'updateStudent',
  sendRequest: (variables: WriteVariables<api.UpdateStudentData>, options) =>
    api.updateStudent({ ...variables, ...options }),
  invalidates: STUDENT_QUERIES,
});

export const setStudentStatusWrite = defineWrite({
  operationId: 'setStudentStatus',
  sendRequest: (variables: WriteVariables<api.SetStudentStatusData>, options) =>
    api.setStudentStatus({ ...variables, ...options }),
  invalidates: STUDENT_QUERIES,
});

export const moveStudentsWrite = defineWrite({
  operationId: 'moveStudents',
  sendRequest: (variables: WriteVariables<api.MoveStudentsData>, options) =>
    api.moveStudents({ ...variables, ...options }),
  invalidates: STUDENT_QUERIES,
});
