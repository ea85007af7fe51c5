import { expect, test } from '@jest/globals';

import { matchesSearch } from './search';

test.each([
  ['Émile Roux', 'emile', true],
  ['Łucja Nowak', 'NOWAK luc', true],
  ['Øystein Dahl', 'oys', true],
  ['Nguyễn Thảo', 'nguyen thao', true],
  ['Ștefan Popa', 'stefan', true],
  ["Liam O'Brien", 'o’brien', true],
  ['Zoe Hart', '', true],
  ['Zoe Hart', 'zoe reed', false],
])('matchesSearch(%j, %j) is %s', (text, searchText, expected) => {
  expect(matchesSearch(text, searchText)).toBe(expected);
});
