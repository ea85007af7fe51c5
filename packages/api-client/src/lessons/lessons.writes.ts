import { updateQueryData } from '../cache/query-client';
import * as api from '../generated';
import { getLessonOptions, getLessonPlanOptions } from '../generated/@tanstack/react-query.gen';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

export const createLessonWrite = defineWrite({
  operationId: 'createLesson',
  sendRequest: (variables: WriteVariables<api.CreateLessonData>, options) =>
    api.createLesson({ ...variables, ...options }),
  invalidates: ['getLessonPlan', 'listSubjects'],
});

export const updateLessonWrite = defineWrite({
  operationId: 'updateLesson',
  sendRequest: (variables: WriteVariables<api.UpdateLessonData>, options) =>
    api.updateLesson({ ...variables, ...options }),
  updateCache: (lesson, { path }) =>
    updateQueryData(getLessonOptions({ path }).queryKey, () => lesson),
  invalidates: ['getLessonPlan', 'listSubjects'],
});

export const deleteLessonWrite = defineWrite({
  operationId: 'deleteLesson',
  sendRequest: (variables: WriteVariables<api.DeleteLessonData>, options) =>
    api.deleteLesson({ ...variables, ...options }),
  invalidates: ['getLessonPlan'],
});

export const savePlanCellWrite = defineWrite({
  operationId: 'savePlanCell',
  sendRequest: (variables: WriteVariables<api.SavePlanCellData>, options) =>
    api.savePlanCell({ ...variables, ...options }),
  updateCache: (plan, { path }) =>
    updateQueryData(getLessonPlanOptions({ path }).queryKey, () => plan),
});

export const copyPreviousPlanWrite = defineWrite({
  operationId: 'copyPreviousPlan',
  sendRequest: (variables: WriteVariables<api.CopyPreviousPlanData>, options) =>
    api.copyPreviousPlan({ ...variables, ...options }),
  invalidates: ['getLessonPlan'],
});
