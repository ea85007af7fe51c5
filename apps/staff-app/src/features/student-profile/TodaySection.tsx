import type { StudentResponse } from '@chalkline/api-client';
import { SectionLabel } from '@chalkline/ui';
import type { ReactNode } from 'react';

import { StudentTimeline } from '../attendance/StudentTimeline';
import { SafetyAlertCards } from '../safety-alerts/SafetyAlertCards';
import { DetailsSection } from './DetailsSection';

/** Where a student is today, followed by what staff need in order to act on it. */
export function TodaySection({ student }: { student: StudentResponse }): ReactNode {
  return (
    <>
      <SafetyAlertCards studentId={student.id} />
      <StudentTimeline studentId={student.id} />
      <SectionLabel label="Details" />
      <DetailsSection student={student} />
    </>
  );
}
