import { createUuid, type LocalFile } from '@chalkline/api-client';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
  type LocalAttachment,
} from '@chalkline/api-client/attachments';
import { useConfirmation } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { useEffect, useRef, useState } from 'react';

import { useAdapters, type FilesAdapter } from '../../adapters';
import { useImageEditorStore, type EditableImage } from './image-editor.store';

const PHOTO_MIME_PATTERN = /^image\/(jpeg|png|webp|hei[cf]|avif)$/;

export type AttachmentSource = 'gallery' | 'camera' | 'files';

interface AttachmentPickerOptions {
  /** The number of attachments that the item already has. */
  attachmentCount: number;
  /** Receives documents at once, and images when the user finishes the image editor. */
  onPick(attachments: LocalAttachment[]): void;
}

interface AttachmentPicker {
  pickAttachments(source: AttachmentSource): void;
  /** The source whose files are being picked or prepared. */
  activeSource: AttachmentSource | null;
  /** Says which files of the last pick were left out, and why. */
  errorMessage: string | undefined;
}

/** Picks files within the limits, and passes each photo through the image editor. */
export function useAttachmentPicker({
  attachmentCount,
  onPick,
}: AttachmentPickerOptions): AttachmentPicker {
  const { files, openSettings } = useAdapters();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [activeSource, setActiveSource] = useState<AttachmentSource | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const remainingCount = MAX_ATTACHMENT_COUNT - attachmentCount;
  // The editor finishes many renders after the pick began.
  const onPickRef = useRef(onPick);
  useEffect(() => {
    onPickRef.current = onPick;
  });

  async function pickFromSource(source: AttachmentSource): Promise<void> {
    const pickedFiles = await openPicker(files, source, remainingCount);
    if (pickedFiles === 'denied') {
      requestConfirmation({
        title: 'Allow the camera',
        message: 'To take a photo, turn on Camera for Chalkline in your phone’s settings.',
        icon: CameraIcon,
        confirmLabel: 'Open settings',
        onConfirm: () => void openSettings(),
      });
      return;
    }
    const { documents, images, errorMessages } = await prepareFiles(
      files,
      pickedFiles,
      remainingCount,
    );
    setErrorMessage(errorMessages.join(' ') || undefined);
    if (documents.length > 0) {
      onPickRef.current(documents);
    }
    if (images.length > 0 && navigation.isFocused()) {
      useImageEditorStore.setState({
        request: { images, onFinish: (attachments) => onPickRef.current(attachments) },
      });
      navigation.navigate('ImageEditor');
    }
  }

  function pickAttachments(source: AttachmentSource): void {
    if (remainingCount <= 0) {
      setErrorMessage(`You can attach up to ${MAX_ATTACHMENT_COUNT}. Remove one to add another.`);
      return;
    }
    setErrorMessage(undefined);
    setActiveSource(source);
    pickFromSource(source)
      .catch(() => setErrorMessage(`Couldn’t open your ${source}. Try again.`))
      .finally(() => setActiveSource(null));
  }

  return { pickAttachments, activeSource, errorMessage };
}

function openPicker(
  files: FilesAdapter,
  source: AttachmentSource,
  maxCount: number,
): Promise<LocalFile[] | 'denied'> {
  switch (source) {
    case 'gallery':
      return files.pickImages(maxCount);
    case 'camera':
      return files.takePhoto();
    case 'files':
      return files.pickDocuments({ allowsMultiple: true });
  }
}

interface PreparedFiles {
  documents: LocalAttachment[];
  images: EditableImage[];
  errorMessages: string[];
}

async function prepareFiles(
  files: FilesAdapter,
  pickedFiles: readonly LocalFile[],
  maxCount: number,
): Promise<PreparedFiles> {
  const documents: LocalAttachment[] = [];
  const images: EditableImage[] = [];
  const errorMessages: string[] = [];
  if (pickedFiles.length > maxCount) {
    const excessCount = pickedFiles.length - maxCount;
    errorMessages.push(
      `You can attach up to ${MAX_ATTACHMENT_COUNT}, so we left out ${excessCount}.`,
    );
  }
  // One at a time: a decoded camera photo takes about 50 MB.
  for (const file of pickedFiles.slice(0, maxCount)) {
    if (PHOTO_MIME_PATTERN.test(file.mime)) {
      try {
        images.push({ id: createUuid(), source: file, preview: await files.renderImage(file) });
      } catch {
        errorMessages.push(`Couldn’t read “${file.name}”.`);
      }
    } else if (file.sizeBytes > MAX_ATTACHMENT_BYTES) {
      errorMessages.push(`“${file.name}” is over the limit of 25 MB.`);
    } else {
      documents.push({ ...file, id: createUuid(), description: null });
    }
  }
  return { documents, images, errorMessages };
}
