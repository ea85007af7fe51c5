import type { LocalFile } from '@chalkline/api-client';
import type { LocalAttachment } from '@chalkline/api-client/attachments';
import { create } from 'zustand';

import type { LocalImage } from '../../adapters';

export interface EditableImage {
  /** Becomes the attachment's id. */
  id: string;
  /** The picked file. A crop is taken from it, at full resolution. */
  source: LocalFile;
  /** The upright, compressed copy that the editor shows. */
  preview: LocalImage;
}

interface ImageEditorRequest {
  images: readonly EditableImage[];
  onFinish(attachments: LocalAttachment[]): void;
}

/** The input of the ImageEditor screen. Route params cannot hold its callback. */
export const useImageEditorStore = create<{ request: ImageEditorRequest | null }>(() => ({
  request: null,
}));
