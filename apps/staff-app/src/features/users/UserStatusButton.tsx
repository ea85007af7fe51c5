import {
  useSubmitWrite,
  type CreateUserRequest,
  type UserResponse,
  type WriteResult,
} from '@chalkline/api-client';
import { setUserStatusWrite } from '@chalkline/api-client/users';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormActionButton } from '../../components/forms/FormActionButton';

interface UserStatusButtonProps {
  user: UserResponse;
  form: UseFormReturn<CreateUserRequest>;
}

/** Deactivates or reactivates another user. */
export function UserStatusButton({ user, form }: UserStatusButtonProps): ReactNode {
  const setUserStatus = useSubmitWrite(setUserStatusWrite);

  function toggleStatus(): Promise<WriteResult> {
    return setUserStatus(
      { path: { user_id: user.id }, body: { isActive: !user.isActive } },
      {
        title: user.isActive ? 'Deactivate account' : 'Reactivate account',
        detail: user.displayName,
      },
    );
  }

  if (!user.isActive) {
    return (
      <FormActionButton
        form={form}
        label="Reactivate account"
        icon={ArrowCounterClockwiseIcon}
        hue="success"
        confirmation={{
          title: `Reactivate ${user.displayName}?`,
          message: 'They can sign in again with their last password.',
        }}
        successMessage="Account reactivated"
        submitWrite={toggleStatus}
      />
    );
  }
  return (
    <FormActionButton
      form={form}
      label="Deactivate account"
      icon={ProhibitIcon}
      hue="error"
      confirmation={{
        title: `Deactivate ${user.displayName}?`,
        message:
          'They are signed out at once, and their records are kept. Give their classes and routes to someone else.',
      }}
      successMessage="Account deactivated"
      submitWrite={toggleStatus}
    />
  );
}
