import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { refetchActiveQueries } from '../cache/query-client';
import type { QueryState } from '../cache/query-state';
import type * as api from '../generated';
import {
  getMarkSheetOptions,
  getStudentMarksOptions,
} from '../generated/@tanstack/react-query.gen';
import { useQueuedWrites } from '../queue/write-queue.hooks';
import { collectRejectedMarks, type RejectedMarks } from './mark-review';
import { applyPendingMarkWrites } from './pending-marks';

/** Returns a class's sheet with the pending writes applied. Colleagues edit it, so it refetches. */
export function useMarkSheet(classId: string): QueryState<api.MarkSheetResponse> {
  const {
    data: savedSheet,
    error,
    refetch,
  } = useQuery({
    ...getMarkSheetOptions({ path: { class_id: classId } }),
    staleTime: 0,
  });
  const writes = useQueuedWrites();
  const data = useMemo(
    () => savedSheet && applyPendingMarkWrites(savedSheet, writes),
    [savedSheet, writes],
  );
  return { data, error, refetch };
}

export function useRejectedMarks(classId: string): RejectedMarks {
  const writes = useQueuedWrites();
  return useMemo(() => collectRejectedMarks(writes, classId), [writes, classId]);
}

/** Prefers the class's sheet, which is available offline and includes unsent marks. */
export function useStudentMarks(
  student: Pick<api.StudentSummaryResponse, 'id' | 'classId'>,
): QueryState<Omit<api.StudentMarksResponse, 'average'>> {
  const sheet = useMarkSheet(student.classId).data;
  const { data, error } = useQuery(getStudentMarksOptions({ path: { student_id: student.id } }));
  const marks = (sheet && findStudentMarks(sheet, student.id)) ?? data?.marks;
  return {
    data: marks && { marks, earlierAverages: data?.earlierAverages ?? [] },
    error,
    refetch: refetchActiveQueries,
  };
}

function findStudentMarks(
  sheet: api.MarkSheetResponse,
  studentId: string,
): api.StudentMarkResponse[] | undefined {
  const studentIndex = sheet.students.findIndex(({ id }) => id === studentId);
  if (studentIndex < 0) {
    return undefined;
  }
  return sheet.assessments.flatMap(({ scores, ...assessment }) => {
    const score = scores[studentIndex] ?? null;
    return score === null ? [] : [{ ...assessment, score }];
  });
}
