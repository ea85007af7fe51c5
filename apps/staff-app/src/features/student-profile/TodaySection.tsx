import type { StudentSummaryResponse } from '@chalkline/api-client';
import { useStudent } from '@chalkline/api-client/students';
import { SectionLabel } from '@chalkline/ui';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { StudentTimeline } from '../attendance/StudentTimeline';
import { SafetyAlertCards } from '../safety-alerts/SafetyAlertCards';
import { DetailsSection } from './DetailsSection';

/** Where a student is today, followed by what staff need in order to act on it. */
export function TodaySection({ student }: { student: StudentSummaryResponse }): ReactNode {
  const detailsQuery = useStudent(student.id);
  return (
    <>
      <SafetyAlertCards studentId={student.id} />
      <StudentTimeline studentId={student.id} />
      <SectionLabel label="Details" />
      {detailsQuery.data ? (
        <DetailsSection student={detailsQuery.data} />
      ) : (
        <QueryPlaceholder query={detailsQuery} subject="the details" rowCount={3} />
      )}
    </>
  );
}
