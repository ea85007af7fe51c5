import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import { array, assert, asyncProperty, constantFrom } from 'fast-check';

import { WriteQueue } from './write-queue';

const STEPS = array(constantFrom('write', 'write', 'wait', 'restart', 'reconnect'), {
  minLength: 5,
  maxLength: 30,
});
const FAULTS = array(constantFrom('none', 'requestLost', 'responseLost'), {
  maxLength: 40,
  size: 'max',
});

/** A server that applies each idempotency key once, behind a network that has `faults`. */
function createServer(faults: string[]) {
  const appliedIds = new Set<string>();
  const remainingFaults = [...faults];

  async function sendWrite({ id }, signal: AbortSignal) {
    const fault = remainingFaults.shift() ?? 'none';
    if (fault !== 'requestLost') {
      appliedIds.add(id);
    }
    await new Promise((resolve) => setTimeout(resolve, 100));
    if (fault !== 'none' || signal.aborted) {
      throw new AxiosError();
    }
  }
  return { appliedIds, sendWrite };
}

async function startQueue({ sendWrite }) {
  const queue = new WriteQueue({
    userId: 'user-1',
    storage: AsyncStorage,
    sendWrite,
    onChange: jest.fn(),
  });
  await queue.start();
  return queue;
}

test('every stored write reaches the server, in order, whatever is lost or restarted', async () => {
  jest.useFakeTimers();

  const property = asyncProperty(STEPS, FAULTS, async (steps, faults) => {
    const server = createServer(faults);
    const writeIds = [];
    let queue = await startQueue(server);
    for (const [index, step] of steps.entries()) {
      if (step === 'write') {
        writeIds.push(`write-${index}`);
        await queue.enqueueWrite({ id: `write-${index}` });
      } else if (step === 'restart') {
        queue.stop();
        queue = await startQueue(server);
      } else if (step === 'reconnect') {
        queue.sendNow();
      } else {
        await jest.advanceTimersByTimeAsync(750);
      }
    }
    await jest.runAllTimersAsync();

    expect([...server.appliedIds]).toEqual(writeIds);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  await assert(property, { seed: 1, numRuns: 150 });
});
