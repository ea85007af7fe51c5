import { useSchoolTime, type StudentSummaryResponse } from '@chalkline/api-client';
import { countStatuses, useStudentAttendance } from '@chalkline/api-client/attendance';
import { StatTile } from '@chalkline/ui';
import { useState, type ReactNode } from 'react';

import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { CountTiles } from './CountTiles';
import { MonthCalendar } from './MonthCalendar';

export function AttendanceRateTile({ student }: { student: StudentSummaryResponse }): ReactNode {
  const rate = useStudentAttendance(student.id, useCurrentMonth()).data?.rate ?? null;
  return (
    <StatTile isCompact hue="people" label="Attendance" value={rate === null ? '–' : `${rate}%`} />
  );
}

/** A student's class records, a month at a time. */
export function AttendanceSection({ student }: { student: StudentSummaryResponse }): ReactNode {
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useState(currentMonth);
  const query = useStudentAttendance(student.id, month);
  if (!query.data) {
    return <QueryPlaceholder query={query} subject="attendance" rowCount={3} />;
  }
  const { days } = query.data;
  return (
    <>
      <MonthCalendar month={month} lastMonth={currentMonth} days={days} onChangeMonth={setMonth} />
      <CountTiles counts={countStatuses(days.map(({ status }) => status))} />
    </>
  );
}

function useCurrentMonth(): string {
  return useSchoolTime().date.slice(0, 7);
}
