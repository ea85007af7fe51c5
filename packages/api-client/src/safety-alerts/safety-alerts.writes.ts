import * as api from '../generated';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

export const resolveSafetyAlertWrite = defineWrite({
  operationId: 'resolveSafetyAlert',
  sendRequest: (variables: WriteVariables<api.ResolveSafetyAlertData>, options) =>
    api.resolveSafetyAlert({ ...variables, ...options }),
  invalidates: ['listSafetyAlerts'],
});
