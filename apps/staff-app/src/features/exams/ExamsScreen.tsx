import { refreshAccount, useSchoolTime, type ExamSummaryResponse } from '@chalkline/api-client';
import { useExams } from '@chalkline/api-client/exams';
import { IconBlob, ListGroup, ListRow, Pill, Row } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactNode } from 'react';

import { CourseworkListScreen } from '../../components/coursework/CourseworkListScreen';
import { useCourseworkFilter } from '../../components/coursework/use-coursework-filter';
import { LockedCard } from '../../components/LockedCard';
import { useHasPlus } from '../../components/PlusGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SubjectBlob } from '../../components/SubjectBlob';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { formatExamTime, getExamStatus, STATUS_PILLS } from './exam-status';

export function ExamsScreen(): ReactNode {
  const classId = useScreenParams<'Exams'>()?.classId;
  if (useHasPlus()) {
    return <ExamList classId={classId} />;
  }
  return (
    <Screen title="Exams">
      <ScrollContent onRefresh={() => Promise.allSettled([refreshAccount()])}>
        <SchedulesLink classId={classId} />
        <LockedCard featureName="Exams" />
      </ScrollContent>
    </Screen>
  );
}

function ExamList({ classId }: { classId?: string }): ReactNode {
  const navigation = useNavigation();
  const now = useSchoolTime();
  const filter = useCourseworkFilter(classId);
  return (
    <CourseworkListScreen
      title="Exams"
      icon={ListChecksIcon}
      filter={filter}
      query={useExams(filter.parameters)}
      header={<SchedulesLink classId={classId} />}
      getSectionLabel={(exam) => STATUS_PILLS[getExamStatus(exam, now)].label}
      renderRow={(exam) => <ExamRow exam={exam} />}
      emptyMessage="Write an exam that students take online."
      createLabel="New exam"
      onCreate={(onlyClassId) => navigation.navigate('ExamEditor', { classId: onlyClassId })}
    />
  );
}

function SchedulesLink({ classId }: { classId?: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        title="Exam schedules"
        detail="Files for staff and families"
        leading={<IconBlob icon={CalendarDotsIcon} hue="transport" />}
        onPress={() => navigation.navigate('ExamSchedules', { classId })}
      />
    </ListGroup>
  );
}

function ExamRow({ exam }: { exam: ExamSummaryResponse }): ReactNode {
  const { id, title, className, subject, attemptCount, ungradedCount } = exam;
  const navigation = useNavigation();
  const now = useSchoolTime();
  const summary =
    attemptCount > 0
      ? formatCount(attemptCount, 'attempt')
      : joinDetails(formatCount(exam.questionCount, 'question'), `${exam.durationMin} min`);
  return (
    <ListRow
      title={title}
      detail={joinDetails(className, formatExamTime(exam, now))}
      leading={<SubjectBlob subject={subject} />}
      onPress={() => navigation.navigate('Exam', { id })}
    >
      <Row gap="xs" wraps>
        <Pill label={summary} hue="neutral" />
        {ungradedCount > 0 && <Pill label={`${ungradedCount} to grade`} hue="warning" />}
        {exam.assessmentId !== null && <Pill label="In marks" hue="success" />}
      </Row>
    </ListRow>
  );
}
