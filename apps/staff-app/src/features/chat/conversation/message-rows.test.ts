import { parseSchoolTimestamp } from '@chalkline/api-client';
import { expect, test } from '@jest/globals';

import { createMessageRows } from './message-rows';

const MESSAGES = [
  ['mei', '2027-01-11T23:59:00Z'],
  ['mei', '2027-01-12T00:01:00Z'],
  ['mei', '2027-01-12T00:02:00Z'],
  ['mei', '2027-01-12T00:30:00Z'],
  ['sam', '2027-01-12T00:31:00Z'],
].map(([senderId, sentAt], index) => ({ senderId, sentAt, sequence: index + 1, kind: 'text' }));

const ROWS = createMessageRows(MESSAGES, {
  userId: 'sam',
  today: '2027-01-12',
  convertTimestamp: parseSchoolTimestamp,
});

test('the first message of each day has its label', () => {
  const labels = ROWS.map(({ dayLabel }) => dayLabel);

  expect(labels).toEqual(['Yesterday', 'Today', undefined, undefined, undefined]);
});

test('a new day, a pause or another sender starts a run', () => {
  expect(ROWS.map(({ startsRun }) => startsRun)).toEqual([true, true, false, true, true]);
});
