import { useSubmitWrite } from '@chalkline/api-client';
import { awardCertificateWrite } from '@chalkline/api-client/learning';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '../../../components/forms/FormScreen';
import { FormStaffField } from '../../../components/forms/FormStaffField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { requireText } from '../../../components/forms/text-rules';

export function AwardCertificateScreen(): ReactNode {
  const form = useForm({ defaultValues: { userId: '', title: '' } });
  const awardCertificate = useSubmitWrite(awardCertificateWrite);
  return (
    <FormScreen
      title="Award a certificate"
      form={form}
      hue="teaching"
      submitLabel="Award certificate"
      successMessage="Certificate awarded"
      onSubmit={(body) =>
        awardCertificate({ body }, { title: 'Award a certificate', detail: body.title })
      }
    >
      <FormStaffField
        control={form.control}
        name="userId"
        rules={{ required: 'Choose who it is for.' }}
        label="Colleague"
        roles={['driver', 'teacher', 'officer', 'admin']}
      />
      <FormTextField
        control={form.control}
        name="title"
        rules={requireText('Enter the achievement.')}
        label="Achievement"
        placeholder="Ten years of safe driving"
        hint="Printed after “is recognised for”."
      />
    </FormScreen>
  );
}
