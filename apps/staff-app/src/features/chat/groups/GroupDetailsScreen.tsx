import {
  useAccount,
  useSubmitWrite,
  type ConversationResponse,
  type MemberResponse,
} from '@chalkline/api-client';
import { removeGroupMemberWrite, useConversation } from '@chalkline/api-client/chat';
import {
  Avatar,
  Button,
  Card,
  IconBlob,
  IconButton,
  ListRow,
  Row,
  spacing,
  Stack,
  Text,
  useConfirmation,
} from '@chalkline/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RecordLoader } from '../../../components/RecordLoader';
import { Screen } from '../../../components/Screen';
import { SearchableList } from '../../../components/SearchableList';
import { useWriteAction } from '../../../components/use-write-action';
import { formatCount } from '../../../formatting/counts';
import { joinDetails } from '../../../formatting/details';
import { formatRoles } from '../../../formatting/roles';
import { useScreenParams } from '../../../navigation/screen-definition';

interface GroupProps {
  group: ConversationResponse;
}

export function GroupDetailsScreen(): ReactNode {
  const navigation = useNavigation();
  const { id } = useScreenParams<'GroupDetails'>();
  const query = useConversation(id);
  return (
    <RecordLoader query={query} title="Group details" subject="the group">
      {(group) => (
        <Screen
          title="Group details"
          actions={
            group.canManage && (
              <IconButton
                icon={PencilSimpleIcon}
                accessibilityLabel="Rename group"
                onPress={() => navigation.navigate('RenameGroup', { id })}
              />
            )
          }
          footer={<LeaveButton group={group} />}
        >
          <SearchableList
            query={{ data: group.members, error: query.error, refetch: query.refetch }}
            subject="the members"
            searchLabel="Search members"
            getSearchText={({ displayName }) => displayName}
            header={<GroupCard group={group} />}
            renderRow={(member) => <MemberRow group={group} member={member} />}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}

function GroupCard({ group: { id, title, members, canManage } }: GroupProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      <Row>
        <IconBlob icon={UsersThreeIcon} hue="chat" />
        <Stack gap="none" isFlexible>
          <Text variant="section">{title}</Text>
          <Text variant="detail">{formatCount(members.length, 'member')}</Text>
        </Stack>
      </Row>
      {canManage && (
        <Button
          label="Add members"
          icon={UserPlusIcon}
          variant="tonal"
          onPress={() => navigation.navigate('AddGroupMembers', { id })}
        />
      )}
    </Card>
  );
}

function MemberRow({ group, member }: GroupProps & { member: MemberResponse }): ReactNode {
  const { id, displayName, roles } = member;
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { removeMember, isDisabled } = useMemberRemoval(group);
  const isSelf = useAccount().user.id === id;

  function confirmRemoval(): void {
    requestConfirmation({
      title: `Remove ${displayName}?`,
      message: 'They will no longer see this group or its messages.',
      icon: UserMinusIcon,
      hue: 'error',
      confirmLabel: 'Remove from group',
      onConfirm: () => removeMember(member, `${displayName} removed`),
    });
  }

  return (
    <Row gap="none" style={styles.member}>
      <Stack isFlexible>
        <ListRow
          title={isSelf ? 'You' : displayName}
          detail={joinDetails(formatRoles(roles), id === group.creatorId && 'Created the group')}
          leading={<Avatar name={displayName} />}
          trailing={null}
          onPress={isSelf ? undefined : () => navigation.navigate('StaffChat', { id })}
        />
      </Stack>
      {group.canManage && !isSelf && (
        <IconButton
          icon={UserMinusIcon}
          accessibilityLabel={`Remove ${displayName}`}
          isDisabled={isDisabled}
          onPress={confirmRemoval}
        />
      )}
    </Row>
  );
}

function LeaveButton({ group }: GroupProps): ReactNode {
  const navigation = useNavigation();
  const { user } = useAccount();
  const requestConfirmation = useConfirmation();
  const { removeMember, isDisabled } = useMemberRemoval(group);

  function leaveGroup(): void {
    removeMember(user, `You left ${group.title}`);
    // Closed at once, or the group's screens would report its 404 as "Item no longer available".
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Chats' }));
  }

  return (
    <Button
      label="Leave group"
      icon={SignOutIcon}
      variant="tonal"
      hue="error"
      isDisabled={isDisabled}
      onPress={() =>
        requestConfirmation({
          title: `Leave ${group.title}?`,
          message: 'You will no longer see this group or its messages.',
          icon: SignOutIcon,
          hue: 'error',
          confirmLabel: 'Leave',
          onConfirm: leaveGroup,
        })
      }
    />
  );
}

interface MemberRemoval {
  removeMember(member: MemberResponse, successMessage: string): void;
  isDisabled: boolean;
}

function useMemberRemoval(group: ConversationResponse): MemberRemoval {
  const submitRemoval = useSubmitWrite(removeGroupMemberWrite);
  const { runAction, buttonProps } = useWriteAction();
  return {
    isDisabled: buttonProps.isDisabled || buttonProps.isLoading,
    removeMember({ id, displayName }, successMessage) {
      const path = { conversation_id: group.id, user_id: id };
      const summary = { title: `Remove from ${group.title}`, detail: displayName };
      runAction({ submitWrite: () => submitRemoval({ path }, summary), successMessage });
    },
  };
}

const styles = StyleSheet.create({
  member: { paddingRight: spacing.md },
});
