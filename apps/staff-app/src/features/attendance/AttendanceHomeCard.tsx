import { useHasRole, useIsSchoolDay, useSchoolTime } from '@chalkline/api-client';
import {
  countStatuses,
  GATE,
  useAttendanceOverview,
  type AttendanceOverview,
} from '@chalkline/api-client/attendance';
import { ListGroup, Row, SectionLabel, StatTile, Touchable } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { formatCounts } from './attendance-text';
import { isSheetOpen, SheetSummaryRow } from './SheetSummaryRow';

const MAX_SHEET_COUNT = 3;

/** The sheets that the user has yet to take today and, for the office, the school's progress. */
export function AttendanceHomeCard(): ReactNode {
  const { date } = useSchoolTime();
  const overview = useAttendanceOverview(date).data;
  const isSchoolDay = useIsSchoolDay();
  const isOffice = useHasRole('officer', 'admin');
  const takesRegisters = useHasRole('teacher', 'officer');
  const openSheets =
    overview?.sheets.filter((sheet) => takesRegisters && sheet.canSubmit && isSheetOpen(sheet)) ??
    [];

  if (!isSchoolDay || !overview?.sheets.length || (!isOffice && openSheets.length === 0)) {
    return null;
  }
  return (
    <>
      <SectionLabel label="Attendance" />
      {isOffice && <ProgressTiles {...overview} />}
      {openSheets.length > 0 && (
        <ListGroup>
          {openSheets.slice(0, MAX_SHEET_COUNT).map((sheet) => (
            <SheetSummaryRow key={sheet.classId} sheet={sheet} date={date} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function ProgressTiles({ sheets, exceptions }: AttendanceOverview): ReactNode {
  const navigation = useNavigation();
  const classSheets = sheets.filter(({ classId }) => classId !== GATE);
  const takenCount = classSheets.filter((sheet) => !isSheetOpen(sheet)).length;
  const counts = countStatuses(exceptions.map(({ status }) => status));
  const progressText = `${takenCount} of ${formatCount(classSheets.length, 'register')} taken`;
  return (
    <Touchable
      aria-label={joinDetails(progressText, formatCounts(counts))}
      onPress={() => navigation.navigate('Attendance')}
    >
      <Row gap="sm">
        <StatTile hue="people" label="Registers" value={`${takenCount}/${classSheets.length}`} />
        <StatTile hue="error" label="Absent" value={counts.absent} />
        <StatTile hue="warning" label="Late" value={counts.late} />
      </Row>
    </Touchable>
  );
}
