import { beforeEach, expect, jest, test } from '@jest/globals';

import { mockServer } from '../../test/mock-server';
import { queryClient } from '../cache/query-client';
import { subscribeToSchoolUpdates } from './school-updates';

const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');

function countRosterRefetches() {
  jest.advanceTimersByTime(5_000);
  return invalidateQueries.mock.calls.filter(
    ([{ queryKey }]) => queryKey[0]._id === 'getTripRoster',
  ).length;
}

function receiveChange() {
  mockServer.socket.receiveEvent('school:changed', { actorId: 'admin-1' });
}

beforeEach(() => {
  jest.useFakeTimers();
  invalidateQueries.mockClear();
  subscribeToSchoolUpdates(mockServer.createSocket());
});

test('consecutive changes share one refetch', () => {
  receiveChange();
  receiveChange();

  expect(countRosterRefetches()).toBe(1);
});

test('a disconnection cancels the pending refetch', () => {
  receiveChange();

  mockServer.socket.receiveEvent('disconnect');

  expect(countRosterRefetches()).toBe(0);
});
