import type { CourseContentResponse, QuizResultResponse, WriteResult } from '@chalkline/api-client';
import { Button, Row, StateCard, StatTile } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';

interface QuizResultProps {
  course: CourseContentResponse;
  result: WriteResult<QuizResultResponse>;
  onRetake(): void;
}

/** The outcome of an attempt that did not complete the course. */
export function QuizResult({ course, result, onRetake }: QuizResultProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title="Your result"
      subtitle={course.title}
      footer={
        <Button label="Back to course" variant="tonal" hue="teaching" onPress={navigation.goBack} />
      }
    >
      <ScrollContent>
        {result.status === 'saved' ? (
          <QuizGrade course={course} grade={result.response} onRetake={onRetake} />
        ) : (
          <StateCard
            icon={CloudArrowUpIcon}
            hue="warning"
            title="Your answers are saved"
            message="Your score will show on the course once they reach your school."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function QuizGrade({
  course,
  grade,
  onRetake,
}: Omit<QuizResultProps, 'result'> & { grade: QuizResultResponse }): ReactNode {
  const { progress } = grade.step;
  const isPassed = grade.score >= course.passScore;
  const countText = `You got ${grade.correctCount} of ${course.questions.length} right.`;
  return (
    <>
      <StateCard
        icon={isPassed ? CheckCircleIcon : ArrowCounterClockwiseIcon}
        hue={isPassed ? 'success' : 'warning'}
        title={isPassed ? 'You passed' : 'Not quite yet'}
        message={
          isPassed && !progress.completedAt
            ? `${countText} Finish the lessons to complete the course.`
            : countText
        }
        action={{
          label: 'Retake the quiz',
          hue: 'teaching',
          variant: isPassed ? 'text' : 'filled',
          onPress: onRetake,
        }}
      />
      <Row gap="sm">
        <StatTile
          isCompact
          hue={isPassed ? 'success' : 'warning'}
          label="This try"
          value={`${grade.score}%`}
        />
        <StatTile isCompact hue="teaching" label="Your best" value={`${progress.quizScore}%`} />
        <StatTile isCompact hue="neutral" label="To pass" value={`${course.passScore}%`} />
      </Row>
    </>
  );
}
