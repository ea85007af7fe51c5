import {
  useSchoolTime,
  useSubmitWrite,
  type ReminderResponse,
  type WriteResult,
} from '@chalkline/api-client';
import {
  createReminderWrite,
  updateReminderWrite,
  useReminder,
} from '@chalkline/api-client/reminders';
import { Banner } from '@chalkline/ui';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormAttachmentField } from '../../components/forms/FormAttachmentField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { RecordLoader } from '../../components/RecordLoader';
import { useScreenParams } from '../../navigation/screen-definition';
import {
  createReminderRequest,
  createReminderValues,
  formatReminderValues,
  type ReminderValues,
} from './reminder-form';
import { ApprovalFields, DueTimeFields } from './ReminderFields';

const MAX_TEXT_LENGTH = 1000;

export function ReminderEditorScreen(): ReactNode {
  const id = useScreenParams<'ReminderEditor'>()?.id;
  return id ? <ExistingReminderForm id={id} /> : <ReminderForm />;
}

function ExistingReminderForm({ id }: { id: string }): ReactNode {
  return (
    <RecordLoader query={useReminder(id)} title="Edit reminder" subject="the reminder">
      {(reminder) => <ReminderForm reminder={reminder} />}
    </RecordLoader>
  );
}

function ReminderForm({ reminder }: { reminder?: ReminderResponse }): ReactNode {
  const form = useForm<ReminderValues>({
    defaultValues: createReminderValues(reminder, useSchoolTime()),
  });
  const needsApproval = useWatch({ control: form.control, name: 'needsApproval' });
  const createReminder = useSubmitWrite(createReminderWrite);
  const updateReminder = useSubmitWrite(updateReminderWrite);
  const title = reminder ? 'Edit reminder' : 'New reminder';

  function saveReminder(values: ReminderValues): Promise<WriteResult> {
    const body = createReminderRequest(values);
    const summary = { title, detail: formatReminderValues(values) };
    return reminder
      ? updateReminder({ path: { reminder_id: reminder.id }, body }, summary, values.images)
      : createReminder({ body }, summary, values.images);
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={needsApproval ? 'Send for approval' : 'Save reminder'}
      successMessage={needsApproval ? 'Sent for approval' : 'Reminder saved'}
      onSubmit={saveReminder}
    >
      {reminder?.rejectReason ? (
        <Banner hue="error" icon={ChatTextIcon} message={`Rejected: ${reminder.rejectReason}`} />
      ) : null}
      {reminder?.approval === 'approved' && (
        <Banner
          hue="warning"
          icon={InfoIcon}
          message="This is approved. If you change it, it needs approval again."
        />
      )}
      <FormTextField
        control={form.control}
        name="text"
        rules={requireText('Write what to remind you about.', MAX_TEXT_LENGTH)}
        label="Remind me to"
        multiline
        maxLength={MAX_TEXT_LENGTH}
      />
      <DueTimeFields form={form} />
      <ApprovalFields form={form} />
      <FormAttachmentField control={form.control} name="images" label="Photos" imagesOnly />
    </FormScreen>
  );
}
