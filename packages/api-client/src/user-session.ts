import { cancelAllUploads, uploadAttachment } from './attachments/uploads';
import { refreshAccount } from './auth/auth.api';
import { useAuthStore } from './auth/auth.store';
import { invalidateOperations, queryClient } from './cache/query-client';
import { persistQueries, restoreQueries, waitForStoredQueries } from './cache/query-persistence';
import { getApiConfig } from './config';
import { DOMAINS } from './domains';
import { isTransientError } from './http/errors';
import { listQueuedFiles } from './queue/queued-files';
import type { QueuedWrite } from './queue/queued-write';
import { WriteQueue } from './queue/write-queue';
import { useWriteQueueStore } from './queue/write-queue.store';
import { useConnectivityStore } from './socket/connectivity.store';
import { SocketClient, type ApiSocket } from './socket/socket.client';

const WRITE_DEFINITIONS = DOMAINS.flatMap(({ writes = [] }) => writes);
const PERSISTED_OPERATIONS = DOMAINS.flatMap(({ persistedOperations = [] }) => persistedOperations);

/** Owns one signed-in user's cache, write queue and socket. */
export class UserSession {
  readonly userId: string;
  readonly socketClient = new SocketClient();
  private readonly queue: WriteQueue;
  private readonly stopCallbacks: (() => void)[] = [];

  constructor(userId: string) {
    this.userId = userId;
    this.queue = new WriteQueue({
      userId,
      storage: getApiConfig().storage,
      sendWrite,
      deleteFiles: (writeId) => getApiConfig().fileStore.deleteStoredFiles(writeId),
      onChange: (state) => useWriteQueueStore.setState(state),
    });
    this.socket.on('connect', () => {
      // Events may have been missed while the socket was closed.
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      this.synchronizeData();
    });
    DOMAINS.forEach((domain) => domain.subscribeToEvents?.(this.socket));
  }

  get socket(): ApiSocket {
    return this.socketClient.socket;
  }

  /** Resolves once the stored cache and queue are loaded. Needs no network. */
  async start(): Promise<void> {
    await restoreQueries(this.userId, PERSISTED_OPERATIONS);
    this.stopCallbacks.push(persistQueries(this.userId, PERSISTED_OPERATIONS));
    for (const domain of DOMAINS) {
      if (domain.startSession) {
        this.stopCallbacks.push(await domain.startSession(this.userId));
      }
    }
    await this.queue.start();
    useWriteQueueStore.setState({ queue: this.queue });
  }

  stop(): void {
    this.socketClient.disconnect();
    this.queue.stop();
    cancelAllUploads();
    this.stopCallbacks.forEach((callback) => callback());
    queryClient.clear();
    useWriteQueueStore.setState(useWriteQueueStore.getInitialState());
    useConnectivityStore.setState({ isSocketDown: false });
  }

  /** Reconnects and catches up, or closes the socket if the phone has no network. */
  updateConnection(): void {
    if (useConnectivityStore.getState().hasNetwork) {
      this.socketClient.connect();
      this.synchronizeData();
    } else {
      this.socketClient.disconnect();
    }
  }

  private synchronizeData(): void {
    const { account } = useAuthStore.getState();
    if (!account) {
      return;
    }
    this.queue.sendNow();
    // A failure leaves the stored data in use until the next connection or foregrounding.
    void Promise.allSettled([
      refreshAccount(),
      ...DOMAINS.map(async (domain) => domain.prefetchQueries?.(account)),
    ]);
  }
}

async function sendWrite(write: QueuedWrite, signal: AbortSignal): Promise<unknown> {
  const definition = WRITE_DEFINITIONS.find(({ operationId }) => operationId === write.operationId);
  if (!definition) {
    throw new Error(`No domain defines a write for operationId ${write.operationId}.`);
  }
  try {
    for (const file of listQueuedFiles(write)) {
      await uploadAttachment(file);
    }
    const headers = { 'Idempotency-Key': write.id };
    const { data } = await definition.sendRequest(write.variables, { headers, signal });
    await definition.updateCache?.(data, write.variables);
    // Otherwise a restart without signal would find the write in neither the queue nor the cache.
    await waitForStoredQueries();
    invalidateOperations(definition.invalidates ?? []);
    return data;
  } catch (error) {
    if (!isTransientError(error)) {
      // A refusal usually means that the user acted on outdated data.
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }
    throw error;
  }
}
