import type { LocalAttachment } from '../attachments/attachment';
import type { ErrorResponse } from '../generated';

/** What the "Not saved" list shows for a write, in the user's words. */
export interface WriteSummary {
  title: string;
  /** The values that the user entered. */
  detail: string;
}

/** The stored format of a write. Later releases must keep reading it (docs/offline.md). */
export interface QueuedWrite<Variables = unknown> {
  formatVersion: 1;
  /** Sent as the `Idempotency-Key` header. */
  id: string;
  /** Writes are sent in ascending order of this number. */
  sequence: number;
  operationId: string;
  variables: Variables;
  /** Uploaded before the write is sent. Read them with `listQueuedFiles`. */
  files?: readonly LocalAttachment[];
  summary: WriteSummary;
  createdAt: string;
  /** The server's reason for refusing the write, or null while the write is pending. */
  rejection: ErrorResponse | null;
}

export type NewWrite = Omit<QueuedWrite, 'formatVersion' | 'sequence' | 'rejection'>;
