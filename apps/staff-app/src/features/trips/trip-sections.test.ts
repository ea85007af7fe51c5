import { expect, test } from '@jest/globals';

import { buildTripSections } from './trip-sections';

const STOPS = [
  { id: 'first', name: 'Orchard Way' },
  { id: 'second', name: 'Mill Lane' },
];
const ADAM = { rider: { fullName: 'Adam', stopId: 'second' }, state: 'boarded' };
const ZOE = { rider: { fullName: 'Zoe', stopId: 'first' }, state: 'unmarked' };

function describeSections(direction, statuses) {
  return buildTripSections(direction, STOPS, statuses).map(
    (section) => `${section.title}: ${section.statuses.map(({ rider }) => rider.fullName)}`,
  );
}

test('the morning visits the stops in order and ends at School with those who boarded', () => {
  expect(describeSections('am', [ADAM, ZOE])).toEqual([
    'Orchard Way: Zoe',
    'Mill Lane: Adam',
    'School: Adam',
  ]);
});

test('the afternoon starts at School with everyone and visits the stops in reverse', () => {
  expect(describeSections('pm', [ADAM, ZOE])).toEqual([
    'School: Adam,Zoe',
    'Mill Lane: Adam',
    'Orchard Way: Zoe',
  ]);
});

test('a rider without a stop gets a section', () => {
  const status = { rider: { fullName: 'Lina', stopId: null }, state: 'unmarked' };

  expect(describeSections('am', [status])).toContain('Other students: Lina');
});
