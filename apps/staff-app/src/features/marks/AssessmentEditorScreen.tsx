import {
  createUuid,
  getCurrentTimestamp,
  useSubmitWrite,
  type AssessmentResponse,
  type MarkColumnResponse,
  type WriteResult,
} from '@chalkline/api-client';
import { listClassSubjects } from '@chalkline/api-client/classes';
import {
  createAssessmentWrite,
  deleteAssessmentWrite,
  findMaxScoreError,
  parseScore,
  updateAssessmentWrite,
} from '@chalkline/api-client/marks';
import { StackActions, useNavigation } from '@react-navigation/native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormActionButton } from '../../components/forms/FormActionButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSubjectField } from '../../components/forms/FormSubjectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { MarkSheetLoader, type MarkSheetProps } from './MarkSheetLoader';

interface AssessmentValues {
  title: string;
  subject: string;
  maxScore: string;
}

export function AssessmentEditorScreen(): ReactNode {
  const { classId } = useScreenParams<'AssessmentEditor'>();
  return <MarkSheetLoader classId={classId} title="Assessment" Content={AssessmentForm} />;
}

function AssessmentForm({ schoolClass, sheet }: MarkSheetProps): ReactNode {
  const navigation = useNavigation();
  const { id, classId, subject: initialSubject } = useScreenParams<'AssessmentEditor'>();
  // A queued deletion removes the assessment from `sheet` before this screen closes.
  const [assessment] = useState(() => sheet.assessments.find((column) => column.id === id));
  const form = useForm<AssessmentValues>({
    defaultValues: {
      title: assessment?.title ?? '',
      subject: initialSubject,
      maxScore: String(assessment?.maxScore ?? ''),
    },
  });
  const { control } = form;
  const createAssessment = useSubmitWrite(createAssessmentWrite);
  const updateAssessment = useSubmitWrite(updateAssessmentWrite);

  /** Returns the class's spelling of the typed subject, so that an unsent assessment joins it. */
  function resolveSubject(): string {
    const typedSubject = form.getValues('subject').trim();
    const subjects = listClassSubjects(schoolClass, sheet.assessments);
    return (
      subjects.find((name) => name.toLowerCase() === typedSubject.toLowerCase()) ?? typedSubject
    );
  }

  function submitValues(values: AssessmentValues): Promise<WriteResult<AssessmentResponse>> {
    const body = {
      title: values.title.trim(),
      subject: resolveSubject(),
      maxScore: Number(parseScore(values.maxScore)),
    };
    const summary = {
      title: `Assessment: ${body.title}`,
      detail: joinDetails(schoolClass.name, body.subject, `out of ${body.maxScore}`),
    };
    return assessment
      ? updateAssessment({ classId, path: { assessment_id: assessment.id }, body }, summary)
      : createAssessment(
          {
            path: { class_id: classId },
            body: { ...body, id: createUuid(), createdAt: getCurrentTimestamp() },
          },
          summary,
        );
  }

  function openSheet(result: WriteResult<AssessmentResponse>): void {
    const subject = result.status === 'saved' ? result.response.subject : resolveSubject();
    navigation.dispatch(StackActions.popTo('Marks', { classId, subject }));
  }

  return (
    <FormScreen
      title={assessment ? 'Edit assessment' : 'New assessment'}
      subtitle={schoolClass.name}
      form={form}
      hue="teaching"
      submitLabel="Save assessment"
      successMessage="Assessment saved"
      worksOffline
      onSubmit={submitValues}
      onFinish={openSheet}
    >
      <FormTextField
        control={control}
        name="title"
        rules={requireText('Give the assessment a title.')}
        label="Title"
        placeholder="Fractions test"
      />
      <FormTextField
        control={control}
        name="maxScore"
        rules={{
          validate: (text) => findMaxScoreError(parseScore(text), assessment?.scores ?? []) ?? true,
        }}
        label="Out of"
        hint="The highest mark a student can get."
        inputMode="decimal"
      />
      <FormSubjectField
        control={control}
        name="subject"
        rules={requireText('Choose a subject.')}
        label="Subject"
        schoolClass={schoolClass}
      />
      {assessment && <DeleteButton form={form} assessment={assessment} />}
    </FormScreen>
  );
}

interface DeleteButtonProps {
  form: { reset(): void };
  assessment: MarkColumnResponse;
}

function DeleteButton({ form, assessment }: DeleteButtonProps): ReactNode {
  const { id, classId, title, subject, scores } = assessment;
  const deleteAssessment = useSubmitWrite(deleteAssessmentWrite);
  const markCount = scores.filter((score) => score !== null).length;
  return (
    <FormActionButton
      form={form}
      label="Delete assessment"
      icon={TrashIcon}
      hue="error"
      confirmation={{
        title: `Delete “${title}”?`,
        message:
          markCount > 0
            ? `Its ${formatCount(markCount, 'mark')} will be deleted too.`
            : 'It has no saved marks.',
      }}
      successMessage="Assessment deleted"
      worksOffline
      submitWrite={() =>
        deleteAssessment(
          { classId, path: { assessment_id: id } },
          { title: 'Delete assessment', detail: joinDetails(title, subject) },
        )
      }
    />
  );
}
