import { updateQueryData } from '../cache/query-client';
import * as api from '../generated';
import { getOnlineClassOptions } from '../generated/@tanstack/react-query.gen';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

function cacheOnlineClass(onlineClass: api.OnlineClassResponse): Promise<void> {
  const { queryKey } = getOnlineClassOptions({ path: { online_class_id: onlineClass.id } });
  return updateQueryData(queryKey, () => onlineClass);
}

export const createOnlineClassWrite = defineWrite({
  operationId: 'createOnlineClass',
  sendRequest: (variables: WriteVariables<api.CreateOnlineClassData>, options) =>
    api.createOnlineClass({ ...variables, ...options }),
  updateCache: cacheOnlineClass,
  invalidates: ['listOnlineClasses', 'listSubjects'],
});

export const updateOnlineClassWrite = defineWrite({
  operationId: 'updateOnlineClass',
  sendRequest: (variables: WriteVariables<api.UpdateOnlineClassData>, options) =>
    api.updateOnlineClass({ ...variables, ...options }),
  updateCache: cacheOnlineClass,
  invalidates: ['listOnlineClasses', 'listSubjects'],
});

export const cancelOnlineClassWrite = defineWrite({
  operationId: 'cancelOnlineClass',
  sendRequest: (variables: WriteVariables<api.CancelOnlineClassData>, options) =>
    api.cancelOnlineClass({ ...variables, ...options }),
  updateCache: cacheOnlineClass,
  invalidates: ['listOnlineClasses'],
});
