import { changePassword, signOut, useAccount } from '@chalkline/api-client';
import { Button } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { createSubmitHandler } from '../../components/forms/create-submit-handler';
import { FormError } from '../../components/forms/FormError';
import { SchoolSplash } from '../../components/SchoolSplash';
import { EMPTY_PASSWORD_VALUES, NewPasswordFields } from './NewPasswordFields';
import { SignInLayout } from './SignInLayout';

export function TemporaryPasswordScreen(): ReactNode {
  const { school } = useAccount();
  const form = useForm({ defaultValues: EMPTY_PASSWORD_VALUES });
  const submitForm = createSubmitHandler(form, ({ newPassword }) =>
    changePassword({ newPassword }),
  );

  return (
    <SignInLayout
      title="Choose a password"
      message="The one you signed in with was temporary."
      hero={<SchoolSplash branding={school} />}
    >
      <NewPasswordFields form={form} />
      <FormError control={form.control} />
      <Button
        label="Save and continue"
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Button label="Sign out" variant="text" size="small" onPress={() => void signOut()} />
    </SignInLayout>
  );
}
