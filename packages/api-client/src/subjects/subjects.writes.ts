import type { OperationId } from '../cache/query-client';
import * as api from '../generated';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

const SUBJECT_QUERIES: readonly OperationId[] = [
  'listSubjects',
  'getSchoolSummary',
  'listSlots',
  'listClasses',
  'getClass',
  'getMarkSheet',
  'getStudentMarks',
  'getLessonPlan',
  'getLesson',
];

export const createSubjectWrite = defineWrite({
  operationId: 'createSubject',
  sendRequest: (variables: WriteVariables<api.CreateSubjectData>, options) =>
    api.createSubject({ ...variables, ...options }),
  invalidates: SUBJECT_QUERIES,
});

export const updateSubjectWrite = defineWrite({
  operationId: 'updateSubject',
  sendRequest: (variables: WriteVariables<api.UpdateSubjectData>, options) =>
    api.updateSubject({ ...variables, ...options }),
  invalidates: SUBJECT_QUERIES,
});

export const deleteSubjectWrite = defineWrite({
  operationId: 'deleteSubject',
  sendRequest: (variables: WriteVariables<api.DeleteSubjectData>, options) =>
    api.deleteSubject({ ...variables, ...options }),
  invalidates: SUBJECT_QUERIES,
});
