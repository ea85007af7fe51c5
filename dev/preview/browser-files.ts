import type { LocalFile } from '@chalkline/api-client';
import type { FilesAdapter } from '@chalkline/staff-app/adapters';

import { createMediaAdapter } from '../../apps/staff-app/src/adapters/native/media';

/** By write id, then by file id. Object URLs do not survive a reload. */
const storedUris = new Map<string, Record<string, string>>();

/** The app's own pickers and image processing, with object URLs in place of a file system. */
export const browserFiles: FilesAdapter = {
  ...createMediaAdapter(async (uri) => (await fetchBlob(uri)).size),

  async createFormData({ uri, name, mime }) {
    const formData = new FormData();
    formData.append('file', new Blob([await fetchBlob(uri)], { type: mime }), name);
    return formData;
  },

  async storeFile(writeId, fileId, sourceUri) {
    storedUris.set(writeId, { ...storedUris.get(writeId), [fileId]: sourceUri });
  },
  findStoredUri: (writeId, fileId) => storedUris.get(writeId)?.[fileId] ?? null,
  deleteStoredFiles: (writeId) => storedUris.delete(writeId),

  downloadFile: async (url, file) => createFile(await fetchBlob(url), file),
  writeFile: async (content, file) => createFile(new Blob([content], { type: file.mime }), file),

  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};

export async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`The file request returned status ${response.status}.`);
  }
  return response.blob();
}

function createFile(blob: Blob, { name, mime }: Pick<LocalFile, 'name' | 'mime'>): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mime, sizeBytes: blob.size };
}
