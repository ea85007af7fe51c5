import type { Attachment } from '@chalkline/api-client/attachments';
import { radius, Touchable, useTheme } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AttachmentImage } from './AttachmentImage';

interface AttachmentThumbnailProps {
  attachment: Attachment;
  onPress(): void;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function AttachmentThumbnail({
  attachment,
  onPress,
  style,
}: AttachmentThumbnailProps): ReactNode {
  const backgroundColor = useTheme().hues.neutral.tint;
  return (
    <Touchable
      aria-label={`View ${attachment.description ?? attachment.name}`}
      onPress={() => onPress()}
      style={[styles.thumbnail, { backgroundColor }, style]}
    >
      <AttachmentImage attachment={attachment} size="thumbnail" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.control, overflow: 'hidden' },
});
