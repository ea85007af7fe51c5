import { getRetryDelayMs } from '../backoff';
import type { KeyValueStorage } from '../config';
import { getErrorBody, getErrorStatus, isTransientError } from '../http/errors';
import { readJsonByPrefix } from '../storage';
import type { NewWrite, QueuedWrite } from './queued-write';

const MAX_SERVER_ERROR_COUNT = 5;

export interface WriteQueueState {
  /** Pending and rejected writes, in ascending `sequence`. */
  writes: readonly QueuedWrite[];
  /** True from a transient failure until a write is saved or rejected. */
  isDelayed: boolean;
}

/** Receives the first outcome of a write on behalf of the form that made it. */
export interface WriteObserver {
  onSaved(response: unknown): void;
  onDelayed(): void;
  /** Returns true if the form still holds the input and shows `error`; the write is then dropped. */
  onRejected(error: unknown): boolean;
}

interface WriteQueueOptions {
  userId: string;
  storage: KeyValueStorage;
  sendWrite(write: QueuedWrite, signal: AbortSignal): Promise<unknown>;
  deleteFiles(writeId: string): void;
  onChange(state: WriteQueueState): void;
}

/** One user's writes: persisted first, then sent in order, one at a time. */
export class WriteQueue {
  private readonly options: WriteQueueOptions;
  private readonly keyPrefix: string;
  private readonly abortController = new AbortController();
  private readonly observers = new Map<string, WriteObserver>();
  private writes: readonly QueuedWrite[] = [];
  private lastSequence = 0;
  private lastEnqueue: Promise<unknown> = Promise.resolve();
  private isSending = false;
  private failureCount = 0;
  private serverErrorCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: WriteQueueOptions) {
    this.options = options;
    this.keyPrefix = `queue/${options.userId}/`;
  }

  /** Loads the stored writes and begins sending them. */
  async start(): Promise<void> {
    this.setWrites(await readJsonByPrefix<QueuedWrite>(this.options.storage, this.keyPrefix));
    this.lastSequence = this.writes.at(-1)?.sequence ?? 0;
    this.sendNow();
  }

  /** Aborts the request in flight and sends nothing more. Stored writes remain. */
  stop(): void {
    this.abortController.abort();
    clearTimeout(this.retryTimer);
  }

  /** Resolves once `write` is in storage, and rejects if it cannot be stored. */
  async enqueueWrite(write: NewWrite, observer?: WriteObserver): Promise<void> {
    const sequence = ++this.lastSequence;
    const storeWrite = (): Promise<void> =>
      this.storeWrite({ ...write, formatVersion: 1, sequence, rejection: null });
    if (observer) {
      this.observers.set(write.id, observer);
    }
    // Chained, so that a write is never sent before an earlier one that is still being stored.
    this.lastEnqueue = this.lastEnqueue.then(storeWrite, storeWrite);
    await this.lastEnqueue;

    if (this.failureCount > 0) {
      this.reportDelay();
    } else {
      this.sendNow();
    }
  }

  /** Returns rejected writes to the queue, in their original order. */
  async retryWrites(writeIds: readonly string[]): Promise<void> {
    for (const write of this.writes.filter(({ id }) => writeIds.includes(id))) {
      if (write.rejection) {
        await this.storeWrite({ ...write, rejection: null });
      }
    }
    this.sendNow();
  }

  async removeWrite(writeId: string): Promise<void> {
    const hasFiles = this.writes.some(({ id, files = [] }) => id === writeId && files.length > 0);
    await this.options.storage.removeItem(this.keyPrefix + writeId);
    this.setWrites(this.writes.filter(({ id }) => id !== writeId));
    if (hasFiles) {
      this.options.deleteFiles(writeId);
    }
  }

  /** Sends the pending writes without waiting for the retry delay. */
  sendNow(): void {
    if (!this.isSending) {
      clearTimeout(this.retryTimer);
      void this.sendPendingWrites();
    }
  }

  private async sendPendingWrites(): Promise<void> {
    this.isSending = true;
    try {
      for (let write = this.findNextWrite(); write; write = this.findNextWrite()) {
        await this.sendWrite(write);
      }
    } catch {
      // The write is still stored, and its idempotency key makes a second attempt safe.
      this.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  private findNextWrite(): QueuedWrite | undefined {
    return this.abortController.signal.aborted
      ? undefined
      : this.writes.find(({ rejection }) => rejection === null);
  }

  /** Resolves when `write` is saved or rejected, and throws if it must be retried. */
  private async sendWrite(write: QueuedWrite): Promise<void> {
    try {
      const response = await this.options.sendWrite(write, this.abortController.signal);
      this.resetFailureCounts();
      await this.removeWrite(write.id);
      this.takeObserver(write.id)?.onSaved(response);
    } catch (error) {
      const isServerError = getErrorStatus(error) === 500;
      this.serverErrorCount = isServerError ? this.serverErrorCount + 1 : 0;
      if (
        isServerError ? this.serverErrorCount < MAX_SERVER_ERROR_COUNT : isTransientError(error)
      ) {
        throw error;
      }
      this.resetFailureCounts();
      await this.rejectWrite(write, error);
    }
  }

  private async rejectWrite(write: QueuedWrite, error: unknown): Promise<void> {
    if (this.takeObserver(write.id)?.onRejected(error)) {
      await this.removeWrite(write.id);
    } else {
      await this.storeWrite({ ...write, rejection: getErrorBody(error) });
    }
  }

  private scheduleRetry(): void {
    if (this.abortController.signal.aborted) {
      return;
    }
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.sendNow(), getRetryDelayMs(this.failureCount));
    this.publishState();
    this.reportDelay();
  }

  private resetFailureCounts(): void {
    this.failureCount = 0;
    this.serverErrorCount = 0;
  }

  private reportDelay(): void {
    for (const { id } of this.writes) {
      this.takeObserver(id)?.onDelayed();
    }
  }

  private takeObserver(writeId: string): WriteObserver | undefined {
    const observer = this.observers.get(writeId);
    this.observers.delete(writeId);
    return observer;
  }

  private async storeWrite(write: QueuedWrite): Promise<void> {
    await this.options.storage.setItem(this.keyPrefix + write.id, JSON.stringify(write));
    this.setWrites([...this.writes.filter(({ id }) => id !== write.id), write]);
  }

  private setWrites(writes: QueuedWrite[]): void {
    this.writes = writes.sort((left, right) => left.sequence - right.sequence);
    this.publishState();
  }

  private publishState(): void {
    if (!this.abortController.signal.aborted) {
      this.options.onChange({ writes: this.writes, isDelayed: this.failureCount > 0 });
    }
  }
}
