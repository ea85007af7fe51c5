import { expect, test } from '@jest/globals';

import { lateRule } from '../shared-rule-cases.json';
import { isLateAllowed } from './late-rule';

test.each(lateRule)(
  'first slot $firstStart at $now: $isAllowed',
  ({ sheetDate, firstStart, now, isAllowed }) => {
    expect(isLateAllowed(sheetDate, firstStart, now)).toBe(isAllowed);
  },
);
