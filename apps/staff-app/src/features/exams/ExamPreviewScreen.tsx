import { Banner, Stack, TextField } from '@chalkline/ui';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { useState, type ReactNode } from 'react';

import { AnswerOption } from '../../components/questions/AnswerOption';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { formatQuestionTotals } from './exam-text';
import { QuestionCard } from './QuestionCard';

/** Passed by value, so that the editor can preview an exam that is not saved. */
export interface ExamPreview {
  title: string;
  durationMin: number;
  questions: readonly { text: string; points: number; options?: readonly string[] }[];
}

export function ExamPreviewScreen(): ReactNode {
  const { title, durationMin, questions } = useScreenParams<'ExamPreview'>();
  return (
    <Screen
      title={title || 'Untitled exam'}
      subtitle={joinDetails(
        durationMin > 0 && `${durationMin} min`,
        formatQuestionTotals(questions),
      )}
    >
      <ScrollContent>
        <Banner
          hue="teaching"
          icon={EyeIcon}
          message="Try it as a student. Your answers aren’t saved."
        />
        {questions.map((question, index) => (
          <QuestionCard key={index} index={index} question={question}>
            {question.options?.length ? (
              <OptionPicker options={question.options} />
            ) : (
              <TextField label="Your answer" multiline />
            )}
          </QuestionCard>
        ))}
      </ScrollContent>
    </Screen>
  );
}

function OptionPicker({ options }: { options: readonly string[] }): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  return (
    <Stack gap="sm" role="radiogroup">
      {options.map((option, index) => (
        <AnswerOption
          key={index}
          label={option}
          isSelected={index === selectedIndex}
          onSelect={() => setSelectedIndex(index)}
        />
      ))}
    </Stack>
  );
}
