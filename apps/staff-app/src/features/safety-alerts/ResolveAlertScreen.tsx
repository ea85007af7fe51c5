import { useSubmitWrite } from '@chalkline/api-client';
import { resolveSafetyAlertWrite } from '@chalkline/api-client/safety-alerts';
import { Banner } from '@chalkline/ui';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { useScreenParams } from '../../navigation/screen-definition';

const MAX_NOTE_LENGTH = 500;

export function ResolveAlertScreen(): ReactNode {
  const { id, title } = useScreenParams<'ResolveAlert'>();
  const form = useForm({ defaultValues: { note: '' } });
  const resolveAlert = useSubmitWrite(resolveSafetyAlertWrite);
  return (
    <FormScreen
      title="Resolve alert"
      form={form}
      submitLabel="Mark resolved"
      successMessage="Alert resolved"
      onSubmit={(body) =>
        resolveAlert(
          { path: { alert_id: id }, body },
          { title: `Resolve: ${title}`, detail: body.note },
        )
      }
    >
      <Banner hue="error" icon={WarningIcon} message={title} />
      <FormTextField
        control={form.control}
        name="note"
        rules={requireText('Say where the child is.', MAX_NOTE_LENGTH)}
        label="Where is the child?"
        hint="Resolve this only once you know. Your note stays on the student’s record."
        multiline
      />
    </FormScreen>
  );
}
