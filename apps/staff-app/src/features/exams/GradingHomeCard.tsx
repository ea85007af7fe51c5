import { useExams } from '@chalkline/api-client/exams';
import { ListRow } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HomeListCard } from '../../components/HomeListCard';
import { SubjectBlob } from '../../components/SubjectBlob';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';

/** The closed exams of the user's classes that have ungraded answers. Needs Plus. */
export function GradingHomeCard(): ReactNode {
  const navigation = useNavigation();
  const query = useExams({ period: 'past' });
  return (
    <HomeListCard
      label="To grade"
      subject="exams"
      query={{ ...query, data: query.data?.filter(({ ungradedCount }) => ungradedCount > 0) }}
      renderRow={({ id, title, className, subject, ungradedCount }) => (
        <ListRow
          title={title}
          detail={joinDetails(className, `${formatCount(ungradedCount, 'answer')} to grade`)}
          leading={<SubjectBlob subject={subject} />}
          onPress={() => navigation.navigate('Exam', { id })}
        />
      )}
    />
  );
}
