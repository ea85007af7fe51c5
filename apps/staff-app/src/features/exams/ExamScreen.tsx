import { refetchActiveQueries, useSchoolTime, type ExamResponse } from '@chalkline/api-client';
import { useExam, useExamResults } from '@chalkline/api-client/exams';
import { Banner, IconButton } from '@chalkline/ui';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';

import { useCanWriteCoursework } from '../../components/coursework/coursework';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { getExamStatus } from './exam-status';
import { DeleteExamButton, ExamOverview } from './ExamOverview';
import { QuestionList } from './QuestionList';
import { ExamResults } from './results/ExamResults';
import { ResultsButton } from './results/ResultsButton';

export function ExamScreen(): ReactNode {
  const { id } = useScreenParams<'Exam'>();
  const now = useSchoolTime();
  return (
    <RecordLoader query={useExam(id)} title="Exam" subject="the exam">
      {(exam) =>
        getExamStatus(exam, now) === 'scheduled' ? (
          <ScheduledExam exam={exam} />
        ) : (
          <LockedExam exam={exam} />
        )
      }
    </RecordLoader>
  );
}

function ScheduledExam({ exam }: { exam: ExamResponse }): ReactNode {
  const navigation = useNavigation();
  const canWrite = useCanWriteCoursework(exam);
  return (
    <Screen
      title={joinDetails('Exam', exam.className)}
      actions={
        canWrite && (
          <IconButton
            icon={PencilSimpleIcon}
            accessibilityLabel="Edit exam"
            onPress={() => navigation.navigate('ExamEditor', { id: exam.id })}
          />
        )
      }
    >
      <ScrollContent onRefresh={refetchActiveQueries}>
        <ExamOverview exam={exam} />
        <QuestionList questions={exam.questions} />
        {canWrite && <DeleteExamButton exam={exam} />}
      </ScrollContent>
    </Screen>
  );
}

/** An exam that is open or closed, with its results. */
function LockedExam({ exam }: { exam: ExamResponse }): ReactNode {
  const canWrite = useCanWriteCoursework(exam);
  const isOpen = getExamStatus(exam, useSchoolTime()) === 'open';
  const query = useExamResults(exam.id, { shouldPoll: useIsFocused() && isOpen });
  const results = query.data;
  const attempts = results?.students.flatMap(({ attempt }) => attempt ?? []);
  const hasEndedAttempt = attempts?.some(({ status }) => status !== 'in_progress');
  return (
    <Screen
      title={joinDetails('Exam', exam.className)}
      footer={
        canWrite && results && hasEndedAttempt && <ResultsButton exam={exam} results={results} />
      }
    >
      <ScrollContent onRefresh={refetchActiveQueries}>
        <ExamOverview exam={exam} />
        {canWrite && isOpen && (
          <Banner
            hue="neutral"
            icon={LockSimpleIcon}
            message="This exam has opened, so it can’t be changed."
          />
        )}
        {results ? (
          <ExamResults exam={exam} results={results} />
        ) : (
          <QueryPlaceholder query={query} subject="the results" />
        )}
        {canWrite && attempts?.length === 0 && <DeleteExamButton exam={exam} />}
      </ScrollContent>
    </Screen>
  );
}
