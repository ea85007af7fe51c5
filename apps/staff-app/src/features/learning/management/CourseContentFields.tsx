import { Button, SectionLabel } from '@chalkline/ui';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';

import { FormTextField } from '../../../components/forms/FormTextField';
import { OrderedItemCard } from '../../../components/forms/OrderedItemCard';
import { requireText } from '../../../components/forms/text-rules';
import { EMPTY_CHOICES, MAX_QUESTION_LENGTH } from '../../../components/questions/choices';
import { FormChoicesField } from '../../../components/questions/FormChoicesField';
import type { CourseFormValues } from './course-form';

const MAX_LESSON_COUNT = 20;
const MAX_LESSON_LENGTH = 10_000;
const MAX_QUESTION_COUNT = 30;
const ADD_BUTTON_PROPS = { icon: PlusIcon, variant: 'tonal', hue: 'teaching' } as const;

export function LessonFields({ control }: { control: Control<CourseFormValues> }): ReactNode {
  const lessons = useFieldArray({ control, name: 'lessons' });
  return (
    <>
      <SectionLabel label="Lessons" />
      {lessons.fields.map(({ id }, index) => (
        <OrderedItemCard key={id} itemName="Lesson" index={index} fieldArray={lessons}>
          <FormTextField
            control={control}
            name={`lessons.${index}.title`}
            rules={requireText('Give the lesson a title.')}
            label="Lesson title"
          />
          <FormTextField
            control={control}
            name={`lessons.${index}.body`}
            rules={requireText('Write the lesson.', MAX_LESSON_LENGTH)}
            label="Lesson text"
            hint="Leave an empty line between paragraphs."
            multiline
          />
        </OrderedItemCard>
      ))}
      <Button
        {...ADD_BUTTON_PROPS}
        label="Add lesson"
        isDisabled={lessons.fields.length >= MAX_LESSON_COUNT}
        onPress={() => lessons.append({ lessonId: null, title: '', body: '' })}
      />
    </>
  );
}

export function QuestionFields({ control }: { control: Control<CourseFormValues> }): ReactNode {
  const questions = useFieldArray({ control, name: 'questions' });
  return (
    <>
      <SectionLabel label="Quiz" />
      {questions.fields.map(({ id }, index) => (
        <OrderedItemCard key={id} itemName="Question" index={index} fieldArray={questions}>
          <FormTextField
            control={control}
            name={`questions.${index}.text`}
            rules={requireText('Write the question.', MAX_QUESTION_LENGTH)}
            label="Question"
            multiline
          />
          <FormChoicesField control={control} name={`questions.${index}.choices`} />
        </OrderedItemCard>
      ))}
      <Button
        {...ADD_BUTTON_PROPS}
        label="Add question"
        isDisabled={questions.fields.length >= MAX_QUESTION_COUNT}
        onPress={() => questions.append({ text: '', choices: EMPTY_CHOICES })}
      />
    </>
  );
}
