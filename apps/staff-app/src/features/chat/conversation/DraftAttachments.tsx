import { isImageAttachment, type LocalAttachment } from '@chalkline/api-client/attachments';
import { IconButton, radius, Row, spacing, targetSize, Text, useTheme } from '@chalkline/ui';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AttachmentThumbnail } from '../../../components/attachments/AttachmentThumbnail';
import { FileIcon } from '../../../components/attachments/FileIcon';
import { ImageViewer } from '../../../components/attachments/ImageViewer';

interface DraftAttachmentsProps {
  attachments: readonly LocalAttachment[];
  onChange(attachments: LocalAttachment[]): void;
}

/** The files of the next message, in a horizontal list above the input. */
export function DraftAttachments({ attachments, onChange }: DraftAttachmentsProps): ReactNode {
  const backgroundColor = useTheme().hues.neutral.tint;
  const [viewedId, setViewedId] = useState<string | null>(null);
  if (attachments.length === 0) {
    return null;
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        {attachments.map((attachment) => (
          <Row key={attachment.id} gap="sm" style={[styles.item, { backgroundColor }]}>
            {isImageAttachment(attachment) ? (
              <AttachmentThumbnail
                attachment={attachment}
                onPress={() => setViewedId(attachment.id)}
                style={styles.thumbnail}
              />
            ) : (
              <FileIcon mime={attachment.mime} />
            )}
            <Text variant="detail" numberOfLines={2} style={styles.name}>
              {attachment.description ?? attachment.name}
            </Text>
            <IconButton
              icon={XIcon}
              accessibilityLabel={`Remove ${attachment.name}`}
              onPress={() => onChange(attachments.filter(({ id }) => id !== attachment.id))}
            />
          </Row>
        ))}
      </ScrollView>
      {viewedId && (
        <ImageViewer
          images={attachments.filter(isImageAttachment)}
          imageId={viewedId}
          onChange={setViewedId}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { padding: spacing.xs, borderRadius: radius.tile },
  thumbnail: { width: targetSize.small, height: targetSize.small },
  name: { maxWidth: 96 },
});
