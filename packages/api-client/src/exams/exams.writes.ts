import { updateQueryData } from '../cache/query-client';
import * as api from '../generated';
import { getExamOptions } from '../generated/@tanstack/react-query.gen';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

function cacheExam(exam: api.ExamResponse): Promise<void> {
  return updateQueryData(getExamOptions({ path: { exam_id: exam.id } }).queryKey, () => exam);
}

export const createExamWrite = defineWrite({
  operationId: 'createExam',
  sendRequest: (variables: WriteVariables<api.CreateExamData>, options) =>
    api.createExam({ ...variables, ...options }),
  updateCache: cacheExam,
  invalidates: ['listExams', 'listSubjects'],
});

export const updateExamWrite = defineWrite({
  operationId: 'updateExam',
  sendRequest: (variables: WriteVariables<api.UpdateExamData>, options) =>
    api.updateExam({ ...variables, ...options }),
  updateCache: cacheExam,
  invalidates: ['listExams', 'listSubjects'],
});

export const deleteExamWrite = defineWrite({
  operationId: 'deleteExam',
  sendRequest: (variables: WriteVariables<api.DeleteExamData>, options) =>
    api.deleteExam({ ...variables, ...options }),
  invalidates: ['listExams'],
});

export const gradeExamAnswerWrite = defineWrite({
  operationId: 'gradeExamAnswer',
  sendRequest: (variables: WriteVariables<api.GradeExamAnswerData>, options) =>
    api.gradeExamAnswer({ ...variables, ...options }),
  invalidates: ['getExamResults', 'listExams'],
});

export const addExamToMarksWrite = defineWrite({
  operationId: 'addExamToMarks',
  sendRequest: (variables: WriteVariables<api.AddExamToMarksData>, options) =>
    api.addExamToMarks({ ...variables, ...options }),
  updateCache: cacheExam,
  invalidates: ['listExams', 'getMarkSheet', 'getStudentMarks'],
});

export const createExamSchedulesWrite = defineWrite({
  operationId: 'createExamSchedules',
  sendRequest: (variables: WriteVariables<api.CreateExamSchedulesData>, options) =>
    api.createExamSchedules({ ...variables, ...options }),
  invalidates: ['listExamSchedules'],
});

export const deleteExamScheduleWrite = defineWrite({
  operationId: 'deleteExamSchedule',
  sendRequest: (variables: WriteVariables<api.DeleteExamScheduleData>, options) =>
    api.deleteExamSchedule({ ...variables, ...options }),
  invalidates: ['listExamSchedules'],
});
