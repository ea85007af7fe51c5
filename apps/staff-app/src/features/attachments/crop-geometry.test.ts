import { expect, test } from '@jest/globals';

import { createCenteredCrop, FULL_CROP, moveCrop, resizeCrop, rotateCrop } from './crop-geometry';

const CROP = { x: 0.25, y: 0.5, width: 0.5, height: 0.25 };
const TOP_LEFT = { isLeft: true, isTop: true };
const BOTTOM_RIGHT = { isLeft: false, isTop: false };

test('a square crop of a landscape image is centred', () => {
  expect(createCenteredCrop({ width: 400, height: 200 }, 1)).toEqual({
    x: 0.25,
    y: 0,
    width: 0.5,
    height: 1,
  });
});

test('a quarter turn keeps the same pixels in the crop', () => {
  expect(rotateCrop(CROP)).toEqual({ x: 0.25, y: 0.25, width: 0.25, height: 0.5 });
});

test('a moved crop stops at the image’s edges', () => {
  expect(moveCrop(CROP, { x: 2, y: -2 })).toEqual({ ...CROP, x: 0.5, y: 0 });
});

test('a corner stops at the image’s edges and leaves the opposite corner fixed', () => {
  expect(resizeCrop(CROP, TOP_LEFT, { x: -2, y: -2 }, false)).toEqual({
    x: 0,
    y: 0,
    width: 0.75,
    height: 0.75,
  });
});

test('a corner cannot cross the opposite corner', () => {
  expect(resizeCrop(FULL_CROP, BOTTOM_RIGHT, { x: -2, y: -2 }, false)).toEqual({
    x: 0,
    y: 0,
    width: 0.15,
    height: 0.15,
  });
});

test('a fixed aspect ratio holds at the image’s edge', () => {
  expect(resizeCrop(CROP, BOTTOM_RIGHT, { x: 2, y: 2 }, true)).toEqual({
    ...CROP,
    width: 0.75,
    height: 0.375,
  });
});
