import { parseSchoolTimestamp } from '../clock/clock';
import type {
  AttendanceRosterResponse,
  AttendanceSheetResponse,
  AttendanceStatus,
  SheetStatus,
} from '../generated';
import type { QueuedWrite } from '../queue/queued-write';
import { GATE } from './overview-updates';
import { indexByStudent, listPendingArrivals, listQueuedSubmissions } from './pending-attendance';

export interface SheetRow {
  studentId: string;
  fullName: string;
  className: string | undefined;
  /** Present for a student without a record. */
  status: AttendanceStatus;
  arrivedAt: string | null;
  /** Undefined if the morning bus has no mark for the student. */
  hasBoarded: boolean | undefined;
  firstStart: string | null;
}

/** A sheet with the queued writes applied. `pending` means submitted but not yet sent. */
export interface AttendanceSheet {
  date: string;
  classId: string;
  name: string;
  status: SheetStatus | 'pending';
  submittedAt: string | null;
  submittedByName: string | null;
  canSubmit: boolean;
  rows: SheetRow[];
}

interface SheetSources {
  date: string;
  classId: string;
  roster: AttendanceRosterResponse;
  /** Undefined if the phone has not loaded the sheet, which then counts as not taken. */
  savedSheet: AttendanceSheetResponse | undefined;
  writes: readonly QueuedWrite[];
}

export function buildSheet({
  date,
  classId,
  roster,
  savedSheet,
  writes,
}: SheetSources): AttendanceSheet {
  const {
    status = 'not_taken',
    records = [],
    busHints = [],
    submittedAt = null,
    submittedByName = null,
  } = savedSheet ?? {};
  const classesById = new Map(roster.classes.map((rosterClass) => [rosterClass.id, rosterClass]));
  const weekdayIndex = parseSchoolTimestamp(`${date}T00:00`).weekday - 1;
  const submission = listQueuedSubmissions(writes, date)
    .filter(({ variables }) => variables.path.class_id === classId && status !== 'submitted')
    .at(-1);

  // A refused submission still fills the sheet, so that it need not be entered again.
  const submittedRecords = indexByStudent(submission?.variables.body.records ?? []);
  const savedRecords = indexByStudent([...records, ...listPendingArrivals(writes, date)]);
  const hints = indexByStudent(busHints);
  const students =
    status === 'not_taken'
      ? roster.students.filter((student) => classId === GATE || student.classId === classId)
      : records;

  return {
    date,
    classId,
    name: savedSheet?.name ?? classesById.get(classId)?.name ?? 'Gate',
    status: submission && !submission.rejection ? 'pending' : status,
    submittedAt,
    submittedByName,
    canSubmit: classesById.get(classId)?.canSubmit ?? classId === GATE,
    rows: students.map(({ studentId, fullName, classId: studentClassId }) => {
      const savedRecord = savedRecords.get(studentId);
      const keepsArrival = savedRecord?.arrivedAt && status === 'not_taken';
      const record = keepsArrival ? savedRecord : (submittedRecords.get(studentId) ?? savedRecord);
      return {
        studentId,
        fullName,
        className: classesById.get(studentClassId)?.name,
        status: record?.status ?? 'present',
        arrivedAt: savedRecord?.arrivedAt ?? null,
        hasBoarded: hints.get(studentId)?.hasBoarded,
        firstStart: classesById.get(studentClassId)?.firstStarts[weekdayIndex] ?? null,
      };
    }),
  };
}
