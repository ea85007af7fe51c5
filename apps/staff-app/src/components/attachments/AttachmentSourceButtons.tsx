import { radius, Row, spacing, Text, Touchable, useTheme, type Icon } from '@chalkline/ui';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { PaperclipIcon } from 'phosphor-react-native/src/icons/Paperclip';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { AttachmentSource } from './use-attachment-picker';

const ICON_SIZE = 24;
const BUTTONS: readonly { source: AttachmentSource; label: string; icon: Icon }[] = [
  { source: 'gallery', label: 'Gallery', icon: ImagesIcon },
  { source: 'camera', label: 'Camera', icon: CameraIcon },
  { source: 'files', label: 'Files', icon: PaperclipIcon },
];

interface AttachmentSourceButtonsProps {
  imagesOnly?: boolean;
  activeSource: AttachmentSource | null;
  onPress(source: AttachmentSource): void;
}

/** Gallery, Camera and Files, for `useAttachmentPicker`. */
export function AttachmentSourceButtons({
  imagesOnly,
  activeSource,
  onPress,
}: AttachmentSourceButtonsProps): ReactNode {
  const { color, tint } = useTheme().hues.primary;
  const buttons = BUTTONS.filter(({ source }) => !imagesOnly || source !== 'files');
  return (
    <Row gap="sm" align="stretch">
      {buttons.map(({ source, label, icon: IconComponent }) => (
        <Touchable
          key={source}
          aria-busy={source === activeSource}
          disabled={activeSource !== null}
          onPress={() => onPress(source)}
          style={[styles.button, { backgroundColor: tint }]}
        >
          {source === activeSource ? (
            <ActivityIndicator color={color} style={styles.spinner} />
          ) : (
            <IconComponent size={ICON_SIZE} color={color} weight="duotone" />
          )}
          <Text variant="button" hue="primary">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  spinner: { height: ICON_SIZE },
});
