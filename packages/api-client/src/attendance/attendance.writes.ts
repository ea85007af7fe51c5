import { updateQueryData, type OperationId } from '../cache/query-client';
import * as api from '../generated';
import {
  getAttendanceOverviewOptions,
  getAttendanceSheetOptions,
} from '../generated/@tanstack/react-query.gen';
import { defineWrite, type WriteVariables } from '../queue/write-definition';
import { applySheetToOverview } from './overview-updates';

const DEPENDENT_QUERIES: OperationId[] = [
  'getAttendanceOverview',
  'getStudentToday',
  'getStudentAttendance',
  'listBadges',
];

type LateArrivalVariables = WriteVariables<api.RecordLateArrivalData> & {
  /** Let the screens show the arrival before it is sent. */
  student: api.AttendanceStudentResponse;
  localTime: string;
};

export const submitAttendanceWrite = defineWrite({
  operationId: 'submitAttendance',
  sendRequest: (variables: WriteVariables<api.SubmitAttendanceData>, options) =>
    api.submitAttendance({ ...variables, ...options }),
  updateCache: (sheet, { path }) => cacheSheet(sheet, path.date),
  invalidates: DEPENDENT_QUERIES,
});

export const reopenAttendanceWrite = defineWrite({
  operationId: 'reopenAttendance',
  sendRequest: (variables: WriteVariables<api.ReopenAttendanceData>, options) =>
    api.reopenAttendance({ ...variables, ...options }),
  updateCache: (sheet, { path }) => cacheSheet(sheet, path.date),
});

export const recordLateArrivalWrite = defineWrite({
  operationId: 'recordLateArrival',
  sendRequest: ({ body }: LateArrivalVariables, options) =>
    api.recordLateArrival({ body, ...options }),
  invalidates: [...DEPENDENT_QUERIES, 'getAttendanceSheet'],
});

async function cacheSheet(sheet: api.AttendanceSheetResponse, date: string): Promise<void> {
  const sheetOptions = getAttendanceSheetOptions({ path: { date, class_id: sheet.classId } });
  await updateQueryData(sheetOptions.queryKey, () => sheet);
  await updateQueryData(
    getAttendanceOverviewOptions({ path: { date } }).queryKey,
    (overview) => overview && applySheetToOverview(overview, sheet),
  );
}
