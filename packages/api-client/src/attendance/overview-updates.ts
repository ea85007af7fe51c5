import type {
  AttendanceCounts,
  AttendanceOverviewResponse,
  AttendanceSheetResponse,
  AttendanceStatus,
} from '../generated';

/** The `classId` of the sheet that lists the whole school. */
export const GATE = 'gate';

export function countStatuses(statuses: readonly AttendanceStatus[]): AttendanceCounts {
  const counts = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const status of statuses) {
    counts[status] += 1;
  }
  return counts;
}

/** Returns `overview` with the summary and the exceptions of one sheet replaced. */
export function applySheetToOverview(
  { sheets, exceptions }: AttendanceOverviewResponse,
  {
    records,
    classId,
    name,
    status,
    submittedAt,
    submittedByName,
  }: Omit<AttendanceSheetResponse, 'busHints'>,
): AttendanceOverviewResponse {
  const counts = countStatuses(records.map((record) => record.status));
  const summary = { classId, name, status, submittedAt, submittedByName, counts };
  return {
    sheets: sheets.map((sheet) => (sheet.classId === classId ? summary : sheet)),
    exceptions: [
      ...exceptions.filter((record) => record.classId !== classId),
      ...records.filter((record) => classId !== GATE && record.status !== 'present'),
    ],
  };
}
