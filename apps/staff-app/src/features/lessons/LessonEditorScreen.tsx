import {
  useSubmitWrite,
  type ClassResponse,
  type LessonResponse,
  type WriteResult,
} from '@chalkline/api-client';
import { createAttachmentReferences, type Attachment } from '@chalkline/api-client/attachments';
import { useClass, getDefaultSubject } from '@chalkline/api-client/classes';
import {
  createLessonWrite,
  deleteLessonWrite,
  updateLessonWrite,
  useLesson,
} from '@chalkline/api-client/lessons';
import { StackActions, useNavigation } from '@react-navigation/native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormActionButton } from '../../components/forms/FormActionButton';
import { FormAttachmentField } from '../../components/forms/FormAttachmentField';
import { FormDateTimeField } from '../../components/forms/FormDateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSubjectField } from '../../components/forms/FormSubjectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { RecordLoader } from '../../components/RecordLoader';
import { formatLongDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';

interface LessonValues extends Pick<LessonResponse, 'title' | 'subject' | 'date' | 'notes'> {
  attachments: Attachment[];
}

export function LessonEditorScreen(): ReactNode {
  const { classId, id } = useScreenParams<'LessonEditor'>();
  return (
    <RecordLoader query={useClass(classId)} title="Lesson" subject="the class">
      {(schoolClass) =>
        id ? (
          <ExistingLessonForm schoolClass={schoolClass} id={id} />
        ) : (
          <LessonForm schoolClass={schoolClass} />
        )
      }
    </RecordLoader>
  );
}

function ExistingLessonForm({
  schoolClass,
  id,
}: {
  schoolClass: ClassResponse;
  id: string;
}): ReactNode {
  return (
    <RecordLoader query={useLesson(id)} title="Edit lesson" subject="the lesson">
      {(lesson) => <LessonForm schoolClass={schoolClass} lesson={lesson} />}
    </RecordLoader>
  );
}

function LessonForm({
  schoolClass,
  lesson,
}: {
  schoolClass: ClassResponse;
  lesson?: LessonResponse;
}): ReactNode {
  const params = useScreenParams<'LessonEditor'>();
  const form = useForm<LessonValues>({
    defaultValues: {
      title: lesson?.title ?? '',
      subject: lesson?.subject ?? getDefaultSubject(schoolClass),
      date: lesson?.date ?? params.date,
      notes: lesson?.notes ?? '',
      attachments: lesson?.attachments ?? [],
    },
  });
  const { control } = form;
  const createLesson = useSubmitWrite(createLessonWrite);
  const updateLesson = useSubmitWrite(updateLessonWrite);

  function submitValues({ attachments, ...values }: LessonValues): Promise<WriteResult> {
    const body = { ...values, attachments: createAttachmentReferences(attachments) };
    const summary = {
      title: `Lesson: ${body.title}`,
      detail: joinDetails(schoolClass.name, body.subject, formatLongDate(body.date), body.notes),
    };
    return lesson
      ? updateLesson({ path: { lesson_id: lesson.id }, body }, summary, attachments)
      : createLesson({ path: { class_id: schoolClass.id }, body }, summary, attachments);
  }

  return (
    <FormScreen
      title={lesson ? 'Edit lesson' : 'New lesson'}
      subtitle={schoolClass.name}
      form={form}
      hue="teaching"
      submitLabel="Save lesson"
      successMessage="Lesson saved"
      onSubmit={submitValues}
    >
      <FormTextField
        control={control}
        name="title"
        rules={requireText('Give the lesson a title.')}
        label="Title"
        placeholder="Equivalent fractions"
      />
      <FormSubjectField
        control={control}
        name="subject"
        rules={requireText('Choose a subject.')}
        label="Subject"
        schoolClass={schoolClass}
      />
      <FormDateTimeField control={control} name="date" mode="date" label="Date" />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Goal, activities, homework"
        multiline
      />
      <FormAttachmentField control={control} name="attachments" label="Attachments" />
      {lesson && <DeleteButton form={form} lesson={lesson} />}
    </FormScreen>
  );
}

function DeleteButton({
  form,
  lesson,
}: {
  form: { reset(): void };
  lesson: LessonResponse;
}): ReactNode {
  const navigation = useNavigation();
  const deleteLesson = useSubmitWrite(deleteLessonWrite);
  return (
    <FormActionButton
      form={form}
      label="Delete lesson"
      icon={TrashIcon}
      hue="error"
      confirmation={{
        title: `Delete “${lesson.title}”?`,
        message: 'Its notes and attachments will be deleted too.',
      }}
      successMessage="Lesson deleted"
      submitWrite={() =>
        deleteLesson(
          { path: { lesson_id: lesson.id } },
          { title: 'Delete lesson', detail: lesson.title },
        )
      }
      // Also closes the deleted lesson's own screen, which opened this editor.
      onFinish={() => navigation.dispatch(StackActions.pop(2))}
    />
  );
}
