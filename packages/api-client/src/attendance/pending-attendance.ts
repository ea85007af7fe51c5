import type { AttendanceRecordResponse, SubmitAttendanceData } from '../generated';
import type { QueuedWrite } from '../queue/queued-write';
import { matchesDefinition, type WriteVariables } from '../queue/write-definition';
import { recordLateArrivalWrite, submitAttendanceWrite } from './attendance.writes';

/** Returns the pending and rejected submissions for `date`. */
export function listQueuedSubmissions(
  writes: readonly QueuedWrite[],
  date: string,
): QueuedWrite<WriteVariables<SubmitAttendanceData>>[] {
  return writes
    .filter((write) => matchesDefinition(write, submitAttendanceWrite))
    .filter(({ variables }) => variables.path.date === date);
}

/** Returns the records that the pending late arrivals on `date` will make. */
export function listPendingArrivals(
  writes: readonly QueuedWrite[],
  date: string,
): AttendanceRecordResponse[] {
  return writes
    .filter((write) => matchesDefinition(write, recordLateArrivalWrite))
    .filter(({ rejection, variables }) => !rejection && variables.localTime.startsWith(date))
    .map(({ variables }) => ({
      ...variables.student,
      status: 'late',
      arrivedAt: variables.localTime,
    }));
}

/** Of two items for one student, the later one is kept. */
export function indexByStudent<Item extends { studentId: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map((item) => [item.studentId, item]));
}
