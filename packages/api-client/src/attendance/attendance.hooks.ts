import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useHasRole } from '../auth/auth.hooks';
import { refetchActiveQueries } from '../cache/query-client';
import type { QueryState } from '../cache/query-state';
import { useSchoolTime } from '../clock/clock.hooks';
import type * as api from '../generated';
import * as queries from '../generated/@tanstack/react-query.gen';
import { useQueuedWrites } from '../queue/write-queue.hooks';
import { useIsOffline } from '../socket/connectivity.store';
import { buildOverview, createEmptyOverview, type AttendanceOverview } from './attendance-overview';
import { buildSheet, type AttendanceSheet } from './attendance-sheet';
import { GATE } from './overview-updates';

/** Colleagues submit their sheets while an overview stays open. */
const OVERVIEW_REFETCH_INTERVAL_MS = 60_000;

export function useAttendanceRoster(): QueryState<api.AttendanceRosterResponse> {
  return useQuery(queries.getAttendanceRosterOptions());
}

/** `isAssumed` is true if today's overview could not be loaded and lists every sheet as not taken. */
export function useAttendanceOverview(
  date: string,
): QueryState<AttendanceOverview> & { isAssumed: boolean } {
  const { data: roster, error: rosterError } = useAttendanceRoster();
  const { data: savedOverview, error } = useQuery({
    ...queries.getAttendanceOverviewOptions({ path: { date } }),
    refetchInterval: OVERVIEW_REFETCH_INTERVAL_MS,
  });
  const writes = useQueuedWrites();
  const hasGate = useHasRole('officer', 'admin');
  const isToday = useSchoolTime().date === date;
  const isUnreachable = useIsOffline() || error !== null;
  const isAssumed = isToday && isUnreachable && !savedOverview;

  const data = useMemo(() => {
    const overview = roster && isAssumed ? createEmptyOverview(roster, hasGate) : savedOverview;
    return roster && overview && buildOverview(date, roster, overview, writes);
  }, [date, roster, savedOverview, writes, isAssumed, hasGate]);
  return { data, error: error ?? rosterError, refetch: refetchActiveQueries, isAssumed };
}

/** Today's sheet is built from the roster at once, unless the phone knows that it was taken. */
export function useAttendanceSheet(date: string, classId: string): QueryState<AttendanceSheet> {
  const { data: roster, error: rosterError } = useAttendanceRoster();
  const { data: savedSheet, error } = useQuery(
    queries.getAttendanceSheetOptions({ path: { date, class_id: classId } }),
  );
  const overview = useQuery({
    ...queries.getAttendanceOverviewOptions({ path: { date } }),
    enabled: false,
  }).data;
  const writes = useQueuedWrites();
  const wasTaken = overview?.sheets.some(
    (sheet) => sheet.classId === classId && sheet.status !== 'not_taken',
  );
  const isInRoster = classId === GATE || roster?.classes.some(({ id }) => id === classId);
  const needsSavedSheet = useSchoolTime().date !== date || wasTaken || !isInRoster;

  const data = useMemo(
    () =>
      roster && (savedSheet || !needsSavedSheet)
        ? buildSheet({ date, classId, roster, savedSheet, writes })
        : undefined,
    [date, classId, roster, savedSheet, writes, needsSavedSheet],
  );
  return { data, error: error ?? rosterError, refetch: refetchActiveQueries };
}

export function useStudentToday(studentId: string): QueryState<api.StudentTodayResponse> {
  return useQuery({
    ...queries.getStudentTodayOptions({ path: { student_id: studentId } }),
    staleTime: 0,
  });
}

/** `month` is `yyyy-MM`. */
export function useStudentAttendance(
  studentId: string,
  month: string,
): QueryState<api.StudentAttendanceResponse> {
  const options = queries.getStudentAttendanceOptions({
    path: { student_id: studentId },
    query: { date: `${month}-01` },
  });
  return useQuery({ ...options, placeholderData: keepPreviousData });
}
