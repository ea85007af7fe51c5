import type { LocalAttachment } from '../attachments/attachment';
import { getApiConfig } from '../config';
import type { QueuedWrite } from './queued-write';

/**
 * Returns the stored copies of the files that `write` carries. A missing copy is omitted, so the
 * server refuses the write instead of the queue retrying its upload without end.
 */
export function listQueuedFiles({ id, files = [] }: QueuedWrite): LocalAttachment[] {
  return files.flatMap((file) => {
    const uri = getApiConfig().fileStore.findStoredUri(id, file.id);
    return uri ? [{ ...file, uri }] : [];
  });
}
