import { useIsOffline, useSubmitWrite, type WriteResult } from '@chalkline/api-client';
import {
  addGroupMembersWrite,
  createGroupWrite,
  useConversation,
} from '@chalkline/api-client/chat';
import { Button } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { createSubmitHandler } from '../../../components/forms/create-submit-handler';
import { FormError } from '../../../components/forms/FormError';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useDeferredExit } from '../../../components/forms/use-deferred-exit';
import { useDiscardGuard } from '../../../components/forms/use-discard-guard';
import { RecordLoader } from '../../../components/RecordLoader';
import { Screen } from '../../../components/Screen';
import { useResultToast, useWriteAction } from '../../../components/use-write-action';
import { formatCount } from '../../../formatting/counts';
import { useScreenParams } from '../../../navigation/screen-definition';
import { useOpenCreatedRecord } from '../../../navigation/use-open-created-record';
import { MemberPicker } from './MemberPicker';
import { GROUP_NAME_PROPS } from './name-field';

export function NewGroupScreen(): ReactNode {
  const showResult = useResultToast();
  const isOffline = useIsOffline();
  const form = useForm({ defaultValues: { name: '' } });
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const createGroup = useSubmitWrite(createGroupWrite);
  const openGroup = useOpenCreatedRecord('Conversation');
  const { isExiting, requestExit } = useDeferredExit((result: WriteResult<{ id: string }>) => {
    showResult(result);
    openGroup(result);
  });
  const submitForm = createSubmitHandler(form, async ({ name }) => {
    const summary = { title: `New group: ${name}`, detail: formatSelection(memberIds) };
    requestExit(await createGroup({ body: { name, memberIds } }, summary));
  });

  useDiscardGuard((form.formState.isDirty || memberIds.length > 0) && !isExiting);

  return (
    <Screen
      title="New group"
      subtitle={formatSelection(memberIds)}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label="Create group"
            isLoading={form.formState.isSubmitting}
            isDisabled={isOffline || isExiting || memberIds.length === 0}
            onPress={submitForm}
          />
        </>
      }
    >
      <MemberPicker
        selectedIds={memberIds}
        onChange={setMemberIds}
        header={<FormTextField {...GROUP_NAME_PROPS} control={form.control} name="name" />}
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
