import { isLocalAttachment, type Attachment } from '../attachments/attachment';
import type { OperationId } from '../cache/query-client';
import { getCurrentTimestamp } from '../clock/clock';
import { createUuid, getApiConfig } from '../config';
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

interface EnqueueOptions {
  /** The attachments that `variables` refers to. The write carries the local ones. */
  attachments?: readonly Attachment[];
  observer?: WriteObserver;
}

/** Queues a write and resolves once it is stored, without waiting for the network. */
export async function enqueueWrite<Variables>(
  { operationId }: WriteDefinition<Variables>,
  variables: NoInfer<Variables>,
  summary: WriteSummary,
  { attachments = [], observer }: EnqueueOptions = {},
): Promise<void> {
  const queue = getWriteQueue();
  const { fileStore } = getApiConfig();
  const id = createUuid();
  const createdAt = getCurrentTimestamp();
  const files = attachments.filter(isLocalAttachment);
  try {
    for (const file of files) {
      await fileStore.storeFile(id, file.id, file.uri);
    }
    await queue.enqueueWrite({ id, createdAt, operationId, variables, files, summary }, observer);
  } catch (error) {
    fileStore.deleteStoredFiles(id);
    throw error;
  }
}
