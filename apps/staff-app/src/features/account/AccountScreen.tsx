import { signOut, useAccount, useQueuedWrites } from '@chalkline/api-client';
import {
  Avatar,
  Button,
  Card,
  IconBlob,
  ListGroup,
  ListRow,
  Stack,
  Text,
  useConfirmation,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatCount } from '../../formatting/counts';
import { formatRoles } from '../../formatting/roles';

export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const { user, school } = useAccount();
  return (
    <Screen title="Account">
      <ScrollContent>
        <Card align="center">
          <Avatar name={user.displayName} size={72} />
          <Stack gap="none">
            <Text variant="section" align="center">
              {user.displayName}
            </Text>
            <Text hue="neutral" align="center">
              {formatRoles(user.roles)}
            </Text>
          </Stack>
        </Card>
        <ListGroup>
          <ListRow
            title={user.username}
            detail="Username"
            leading={<IconBlob icon={IdentificationBadgeIcon} hue="people" />}
          />
          <ListRow
            title={school.name}
            detail={`School code ${school.code}`}
            leading={<IconBlob icon={BuildingsIcon} hue="transport" />}
          />
          <ListRow
            title="Change password"
            leading={<IconBlob icon={KeyIcon} hue="primary" />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListGroup>
        <SignOutButton />
        <Text variant="detail" align="center">
          Chalkline {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function SignOutButton(): ReactNode {
  const requestConfirmation = useConfirmation();
  const unsentCount = useQueuedWrites().length;

  function confirmSignOut(): void {
    requestConfirmation({
      title:
        unsentCount > 0
          ? `Sign out with ${formatCount(unsentCount, 'unsent change')}?`
          : 'Sign out?',
      message:
        unsentCount > 0
          ? 'Your school won’t get unsent changes until you sign in on this phone again.'
          : 'You’ll need your password and a connection to sign in again.',
      icon: SignOutIcon,
      hue: 'error',
      confirmLabel: 'Sign out',
      onConfirm: () => void signOut(),
    });
  }

  return (
    <Button
      label="Sign out"
      icon={SignOutIcon}
      variant="tonal"
      hue="error"
      onPress={confirmSignOut}
    />
  );
}
