import { useSubmitWrite, type WriteResult } from '@chalkline/api-client';
import { createAttachmentReferences, type Attachment } from '@chalkline/api-client/attachments';
import { createExamSchedulesWrite } from '@chalkline/api-client/exams';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormAttachmentField } from '../../../components/forms/FormAttachmentField';
import { FormClassField } from '../../../components/forms/FormClassField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { joinDetails } from '../../../formatting/details';
import { useScreenParams } from '../../../navigation/screen-definition';

interface UploadValues {
  classId: string;
  attachments: Attachment[];
}

export function ExamScheduleUploadScreen(): ReactNode {
  const params = useScreenParams<'ExamScheduleUpload'>();
  const form = useForm<UploadValues>({
    defaultValues: { classId: params.classId ?? '', attachments: [] },
  });
  const { control } = form;
  const createSchedules = useSubmitWrite(createExamSchedulesWrite);

  function submitValues({ classId, attachments }: UploadValues): Promise<WriteResult> {
    const body = { classId, attachments: createAttachmentReferences(attachments) };
    const detail = joinDetails(
      ...attachments.flatMap(({ name, description }) => [name, description]),
    );
    return createSchedules({ body }, { title: 'Exam schedule', detail }, attachments);
  }

  return (
    <FormScreen
      title="Upload a schedule"
      form={form}
      hue="teaching"
      submitLabel="Share schedule"
      successMessage="Schedule shared"
      onSubmit={submitValues}
    >
      <FormClassField
        control={control}
        name="classId"
        rules={{ required: 'Choose a class.' }}
        label="Class"
        hint="Its teachers and families will see the schedule."
        isTeachingOnly
      />
      <FormAttachmentField
        control={control}
        name="attachments"
        rules={{ required: 'Add a file or a photo.' }}
        label="Schedule"
      />
    </FormScreen>
  );
}
