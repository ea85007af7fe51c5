import { beforeEach, expect, jest, test } from '@jest/globals';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createMediaAdapter } from './media';

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: require('@jest/globals').jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: () => mockContext },
}));

const HEIC_PHOTO = { uri: 'file:///a', name: 'IMG_0042.HEIC', mime: 'image/heic', sizeBytes: 1 };
const media = createMediaAdapter(async () => 500);
const image = {
  width: 4032,
  height: 3024,
  saveAsync: jest.fn(async () => ({ uri: 'file:///b' })),
  release: jest.fn(),
};
const mockContext = {
  crop: jest.fn(),
  resize: jest.fn(),
  release: jest.fn(),
  renderAsync: async () => image,
};

beforeEach(() => void jest.clearAllMocks());

test('a 4032 × 3024 HEIC becomes a 2048 × 1536 JPEG with a matching name and type', async () => {
  const result = await media.renderImage(HEIC_PHOTO);

  expect(mockContext.resize).toHaveBeenCalledWith({ width: 2048, height: 1536 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  expect(result).toMatchObject({ name: 'IMG_0042.jpg', mime: 'image/jpeg', sizeBytes: 500 });
});

test('a crop is clamped to the image and never enlarged', async () => {
  const crop = { x: 0.5, y: 0.5, width: 0.501, height: 0.501 };

  await media.renderImage(HEIC_PHOTO, { rotationDegrees: 0, crop });

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 2016,
    originY: 1512,
    width: 2016,
    height: 1512,
  });
  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('both contexts and images are released when saving fails', async () => {
  image.saveAsync.mockRejectedValueOnce(new Error('Disk full'));

  await expect(media.renderImage(HEIC_PHOTO)).rejects.toThrow('Disk full');

  expect(mockContext.release).toHaveBeenCalledTimes(2);
  expect(image.release).toHaveBeenCalledTimes(2);
});

test('a picked image gets the name, type and size that the picker omits', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a' }] });

  expect(await media.pickImages(3)).toEqual([
    { uri: 'file:///a', name: 'Photo.jpg', mime: 'image/jpeg', sizeBytes: 500 },
  ]);
});
