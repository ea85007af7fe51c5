import {
  createUuid,
  getCurrentTimestamp,
  useSubmitWrite,
  type StudentSummaryResponse,
  type WriteResult,
} from '@chalkline/api-client';
import { createAttachmentReferences } from '@chalkline/api-client/attachments';
import {
  createBehaviourEntryWrite,
  deleteBehaviourEntryWrite,
  updateBehaviourEntryWrite,
  useRecentCategories,
  useStudentBehaviour,
  type BehaviourEntry,
} from '@chalkline/api-client/behaviour';
import { useStudentOverview } from '@chalkline/api-client/students';
import { ChoicePills, Stack } from '@chalkline/ui';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { FormActionButton } from '../../components/forms/FormActionButton';
import { FormAttachmentField } from '../../components/forms/FormAttachmentField';
import { FormChoiceField } from '../../components/forms/FormChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { limitText, requireText } from '../../components/forms/text-rules';
import { RecordLoader } from '../../components/RecordLoader';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { KIND_STYLES, KINDS, listCategorySuggestions } from './behaviour-kinds';

const MAX_CATEGORY_LENGTH = 60;
const MAX_NOTE_LENGTH = 2000;
const KIND_OPTIONS = KINDS.map((kind) => ({ value: kind, label: KIND_STYLES[kind].label }));

type EntryValues = Pick<BehaviourEntry, 'kind' | 'category' | 'note' | 'images'>;

export function BehaviourEditorScreen(): ReactNode {
  const { studentId, id } = useScreenParams<'BehaviourEditor'>();
  return (
    <RecordLoader
      query={useStudentOverview(studentId)}
      title="Behaviour note"
      subject="the student"
    >
      {(student) => <EntryForm student={student} entryId={id} />}
    </RecordLoader>
  );
}

interface EntryFormProps {
  student: StudentSummaryResponse;
  entryId: string | undefined;
}

function EntryForm({ student, entryId }: EntryFormProps): ReactNode {
  const entries = useStudentBehaviour(student).data?.entries;
  // A queued deletion removes the entry from `entries` before this screen closes.
  const [entry] = useState(() => entries?.find(({ id }) => id === entryId));
  const form = useForm<EntryValues>({ defaultValues: createDefaultValues(entry) });
  const { control } = form;
  const selectedKind = useWatch({ control, name: 'kind' });
  const createEntry = useSubmitWrite(createBehaviourEntryWrite);
  const updateEntry = useSubmitWrite(updateBehaviourEntryWrite);
  const deleteEntry = useSubmitWrite(deleteBehaviourEntryWrite);

  function submitValues({ images, ...values }: EntryValues): Promise<WriteResult> {
    const body = { ...values, images: createAttachmentReferences(images) };
    const summary = {
      title: `Behaviour note for ${student.fullName}`,
      detail: joinDetails(
        KIND_STYLES[body.kind].label,
        body.category,
        body.note,
        images.length > 0 && formatCount(images.length, 'photo'),
      ),
    };
    if (entry) {
      // An earlier write uploads the entry's own images, and then deletes their local copies.
      const addedImages = images.filter((image) => !entry.images.some(({ id }) => id === image.id));
      return updateEntry({ path: { entry_id: entry.id }, body }, summary, addedImages);
    }
    const newEntry = { ...body, id: createUuid(), at: getCurrentTimestamp() };
    return createEntry({ path: { student_id: student.id }, body: newEntry }, summary, images);
  }

  return (
    <FormScreen
      title={entry ? 'Edit behaviour note' : 'New behaviour note'}
      subtitle={student.fullName}
      form={form}
      hue="teaching"
      submitLabel="Save note"
      successMessage="Note saved"
      worksOffline
      onSubmit={submitValues}
    >
      <FormChoiceField
        control={control}
        name="kind"
        label="Type"
        hue={KIND_STYLES[selectedKind].hue}
        options={KIND_OPTIONS}
      />
      <CategoryField form={form} />
      <FormTextField
        control={control}
        name="note"
        rules={limitText(MAX_NOTE_LENGTH)}
        label="Note"
        placeholder="What happened?"
        multiline
      />
      <FormAttachmentField control={control} name="images" label="Photos" imagesOnly />
      {entry && (
        <FormActionButton
          form={form}
          label="Delete note"
          icon={TrashIcon}
          hue="error"
          confirmation={{
            title: 'Delete this note?',
            message: `It will be removed from ${student.fullName}’s record.`,
          }}
          successMessage="Note deleted"
          worksOffline
          submitWrite={() =>
            deleteEntry(
              { studentId: student.id, path: { entry_id: entry.id } },
              {
                title: 'Delete behaviour note',
                detail: joinDetails(student.fullName, entry.category),
              },
            )
          }
        />
      )}
    </FormScreen>
  );
}

function CategoryField({
  form: { control, setValue },
}: {
  form: UseFormReturn<EntryValues>;
}): ReactNode {
  const [kind, category] = useWatch({ control, name: ['kind', 'category'] });
  const suggestions = listCategorySuggestions(kind, useRecentCategories(kind));
  return (
    <Stack gap="sm">
      <FormTextField
        control={control}
        name="category"
        rules={requireText('Pick a category or type your own.', MAX_CATEGORY_LENGTH)}
        label="Category"
        placeholder="Pick one or type your own"
      />
      <ChoicePills
        hue={KIND_STYLES[kind].hue}
        options={suggestions.map((value) => ({ value, label: value }))}
        selectedValues={[category]}
        onPress={(value) =>
          setValue('category', value, { shouldDirty: true, shouldValidate: true })
        }
      />
    </Stack>
  );
}

function createDefaultValues(entry: BehaviourEntry | undefined): EntryValues {
  const { kind = 'positive', category = '', note = '', images = [] } = entry ?? {};
  return { kind, category, note, images };
}
