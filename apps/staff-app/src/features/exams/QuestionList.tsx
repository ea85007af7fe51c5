import type { ExamQuestionResponse, QuestionStatisticsResponse } from '@chalkline/api-client';
import { ProgressBar, Stack, Text } from '@chalkline/ui';
import type { ReactNode } from 'react';

import { formatCount } from '../../formatting/counts';
import { OptionRow } from './OptionRow';
import { QuestionCard } from './QuestionCard';

/** A question with a smaller share of correct answers is highlighted. */
const LOW_CORRECT_RATIO = 0.5;

interface QuestionListProps {
  questions: readonly ExamQuestionResponse[];
  /** In the order of `questions`. Omit it before the exam opens. */
  statistics?: readonly QuestionStatisticsResponse[];
}

/** Each question with its correct answer and, once it has results, how the class answered. */
export function QuestionList({ questions, statistics }: QuestionListProps): ReactNode {
  return questions.map((question, index) => {
    const counts = statistics?.[index]?.gradedCount ? statistics[index] : undefined;
    return (
      <QuestionCard key={question.id} index={index} question={question}>
        <Stack gap="sm">
          {question.type === 'short' && (
            <Text variant="detail">Short answer, graded by a teacher</Text>
          )}
          {question.options.map((option, optionIndex) => (
            <OptionRow
              key={optionIndex}
              label={option}
              state={optionIndex === question.correctIndex ? 'correct' : 'neutral'}
              detail={counts && formatCount(counts.optionCounts[optionIndex] ?? 0, 'student')}
            />
          ))}
        </Stack>
        {counts && <CorrectShare counts={counts} />}
      </QuestionCard>
    );
  });
}

function CorrectShare({
  counts: { correctCount, gradedCount },
}: {
  counts: QuestionStatisticsResponse;
}): ReactNode {
  const ratio = correctCount / gradedCount;
  const hue = ratio < LOW_CORRECT_RATIO ? 'error' : 'success';
  return (
    <Stack gap="xs">
      <ProgressBar progress={ratio} hue={hue} accessibilityLabel="Correct answers" />
      <Text
        variant="label"
        hue={hue}
      >{`${Math.round(ratio * 100)}% correct · ${correctCount} of ${gradedCount}`}</Text>
    </Stack>
  );
}
