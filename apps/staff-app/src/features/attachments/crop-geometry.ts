// Crop rectangles and offsets are in fractions of the image, so they hold at any display size.
import type { CropRect } from '../../adapters';

export const FULL_CROP: CropRect = { x: 0, y: 0, width: 1, height: 1 };
const MIN_CROP_FRACTION = 0.15;

export interface Size {
  width: number;
  height: number;
}

export interface Offset {
  x: number;
  y: number;
}

export interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

export function rotateSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size with the proportions of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Returns the largest centred crop of `imageSize` whose width / height is `aspectRatio`. */
export function createCenteredCrop(imageSize: Size, aspectRatio: number): CropRect {
  const size = fitSize({ width: aspectRatio, height: 1 }, imageSize);
  const width = size.width / imageSize.width;
  const height = size.height / imageSize.height;
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** Returns the crop that covers the same pixels after a clockwise quarter turn. */
export function rotateCrop({ x, y, width, height }: CropRect): CropRect {
  return { x: 1 - y - height, y: x, width: height, height: width };
}

export function moveCrop(crop: CropRect, offset: Offset): CropRect {
  return {
    ...crop,
    x: clampValue(crop.x + offset.x, 0, 1 - crop.width),
    y: clampValue(crop.y + offset.y, 0, 1 - crop.height),
  };
}

/** Moves `corner` by `offset` within the image. The opposite corner stays fixed. */
export function resizeCrop(
  crop: CropRect,
  { isLeft, isTop }: Corner,
  offset: Offset,
  keepsAspectRatio: boolean,
): CropRect {
  const anchorX = isLeft ? crop.x + crop.width : crop.x;
  const anchorY = isTop ? crop.y + crop.height : crop.y;
  const maxWidth = isLeft ? anchorX : 1 - anchorX;
  const maxHeight = isTop ? anchorY : 1 - anchorY;
  let width = crop.width + (isLeft ? -offset.x : offset.x);
  let height = crop.height + (isTop ? -offset.y : offset.y);

  if (keepsAspectRatio) {
    const scale = clampValue(
      (width / crop.width + height / crop.height) / 2,
      MIN_CROP_FRACTION / Math.max(crop.width, crop.height),
      Math.min(maxWidth / crop.width, maxHeight / crop.height),
    );
    width = crop.width * scale;
    height = crop.height * scale;
  } else {
    width = clampValue(width, MIN_CROP_FRACTION, maxWidth);
    height = clampValue(height, MIN_CROP_FRACTION, maxHeight);
  }
  return {
    x: isLeft ? anchorX - width : anchorX,
    y: isTop ? anchorY - height : anchorY,
    width,
    height,
  };
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
