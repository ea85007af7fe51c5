import type { AssessmentResponse, MarkChangeRequest, MarkSheetResponse } from '../generated';

type CellIds = Pick<MarkChangeRequest, 'assessmentId' | 'studentId'>;

export interface MarkChange extends MarkChangeRequest {
  /** Names the student and the assessment, even after either has left the sheet. */
  label: string;
}

export function getCellKey({ assessmentId, studentId }: CellIds): string {
  return `${assessmentId}/${studentId}`;
}

export function applyMarkChanges(
  sheet: MarkSheetResponse,
  changes: readonly MarkChange[],
): MarkSheetResponse {
  const changesByCell = new Map(changes.map((change) => [getCellKey(change), change]));
  const assessments = sheet.assessments.map((assessment) => ({
    ...assessment,
    scores: sheet.students.map(({ id: studentId }, index) => {
      const change = changesByCell.get(getCellKey({ assessmentId: assessment.id, studentId }));
      return change ? change.score : (assessment.scores[index] ?? null);
    }),
  }));
  return { ...sheet, assessments };
}

/** Adds an empty column, unless a refetch has already delivered `assessment`. */
export function addAssessment(
  sheet: MarkSheetResponse,
  assessment: AssessmentResponse,
): MarkSheetResponse {
  if (sheet.assessments.some(({ id }) => id === assessment.id)) {
    return sheet;
  }
  const column = { ...assessment, scores: sheet.students.map(() => null) };
  return { ...sheet, assessments: [...sheet.assessments, column] };
}

export function changeAssessment(
  sheet: MarkSheetResponse,
  assessmentId: string,
  values: Partial<AssessmentResponse>,
): MarkSheetResponse {
  const assessments = sheet.assessments.map((assessment) =>
    assessment.id === assessmentId ? { ...assessment, ...values } : assessment,
  );
  return { ...sheet, assessments };
}

export function removeAssessment(
  sheet: MarkSheetResponse,
  assessmentId: string,
): MarkSheetResponse {
  return { ...sheet, assessments: sheet.assessments.filter(({ id }) => id !== assessmentId) };
}
