import type { MarkSheetResponse } from '../generated';
import type { QueuedWrite } from '../queue/queued-write';
import { matchesDefinition } from '../queue/write-definition';
import { findScoreError } from './mark-rules';
import { getCellKey, type MarkChange } from './mark-sheet';
import { saveMarksWrite } from './marks.writes';

export interface RejectedMarks {
  writeIds: string[];
  /** One per cell, from the first `previousScore` to the last `score`. */
  changes: MarkChange[];
}

export interface MarkReview {
  /** Changes to cells that someone else changed. `previousScore` is that person's score. */
  conflicts: MarkChange[];
  /** Changes that were refused only because a save applies all of its changes or none. */
  validChanges: MarkChange[];
  invalidChanges: (MarkChange & { reason: string })[];
}

/** Returns the class whose marks `write` saves, or undefined for any other write. */
export function findMarkWriteClassId(write: QueuedWrite): string | undefined {
  return matchesDefinition(write, saveMarksWrite) ? write.variables.classId : undefined;
}

export function collectRejectedMarks(
  writes: readonly QueuedWrite[],
  classId: string,
): RejectedMarks {
  const rejectedWrites = writes
    .filter((write) => matchesDefinition(write, saveMarksWrite))
    .filter(({ rejection, variables }) => rejection && variables.classId === classId);
  const changesByCell = new Map<string, MarkChange>();
  for (const change of rejectedWrites.flatMap(({ variables }) => variables.changes)) {
    const { previousScore } = changesByCell.get(getCellKey(change)) ?? change;
    changesByCell.set(getCellKey(change), { ...change, previousScore });
  }
  return { writeIds: rejectedWrites.map(({ id }) => id), changes: [...changesByCell.values()] };
}

/** Classifies refused `changes` against the current `sheet`. */
export function buildMarkReview(
  sheet: MarkSheetResponse,
  changes: readonly MarkChange[],
  isSubjectWritable: (subject: string) => boolean,
): MarkReview {
  const review: MarkReview = { conflicts: [], validChanges: [], invalidChanges: [] };
  for (const change of changes) {
    const assessment = sheet.assessments.find(({ id }) => id === change.assessmentId);
    const studentIndex = sheet.students.findIndex(({ id }) => id === change.studentId);
    if (!assessment || studentIndex < 0) {
      const reason = assessment ? 'No longer in this class.' : 'The assessment isn’t on the sheet.';
      review.invalidChanges.push({ ...change, reason });
      continue;
    }
    const reason = isSubjectWritable(assessment.subject)
      ? findScoreError(change.score, assessment.maxScore)
      : `You no longer teach ${assessment.subject} to this class.`;
    const currentScore = assessment.scores[studentIndex] ?? null;
    if (reason) {
      review.invalidChanges.push({ ...change, reason });
    } else if (currentScore === change.previousScore || currentScore === change.score) {
      review.validChanges.push(change);
    } else {
      review.conflicts.push({ ...change, previousScore: currentScore });
    }
  }
  return review;
}
