import { useSubmitWrite } from '@chalkline/api-client';
import {
  addGroupMembersWrite,
  createGroupWrite,
  useConversation,
} from '@chalkline/api-client/chat';
import { Button, TextField } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { useDeferredExit } from '../../../components/forms/use-deferred-exit';
import { useDiscardGuard } from '../../../components/forms/use-discard-guard';
import { RecordLoader } from '../../../components/RecordLoader';
import { Screen } from '../../../components/Screen';
import { useWriteAction } from '../../../components/use-write-action';
import { formatCount } from '../../../formatting/counts';
import { useScreenParams } from '../../../navigation/screen-definition';
import { useOpenCreatedRecord } from '../../../navigation/use-open-created-record';
import { MemberPicker } from './MemberPicker';
import { GROUP_NAME_PROPS, MISSING_NAME_MESSAGE } from './name-field';

export function NewGroupScreen(): ReactNode {
  const [name, setName] = useState('');
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameInputRef = useRef<TextInput>(null);
  const createGroup = useSubmitWrite(createGroupWrite);
  const { runAction, buttonProps } = useWriteAction<{ id: string }>();
  const hasName = name.trim() !== '';
  const { isExiting, requestExit } = useDeferredExit(useOpenCreatedRecord('Conversation'));

  useDiscardGuard((hasName || memberIds.length > 0) && !isExiting);

  function submitGroup(): void {
    setIsSubmitted(true);
    if (!hasName) {
      nameInputRef.current?.focus();
      return;
    }
    const summary = { title: `New group: ${name}`, detail: formatSelection(memberIds) };
    runAction({
      submitWrite: () => createGroup({ body: { name, memberIds } }, summary),
      onFinish: requestExit,
    });
  }

  return (
    <Screen
      title="New group"
      subtitle={formatSelection(memberIds)}
      footer={
        <Button
          label="Create group"
          isLoading={buttonProps.isLoading}
          isDisabled={buttonProps.isDisabled || memberIds.length === 0}
          onPress={submitGroup}
        />
      }
    >
      <MemberPicker
        selectedIds={memberIds}
        onChange={setMemberIds}
        header={
          <TextField
            {...GROUP_NAME_PROPS}
            ref={nameInputRef}
            value={name}
            onChangeText={setName}
            errorMessage={isSubmitted && !hasName ? MISSING_NAME_MESSAGE : undefined}
          />
        }
      />
    </Screen>
  );
}

export function AddGroupMembersScreen(): ReactNode {
  const navigation = useNavigation();
  const { id } = useScreenParams<'AddGroupMembers'>();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const addMembers = useSubmitWrite(addGroupMembersWrite);
  const { runAction, buttonProps } = useWriteAction();
  const { isExiting, requestExit } = useDeferredExit(() => navigation.goBack());

  useDiscardGuard(memberIds.length > 0 && !isExiting);

  function submitMembers(groupName: string): void {
    const variables = { path: { conversation_id: id }, body: { memberIds } };
    const summary = { title: `Add to ${groupName}`, detail: formatSelection(memberIds) };
    runAction({
      submitWrite: () => addMembers(variables, summary),
      successMessage: `${formatCount(memberIds.length, 'member')} added`,
      onFinish: requestExit,
    });
  }

  return (
    <RecordLoader query={useConversation(id)} title="Add members" subject="the group">
      {({ title, members }) => (
        <Screen
          title="Add members"
          subtitle={formatSelection(memberIds)}
          footer={
            <Button
              label="Add to group"
              isLoading={buttonProps.isLoading}
              isDisabled={buttonProps.isDisabled || memberIds.length === 0}
              onPress={() => submitMembers(title)}
            />
          }
        >
          <MemberPicker
            selectedIds={memberIds}
            onChange={setMemberIds}
            excludedIds={members.map((member) => member.id)}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}

function formatSelection({ length }: readonly string[]): string {
  return length > 0 ? `${formatCount(length, 'colleague')} chosen` : 'Choose who to add';
}
