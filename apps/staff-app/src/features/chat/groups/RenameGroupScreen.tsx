import { useSubmitWrite, type ConversationResponse } from '@chalkline/api-client';
import { renameGroupWrite, useConversation } from '@chalkline/api-client/chat';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { RecordLoader } from '../../../components/RecordLoader';
import { useScreenParams } from '../../../navigation/screen-definition';
import { GROUP_NAME_PROPS } from './name-field';

export function RenameGroupScreen(): ReactNode {
  const query = useConversation(useScreenParams<'RenameGroup'>().id);
  return (
    <RecordLoader query={query} title="Rename group" subject="the group">
      {(group) => <NameForm group={group} />}
    </RecordLoader>
  );
}

function NameForm({ group }: { group: ConversationResponse }): ReactNode {
  const form = useForm({ defaultValues: { name: group.title } });
  const renameGroup = useSubmitWrite(renameGroupWrite);
  return (
    <FormScreen
      title="Rename group"
      form={form}
      submitLabel="Save name"
      successMessage="Group renamed"
      onSubmit={(body) =>
        renameGroup(
          { path: { conversation_id: group.id }, body },
          { title: `Rename ${group.title}`, detail: body.name },
        )
      }
    >
      <FormTextField {...GROUP_NAME_PROPS} control={form.control} name="name" autoFocus />
    </FormScreen>
  );
}
