import {
  useSubmitWrite,
  type CourseContentResponse,
  type QuizResultResponse,
  type WriteResult,
} from '@chalkline/api-client';
import { submitQuizWrite, useCourse } from '@chalkline/api-client/learning';
import { Button, ProgressBar, Row, Stack, Text } from '@chalkline/ui';
import { useState, type ReactNode } from 'react';

import { useDiscardGuard } from '../../components/forms/use-discard-guard';
import { RecordLoader } from '../../components/RecordLoader';
import { AnswerOption } from '../../components/questions/AnswerOption';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useWriteAction } from '../../components/use-write-action';
import { useScreenParams } from '../../navigation/screen-definition';
import { CourseCompleteScreen } from './CourseCompleteScreen';
import { QuizResult } from './QuizResult';

export function CourseQuizScreen(): ReactNode {
  return (
    <RecordLoader
      query={useCourse(useScreenParams<'CourseQuiz'>().id)}
      title="Quiz"
      subject="the quiz"
    >
      {({ course }) => <Quiz course={course} />}
    </RecordLoader>
  );
}

function Quiz({ course }: { course: CourseContentResponse }): ReactNode {
  const [result, setResult] = useState<WriteResult<QuizResultResponse> | null>(null);
  if (!result) {
    return <QuizQuestions key={course.quizVersion} course={course} onFinish={setResult} />;
  }
  if (result.status === 'saved' && result.response.step.completesCourse) {
    return <CourseCompleteScreen />;
  }
  return <QuizResult course={course} result={result} onRetake={() => setResult(null)} />;
}

interface QuizQuestionsProps {
  course: CourseContentResponse;
  onFinish(result: WriteResult<QuizResultResponse>): void;
}

function QuizQuestions({ course, onFinish }: QuizQuestionsProps): ReactNode {
  const { id, title, questions, quizVersion } = course;
  const submitQuiz = useSubmitWrite(submitQuizWrite);
  const { runAction, buttonProps } = useWriteAction<QuizResultResponse>();
  const [index, setIndex] = useState(0);
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const isAnswered = index < selectedIndexes.length;
  useDiscardGuard(selectedIndexes.length > 0);

  function submitAnswers(): void {
    const answers = selectedIndexes.map(
      (selected, questionIndex) => questions[questionIndex]?.options[selected],
    );
    const summary = { title: `Quiz: ${title}`, detail: answers.join('\n') };
    runAction({
      submitWrite: () =>
        submitQuiz({ path: { course_id: id }, body: { quizVersion, selectedIndexes } }, summary),
      onFinish,
    });
  }

  return (
    <Screen
      title={`Question ${index + 1} of ${questions.length}`}
      subtitle={title}
      footer={
        <Row gap="sm">
          {index > 0 && (
            <Button
              label="Previous"
              variant="tonal"
              hue="neutral"
              onPress={() => setIndex(index - 1)}
            />
          )}
          <Stack isFlexible>
            {index < questions.length - 1 ? (
              <Button
                label="Next"
                hue="teaching"
                isDisabled={!isAnswered}
                onPress={() => setIndex(index + 1)}
              />
            ) : (
              <Button
                label="Submit answers"
                hue="teaching"
                isLoading={buttonProps.isLoading}
                isDisabled={!isAnswered || buttonProps.isDisabled}
                onPress={submitAnswers}
              />
            )}
          </Stack>
        </Row>
      }
    >
      <ScrollContent key={index}>
        <ProgressBar
          hue="teaching"
          accessibilityLabel="Questions answered"
          progress={selectedIndexes.length / questions.length}
        />
        <Text variant="section" role="heading">
          {questions[index]?.text}
        </Text>
        {questions[index]?.options.map((option, optionIndex) => (
          <AnswerOption
            key={optionIndex}
            label={option}
            isSelected={selectedIndexes[index] === optionIndex}
            onSelect={() =>
              setSelectedIndexes([
                ...selectedIndexes.slice(0, index),
                optionIndex,
                ...selectedIndexes.slice(index + 1),
              ])
            }
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
