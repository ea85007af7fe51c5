import { create } from 'zustand';

import type { WriteQueue, WriteQueueState } from './write-queue';

/** The signed-in user's queue and its state. `queue` is null while no user session runs. */
export const useWriteQueueStore = create<WriteQueueState & { queue: WriteQueue | null }>(() => ({
  queue: null,
  writes: [],
  isDelayed: false,
}));

export function getWriteQueue(): WriteQueue {
  const { queue } = useWriteQueueStore.getState();
  if (!queue) {
    throw new Error('getWriteQueue was called without a user session.');
  }
  return queue;
}

export function retryWrites(writeIds: readonly string[]): Promise<void> {
  return getWriteQueue().retryWrites(writeIds);
}

export function discardWrite(writeId: string): Promise<void> {
  return getWriteQueue().removeWrite(writeId);
}
