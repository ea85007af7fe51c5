import { expect, test } from '@jest/globals';

import { removeOption, validateChoices } from './choices';

const CHOICES = { options: ['a', 'b', 'c'], correctIndex: 1 };

test.each([0, 2])('removing option %i keeps the correct answer', (index) => {
  const { options, correctIndex } = removeOption(CHOICES, index);

  expect(options[correctIndex]).toBe('b');
});

test('removing the correct answer requires a new one', () => {
  expect(validateChoices(removeOption(CHOICES, 1))).toBe('Tick the correct answer.');
});
