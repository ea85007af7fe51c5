import { saveSchool } from '../auth/auth.api';
import * as api from '../generated';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

export const updateSchoolWrite = defineWrite({
  operationId: 'updateSchool',
  sendRequest: (variables: WriteVariables<api.UpdateSchoolData>, options) =>
    api.updateSchool({ ...variables, ...options }),
  updateCache: (school) => saveSchool(school),
  invalidates: ['listHolidays', 'getDriverSchedule'],
});
