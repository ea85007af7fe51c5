import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormTextField } from '../../components/forms/FormTextField';

export const EMPTY_PASSWORD_VALUES = { currentPassword: '', newPassword: '', repeatedPassword: '' };

/** The new password and its repetition. The server checks the password's length. */
export function NewPasswordFields({
  form,
}: {
  form: UseFormReturn<typeof EMPTY_PASSWORD_VALUES>;
}): ReactNode {
  return (
    <>
      <FormTextField
        control={form.control}
        name="newPassword"
        rules={{ required: 'Enter a new password.' }}
        label="New password"
        hint="At least 8 characters."
        isPassword
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('repeatedPassword')}
      />
      <FormTextField
        control={form.control}
        name="repeatedPassword"
        rules={{
          validate: (value, { newPassword }) =>
            value === newPassword || 'The passwords don’t match.',
        }}
        label="Repeat new password"
        isPassword
        autoComplete="new-password"
      />
    </>
  );
}
