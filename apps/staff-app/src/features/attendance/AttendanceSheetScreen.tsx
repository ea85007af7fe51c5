import {
  parseSchoolTimestamp,
  useHasRole,
  useSchoolTime,
  type AttendanceStatus,
} from '@chalkline/api-client';
import {
  countStatuses,
  GATE,
  isLateAllowed,
  useAttendanceSheet,
  type AttendanceSheet,
} from '@chalkline/api-client/attendance';
import { Banner, StateCard } from '@chalkline/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { LockOpenIcon } from 'phosphor-react-native/src/icons/LockOpen';
import { useCallback, useState, type ReactNode } from 'react';

import { useDiscardGuard } from '../../components/forms/use-discard-guard';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { formatLongDate } from '../../formatting/dates';
import { useScreenParams } from '../../navigation/screen-definition';
import { AttendanceRow } from './AttendanceRow';
import { CountTiles } from './CountTiles';
import { ReopenButton, SubmitButton } from './SheetButtons';

export function AttendanceSheetScreen(): ReactNode {
  const params = useScreenParams<'AttendanceSheet'>();
  const today = useSchoolTime().date;
  const [classId = GATE, date = today] = params.id?.split('_') ?? [params.classId, params.date];
  const query = useAttendanceSheet(date, classId);
  return (
    <RecordLoader query={query} title="Attendance" subject="this register">
      {(sheet) => (
        <SheetContent key={`${classId}/${date}`} sheet={sheet} onRefresh={query.refetch} />
      )}
    </RecordLoader>
  );
}

function SheetContent({
  sheet,
  onRefresh,
}: {
  sheet: AttendanceSheet;
  onRefresh(): Promise<unknown>;
}): ReactNode {
  const now = useSchoolTime();
  const isAdmin = useHasRole('admin');
  const [changes, setChanges] = useState<Record<string, AttendanceStatus>>({});
  const changeStatus = useCallback(
    (studentId: string, status: AttendanceStatus) =>
      setChanges((previous) => ({ ...previous, [studentId]: status })),
    [],
  );

  const isOpen =
    sheet.status === 'reopened' || (sheet.status === 'not_taken' && sheet.date === now.date);
  const isEditable = isOpen && sheet.canSubmit;
  // The default of Present is an aid to whoever takes the sheet, never a fact to show to others.
  const visibleRows = sheet.status === 'not_taken' && !isEditable ? [] : sheet.rows;
  const rows = visibleRows.map((row) => ({
    ...row,
    id: row.studentId,
    status: (isEditable && changes[row.studentId]) || row.status,
  }));
  useDiscardGuard(isEditable && Object.keys(changes).length > 0);

  return (
    <Screen
      title={`Attendance · ${sheet.name}`}
      subtitle={formatLongDate(sheet.date)}
      footer={
        isEditable && rows.length > 0 ? (
          <SubmitButton sheet={{ ...sheet, rows }} onQueued={() => setChanges({})} />
        ) : (
          isAdmin && sheet.status === 'submitted' && <ReopenButton sheet={sheet} />
        )
      }
    >
      <SearchableList
        query={{ data: rows, error: null, refetch: onRefresh }}
        subject="the students"
        searchLabel="Search students"
        getSearchText={({ fullName, className }) => `${fullName} ${className ?? ''}`}
        header={
          rows.length > 0 && (
            <>
              <SheetBanner sheet={sheet} />
              <CountTiles counts={countStatuses(rows.map(({ status }) => status))} />
            </>
          )
        }
        renderRow={(row) => (
          <AttendanceRow
            {...row}
            className={sheet.classId === GATE ? row.className : undefined}
            canBeLate={isLateAllowed(sheet.date, row.firstStart, now)}
            onChange={isEditable ? changeStatus : undefined}
          />
        )}
        emptyState={
          <StateCard
            icon={ClipboardTextIcon}
            hue="people"
            title={isEditable ? 'No students yet' : 'Not taken'}
            message={
              isEditable
                ? 'Your administrator adds students to a class.'
                : 'Nobody has submitted this register.'
            }
          />
        }
      />
    </Screen>
  );
}

function SheetBanner({
  sheet: { status, submittedAt, submittedByName },
}: {
  sheet: AttendanceSheet;
}): ReactNode {
  if (status === 'pending') {
    return <Banner hue="warning" icon={CloudArrowUpIcon} message="Submitted. Waiting to send." />;
  }
  if (status === 'reopened') {
    return (
      <Banner hue="warning" icon={LockOpenIcon} message="Reopened. Check it and submit it again." />
    );
  }
  return (
    submittedAt && (
      <Banner
        hue="success"
        icon={CheckCircleIcon}
        message={`Submitted by ${submittedByName} at ${parseSchoolTimestamp(submittedAt).time}`}
      />
    )
  );
}
