import {
  cancelUpload,
  isImageAttachment,
  MAX_ATTACHMENT_COUNT,
  type Attachment,
} from '@chalkline/api-client/attachments';
import { Field, ListGroup, Stack } from '@chalkline/ui';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { AttachmentRow } from '../attachments/AttachmentRow';
import { AttachmentSourceButtons } from '../attachments/AttachmentSourceButtons';
import { DescriptionSheet } from '../attachments/DescriptionSheet';
import { ImageViewer } from '../attachments/ImageViewer';
import { useAttachmentPicker } from '../attachments/use-attachment-picker';
import type { FormFieldProps } from './form-field-props';

interface AttachmentFieldProps {
  label: string;
  imagesOnly?: boolean;
}

/**
 * A form field for a record's attachments. Pass its value to the submit function as `attachments`,
 * so that the write queue finishes any upload that is still running or has failed.
 */
export function FormAttachmentField<Values extends FieldValues>({
  control,
  name,
  rules,
  label,
  imagesOnly = false,
}: FormFieldProps<Values, Attachment[]> & AttachmentFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  const attachments: Attachment[] = field.value;
  const [viewedId, setViewedId] = useState<string | null>(null);
  const [describedAttachment, setDescribedAttachment] = useState<Attachment | null>(null);
  const { pickAttachments, activeSource, errorMessage } = useAttachmentPicker({
    attachmentCount: attachments.length,
    onPick: (pickedAttachments) => field.onChange([...attachments, ...pickedAttachments]),
  });

  function removeAttachment(attachmentId: string): void {
    cancelUpload(attachmentId);
    field.onChange(attachments.filter(({ id }) => id !== attachmentId));
  }

  function saveDescription(attachment: Attachment): void {
    setDescribedAttachment(null);
    field.onChange(attachments.map((item) => (item.id === attachment.id ? attachment : item)));
  }

  return (
    <Field
      label={label}
      hint={`Up to ${MAX_ATTACHMENT_COUNT} ${imagesOnly ? 'photos' : 'files of 25 MB each'}.`}
      errorMessage={fieldState.error?.message ?? errorMessage}
    >
      <Stack gap="sm">
        {attachments.length > 0 && (
          <ListGroup>
            {attachments.map((attachment) => (
              <AttachmentRow
                key={attachment.id}
                attachment={attachment}
                onView={() => setViewedId(attachment.id)}
                onDescribe={() => setDescribedAttachment(attachment)}
                onRemove={() => removeAttachment(attachment.id)}
              />
            ))}
          </ListGroup>
        )}
        <AttachmentSourceButtons
          imagesOnly={imagesOnly}
          activeSource={activeSource}
          onPress={pickAttachments}
        />
      </Stack>
      {viewedId && (
        <ImageViewer
          images={attachments.filter(isImageAttachment)}
          imageId={viewedId}
          onChange={setViewedId}
        />
      )}
      {describedAttachment && (
        <DescriptionSheet attachment={describedAttachment} onSave={saveDescription} />
      )}
    </Field>
  );
}
