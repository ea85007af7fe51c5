import { expect, jest, test } from '@jest/globals';

import { useAuthStore } from '../auth/auth.store';
import { convertToSchoolTime, getCurrentTimestamp } from './clock';

test.each([
  ['2027-03-01T19:10:00Z', 780, { date: '2027-03-02', time: '08:10', weekday: 2 }],
  ['2027-01-11T02:00:00Z', -210, { date: '2027-01-10', time: '22:30', weekday: 7 }],
])('converts %s with an offset of %i minutes', (timestamp, offsetMinutes, expected) => {
  expect(convertToSchoolTime(timestamp, offsetMinutes)).toEqual(expected);
});

test('corrects the current time by the offset from the server clock', () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T08:10:00Z') });
  useAuthStore.setState({ clockOffsetMs: -6 * 60_000 });

  expect(getCurrentTimestamp()).toBe('2027-01-12T08:04:00.000Z');
});
