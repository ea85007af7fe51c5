import { expect, test } from '@jest/globals';

import { buildTimeline } from './trip-timeline';

function createMark(time: string, fullName: string, values = {}) {
  const defaults = { kind: 'boarded', stopName: 'Mill Lane', recordedBy: 'driver', voidedAt: null };
  return { ...defaults, at: `2027-01-12T${time}:00Z`, fullName, ...values };
}

function listLines(direction: string, history: object[]) {
  const trip = { direction, history, startedBy: 'driver' };
  return buildTimeline(trip, (timestamp) => ({ time: timestamp.slice(11, 16) })).map(
    ({ time, title, detail }) => `${time} ${title}: ${detail}`,
  );
}

test('marks at one stop share an entry unless they are minutes apart', () => {
  const history = [
    createMark('07:40', 'Adam'),
    createMark('07:41', 'Zoe'),
    createMark('07:50', 'Lina'),
  ];

  expect(listLines('am', history)).toEqual([
    '07:40 2 boarded at Mill Lane: Adam, Zoe',
    '07:50 1 boarded at Mill Lane: Lina',
  ]);
});

test('in the afternoon, students board at school', () => {
  expect(listLines('pm', [createMark('15:30', 'Adam')])).toEqual([
    '15:30 1 boarded at school: Adam',
  ]);
});

test('an undone mark stays in the timeline', () => {
  const mark = createMark('07:40', 'Adam', { voidedAt: '2027-01-12T07:42:00Z' });

  expect(listLines('am', [mark])).toEqual(['07:42 Boarded undone: Adam · marked at 07:40']);
});

test('a mark by someone other than the driver names its author', () => {
  const mark = createMark('08:00', 'Adam', {
    kind: 'dropped',
    recordedBy: 'admin',
    recordedByName: 'Grace',
  });

  expect(listLines('am', [mark])).toEqual(['08:00 1 dropped at school: Adam · marked by Grace']);
});
