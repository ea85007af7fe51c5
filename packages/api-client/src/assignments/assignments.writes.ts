import { updateQueryData } from '../cache/query-client';
import * as api from '../generated';
import { getAssignmentOptions } from '../generated/@tanstack/react-query.gen';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

function cacheAssignment(assignment: api.AssignmentResponse): Promise<void> {
  const { queryKey } = getAssignmentOptions({ path: { assignment_id: assignment.id } });
  return updateQueryData(queryKey, () => assignment);
}

export const createAssignmentWrite = defineWrite({
  operationId: 'createAssignment',
  sendRequest: (variables: WriteVariables<api.CreateAssignmentData>, options) =>
    api.createAssignment({ ...variables, ...options }),
  updateCache: cacheAssignment,
  invalidates: ['listAssignments', 'listSubjects'],
});

export const updateAssignmentWrite = defineWrite({
  operationId: 'updateAssignment',
  sendRequest: (variables: WriteVariables<api.UpdateAssignmentData>, options) =>
    api.updateAssignment({ ...variables, ...options }),
  updateCache: cacheAssignment,
  invalidates: ['listAssignments', 'listSubjects'],
});

export const deleteAssignmentWrite = defineWrite({
  operationId: 'deleteAssignment',
  sendRequest: (variables: WriteVariables<api.DeleteAssignmentData>, options) =>
    api.deleteAssignment({ ...variables, ...options }),
  invalidates: ['listAssignments'],
});
