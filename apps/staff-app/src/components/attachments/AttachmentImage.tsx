import type { AttachmentResponse } from '@chalkline/api-client';
import {
  getAttachmentUri,
  isLocalAttachment,
  refreshAttachment,
  type Attachment,
} from '@chalkline/api-client/attachments';
import { useTheme } from '@chalkline/ui';
import { Image } from 'expo-image';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

interface AttachmentImageProps {
  attachment: Attachment;
  /** A thumbnail covers its parent; a full image fits inside it. */
  size: 'thumbnail' | 'full';
}

/** An image that is cached by attachment id. It renews its URL if that has expired. */
export function AttachmentImage({ attachment, size }: AttachmentImageProps): ReactNode {
  const color = useTheme().palette.inputBorder;
  const [refreshedAttachment, setRefreshedAttachment] = useState<AttachmentResponse>();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const source = refreshedAttachment ?? attachment;

  function handleError(): void {
    setStatus('failed');
    if (!isLocalAttachment(source)) {
      void refreshAttachment(source).then(
        (result) => result !== source && setRefreshedAttachment(result),
      );
    }
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      {status === 'loading' && size === 'full' && <ActivityIndicator color={color} />}
      {status === 'failed' && <ImageBrokenIcon size={28} color={color} weight="duotone" />}
      <Image
        source={{ uri: getAttachmentUri(source, size), cacheKey: `${attachment.id}/${size}` }}
        accessibilityLabel={attachment.description ?? attachment.name}
        contentFit={size === 'full' ? 'contain' : 'cover'}
        allowDownscaling={size === 'thumbnail'}
        onLoad={() => setStatus('loaded')}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
