import { canWriteSubject, getDefaultSubject } from '@chalkline/api-client/classes';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormClassField } from '../forms/FormClassField';
import { FormSubjectField } from '../forms/FormSubjectField';
import { FormTextField } from '../forms/FormTextField';
import { requireText } from '../forms/text-rules';
import { useTeachingClasses, type Coursework } from './coursework';

const MAX_DURATION_MINUTES = 480;

/** The title, class and subject of the enclosing `FormProvider`'s form. */
export function CourseworkFields({ titlePlaceholder }: { titlePlaceholder: string }): ReactNode {
  const { control, getValues, setValue } =
    useFormContext<Pick<Coursework, 'title' | 'classId' | 'subject'>>();
  const classId = useWatch({ control, name: 'classId' });
  const schoolClass = useTeachingClasses()?.find(({ id }) => id === classId);

  useEffect(() => {
    const subject = getValues('subject');
    if (schoolClass && !(subject && canWriteSubject(schoolClass, subject))) {
      setValue('subject', getDefaultSubject(schoolClass));
    }
  }, [schoolClass, getValues, setValue]);

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        rules={requireText('Enter a title.')}
        label="Title"
        placeholder={titlePlaceholder}
      />
      <FormClassField
        control={control}
        name="classId"
        rules={{ required: 'Choose a class.' }}
        label="Class"
        isTeachingOnly
      />
      <FormSubjectField
        control={control}
        name="subject"
        rules={requireText('Choose a subject.')}
        label="Subject"
        schoolClass={schoolClass}
      />
    </>
  );
}

/** The `durationMin` of the enclosing `FormProvider`'s form. */
export function DurationField({ hint }: { hint?: string }): ReactNode {
  const { control } = useFormContext<{ durationMin: string }>();
  return (
    <FormTextField
      control={control}
      name="durationMin"
      rules={{ validate: validateDuration }}
      label="Duration (minutes)"
      hint={hint}
      inputMode="numeric"
    />
  );
}

function validateDuration(text: string): string | true {
  const minutes = Number(text);
  const isValid = Number.isInteger(minutes) && minutes >= 1 && minutes <= MAX_DURATION_MINUTES;
  return isValid || `Enter a whole number from 1 to ${MAX_DURATION_MINUTES}.`;
}
