import { useSchoolTime, useSubmitWrite } from '@chalkline/api-client';
import { createExamWrite, updateExamWrite, useExam } from '@chalkline/api-client/exams';
import { Banner, IconButton } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { CourseworkFields, DurationField } from '../../../components/coursework/CourseworkFields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTimestampField } from '../../../components/forms/FormTimestampField';
import { RecordLoader } from '../../../components/RecordLoader';
import { useScreenParams } from '../../../navigation/screen-definition';
import { useOpenCreatedRecord } from '../../../navigation/use-open-created-record';
import {
  buildExamRequest,
  createCopyValues,
  createEmptyValues,
  createExamValues,
  summarizeExam,
  type ExamValues,
} from './exam-form';
import { QuestionFields } from './QuestionFields';

export function ExamEditorScreen(): ReactNode {
  const { id, classId = '', isCopy = false } = useScreenParams<'ExamEditor'>();
  const today = useSchoolTime().date;
  return id ? (
    <PrefilledForm id={id} isCopy={isCopy} />
  ) : (
    <ExamForm defaultValues={createEmptyValues(classId, today)} />
  );
}

function PrefilledForm({ id, isCopy }: { id: string; isCopy: boolean }): ReactNode {
  const today = useSchoolTime().date;
  return (
    <RecordLoader query={useExam(id)} title="Exam" subject="the exam">
      {(exam) =>
        isCopy ? (
          <ExamForm defaultValues={createCopyValues(exam, today)} />
        ) : (
          <ExamForm examId={id} defaultValues={createExamValues(exam)} />
        )
      }
    </RecordLoader>
  );
}

interface ExamFormProps {
  /** Omit it to create an exam. */
  examId?: string;
  defaultValues: ExamValues;
}

function ExamForm({ examId, defaultValues }: ExamFormProps): ReactNode {
  const navigation = useNavigation();
  const form = useForm<ExamValues>({ defaultValues });
  const { control } = form;
  const createExam = useSubmitWrite(createExamWrite);
  const updateExam = useSubmitWrite(updateExamWrite);
  const openCreatedExam = useOpenCreatedRecord('Exam');

  return (
    <FormScreen
      title={examId ? 'Edit exam' : 'New exam'}
      actions={
        <IconButton
          icon={EyeIcon}
          accessibilityLabel="Preview exam"
          onPress={() => navigation.navigate('ExamPreview', buildExamRequest(form.getValues()))}
        />
      }
      form={form}
      hue="teaching"
      submitLabel="Save exam"
      successMessage="Exam saved"
      onSubmit={(values) => {
        const [body, summary] = [buildExamRequest(values), summarizeExam(values)];
        return examId
          ? updateExam({ path: { exam_id: examId }, body }, summary)
          : createExam({ body }, summary);
      }}
      onFinish={examId ? undefined : openCreatedExam}
    >
      <FormProvider {...form}>
        <CourseworkFields titlePlaceholder="End-of-unit test" />
        <FormTimestampField
          control={control}
          name="opensAt"
          dateLabel="Opens on"
          timeLabel="Opens at"
        />
        <FormTimestampField
          control={control}
          name="closesAt"
          dateLabel="Closes on"
          timeLabel="Closes at"
        />
        <DurationField hint="How long each student has once they start." />
        <Banner
          hue="neutral"
          icon={LockSimpleIcon}
          message="You can change the exam until it opens."
        />
        <QuestionFields control={control} />
      </FormProvider>
    </FormScreen>
  );
}
