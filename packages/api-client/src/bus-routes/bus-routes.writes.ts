import type { OperationId } from '../cache/query-client';
import * as api from '../generated';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

const LIST_QUERIES: readonly OperationId[] = [
  'listRoutes',
  'getSchoolSummary',
  'getDriverSchedule',
];
const ROUTE_QUERIES: readonly OperationId[] = [
  ...LIST_QUERIES,
  'getRoute',
  'getTripRoster',
  'listStudents',
  'getStudent',
  'getClass',
];

export const createRouteWrite = defineWrite({
  operationId: 'createRoute',
  sendRequest: (variables: WriteVariables<api.CreateRouteData>, options) =>
    api.createRoute({ ...variables, ...options }),
  invalidates: LIST_QUERIES,
});

export const updateRouteWrite = defineWrite({
  operationId: 'updateRoute',
  sendRequest: (variables: WriteVariables<api.UpdateRouteData>, options) =>
    api.updateRoute({ ...variables, ...options }),
  invalidates: ROUTE_QUERIES,
});

export const deleteRouteWrite = defineWrite({
  operationId: 'deleteRoute',
  sendRequest: (variables: WriteVariables<api.DeleteRouteData>, options) =>
    api.deleteRoute({ ...variables, ...options }),
  invalidates: LIST_QUERIES,
});

export const createStopWrite = defineWrite({
  operationId: 'createStop',
  sendRequest: (variables: WriteVariables<api.CreateStopData>, options) =>
    api.createStop({ ...variables, ...options }),
  invalidates: ROUTE_QUERIES,
});

export const updateStopWrite = defineWrite({
  operationId: 'updateStop',
  sendRequest: (variables: WriteVariables<api.UpdateStopData>, options) =>
    api.updateStop({ ...variables, ...options }),
  invalidates: ROUTE_QUERIES,
});

export const deleteStopWrite = defineWrite({
  operationId: 'deleteStop',
  sendRequest: (variables: WriteVariables<api.DeleteStopData>, options) =>
    api.deleteStop({ ...variables, ...options }),
  invalidates: ROUTE_QUERIES,
});

export const reorderStopsWrite = defineWrite({
  operationId: 'reorderStops',
  sendRequest: (variables: WriteVariables<api.ReorderStopsData>, options) =>
    api.reorderStops({ ...variables, ...options }),
  invalidates: ROUTE_QUERIES,
});

export const assignStopStudentsWrite = defineWrite({
  operationId: 'assignStopStudents',
  sendRequest: (variables: WriteVariables<api.AssignStopStudentsData>, options) =>
    api.assignStopStudents({ ...variables, ...options }),
  invalidates: ROUTE_QUERIES,
});
