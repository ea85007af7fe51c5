import type { OperationId } from '../cache/query-client';
import * as api from '../generated';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

export const USER_QUERIES: readonly OperationId[] = [
  'listUsers',
  'getUser',
  'listStaff',
  'getSchoolSummary',
  'listClasses',
  'getClass',
  'listSlots',
  'listRoutes',
  'getRoute',
];

export const updateUserWrite = defineWrite({
  operationId: 'updateUser',
  sendRequest: (variables: WriteVariables<api.UpdateUserData>, options) =>
    api.updateUser({ ...variables, ...options }),
  invalidates: USER_QUERIES,
});

export const setUserStatusWrite = defineWrite({
  operationId: 'setUserStatus',
  sendRequest: (variables: WriteVariables<api.SetUserStatusData>, options) =>
    api.setUserStatus({ ...variables, ...options }),
  invalidates: USER_QUERIES,
});
