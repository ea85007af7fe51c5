import { updateQueryData } from '../cache/query-client';
import * as api from '../generated';
import { getDutyOptions } from '../generated/@tanstack/react-query.gen';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

export const createDutiesWrite = defineWrite({
  operationId: 'createDuties',
  sendRequest: (variables: WriteVariables<api.CreateDutiesData>, options) =>
    api.createDuties({ ...variables, ...options }),
  invalidates: ['listDuties'],
});

export const updateDutyWrite = defineWrite({
  operationId: 'updateDuty',
  sendRequest: (variables: WriteVariables<api.UpdateDutyData>, options) =>
    api.updateDuty({ ...variables, ...options }),
  updateCache: (duty, { path }) => updateQueryData(getDutyOptions({ path }).queryKey, () => duty),
  invalidates: ['listDuties'],
});

export const setDutyDoneWrite = defineWrite({
  operationId: 'setDutyDone',
  sendRequest: (variables: WriteVariables<api.SetDutyDoneData>, options) =>
    api.setDutyDone({ ...variables, ...options }),
  invalidates: ['listDuties'],
});

export const deleteDutyWrite = defineWrite({
  operationId: 'deleteDuty',
  sendRequest: (variables: Omit<api.DeleteDutyData, 'url'>, options) =>
    api.deleteDuty({ ...variables, ...options }),
  invalidates: ['listDuties'],
});
