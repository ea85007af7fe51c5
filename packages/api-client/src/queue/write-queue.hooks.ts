import { useCallback, useEffect, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Attachment } from '../attachments/attachment';
import type { QueuedWrite, WriteSummary } from './queued-write';
import { enqueueWrite, type WriteDefinition } from './write-definition';
import type { WriteObserver } from './write-queue';
import { useWriteQueueStore } from './write-queue.store';

export type WriteResult<Response = unknown> =
  { status: 'saved'; response: Response } | { status: 'pending' };

export type SubmitWrite<Variables, Response> = (
  variables: Variables,
  summary: WriteSummary,
  attachments?: readonly Attachment[],
) => Promise<WriteResult<Response>>;

interface QueueStatus {
  pendingCount: number;
  rejectedCount: number;
  isDelayed: boolean;
}

/**
 * Returns a function that queues a write and awaits its first outcome, for editors that need the
 * server's answer. The promise rejects with a refusal while the caller is mounted; after that, a
 * refused write moves to the "Not saved" list.
 */
export function useSubmitWrite<Variables, Response>(
  definition: WriteDefinition<Variables, Response>,
): SubmitWrite<Variables, Response> {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useCallback(
    (variables, summary, attachments) =>
      new Promise((resolve, reject) => {
        const observer: WriteObserver = {
          onSaved: (response: Response) => resolve({ status: 'saved', response }),
          onDelayed: () => resolve({ status: 'pending' }),
          onRejected: (error) => {
            reject(error);
            return isMountedRef.current;
          },
        };
        enqueueWrite(definition, variables, summary, { attachments, observer }).catch(reject);
      }),
    [definition],
  );
}

export function useQueuedWrites(): readonly QueuedWrite[] {
  return useWriteQueueStore((state) => state.writes);
}

export function useQueueStatus(): QueueStatus {
  return useWriteQueueStore(
    useShallow(({ writes, isDelayed }) => {
      const rejectedCount = writes.filter(({ rejection }) => rejection).length;
      return { pendingCount: writes.length - rejectedCount, rejectedCount, isDelayed };
    }),
  );
}
