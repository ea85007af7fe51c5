import type { LocalFile } from '@chalkline/api-client';
import { getDocumentAsync } from 'expo-document-picker';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { CropRect, MediaAdapter } from '../files';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;
const JPEG = { format: SaveFormat.JPEG, mime: 'image/jpeg', extension: '.jpg' };
const PNG = { format: SaveFormat.PNG, mime: 'image/png', extension: '.png' };

/** `getFileSize` returns a file's size in bytes, which the pickers do not always report. */
export function createMediaAdapter(getFileSize: (uri: string) => Promise<number>): MediaAdapter {
  function convertImageResult({ assets }: ImagePicker.ImagePickerResult): Promise<LocalFile[]> {
    return Promise.all(
      (assets ?? []).map(async ({ uri, fileName, mimeType, fileSize }) => ({
        uri,
        name: fileName || 'Photo.jpg',
        mime: mimeType || JPEG.mime,
        sizeBytes: fileSize ?? (await getFileSize(uri)),
      })),
    );
  }

  return {
    async pickImages(maxCount) {
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      });
      return convertImageResult(result);
    },

    async takePhoto() {
      if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return 'denied';
      }
      return convertImageResult(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    },

    async pickDocuments({ allowsMultiple, mimes = ['*/*'] }) {
      const { assets } = await getDocumentAsync({ multiple: allowsMultiple, type: mimes });
      return Promise.all(
        (assets ?? []).map(async ({ uri, name, mimeType, size }) => ({
          uri,
          name,
          mime: mimeType || 'application/octet-stream',
          sizeBytes: size ?? (await getFileSize(uri)),
        })),
      );
    },

    async renderImage(file, edits) {
      const { format, mime, extension } = file.mime === PNG.mime ? PNG : JPEG;
      const rotationContext = ImageManipulator.manipulate(file.uri);
      if (edits?.rotationDegrees) {
        rotationContext.rotate(edits.rotationDegrees);
      }
      const { uri, width, height } = await renderContext(rotationContext, (rotatedImage) =>
        renderContext(createCropContext(rotatedImage, edits?.crop), (image) =>
          image.saveAsync({ format, compress: JPEG_QUALITY }),
        ),
      );
      const name = file.name.replace(/\.\w+$/, '') + extension;
      return { uri, name, mime, width, height, sizeBytes: await getFileSize(uri) };
    },
  };
}

/** Passes the result of `context` to `readImage`, then releases the memory of both. */
async function renderContext<Result>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

function createCropContext(image: ImageRef, crop: CropRect | undefined): ImageManipulatorContext {
  const context = ImageManipulator.manipulate(image);
  let { width, height } = image;
  if (crop) {
    const originX = Math.max(0, Math.floor(crop.x * width));
    const originY = Math.max(0, Math.floor(crop.y * height));
    // The native crop throws if rounding takes the rectangle outside the image.
    width = Math.min(scaleLength(width, crop.width), width - originX);
    height = Math.min(scaleLength(height, crop.height), height - originY);
    context.crop({ originX, originY, width, height });
  }
  const scale = MAX_EDGE_PIXELS / Math.max(width, height);
  if (scale < 1) {
    context.resize({ width: scaleLength(width, scale), height: scaleLength(height, scale) });
  }
  return context;
}

function scaleLength(pixelCount: number, factor: number): number {
  return Math.max(1, Math.round(pixelCount * factor));
}
