import type { OperationId } from '../cache/query-client';
import { getCurrentTimestamp } from '../clock/clock';
import { createUuid } from '../config';
import type { QueuedWrite, WriteSummary } from './queued-write';
import type { WriteObserver } from './write-queue';
import { getWriteQueue } from './write-queue.store';

/** The `path` and `body` of a generated `<Operation>Data` type. */
export type WriteVariables<Data> = Omit<Data, 'url' | 'query'>;

export interface WriteRequestOptions {
  headers: { 'Idempotency-Key': string };
  signal: AbortSignal;
}

/** How the queue sends one kind of write. `Variables` is stored, so it must be plain JSON. */
export interface WriteDefinition<Variables = unknown, Response = unknown> {
  operationId: OperationId;
  sendRequest(variables: Variables, options: WriteRequestOptions): Promise<{ data: Response }>;
  /** Puts the response into the cache before the write leaves the queue. */
  updateCache?(response: Response, variables: Variables): Promise<void>;
  /** Queries to refetch once the write is saved. */
  invalidates?: readonly OperationId[];
}

/** Infers the type parameters of `definition`. List the result in its domain's `writes`. */
export function defineWrite<Variables, Response>(
  definition: WriteDefinition<Variables, Response>,
): WriteDefinition<Variables, Response> {
  return definition;
}

export function matchesDefinition<Variables>(
  write: QueuedWrite,
  definition: WriteDefinition<Variables>,
): write is QueuedWrite<Variables> {
  return write.operationId === definition.operationId;
}

/** Queues a write and resolves once it is stored, without waiting for the network. */
export async function enqueueWrite<Variables>(
  { operationId }: WriteDefinition<Variables>,
  variables: NoInfer<Variables>,
  summary: WriteSummary,
  observer?: WriteObserver,
): Promise<void> {
  await getWriteQueue().enqueueWrite(
    { id: createUuid(), createdAt: getCurrentTimestamp(), operationId, variables, summary },
    observer,
  );
}
