import { expect, test } from '@jest/globals';

import { getBusSignal } from './bus-signal';

const TRIP = { startedAt: '2027-01-12T07:30:00Z', isLocationEnabled: true, position: null };
const POSITION = { at: '2027-01-12T07:40:00Z' };

test.each([
  ['07:32:00', {}, true, 'live'],
  ['07:32:01', {}, true, 'stale'],
  ['07:42:00', { position: POSITION }, true, 'live'],
  ['07:42:01', { position: POSITION }, true, 'stale'],
  ['09:00:00', { isLocationEnabled: false }, true, 'locationOff'],
  ['09:00:00', { position: POSITION }, false, 'unknown'],
])('at %s, a trip with %j and isDataCurrent %s is %s', (time, fields, isDataCurrent, expected) => {
  const nowMs = Date.parse(`2027-01-12T${time}Z`);

  expect(getBusSignal({ ...TRIP, ...fields }, { nowMs, isDataCurrent }).status).toBe(expected);
});
