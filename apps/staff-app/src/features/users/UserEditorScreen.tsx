import {
  useAccount,
  useSubmitWrite,
  type CreateUserRequest,
  type CredentialsResponse,
  type Role,
  type UserResponse,
  type WriteResult,
} from '@chalkline/api-client';
import { createUser, updateUserWrite, useUser } from '@chalkline/api-client/users';
import { Banner, FieldGroup } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { FormMultiChoiceField } from '../../components/forms/FormChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { RecordLoader } from '../../components/RecordLoader';
import { joinDetails } from '../../formatting/details';
import { formatRoles, ROLE_LABELS } from '../../formatting/roles';
import { useScreenParams } from '../../navigation/screen-definition';
import { CredentialsSheet } from './CredentialsSheet';
import { ResetPasswordButton } from './ResetPasswordButton';
import { UserStatusButton } from './UserStatusButton';

const ROLES: readonly Role[] = ['teacher', 'driver', 'officer', 'admin'];
const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));
const ROLE_DESCRIPTIONS: Record<Role, string> = {
  teacher: 'Teachers plan lessons and keep marks for their own classes.',
  driver: 'Drivers run their own routes and see only the students on them.',
  officer: 'Officers take attendance for the whole school and have duties.',
  admin: 'Administrators set up the school and see every class and bus.',
};

export function UserEditorScreen(): ReactNode {
  const params = useScreenParams<'UserEditor'>();
  return params ? <ExistingUserForm userId={params.id} /> : <UserForm />;
}

function ExistingUserForm({ userId }: { userId: string }): ReactNode {
  return (
    <RecordLoader query={useUser(userId)} title="Edit staff member" subject="the account">
      {(user) => <UserForm user={user} />}
    </RecordLoader>
  );
}

function UserForm({ user }: { user?: UserResponse }): ReactNode {
  const navigation = useNavigation();
  const isOwnAccount = useAccount().user.id === user?.id;
  const updateUser = useSubmitWrite(updateUserWrite);
  const [credentials, setCredentials] = useState<CredentialsResponse | null>(null);
  const form = useForm<CreateUserRequest>({
    defaultValues: {
      displayName: user?.displayName ?? '',
      username: user?.username ?? '',
      roles: user?.roles ?? [],
    },
  });

  async function saveUser(
    body: CreateUserRequest,
  ): Promise<WriteResult<UserResponse | CredentialsResponse>> {
    if (!user) {
      return { status: 'saved', response: await createUser(body) };
    }
    const detail = joinDetails(body.displayName, body.username, formatRoles(body.roles));
    return updateUser({ path: { user_id: user.id }, body }, { title: 'Staff member', detail });
  }

  function finishEditing(result: WriteResult<UserResponse | CredentialsResponse>): void {
    if (result.status === 'saved' && 'temporaryPassword' in result.response) {
      setCredentials(result.response);
    } else {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={user ? 'Edit staff member' : 'New staff member'}
      form={form}
      hue="people"
      submitLabel={user ? 'Save changes' : 'Create account'}
      successMessage={user && 'Changes saved'}
      onSubmit={saveUser}
      onFinish={finishEditing}
    >
      {user?.isActive === false && (
        <Banner
          hue="warning"
          icon={ProhibitIcon}
          message="This account is deactivated and can’t sign in."
        />
      )}
      <FieldGroup title="Account" icon={IdentificationBadgeIcon} hue="people">
        <FormTextField
          control={form.control}
          name="displayName"
          rules={requireText('Enter their name.')}
          label="Full name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={form.control}
          name="username"
          rules={requireText('Enter a username.')}
          label="Username"
          hint="They type this to sign in."
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </FieldGroup>
      <RoleFields control={form.control} />
      {user?.isActive && !isOwnAccount && <ResetPasswordButton user={user} />}
      {user && !isOwnAccount && <UserStatusButton user={user} form={form} />}
      {credentials && <CredentialsSheet credentials={credentials} onDismiss={navigation.goBack} />}
    </FormScreen>
  );
}

function RoleFields({ control }: { control: Control<CreateUserRequest> }): ReactNode {
  const roles = useWatch({ control, name: 'roles' });
  return (
    <FieldGroup title="Access" icon={ShieldCheckIcon} hue="people">
      <FormMultiChoiceField
        control={control}
        name="roles"
        rules={{ required: 'Choose at least one role.' }}
        label="Roles"
        hint={roles.map((role) => ROLE_DESCRIPTIONS[role]).join(' ') || 'Choose one or more.'}
        hue="people"
        options={ROLE_OPTIONS}
      />
    </FieldGroup>
  );
}
