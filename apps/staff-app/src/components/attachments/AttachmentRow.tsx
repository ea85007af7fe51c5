import { useIsOffline } from '@chalkline/api-client';
import {
  isImageAttachment,
  isLocalAttachment,
  uploadAttachment,
  useUploadState,
  type Attachment,
  type LocalAttachment,
} from '@chalkline/api-client/attachments';
import {
  Button,
  IconButton,
  ProgressBar,
  Row,
  spacing,
  Stack,
  targetSize,
  Text,
  Touchable,
} from '@chalkline/ui';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatFileSize } from '../../formatting/file-sizes';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { FileIcon } from './FileIcon';

interface AttachmentRowProps {
  attachment: Attachment;
  onView(): void;
  onDescribe(): void;
  onRemove(): void;
}

/** An attachment in an editor. A local file starts to upload as soon as there is a connection. */
export function AttachmentRow({
  attachment,
  onView,
  onDescribe,
  onRemove,
}: AttachmentRowProps): ReactNode {
  const { name, mime, sizeBytes, description } = attachment;
  return (
    <Stack gap="sm" style={styles.row}>
      <Row>
        {isImageAttachment(attachment) ? (
          <AttachmentThumbnail attachment={attachment} onPress={onView} style={styles.thumbnail} />
        ) : (
          <FileIcon mime={mime} />
        )}
        <Touchable aria-label={`Describe ${name}`} onPress={() => onDescribe()} style={styles.text}>
          <Text hue={description ? undefined : 'primary'} numberOfLines={2}>
            {description ?? 'Add a description'}
          </Text>
          <Text variant="detail" numberOfLines={2}>
            {`${name} · ${formatFileSize(sizeBytes)}`}
          </Text>
        </Touchable>
        <IconButton icon={XIcon} accessibilityLabel={`Remove ${name}`} onPress={onRemove} />
      </Row>
      {isLocalAttachment(attachment) && <UploadStatus attachment={attachment} />}
    </Stack>
  );
}

function UploadStatus({ attachment }: { attachment: LocalAttachment }): ReactNode {
  const state = useUploadState(attachment.id);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) {
      void uploadAttachment(attachment);
    }
  }, [attachment, isOffline]);

  if (state?.status === 'uploaded') {
    return null;
  }
  if (isOffline || !state) {
    return <Text variant="detail">Uploads when you’re back online</Text>;
  }
  if (state.status === 'uploading') {
    return (
      <ProgressBar
        progress={state.progress}
        hue="primary"
        accessibilityLabel={`Uploading ${attachment.name}`}
      />
    );
  }
  return (
    <Row>
      <Stack isFlexible>
        <Text variant="detail" hue="error" role="alert">
          {`Not uploaded. ${state.message}`}
        </Text>
      </Stack>
      <Button
        label="Retry"
        accessibilityLabel={`Retry ${attachment.name}`}
        variant="tonal"
        size="small"
        onPress={() => void uploadAttachment(attachment)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  thumbnail: { width: targetSize.regular, height: targetSize.regular },
  text: { flex: 1, minWidth: 0, justifyContent: 'center', minHeight: targetSize.small },
});
