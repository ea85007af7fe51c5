import { expect, test } from '@jest/globals';

import { MATHEMATICS_SLOT } from '../../../test/school-fixtures';
import { formatWeekRange, getCurrentWeekStart, listDates } from '../../formatting/weeks';
import { proposeSlotValues } from './slot-values';
import { buildDays, listUpcomingOccurrences, listVisibleWeekdays } from './timetable-days';
import { formatOccurrenceStatus } from './timetable-text';

test.each([
  ['2027-01-10', 7, [7, 1, 2, 3, 4], '2027-01-10'],
  ['2027-01-14', 4, [7, 1, 2, 3, 4], '2027-01-10'],
  ['2027-01-15', 5, [7, 1, 2, 3, 4], '2027-01-17'],
  ['2027-01-15', 5, [1, 2, 3, 4, 5], '2027-01-11'],
  ['2027-01-10', 7, [1, 2, 3, 4, 5], '2027-01-11'],
])('on %s (weekday %i) the week of %j starts on %s', (date, weekday, weekdays, expected) => {
  expect(getCurrentWeekStart({ date, weekday, time: '08:00' }, weekdays)).toBe(expected);
});

test('a weekday outside the school days is visible if it has a slot', () => {
  expect(listVisibleWeekdays([7, 1], [{ weekday: 6 }])).toEqual([7, 1, 6]);
});

test.each([
  ['08:59', [], '2027-01-12'],
  ['09:00', [], '2027-01-19'],
  ['07:00', [{ date: '2027-01-12', name: 'Founders’ Day' }], '2027-01-19'],
])('at %s with holidays %j the next occurrence is on %s', (time, holidays, expectedDate) => {
  const days = buildDays(listDates('2027-01-12', 15), [MATHEMATICS_SLOT], holidays);

  const [occurrence] = listUpcomingOccurrences(days, { date: '2027-01-12', weekday: 2, time });

  expect(occurrence.date).toBe(expectedDate);
});

test.each([
  ['2027-01-11', '18:00', 'Next class · tomorrow'],
  ['2027-01-12', '06:00', 'Next class · at 08:15'],
  ['2027-01-12', '08:14', 'Next class · in 1 min'],
  ['2027-01-12', '08:15', 'Now · until 09:00'],
])('on %s at %s the status is "%s"', (date, time, expected) => {
  const occurrence = { date: '2027-01-12', slot: MATHEMATICS_SLOT };

  expect(formatOccurrenceStatus(occurrence, { date, time })).toBe(expected);
});

test('a week across two months names both', () => {
  expect(formatWeekRange(listDates('2027-03-29', 5))).toBe('29 Mar – 2 Apr');
});

test('a proposed slot follows the day’s last slot', () => {
  const values = proposeSlotValues([MATHEMATICS_SLOT], {
    classId: 'class-1',
    teacherId: 'user-1',
    weekday: 2,
  });

  expect(values).toMatchObject({ start: '09:00', end: '09:45', room: 'Room 12' });
});
