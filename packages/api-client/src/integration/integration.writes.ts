import * as api from '../generated';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

export const revokeIntegrationKeyWrite = defineWrite({
  operationId: 'revokeIntegrationKey',
  sendRequest: (variables: WriteVariables<api.RevokeIntegrationKeyData>, options) =>
    api.revokeIntegrationKey({ ...variables, ...options }),
  invalidates: ['getIntegrationStatus'],
});
