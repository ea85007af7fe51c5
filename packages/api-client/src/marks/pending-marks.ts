import type { MarkSheetResponse } from '../generated';
import type { QueuedWrite } from '../queue/queued-write';
import { matchesDefinition } from '../queue/write-definition';
import { addAssessment, applyMarkChanges, changeAssessment, removeAssessment } from './mark-sheet';
import * as definitions from './marks.writes';

/** Returns `sheet` as it will be once the pending `writes` are saved. */
export function applyPendingMarkWrites(
  sheet: MarkSheetResponse,
  writes: readonly QueuedWrite[],
): MarkSheetResponse {
  return writes.filter(({ rejection }) => !rejection).reduce(applyWrite, sheet);
}

function applyWrite(sheet: MarkSheetResponse, write: QueuedWrite): MarkSheetResponse {
  const { classId } = sheet;
  if (matchesDefinition(write, definitions.saveMarksWrite) && write.variables.classId === classId) {
    return applyMarkChanges(sheet, write.variables.changes);
  }
  if (
    matchesDefinition(write, definitions.createAssessmentWrite) &&
    write.variables.path.class_id === classId
  ) {
    return addAssessment(sheet, { ...write.variables.body, classId });
  }
  if (matchesDefinition(write, definitions.updateAssessmentWrite)) {
    return changeAssessment(sheet, write.variables.path.assessment_id, write.variables.body);
  }
  if (matchesDefinition(write, definitions.deleteAssessmentWrite)) {
    return removeAssessment(sheet, write.variables.path.assessment_id);
  }
  return sheet;
}
