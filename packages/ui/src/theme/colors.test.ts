import { describe, expect, test } from '@jest/globals';

import { darkHues, darkPalette, lightHues, lightPalette } from './colors';

const MIN_CONTRAST = 4.5;

function parseChannels(hexColor: string) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

/** Returns the WCAG relative luminance of `hexColor` drawn over `backdrop`. */
function calculateLuminance(hexColor: string, backdrop: string) {
  const [alpha = 1] = parseChannels(hexColor).slice(3);
  const [red, green, blue] = parseChannels(backdrop)
    .map((channel, index) => channel * (1 - alpha) + parseChannels(hexColor)[index] * alpha)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightPalette, lightHues],
  ['dark', darkPalette, darkHues],
])('%s theme', (_name, { surface, background }, hues) => {
  const colorPairs = Object.values(hues).flatMap(({ color, tint, fill, onFill }) => [
    [color, tint],
    [color, background],
    [onFill, fill],
  ]);

  test('all text colours have a contrast of at least 4.5', () => {
    const failingPairs = colorPairs.filter((pair) => {
      const values = pair.map((color) => calculateLuminance(color, surface) + 0.05);
      return Math.max(...values) / Math.min(...values) < MIN_CONTRAST;
    });

    expect(failingPairs).toEqual([]);
  });
});
