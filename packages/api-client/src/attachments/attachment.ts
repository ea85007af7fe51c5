import { resolveUrl, type LocalFile } from '../config';
import type { AttachmentReference, AttachmentResponse } from '../generated';

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_DESCRIPTION_LENGTH = 500;

const RASTER_MIMES = ['image/jpeg', 'image/png', 'image/webp'];

/** A picked file. The phone generates `id`, so a repeated upload is stored once. */
export interface LocalAttachment extends LocalFile {
  id: string;
  description: string | null;
}

export type Attachment = AttachmentResponse | LocalAttachment;

export function isLocalAttachment(attachment: Attachment): attachment is LocalAttachment {
  return 'uri' in attachment;
}

export function isImageAttachment({ mime }: Attachment): boolean {
  return RASTER_MIMES.includes(mime);
}

export function getAttachmentUri(attachment: Attachment, size: 'full' | 'thumbnail'): string {
  if (isLocalAttachment(attachment)) {
    return attachment.uri;
  }
  return resolveUrl((size === 'thumbnail' && attachment.thumbnailUrl) || attachment.url);
}

/** Returns `attachments` in the form that a request body takes. */
export function createAttachmentReferences(
  attachments: readonly Attachment[],
): AttachmentReference[] {
  return attachments.map(({ id, description }) => ({ id, description }));
}
