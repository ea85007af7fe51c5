import { useIsOffline, useSubmitWrite, type ReminderResponse } from '@chalkline/api-client';
import { rejectReminderWrite } from '@chalkline/api-client/reminders';
import { Button, Sheet, Stack } from '@chalkline/ui';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { createSubmitHandler } from '../../components/forms/create-submit-handler';
import { FormError } from '../../components/forms/FormError';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { useResultToast } from '../../components/use-write-action';

const MAX_REASON_LENGTH = 500;

interface RejectSheetProps {
  /** Null closes the sheet, which keeps the typed reason for the next opening. */
  reminder: ReminderResponse | null;
  onDismiss(): void;
  onFinish(): void;
}

export function RejectSheet({ reminder, onDismiss, onFinish }: RejectSheetProps): ReactNode {
  const form = useForm({ defaultValues: { reason: '' } });
  const rejectReminder = useSubmitWrite(rejectReminderWrite);
  const showResult = useResultToast();
  const isOffline = useIsOffline();
  if (!reminder) {
    return null;
  }

  const submitForm = createSubmitHandler(form, async ({ reason }) => {
    const result = await rejectReminder(
      { path: { reminder_id: reminder.id }, body: { version: reminder.version, reason } },
      { title: 'Reject request', detail: `${reminder.text}\nReason: ${reason}` },
    );
    showResult(result, 'Request rejected');
    onDismiss();
    onFinish();
  });

  return (
    <Sheet
      title="Reject this request"
      message={`${reminder.ownerName} will see your reason.`}
      icon={XCircleIcon}
      hue="error"
      onDismiss={onDismiss}
    >
      <FormError control={form.control} />
      <FormTextField
        control={form.control}
        name="reason"
        rules={requireText('Give a reason.', MAX_REASON_LENGTH)}
        label="Reason"
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
      {/* As a fixed footer, these would leave no room for the input above a small phone's keyboard. */}
      <Stack gap="sm">
        <Button
          label="Reject request"
          hue="error"
          isLoading={form.formState.isSubmitting}
          isDisabled={isOffline}
          onPress={submitForm}
        />
        <Button label="Cancel" variant="tonal" hue="neutral" onPress={onDismiss} />
      </Stack>
    </Sheet>
  );
}
