import { Button, StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState, type ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { formatCount } from '../../../formatting/counts';
import { useScreenParams } from '../../../navigation/screen-definition';
import { listShortAnswers, type ResultsProps } from './grading';
import { GradingStep } from './GradingStep';
import { ResultsLoader } from './ResultsLoader';

export function ExamGradingScreen(): ReactNode {
  return (
    <ResultsLoader examId={useScreenParams<'ExamGrading'>().examId} title="Grading">
      {(props) => <GradingFlow {...props} />}
    </ResultsLoader>
  );
}

function GradingFlow({ exam, results }: ResultsProps): ReactNode {
  const navigation = useNavigation();
  const target = useScreenParams<'ExamGrading'>().answer;
  // A snapshot, so that a graded answer keeps its index and Previous can return to it.
  const [answers, setAnswers] = useState(() =>
    listShortAnswers({ exam, results }).filter(({ attemptId, question, score }) =>
      target ? attemptId === target.attemptId && question.id === target.questionId : score === null,
    ),
  );
  const [index, setIndex] = useState(0);
  const answer = answers[index];

  function handleSave(score: number): void {
    if (target) {
      navigation.goBack();
      return;
    }
    setAnswers(answers.map((item) => (item === answer ? { ...item, score } : item)));
    setIndex(index + 1);
  }

  if (answer) {
    return (
      <GradingStep
        key={index}
        exam={exam}
        answer={answer}
        index={index}
        answerCount={answers.length}
        onSave={handleSave}
        onIndexChange={setIndex}
      />
    );
  }
  const skippedCount = answers.filter(({ score }) => score === null).length;
  return (
    <Screen title="Grading" subtitle={exam.title}>
      <ScrollContent>
        <StateCard
          icon={CheckCircleIcon}
          hue={skippedCount > 0 ? 'warning' : 'success'}
          title={
            skippedCount > 0
              ? `${formatCount(skippedCount, 'answer')} skipped`
              : 'All answers graded'
          }
          message={
            skippedCount > 0
              ? 'You can finish grading at any time.'
              : 'The results are ready to add to marks.'
          }
          action={{ label: 'See results', hue: 'teaching', onPress: navigation.goBack }}
        />
        {index > 0 && (
          <Button
            label="Previous answer"
            variant="text"
            hue="teaching"
            onPress={() => setIndex(index - 1)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
