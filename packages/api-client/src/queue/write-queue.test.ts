import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';

import { WriteQueue } from './write-queue';

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.clearAllTimers();
});

function createHttpError(status: number) {
  const data = { code: 'refused', message: `Status ${status}`, fields: {} };
  return Object.assign(new AxiosError(), { response: { status, data } });
}

function createWrite(id: string) {
  const summary = { title: id, detail: '' };
  return { id, operationId: 'startTrip', variables: { id }, summary, createdAt: '' };
}

/** Starts a queue whose requests fail with `errors`, in order, and then succeed. */
async function startQueue({ errors = [], userId = 'user-1', storage = AsyncStorage } = {}) {
  const sentIds = [];
  const state = { writes: [], isDelayed: false };
  const queue = new WriteQueue({
    userId,
    storage,
    onChange: (nextState) => Object.assign(state, nextState),
    sendWrite: async ({ id }) => {
      const error = errors[sentIds.push(id) - 1];
      if (error) {
        throw error;
      }
    },
  });
  await queue.start();
  return { queue, sentIds, state };
}

async function enqueueWrites(queue: WriteQueue, ...ids: string[]) {
  await Promise.all(ids.map((id) => queue.enqueueWrite(createWrite(id))));
  await jest.advanceTimersByTimeAsync(0);
}

test('sends writes in order and removes them from storage', async () => {
  const { queue, sentIds } = await startQueue();

  await enqueueWrites(queue, 'a', 'b', 'c');

  expect(sentIds).toEqual(['a', 'b', 'c']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each([
  ['a network error', new AxiosError()],
  ...[401, 429, 502, 503, 504].map((status) => [`status ${status}`, createHttpError(status)]),
])('retries %s without limit and holds back later writes', async (_name, error) => {
  const { queue, sentIds } = await startQueue({ errors: Array(20).fill(error) });

  await enqueueWrites(queue, 'a', 'b');
  await jest.runAllTimersAsync();

  expect(sentIds).toEqual([...Array(21).fill('a'), 'b']);
});

test.each([402, 403, 404, 422])('keeps a write refused with %i and continues', async (status) => {
  const { queue, sentIds, state } = await startQueue({ errors: [createHttpError(status)] });

  await enqueueWrites(queue, 'a', 'b');

  expect(sentIds).toEqual(['a', 'b']);
  expect(state.writes).toMatchObject([{ id: 'a', rejection: { message: `Status ${status}` } }]);
});

test.each([
  [4, 0],
  [5, 1],
])('after %i consecutive 500s, %i writes are rejected', async (errorCount, rejectedCount) => {
  const { queue, state } = await startQueue({
    errors: Array(errorCount).fill(createHttpError(500)),
  });

  await enqueueWrites(queue, 'a');
  await jest.runAllTimersAsync();

  expect(state.writes).toHaveLength(rejectedCount);
});

test('sends stored writes before new ones after a restart', async () => {
  const firstLaunch = await startQueue({ errors: [new AxiosError()] });
  await enqueueWrites(firstLaunch.queue, 'z', 'y');
  firstLaunch.queue.stop();

  const { queue, sentIds } = await startQueue();
  await enqueueWrites(queue, 'x');

  expect(sentIds).toEqual(['z', 'y', 'x']);
});

test('never shows or sends the writes of another user', async () => {
  const firstUser = await startQueue({ errors: [new AxiosError()] });
  await enqueueWrites(firstUser.queue, 'a');
  firstUser.queue.stop();

  const { sentIds, state } = await startQueue({ userId: 'user-2' });
  await jest.runAllTimersAsync();

  expect([sentIds, state.writes]).toEqual([[], []]);
});

test('retries rejected writes in their original order', async () => {
  const { queue, sentIds } = await startQueue({ errors: Array(2).fill(createHttpError(422)) });
  await enqueueWrites(queue, 'a', 'b');

  await queue.retryWrites(['b', 'a']);
  await jest.runAllTimersAsync();

  expect(sentIds).toEqual(['a', 'b', 'a', 'b']);
});

test('sendNow skips the retry delay', async () => {
  const { queue, sentIds } = await startQueue({ errors: [new AxiosError()] });
  await enqueueWrites(queue, 'a');

  queue.sendNow();

  expect(sentIds).toEqual(['a', 'a']);
});

test('neither confirms nor sends a write that cannot be stored', async () => {
  const storage = { ...AsyncStorage, setItem: () => Promise.reject(new Error('Disk full')) };
  const { queue, sentIds, state } = await startQueue({ storage });

  await expect(queue.enqueueWrite(createWrite('a'))).rejects.toThrow('Disk full');

  expect([sentIds, state.writes]).toEqual([[], []]);
});

test.each([
  ['drops a refused write whose form is open', true, 0],
  ['keeps a refused write whose form has closed', false, 1],
])('%s', async (_name, isFormOpen, expectedCount) => {
  const { queue, state } = await startQueue({ errors: [createHttpError(422)] });

  await queue.enqueueWrite(createWrite('a'), { onRejected: () => isFormOpen });
  await jest.runAllTimersAsync();

  expect(state.writes).toHaveLength(expectedCount);
});

test('reports a delay to a form whose write is behind a failing one', async () => {
  const { queue } = await startQueue({ errors: [new AxiosError()] });
  await enqueueWrites(queue, 'a');
  const onDelayed = jest.fn();

  await queue.enqueueWrite(createWrite('b'), { onDelayed });

  expect(onDelayed).toHaveBeenCalledTimes(1);
});
