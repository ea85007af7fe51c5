import { getErrorBody, useIsOffline, type UserResponse } from '@chalkline/api-client';
import { resetUserPassword } from '@chalkline/api-client/users';
import { Button, useConfirmation, useToast } from '@chalkline/ui';
import { useMutation } from '@tanstack/react-query';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import type { ReactNode } from 'react';

import { CredentialsSheet } from './CredentialsSheet';

export function ResetPasswordButton({ user }: { user: UserResponse }): ReactNode {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const {
    data: credentials,
    mutate,
    reset,
    isPending,
  } = useMutation({
    mutationFn: () => resetUserPassword(user.id),
    onError: (error) => showToast(getErrorBody(error).message),
  });

  function confirmReset(): void {
    requestConfirmation({
      title: `Reset the password of ${user.displayName}?`,
      message: 'They are signed out, and you get a temporary password to give them.',
      icon: KeyIcon,
      confirmLabel: 'Reset password',
      onConfirm: () => mutate(),
    });
  }

  return (
    <>
      <Button
        label="Reset password"
        icon={KeyIcon}
        variant="tonal"
        isLoading={isPending}
        isDisabled={isOffline}
        onPress={confirmReset}
      />
      {credentials && <CredentialsSheet credentials={credentials} onDismiss={reset} />}
    </>
  );
}
