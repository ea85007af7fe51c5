import { useHasRole, useIsSchoolDay, useSchoolTime } from '@chalkline/api-client';
import {
  countStatuses,
  GATE,
  useAttendanceOverview,
  type AttendanceOverview,
} from '@chalkline/api-client/attendance';
import { IconBlob, ListGroup, ListRow, SectionLabel } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';

import { formatCount } from '../../formatting/counts';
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
      <ListGroup>
        {isOffice && <ProgressRow {...overview} />}
        {openSheets.slice(0, MAX_SHEET_COUNT).map((sheet) => (
          <SheetSummaryRow key={sheet.classId} sheet={sheet} date={date} />
        ))}
      </ListGroup>
    </>
  );
}

function ProgressRow({ sheets, exceptions }: AttendanceOverview): ReactNode {
  const navigation = useNavigation();
  const classSheets = sheets.filter(({ classId }) => classId !== GATE);
  const takenCount = classSheets.filter((sheet) => !isSheetOpen(sheet)).length;
  return (
    <ListRow
      title={`${takenCount} of ${formatCount(classSheets.length, 'class', 'classes')} taken`}
      detail={
        formatCounts(countStatuses(exceptions.map(({ status }) => status))) ||
        'Nobody marked absent so far'
      }
      leading={<IconBlob icon={UsersThreeIcon} hue="people" />}
      onPress={() => navigation.navigate('Attendance')}
    />
  );
}
