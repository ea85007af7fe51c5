import {
  refetchActiveQueries,
  useSchoolTime,
  type LessonSummaryResponse,
} from '@chalkline/api-client';
import { ListRow, StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import type { ReactNode } from 'react';

import { GroupedList } from '../../components/GroupedList';
import { SubjectBlob } from '../../components/SubjectBlob';
import { formatLongDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';

/** One week's lessons, grouped by day. */
export function LessonList({ lessons }: { lessons: readonly LessonSummaryResponse[] }): ReactNode {
  const navigation = useNavigation();
  const today = useSchoolTime().date;
  return (
    <GroupedList
      query={{ data: lessons, error: null, refetch: refetchActiveQueries }}
      subject="the lessons"
      getSectionLabel={({ date }) => joinDetails(date === today && 'Today', formatLongDate(date))}
      renderRow={({ id, title, subject, teacherName }) => (
        <ListRow
          title={title}
          detail={joinDetails(subject, teacherName)}
          leading={<SubjectBlob subject={subject} />}
          onPress={() => navigation.navigate('Lesson', { id })}
        />
      )}
      emptyState={
        <StateCard
          icon={NotebookIcon}
          hue="teaching"
          title="No lessons this week"
          message="Plan a lesson, with its notes and worksheets."
        />
      }
    />
  );
}
