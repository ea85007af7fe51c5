import { changePassword } from '@chalkline/api-client';
import { Text } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { EMPTY_PASSWORD_VALUES, NewPasswordFields } from './NewPasswordFields';

export function ChangePasswordScreen(): ReactNode {
  const form = useForm({ defaultValues: EMPTY_PASSWORD_VALUES });
  return (
    <FormScreen
      title="Change password"
      form={form}
      submitLabel="Save password"
      successMessage="Password changed"
      onSubmit={async ({ currentPassword, newPassword }) => ({
        status: 'saved',
        response: await changePassword({ currentPassword, newPassword }),
      })}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        rules={{ required: 'Enter your current password.' }}
        label="Current password"
        isPassword
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordFields form={form} />
      <Text variant="detail">You’ll stay signed in here, and be signed out on other phones.</Text>
    </FormScreen>
  );
}
