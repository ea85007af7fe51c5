import { useSubmitWrite, type SubjectRequest, type WriteResult } from '@chalkline/api-client';
import {
  createSubjectWrite,
  deleteSubjectWrite,
  updateSubjectWrite,
} from '@chalkline/api-client/subjects';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormActionButton } from '../../components/forms/FormActionButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { useScreenParams } from '../../navigation/screen-definition';

export function SubjectEditorScreen(): ReactNode {
  const subject = useScreenParams<'SubjectEditor'>();
  const createSubject = useSubmitWrite(createSubjectWrite);
  const updateSubject = useSubmitWrite(updateSubjectWrite);
  const deleteSubject = useSubmitWrite(deleteSubjectWrite);
  const form = useForm({ defaultValues: { name: subject?.name ?? '' } });

  function saveSubject(body: SubjectRequest): Promise<WriteResult> {
    const summary = { title: 'Subject', detail: body.name };
    return subject
      ? updateSubject({ path: { subject_id: subject.id }, body }, summary)
      : createSubject({ body }, summary);
  }

  return (
    <FormScreen
      title={subject ? 'Edit subject' : 'New subject'}
      form={form}
      hue="teaching"
      submitLabel="Save subject"
      successMessage="Subject saved"
      onSubmit={saveSubject}
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={requireText('Enter the subject’s name.')}
        label="Subject name"
        hint={subject && 'A new name shows everywhere this subject is used.'}
        autoCapitalize="words"
      />
      {subject && (
        <FormActionButton
          form={form}
          label="Delete subject"
          icon={TrashIcon}
          hue="error"
          confirmation={{
            title: `Delete ${subject.name}?`,
            message: 'Only a subject that isn’t in use can be deleted.',
          }}
          successMessage="Subject deleted"
          submitWrite={() =>
            deleteSubject(
              { path: { subject_id: subject.id } },
              { title: 'Delete subject', detail: subject.name },
            )
          }
        />
      )}
    </FormScreen>
  );
}
