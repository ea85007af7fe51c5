import type { LocalFile } from '@chalkline/api-client';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilesAdapter } from '../files';
import { createMediaAdapter } from './media';

declare global {
  interface FormData {
    /** React Native streams this kind of part from the file at `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

export const nativeFiles: FilesAdapter = {
  ...createMediaAdapter(async (uri) => new File(uri).size),

  async createFormData({ uri, name, mime }) {
    const formData = new FormData();
    formData.append('file', { uri, name, type: mime });
    return formData;
  },

  async storeFile(writeId, fileId, sourceUri) {
    const directory = getWriteDirectory(writeId);
    directory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(new File(directory, fileId));
  },

  findStoredUri(writeId, fileId) {
    const file = new File(getWriteDirectory(writeId), fileId);
    return file.exists ? file.uri : null;
  },

  deleteStoredFiles(writeId) {
    const directory = getWriteDirectory(writeId);
    if (directory.exists) {
      directory.delete();
    }
  },

  async downloadFile(url, { name, mime }) {
    const { uri, size } = await File.downloadFileAsync(url, createTemporaryPath(name));
    return { uri, name, mime, sizeBytes: size };
  },

  async writeFile(content, { name, mime }) {
    const file = createTemporaryPath(name);
    file.create();
    file.write(content);
    return { uri: file.uri, name, mime, sizeBytes: file.size };
  },

  shareFile: ({ uri, name, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: name }),
};

export async function describeRecording(uri: string): Promise<LocalFile> {
  return { uri, name: 'Voice message.m4a', mime: 'audio/mp4', sizeBytes: new File(uri).size };
}

function getWriteDirectory(writeId: string): Directory {
  return new Directory(Paths.document, 'queue', writeId);
}

/** A directory of its own lets the file keep `name`, which the share sheet shows. */
function createTemporaryPath(name: string): File {
  const directory = new Directory(Paths.cache, 'shared', randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, name.replace(/[/\\:*?"<>|#%[\]]/g, '_'));
}
