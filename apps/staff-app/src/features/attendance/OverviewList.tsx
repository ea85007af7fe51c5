import {
  parseSchoolTimestamp,
  type AttendanceCounts,
  type AttendanceRecordResponse,
} from '@chalkline/api-client';
import { countStatuses, GATE, type AttendanceOverview } from '@chalkline/api-client/attendance';
import { Banner, StateCard } from '@chalkline/ui';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';

import { SearchableList } from '../../components/SearchableList';
import { StudentRow } from '../../components/StudentRow';
import { joinDetails } from '../../formatting/details';
import { STATUS_STYLES } from './attendance-text';
import { CountTiles } from './CountTiles';
import { isSheetOpen, SheetSummaryRow } from './SheetSummaryRow';

interface OverviewListProps {
  date: string;
  overview: AttendanceOverview;
  isAssumed: boolean;
  onRefresh(): Promise<unknown>;
}

export function OverviewList({
  date,
  overview,
  isAssumed,
  onRefresh,
}: OverviewListProps): ReactNode {
  const { sheets, exceptions } = overview;

  function renderException({
    studentId,
    fullName,
    classId,
    status,
    arrivedAt,
  }: AttendanceRecordResponse): ReactNode {
    const detail = joinDetails(
      sheets.find((sheet) => sheet.classId === classId)?.name,
      STATUS_STYLES[status].label,
      arrivedAt && `arrived ${parseSchoolTimestamp(arrivedAt).time}`,
    );
    return <StudentRow student={{ id: studentId, fullName }} detail={detail} />;
  }

  const sheetItems = sheets.map((sheet) => ({
    ...sheet,
    id: sheet.classId,
    section: isSheetOpen(sheet) ? 'Still to take' : 'Submitted',
  }));
  const items = [
    ...sheetItems.filter(isSheetOpen),
    ...exceptions.map((record) => ({ ...record, id: record.studentId, section: 'Absent or late' })),
    ...sheetItems.filter((sheet) => !isSheetOpen(sheet)),
  ];

  return (
    <SearchableList
      query={{ data: items, error: null, refetch: onRefresh }}
      subject="attendance"
      searchLabel="Search classes or students"
      getSearchText={(item) => ('studentId' in item ? item.fullName : item.name)}
      getSectionLabel={({ section }) => section}
      renderRow={(item) =>
        'studentId' in item ? renderException(item) : <SheetSummaryRow sheet={item} date={date} />
      }
      header={
        sheets.length > 0 && (
          <>
            {isAssumed && (
              <Banner
                hue="neutral"
                icon={InfoIcon}
                message="Registers your colleagues took will show once you’re connected."
              />
            )}
            <CountTiles counts={calculateTotals(overview)} />
          </>
        )
      }
      emptyState={
        <StateCard
          icon={ClipboardTextIcon}
          hue="people"
          title="No registers yet"
          message="A class gets one as soon as it has students."
        />
      }
    />
  );
}

function calculateTotals({ sheets, exceptions }: AttendanceOverview): AttendanceCounts {
  const classSheets = sheets.filter(({ classId }) => classId !== GATE);
  return {
    ...countStatuses(exceptions.map(({ status }) => status)),
    present: classSheets.reduce((sum, { counts }) => sum + counts.present, 0),
  };
}
