import type { LocalAttachment } from '../attachments/attachment';
import { getApiConfig } from '../config';

interface FileOwner {
  clientId: string;
  attachments: LocalAttachment[];
}

/** Returns the attachments of `message`, each with its stored copy's URI if it has one. */
export function resolveStoredFiles({ clientId, attachments }: FileOwner): LocalAttachment[] {
  const { fileStore } = getApiConfig();
  return attachments.map((attachment) => ({
    ...attachment,
    uri: fileStore.findStoredUri(clientId, attachment.id) ?? attachment.uri,
  }));
}

/** Copies the files of `message` out of the cache, which the OS can clear before a retry. */
export async function storeFiles({ clientId, attachments }: FileOwner): Promise<void> {
  const { fileStore } = getApiConfig();
  try {
    for (const { id, uri } of attachments) {
      await fileStore.storeFile(clientId, id, uri);
    }
  } catch (error) {
    // The originals can still be sent, so a full disk must not prevent sending.
    console.warn(`Cannot store the files of message ${clientId}.`, error);
    fileStore.deleteStoredFiles(clientId);
  }
}

export function deleteStoredFiles({ clientId, attachments }: FileOwner): void {
  if (attachments.length > 0) {
    getApiConfig().fileStore.deleteStoredFiles(clientId);
  }
}
