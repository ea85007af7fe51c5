import { MAX_DESCRIPTION_LENGTH, type Attachment } from '@chalkline/api-client/attachments';
import { Button, Sheet, TextField } from '@chalkline/ui';
import { useState, type ReactNode } from 'react';

interface DescriptionFormProps {
  attachment: Attachment;
  onSave(attachment: Attachment): void;
}

export function DescriptionSheet({
  onDismiss,
  ...formProps
}: DescriptionFormProps & { onDismiss(): void }): ReactNode {
  return (
    <Sheet title="Add a description" message={formProps.attachment.name} onDismiss={onDismiss}>
      <DescriptionForm {...formProps} />
    </Sheet>
  );
}

function DescriptionForm({ attachment, onSave }: DescriptionFormProps): ReactNode {
  const [text, setText] = useState(attachment.description ?? '');
  return (
    <>
      <TextField
        label="Description"
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Done"
        onPress={() => onSave({ ...attachment, description: text.trim() || null })}
      />
    </>
  );
}
