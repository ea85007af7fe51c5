import { MAX_DESCRIPTION_LENGTH, type Attachment } from '@chalkline/api-client/attachments';
import { Button, Sheet, TextField } from '@chalkline/ui';
import { useRef, type ReactNode } from 'react';

interface DescriptionSheetProps {
  attachment: Attachment;
  /** Also called when the sheet is dismissed, so that typed text is never lost. */
  onSave(attachment: Attachment): void;
}

export function DescriptionSheet({ attachment, onSave }: DescriptionSheetProps): ReactNode {
  const initialText = attachment.description ?? '';
  const textRef = useRef(initialText);
  const saveDescription = (): void =>
    onSave({ ...attachment, description: textRef.current.trim() || null });

  return (
    <Sheet title="Add a description" message={attachment.name} onDismiss={saveDescription}>
      <TextField
        label="Description"
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
        defaultValue={initialText}
        onChangeText={(text) => {
          textRef.current = text;
        }}
      />
      <Button label="Done" onPress={saveDescription} />
    </Sheet>
  );
}
