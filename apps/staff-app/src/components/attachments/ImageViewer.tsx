import type { Attachment } from '@chalkline/api-client/attachments';
import {
  brandColors,
  IconButton,
  Row,
  ScreenVisibilityContext,
  spacing,
  Text,
} from '@chalkline/ui';
import { StatusBar } from 'expo-status-bar';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { use, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttachmentImage } from './AttachmentImage';
import { useAttachmentActions } from './use-attachment-actions';
import { ZoomView } from './ZoomView';

interface ImageViewerProps {
  images: readonly Attachment[];
  imageId: string;
  /** Receives the id of the image to show next, or null to close the viewer. */
  onChange(imageId: string | null): void;
}

/** Shows one of `images` on the full screen, with zoom, its description and Share. */
export function ImageViewer(props: ImageViewerProps): ReactNode {
  const image = props.images.find(({ id }) => id === props.imageId);
  return use(ScreenVisibilityContext) && image && <ViewerModal {...props} image={image} />;
}

function ViewerModal({
  images,
  image,
  onChange,
}: ImageViewerProps & { image: Attachment }): ReactNode {
  const insets = useSafeAreaInsets();
  const { shareFile, isBusy, errorMessage } = useAttachmentActions(image);
  const index = images.indexOf(image);
  const hasSeveralImages = images.length > 1;
  const closeViewer = (): void => onChange(null);
  const moveIndex = (offset: number): void => onChange((images[index + offset] ?? image).id);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeViewer}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.bar}>
          <IconButton icon={XIcon} accessibilityLabel="Close photo" onPress={closeViewer} />
          <Text variant="rowTitle" color={brandColors.onHero} align="center" style={styles.title}>
            {hasSeveralImages ? `${index + 1} of ${images.length}` : 'Photo'}
          </Text>
          <IconButton
            icon={ExportIcon}
            accessibilityLabel="Share photo"
            isDisabled={isBusy}
            onPress={shareFile}
          />
        </Row>
        <ZoomView key={image.id} onSwipe={moveIndex}>
          <AttachmentImage attachment={image} size="full" />
        </ZoomView>
        <Row style={styles.bar}>
          {hasSeveralImages && (
            <IconButton
              icon={CaretLeftIcon}
              accessibilityLabel="Previous photo"
              isDisabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
          )}
          <ScrollView style={styles.caption}>
            <Text color={brandColors.onHero} align="center" aria-live="polite">
              {errorMessage ?? image.description ?? image.name}
            </Text>
          </ScrollView>
          {hasSeveralImages && (
            <IconButton
              icon={CaretRightIcon}
              accessibilityLabel="Next photo"
              isDisabled={index === images.length - 1}
              onPress={() => moveIndex(1)}
            />
          )}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: brandColors.imageBackground },
  bar: { padding: spacing.lg },
  title: { flex: 1 },
  caption: { flex: 1, maxHeight: 140 },
});
