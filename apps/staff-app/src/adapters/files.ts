import type { FileStore, LocalFile } from '@chalkline/api-client';

export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}

/** Every value is a fraction of the rotated image's width or height. */
export interface CropRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ImageEdits {
  /** Clockwise, a multiple of 90. It applies before `crop`. */
  rotationDegrees: number;
  crop: CropRect;
}

/** Each picker resolves to an empty list if the user cancels. */
export interface MediaAdapter {
  pickImages(maxCount: number): Promise<LocalFile[]>;
  takePhoto(): Promise<LocalFile[] | 'denied'>;
  pickDocuments(options: { allowsMultiple: boolean; mimes?: string[] }): Promise<LocalFile[]>;
  /** Returns a copy of at most 2048 px without metadata: a PNG for a PNG, otherwise a JPEG. */
  renderImage(file: LocalFile, edits?: ImageEdits): Promise<LocalImage>;
}

export interface FilesAdapter extends MediaAdapter, FileStore {
  /** Downloads `url`, which needs no token, to a temporary file. */
  downloadFile(url: string, file: Pick<LocalFile, 'name' | 'mime'>): Promise<LocalFile>;
  /** Writes `content` to a temporary file. */
  writeFile(
    content: string | Uint8Array<ArrayBuffer>,
    file: Pick<LocalFile, 'name' | 'mime'>,
  ): Promise<LocalFile>;
  /** Opens the phone's share sheet. */
  shareFile(file: LocalFile): Promise<void>;
}
