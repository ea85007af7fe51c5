import { isImageAttachment, type Attachment } from '@chalkline/api-client/attachments';
import { IconButton, Row, spacing, Stack, Text, Touchable, useTheme } from '@chalkline/ui';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { joinDetails } from '../../formatting/details';
import { formatFileSize } from '../../formatting/file-sizes';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { FileIcon } from './FileIcon';
import { ImageViewer } from './ImageViewer';
import { useAttachmentActions } from './use-attachment-actions';

interface AttachmentListProps {
  attachments: readonly Attachment[];
  /** Turn it off where the width is needed for the files' names. */
  hasShareButtons?: boolean;
}

/** A record's attachments: a grid of images that open the viewer, then a row for each file. */
export function AttachmentList({
  attachments,
  hasShareButtons = true,
}: AttachmentListProps): ReactNode {
  const [viewedId, setViewedId] = useState<string | null>(null);
  const images = attachments.filter(isImageAttachment);
  const documents = attachments.filter((attachment) => !isImageAttachment(attachment));
  if (attachments.length === 0) {
    return null;
  }
  return (
    <Stack>
      {images.length > 0 && (
        <View style={styles.grid}>
          {images.map((image) => (
            <Stack
              key={image.id}
              gap="xs"
              style={[styles.cell, images.length === 1 && styles.onlyCell]}
            >
              <AttachmentThumbnail
                attachment={image}
                onPress={() => setViewedId(image.id)}
                style={styles.thumbnail}
              />
              {image.description ? (
                <Text variant="detail" numberOfLines={2}>
                  {image.description}
                </Text>
              ) : null}
            </Stack>
          ))}
        </View>
      )}
      {documents.map((document) => (
        <FileRow key={document.id} attachment={document} hasShareButton={hasShareButtons} />
      ))}
      {viewedId && <ImageViewer images={images} imageId={viewedId} onChange={setViewedId} />}
    </Stack>
  );
}

function FileRow({
  attachment,
  hasShareButton,
}: {
  attachment: Attachment;
  hasShareButton: boolean;
}): ReactNode {
  const { name, mime, sizeBytes, description } = attachment;
  const { color } = useTheme().hues.primary;
  const { openFile, shareFile, isBusy, errorMessage } = useAttachmentActions(attachment);
  return (
    <Row gap="sm">
      <Touchable
        aria-label={`Open ${name}`}
        disabled={isBusy}
        onPress={openFile}
        style={styles.file}
      >
        <FileIcon mime={mime} />
        <Stack gap="none" isFlexible>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" hue={errorMessage ? 'error' : undefined}>
            {errorMessage ?? joinDetails(formatFileSize(sizeBytes), description)}
          </Text>
        </Stack>
        {isBusy && <ActivityIndicator color={color} />}
      </Touchable>
      {hasShareButton && (
        <IconButton
          icon={ExportIcon}
          accessibilityLabel={`Share ${name}`}
          isDisabled={isBusy}
          onPress={shareFile}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  onlyCell: { width: '100%' },
  thumbnail: { aspectRatio: 4 / 3 },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
