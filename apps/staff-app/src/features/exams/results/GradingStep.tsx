import { useSubmitWrite, type ExamResponse } from '@chalkline/api-client';
import { gradeExamAnswerWrite } from '@chalkline/api-client/exams';
import { findScoreError, parseScore } from '@chalkline/api-client/marks';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  ProgressBar,
  Row,
  Stack,
  Text,
  TextField,
} from '@chalkline/ui';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { useState, type ReactNode } from 'react';

import { useDeferredExit } from '../../../components/forms/use-deferred-exit';
import { useDiscardGuard } from '../../../components/forms/use-discard-guard';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useWriteAction } from '../../../components/use-write-action';
import { formatCount } from '../../../formatting/counts';
import { joinDetails } from '../../../formatting/details';
import { QuestionCard } from '../QuestionCard';
import { listPresetScores, type ShortAnswer } from './grading';

interface GradingStepProps {
  exam: ExamResponse;
  answer: ShortAnswer;
  index: number;
  answerCount: number;
  onSave(score: number): void;
  onIndexChange(index: number): void;
}

/** Grades one short answer. A tap on a preset score saves it. */
export function GradingStep({
  exam,
  answer,
  index,
  answerCount,
  onSave,
  onIndexChange,
}: GradingStepProps): ReactNode {
  const { attemptId, studentName, question, questionIndex } = answer;
  const gradeAnswer = useSubmitWrite(gradeExamAnswerWrite);
  const { runAction, buttonProps } = useWriteAction();
  const [scoreText, setScoreText] = useState('');
  const typedScore = parseScore(scoreText);
  const errorMessage = findScoreError(typedScore, question.points);
  const isBlocked = buttonProps.isDisabled || buttonProps.isLoading;
  const { isExiting, requestExit } = useDeferredExit<{ score: number }>(({ score }) =>
    onSave(score),
  );

  useDiscardGuard(scoreText !== '' && !isExiting);

  function saveScore(score: number): void {
    const path = { exam_id: exam.id, attempt_id: attemptId, question_id: question.id };
    const summary = {
      title: `Grade: ${exam.title}`,
      detail: joinDetails(
        studentName,
        `Question ${questionIndex + 1}`,
        formatCount(score, 'point'),
      ),
    };
    runAction({
      submitWrite: () => gradeAnswer({ path, body: { score } }, summary),
      onFinish: () => requestExit({ score }),
    });
  }

  const presetButtons = (
    <>
      <Text variant="detail" align="center">
        {answer.score === null
          ? 'Tap the points to give'
          : `Now ${formatCount(answer.score, 'point')}`}
      </Text>
      <Row gap="sm">
        {listPresetScores(question.points).map((score) => (
          <Stack key={score} isFlexible>
            <Button
              label={String(score)}
              accessibilityLabel={`Give ${formatCount(score, 'point')}`}
              variant={score === answer.score ? 'filled' : 'tonal'}
              hue="teaching"
              size="large"
              isDisabled={isBlocked}
              onPress={() => saveScore(score)}
            />
          </Stack>
        ))}
      </Row>
    </>
  );

  return (
    <Screen
      title="Grading"
      subtitle={`Answer ${index + 1} of ${answerCount}`}
      actions={
        answerCount > 1 && (
          <>
            <IconButton
              icon={ArrowLeftIcon}
              accessibilityLabel="Previous answer"
              isDisabled={index === 0 || buttonProps.isLoading}
              onPress={() => onIndexChange(index - 1)}
            />
            <IconButton
              icon={ArrowRightIcon}
              accessibilityLabel="Next answer"
              isDisabled={buttonProps.isLoading}
              onPress={() => onIndexChange(index + 1)}
            />
          </>
        )
      }
      footer={
        typedScore === null ? (
          presetButtons
        ) : (
          <Button
            label="Save points"
            hue="teaching"
            isLoading={buttonProps.isLoading}
            isDisabled={buttonProps.isDisabled || errorMessage !== null}
            onPress={() => saveScore(typedScore)}
          />
        )
      }
    >
      <ScrollContent>
        <ProgressBar
          progress={index / answerCount}
          hue="teaching"
          accessibilityLabel="Grading progress"
        />
        <QuestionCard index={questionIndex} question={question} />
        <Card>
          <Row>
            <Avatar name={studentName} size={32} />
            <Stack isFlexible>
              <Text variant="rowTitle">{studentName}</Text>
            </Stack>
          </Row>
          <Text selectable>{answer.text}</Text>
        </Card>
        <TextField
          label="Other points"
          placeholder={`0 to ${question.points}`}
          inputMode="decimal"
          value={scoreText}
          errorMessage={errorMessage ?? undefined}
          onChangeText={setScoreText}
        />
      </ScrollContent>
    </Screen>
  );
}
