import {
  useSchoolTime,
  useSubmitWrite,
  type AssignmentRequest,
  type AssignmentResponse,
  type WriteResult,
} from '@chalkline/api-client';
import {
  createAssignmentWrite,
  deleteAssignmentWrite,
  updateAssignmentWrite,
  useAssignment,
} from '@chalkline/api-client/assignments';
import { createAttachmentReferences, type Attachment } from '@chalkline/api-client/attachments';
import { StackActions, useNavigation } from '@react-navigation/native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormContext } from 'react-hook-form';

import { CourseworkFields } from '../../components/coursework/CourseworkFields';
import { FormActionButton } from '../../components/forms/FormActionButton';
import { FormAttachmentField } from '../../components/forms/FormAttachmentField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormTimestampField } from '../../components/forms/FormTimestampField';
import { RecordLoader } from '../../components/RecordLoader';
import { formatCount } from '../../formatting/counts';
import { shiftDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { createLocalTimestamp, formatLongTimestamp } from '../../formatting/timestamps';
import { useScreenParams } from '../../navigation/screen-definition';
import { useOpenCreatedRecord } from '../../navigation/use-open-created-record';

const DEFAULT_DUE_TIME = '16:00';

interface AssignmentValues extends AssignmentRequest {
  attachments: Attachment[];
}

export function AssignmentEditorScreen(): ReactNode {
  const { id } = useScreenParams<'AssignmentEditor'>();
  return id ? <ExistingAssignmentForm id={id} /> : <AssignmentForm />;
}

function ExistingAssignmentForm({ id }: { id: string }): ReactNode {
  return (
    <RecordLoader query={useAssignment(id)} title="Edit assignment" subject="the assignment">
      {(assignment) => <AssignmentForm assignment={assignment} />}
    </RecordLoader>
  );
}

function AssignmentForm({ assignment }: { assignment?: AssignmentResponse }): ReactNode {
  const { classId = '' } = useScreenParams<'AssignmentEditor'>();
  const tomorrow = shiftDate(useSchoolTime().date, 1);
  const form = useForm<AssignmentValues>({
    defaultValues: {
      title: assignment?.title ?? '',
      classId: assignment?.classId ?? classId,
      subject: assignment?.subject ?? '',
      dueAt: assignment?.dueAt ?? createLocalTimestamp({ date: tomorrow, time: DEFAULT_DUE_TIME }),
      body: assignment?.body ?? '',
      attachments: assignment?.attachments ?? [],
    },
  });
  const { control } = form;
  const createAssignment = useSubmitWrite(createAssignmentWrite);
  const updateAssignment = useSubmitWrite(updateAssignmentWrite);
  const openCreatedAssignment = useOpenCreatedRecord('Assignment');

  function submitValues({
    attachments,
    ...values
  }: AssignmentValues): Promise<WriteResult<AssignmentResponse>> {
    const body = { ...values, attachments: createAttachmentReferences(attachments) };
    const summary = {
      title: `Assignment: ${values.title}`,
      detail: joinDetails(values.subject, `Due ${formatLongTimestamp(values.dueAt)}`, values.body),
    };
    return assignment
      ? updateAssignment({ path: { assignment_id: assignment.id }, body }, summary, attachments)
      : createAssignment({ body }, summary, attachments);
  }

  return (
    <FormScreen
      title={assignment ? 'Edit assignment' : 'New assignment'}
      form={form}
      hue="teaching"
      submitLabel="Save assignment"
      successMessage="Assignment saved"
      onSubmit={submitValues}
      onFinish={assignment ? undefined : openCreatedAssignment}
    >
      <FormProvider {...form}>
        <CourseworkFields titlePlaceholder="Fractions worksheet" />
        <FormTimestampField control={control} name="dueAt" dateLabel="Due date" timeLabel="Time" />
        <FormTextField
          control={control}
          name="body"
          label="Instructions"
          placeholder="What should students do?"
          multiline
        />
        <FormAttachmentField control={control} name="attachments" label="Attachments" />
        {assignment && <DeleteButton assignment={assignment} />}
      </FormProvider>
    </FormScreen>
  );
}

function DeleteButton({
  assignment: { id, title, students },
}: {
  assignment: AssignmentResponse;
}): ReactNode {
  const navigation = useNavigation();
  const deleteAssignment = useSubmitWrite(deleteAssignmentWrite);
  const submissionCount = students.filter(({ submission }) => submission).length;
  return (
    <FormActionButton
      form={useFormContext()}
      label="Delete assignment"
      icon={TrashIcon}
      hue="error"
      confirmation={{
        title: `Delete “${title}”?`,
        message:
          submissionCount > 0
            ? `The work of ${formatCount(submissionCount, 'student')} will be deleted too.`
            : 'Families will no longer see it.',
      }}
      successMessage="Assignment deleted"
      submitWrite={() =>
        deleteAssignment(
          { path: { assignment_id: id } },
          { title: 'Delete assignment', detail: title },
        )
      }
      // Also closes the deleted assignment's own screen, which opened this editor.
      onFinish={() => navigation.dispatch(StackActions.pop(2))}
    />
  );
}
