import type { LocalFile } from '@chalkline/api-client';
import type { FilesAdapter, ImageEdits, LocalImage } from '@chalkline/staff-app/adapters';

const ONE_PIXEL_PNG = Uint8Array.from(
  atob(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  ),
  (character) => character.charCodeAt(0),
);

type FileName = Pick<LocalFile, 'name' | 'mime'>;

/** Files for Jest. An image uploads as a one-pixel PNG, and any other file as its own name. */
export class FakeFiles implements FilesAdapter {
  isCameraAllowed = true;
  readonly renderedEdits: ImageEdits[] = [];
  readonly sharedFiles: LocalFile[] = [];
  readonly storedUris = new Set<string>();
  /** The content that `writeFile` received, by file name. */
  readonly writtenContents = new Map<string, string | Uint8Array>();
  private selection: LocalFile[] = [];

  /** Sets what the next picker returns. An omitted property describes a small PNG. */
  selectFiles(...files: Partial<LocalFile>[]): void {
    this.selection = files.map(({ name = 'Photo.png', ...properties }) => ({
      ...createFile({ name, mime: 'image/png' }),
      ...properties,
    }));
  }

  async pickImages(): Promise<LocalFile[]> {
    return this.selection.splice(0);
  }

  async takePhoto(): Promise<LocalFile[] | 'denied'> {
    return this.isCameraAllowed ? this.selection.splice(0) : 'denied';
  }

  async pickDocuments(): Promise<LocalFile[]> {
    return this.selection.splice(0);
  }

  async renderImage(file: LocalFile, edits?: ImageEdits): Promise<LocalImage> {
    if (edits) {
      this.renderedEdits.push(edits);
    }
    return { ...createFile(file), width: 2048, height: 1536 };
  }

  async createFormData({ name, mime }: LocalFile): Promise<FormData> {
    const content = mime.startsWith('image/') ? ONE_PIXEL_PNG : name;
    const formData = new FormData();
    formData.append('file', new Blob([content], { type: mime }), name);
    return formData;
  }

  async storeFile(writeId: string, fileId: string): Promise<void> {
    this.storedUris.add(getStoredUri(writeId, fileId));
  }

  findStoredUri(writeId: string, fileId: string): string | null {
    const uri = getStoredUri(writeId, fileId);
    return this.storedUris.has(uri) ? uri : null;
  }

  deleteStoredFiles(writeId: string): void {
    for (const uri of this.storedUris) {
      if (uri.startsWith(getStoredUri(writeId, ''))) {
        this.storedUris.delete(uri);
      }
    }
  }

  async downloadFile(_url: string, file: FileName): Promise<LocalFile> {
    return createFile(file);
  }

  async writeFile(content: string | Uint8Array, file: FileName): Promise<LocalFile> {
    this.writtenContents.set(file.name, content);
    return createFile(file);
  }

  async shareFile(file: LocalFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}

function createFile({ name, mime }: FileName): LocalFile {
  return { uri: `file:///cache/${name}`, name, mime, sizeBytes: 240 * 1024 };
}

function getStoredUri(writeId: string, fileId: string): string {
  return `file:///documents/${writeId}/${fileId}`;
}
