import { updateQueryData, type OperationId } from '../cache/query-client';
import * as api from '../generated';
import { getMarkSheetOptions } from '../generated/@tanstack/react-query.gen';
import { defineWrite, type WriteVariables } from '../queue/write-definition';
import {
  addAssessment,
  applyMarkChanges,
  changeAssessment,
  removeAssessment,
  type MarkChange,
} from './mark-sheet';

const MARK_QUERIES: readonly OperationId[] = ['getMarkSheet', 'getStudentMarks'];

/** `classId` names the sheet that the write changes. */
type SheetVariables<Data> = WriteVariables<Data> & { classId: string };

export const saveMarksWrite = defineWrite({
  operationId: 'saveMarks',
  sendRequest: ({ classId, changes }: { classId: string; changes: MarkChange[] }, options) =>
    api.saveMarks({
      path: { class_id: classId },
      body: { changes: changes.map(createChangeRequest) },
      ...options,
    }),
  updateCache: (_response, { classId, changes }) =>
    updateSheet(classId, (sheet) => applyMarkChanges(sheet, changes)),
  invalidates: MARK_QUERIES,
});

export const createAssessmentWrite = defineWrite({
  operationId: 'createAssessment',
  sendRequest: (variables: WriteVariables<api.CreateAssessmentData>, options) =>
    api.createAssessment({ ...variables, ...options }),
  updateCache: (assessment) =>
    updateSheet(assessment.classId, (sheet) => addAssessment(sheet, assessment)),
  invalidates: [...MARK_QUERIES, 'listSubjects'],
});

export const updateAssessmentWrite = defineWrite({
  operationId: 'updateAssessment',
  sendRequest: ({ path, body }: SheetVariables<api.UpdateAssessmentData>, options) =>
    api.updateAssessment({ path, body, ...options }),
  updateCache: (assessment) =>
    updateSheet(assessment.classId, (sheet) => changeAssessment(sheet, assessment.id, assessment)),
  invalidates: [...MARK_QUERIES, 'listSubjects'],
});

export const deleteAssessmentWrite = defineWrite({
  operationId: 'deleteAssessment',
  sendRequest: ({ path }: SheetVariables<api.DeleteAssessmentData>, options) =>
    api.deleteAssessment({ path, ...options }),
  updateCache: (_response, { classId, path }) =>
    updateSheet(classId, (sheet) => removeAssessment(sheet, path.assessment_id)),
  invalidates: [...MARK_QUERIES, 'getExam', 'listExams'],
});

function createChangeRequest(change: MarkChange): api.MarkChangeRequest {
  const { assessmentId, studentId, score, previousScore } = change;
  return { assessmentId, studentId, score, previousScore };
}

function updateSheet(
  classId: string,
  update: (sheet: api.MarkSheetResponse) => api.MarkSheetResponse,
): Promise<void> {
  const { queryKey } = getMarkSheetOptions({ path: { class_id: classId } });
  return updateQueryData(queryKey, (sheet) => sheet && update(sheet));
}
