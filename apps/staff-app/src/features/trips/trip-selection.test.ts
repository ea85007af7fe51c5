import { expect, test } from '@jest/globals';

import { selectDefaultTrip } from './trip-selection';

const TODAY = '2027-01-12';
const MORNING = { id: 'morning', date: TODAY, direction: 'am', status: 'planned' };
const AFTERNOON = { id: 'afternoon', date: TODAY, direction: 'pm', status: 'planned' };

function selectTripId(trips, time) {
  return selectDefaultTrip(trips, { date: TODAY, time, weekday: 2 })?.id;
}

test.each([
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
])('at %s the default is the %s trip', (time, expectedId) => {
  expect(selectTripId([MORNING, AFTERNOON], time)).toBe(expectedId);
});

test('an active trip of today is the default at any time', () => {
  expect(selectTripId([{ ...MORNING, status: 'active' }, AFTERNOON], '15:00')).toBe('morning');
});

test('an active trip of an earlier date is not the default', () => {
  const earlierTrip = { ...AFTERNOON, date: '2027-01-11', status: 'active' };

  expect(selectTripId([earlierTrip, MORNING], '07:00')).toBe('morning');
});

test('a planned trip of a second route is preferred to an ended trip', () => {
  const endedTrip = { ...MORNING, id: 'ended', status: 'ended' };

  expect(selectTripId([endedTrip, MORNING], '08:00')).toBe('morning');
});
