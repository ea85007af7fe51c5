import { getCurrentTimestamp, type SchoolTime } from '../clock/clock';
import type { AttendanceRecordRequest, AttendanceStudentResponse } from '../generated';
import type { WriteSummary } from '../queue/queued-write';
import { enqueueWrite } from '../queue/write-definition';
import { recordLateArrivalWrite, submitAttendanceWrite } from './attendance.writes';

export function queueAttendance(
  { date, classId }: { date: string; classId: string },
  records: AttendanceRecordRequest[],
  summary: WriteSummary,
): Promise<void> {
  const body = { takenAt: getCurrentTimestamp(), records };
  return enqueueWrite(submitAttendanceWrite, { path: { date, class_id: classId }, body }, summary);
}

export function queueLateArrival(
  student: AttendanceStudentResponse,
  now: SchoolTime,
  summary: WriteSummary,
): Promise<void> {
  const body = { studentId: student.studentId, arrivedAt: getCurrentTimestamp() };
  return enqueueWrite(
    recordLateArrivalWrite,
    { body, student, localTime: `${now.date}T${now.time}` },
    summary,
  );
}
