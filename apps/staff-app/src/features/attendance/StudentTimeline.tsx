import { useSchoolTimeConverter } from '@chalkline/api-client';
import { useStudentToday } from '@chalkline/api-client/attendance';
import { Banner, Timeline } from '@chalkline/ui';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { buildStudentTimeline } from './student-timeline';

/** Where a student has been today. */
export function StudentTimeline({ studentId }: { studentId: string }): ReactNode {
  const query = useStudentToday(studentId);
  const convertTimestamp = useSchoolTimeConverter();
  if (!query.data) {
    return <QueryPlaceholder query={query} subject="today’s records" rowCount={2} />;
  }
  const entries = buildStudentTimeline(query.data).map((entry) => ({
    ...entry,
    time: convertTimestamp(entry.at).time,
  }));
  return entries.length > 0 ? (
    <Timeline entries={entries} />
  ) : (
    <Banner hue="neutral" icon={PathIcon} message="No bus, gate or class marks yet today." />
  );
}
