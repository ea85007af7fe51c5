import type { QuestionType } from '@chalkline/api-client';
import { Button, SectionLabel, Text } from '@chalkline/ui';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';

import { FormTextField } from '../../../components/forms/FormTextField';
import { OrderedItemCard } from '../../../components/forms/OrderedItemCard';
import { requireText } from '../../../components/forms/text-rules';
import { EMPTY_CHOICES, MAX_QUESTION_LENGTH } from '../../../components/questions/choices';
import { FormChoicesField } from '../../../components/questions/FormChoicesField';
import { formatQuestionTotals } from '../exam-text';
import { buildQuestionRequests, validatePoints, type ExamValues } from './exam-form';

const MAX_QUESTION_COUNT = 100;

export function QuestionFields({ control }: { control: Control<ExamValues> }): ReactNode {
  const questions = useFieldArray({
    control,
    name: 'questions',
    rules: { required: 'Add at least one question.' },
  });
  const errorMessage = useFormState({ control }).errors.questions?.root?.message;
  const addButtonProps = {
    variant: 'tonal',
    hue: 'teaching',
    isDisabled: questions.fields.length >= MAX_QUESTION_COUNT,
  } as const;

  function addQuestion(type: QuestionType): void {
    questions.append({ type, text: '', points: '1', choices: EMPTY_CHOICES });
  }

  return (
    <>
      <QuestionTotals control={control} />
      {questions.fields.map(({ id, type }, index) => (
        <OrderedItemCard key={id} itemName="Question" index={index} fieldArray={questions}>
          <FormTextField
            control={control}
            name={`questions.${index}.text`}
            rules={requireText('Write the question.', MAX_QUESTION_LENGTH)}
            label={type === 'mcq' ? 'Multiple-choice question' : 'Short-answer question'}
            multiline
          />
          {type === 'mcq' && (
            <FormChoicesField control={control} name={`questions.${index}.choices`} />
          )}
          <FormTextField
            control={control}
            name={`questions.${index}.points`}
            rules={{ validate: validatePoints }}
            label="Points"
            inputMode="decimal"
          />
        </OrderedItemCard>
      ))}
      {errorMessage ? (
        <Text variant="detail" hue="error" role="alert">
          {errorMessage}
        </Text>
      ) : null}
      <Button
        {...addButtonProps}
        label="Add multiple choice"
        icon={ListBulletsIcon}
        onPress={() => addQuestion('mcq')}
      />
      <Button
        {...addButtonProps}
        label="Add short answer"
        icon={TextAaIcon}
        onPress={() => addQuestion('short')}
      />
    </>
  );
}

/** A component of its own, so that a keystroke does not render every question again. */
function QuestionTotals({ control }: { control: Control<ExamValues> }): ReactNode {
  const questions = buildQuestionRequests(useWatch({ control, name: 'questions' }));
  return (
    <SectionLabel label={questions.length > 0 ? formatQuestionTotals(questions) : 'Questions'} />
  );
}
