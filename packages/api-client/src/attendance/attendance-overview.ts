import type {
  AttendanceOverviewResponse,
  AttendanceRecordResponse,
  AttendanceRosterResponse,
  SheetStatus,
  SheetSummaryResponse,
} from '../generated';
import type { QueuedWrite } from '../queue/queued-write';
import { applySheetToOverview, countStatuses, GATE } from './overview-updates';
import { indexByStudent, listPendingArrivals, listQueuedSubmissions } from './pending-attendance';

export interface SheetSummary extends Omit<SheetSummaryResponse, 'status'> {
  status: SheetStatus | 'pending';
  canSubmit: boolean;
}

export interface AttendanceOverview {
  sheets: SheetSummary[];
  /** In alphabetical order. */
  exceptions: AttendanceRecordResponse[];
}

const NAME_COLLATOR = new Intl.Collator('en');

/** Returns the overview of a date on which this phone knows of no submission. */
export function createEmptyOverview(
  { classes, students }: AttendanceRosterResponse,
  hasGate: boolean,
): AttendanceOverviewResponse {
  const populatedClassIds = new Set(students.map(({ classId }) => classId));
  const sheets = [
    ...(hasGate ? [{ id: GATE, name: 'Gate' }] : []),
    ...classes.filter(({ id }) => populatedClassIds.has(id)),
  ];
  return {
    sheets: sheets.map(({ id, name }) => ({
      classId: id,
      name,
      status: 'not_taken',
      submittedAt: null,
      submittedByName: null,
      counts: countStatuses([]),
    })),
    exceptions: [],
  };
}

/** Applies the pending `writes` for `date` to `savedOverview`. */
export function buildOverview(
  date: string,
  roster: AttendanceRosterResponse,
  savedOverview: AttendanceOverviewResponse,
  writes: readonly QueuedWrite[],
): AttendanceOverview {
  const students = indexByStudent(roster.students);
  const pendingClassIds = new Set<string>();
  let overview = savedOverview;
  for (const { variables, rejection } of listQueuedSubmissions(writes, date)) {
    const sheet = overview.sheets.find(({ classId }) => classId === variables.path.class_id);
    if (sheet && sheet.status !== 'submitted' && !rejection) {
      const records = variables.body.records.flatMap(({ studentId, status }) => {
        const student = students.get(studentId);
        return student ? [{ ...student, status, arrivedAt: null }] : [];
      });
      overview = applySheetToOverview(overview, { ...sheet, records });
      pendingClassIds.add(sheet.classId);
    }
  }

  const exceptions = indexByStudent([...overview.exceptions, ...listPendingArrivals(writes, date)]);
  return {
    sheets: overview.sheets.map((sheet) => ({
      ...sheet,
      status: pendingClassIds.has(sheet.classId) ? 'pending' : sheet.status,
      canSubmit:
        roster.classes.find(({ id }) => id === sheet.classId)?.canSubmit ?? sheet.classId === GATE,
    })),
    exceptions: [...exceptions.values()].sort((left, right) =>
      NAME_COLLATOR.compare(left.fullName, right.fullName),
    ),
  };
}
