import {
  refetchActiveQueries,
  useSchoolTime,
  type ExamAnswerResponse,
  type ExamAttemptResponse,
  type ExamQuestionResponse,
  type ExamResponse,
} from '@chalkline/api-client';
import { Avatar, Button, ListGroup, ListRow, Pill, Row, Stack, Text } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCanWriteCoursework, type StatusPill } from '../../../components/coursework/coursework';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { formatTimestampRange } from '../../../formatting/timestamps';
import { useScreenParams } from '../../../navigation/screen-definition';
import { OptionRow } from '../OptionRow';
import { QuestionCard } from '../QuestionCard';
import { describeAttempt, UNGRADED_PILL } from './attempt-status';
import { ResultsLoader } from './ResultsLoader';

export function ExamAttemptScreen(): ReactNode {
  const { examId, studentId } = useScreenParams<'ExamAttempt'>();
  return (
    <ResultsLoader examId={examId} title="Answers">
      {({ exam, results }) => {
        const student = results.students.find(({ id }) => id === studentId);
        return (
          <Screen title="Answers" subtitle={exam.title}>
            {student?.attempt && (
              <AttemptDetails
                exam={exam}
                studentName={student.fullName}
                attempt={student.attempt}
              />
            )}
          </Screen>
        );
      }}
    </ResultsLoader>
  );
}

interface AttemptDetailsProps {
  exam: ExamResponse;
  studentName: string;
  attempt: ExamAttemptResponse;
}

function AttemptDetails({ exam, studentName, attempt }: AttemptDetailsProps): ReactNode {
  const navigation = useNavigation();
  const today = useSchoolTime().date;
  const hasEnded = attempt.status !== 'in_progress';
  const canGrade = useCanWriteCoursework(exam) && hasEnded;

  function openGrading(questionId: string): void {
    navigation.navigate('ExamGrading', {
      examId: exam.id,
      answer: { attemptId: attempt.id, questionId },
    });
  }

  return (
    <ScrollContent onRefresh={refetchActiveQueries}>
      <ListGroup>
        <ListRow
          title={studentName}
          detail={formatTimestampRange(attempt.startedAt, attempt.endsAt, today)}
          leading={<Avatar name={studentName} />}
        >
          <Row>
            <Pill {...describeAttempt(attempt, exam.totalPoints)} />
          </Row>
        </ListRow>
      </ListGroup>
      {exam.questions.map((question, index) => {
        const answer = attempt.answers.find(({ questionId }) => questionId === question.id);
        return (
          <QuestionCard
            key={question.id}
            index={index}
            question={question}
            status={hasEnded ? describeScore(answer, question.points) : undefined}
          >
            <AnswerContent question={question} answer={answer} />
            {canGrade && answer && question.type === 'short' && (
              <Button
                label={answer.score === null ? 'Grade answer' : 'Change points'}
                variant="tonal"
                hue="teaching"
                size="small"
                onPress={() => openGrading(question.id)}
              />
            )}
          </QuestionCard>
        );
      })}
    </ScrollContent>
  );
}

interface AnswerContentProps {
  question: ExamQuestionResponse;
  answer: ExamAnswerResponse | undefined;
}

function AnswerContent({
  question: { type, options, correctIndex },
  answer,
}: AnswerContentProps): ReactNode {
  if (!answer) {
    return <Text hue="neutral">Not answered</Text>;
  }
  if (type === 'short') {
    return <Text selectable>{answer.text}</Text>;
  }
  return (
    <Stack gap="sm">
      {options.map((option, index) => {
        const isSelected = index === answer.selectedIndex;
        const distractorState = isSelected ? 'incorrect' : 'neutral';
        return (
          <OptionRow
            key={index}
            label={option}
            state={index === correctIndex ? 'correct' : distractorState}
            detail={isSelected ? 'Their answer' : undefined}
          />
        );
      })}
    </Stack>
  );
}

function describeScore(answer: ExamAnswerResponse | undefined, points: number): StatusPill {
  const score = answer ? answer.score : 0;
  if (score === null) {
    return UNGRADED_PILL;
  }
  return { label: `${score} of ${points}`, hue: score === points ? 'success' : 'neutral' };
}
