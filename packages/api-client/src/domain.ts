import type { Account } from './auth/auth.store';
import type { OperationId } from './cache/query-client';
import type { WriteDefinition } from './queue/write-definition';
import type { ApiSocket } from './socket/socket.client';

/** What one API domain contributes to a user session. */
export interface Domain {
  writes?: readonly WriteDefinition[];
  /** Queries that stay on the phone for the screens that work offline. */
  persistedOperations?: readonly OperationId[];
  /** Fetches what those screens need. Runs at sign-in, on foregrounding and on reconnection. */
  prefetchQueries?(account: Account): Promise<void>;
  /** Loads local state before the first screen. Returns the function that runs at sign-out. */
  startSession?(userId: string): Promise<() => void>;
  /** Adds the listeners that keep the cache current. Runs once per user session. */
  subscribeToEvents?(socket: ApiSocket): void;
}
