import { expect, test } from '@jest/globals';

import ruleCases from '../shared-rule-cases.json';
import { calculateAverage, findMaxScoreError, findScoreError, parseScore } from './mark-rules';

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['12.', 12],
  ['0', 0],
  [' ', null],
])('parseScore reads %j as %j', (text, expected) => {
  expect(parseScore(text)).toBe(expected);
});

test.each(['12,5,1', 'NaN', '1e1', '0x10', '.'])('%j is a field error', (text) => {
  expect(findScoreError(parseScore(text), 20)).toBe('Enter a mark from 0 to 20.');
});

test.each(ruleCases.markRange)(
  '$score of $maxScore gives $message',
  ({ score, maxScore, message }) => {
    expect(findScoreError(score, maxScore)).toBe(message);
  },
);

test.each(ruleCases.markAverage)(
  '$scores of $maxScores average $average',
  ({ scores, maxScores, average }) => {
    const marks = scores.map((score, index) => ({ score, maxScore: maxScores[index] }));

    expect(calculateAverage(marks)).toBe(average);
  },
);

test('maxScore cannot fall below a score', () => {
  expect(findMaxScoreError(10, [null, 17.5])).toBe(
    'A student already has 17.5. Enter 17.5 or more.',
  );
});
