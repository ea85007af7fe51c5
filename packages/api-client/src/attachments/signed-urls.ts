import { queryClient } from '../cache/query-client';
import { getCurrentTimestamp } from '../clock/clock';
import type { AttachmentResponse } from '../generated';

const EXPIRY_MARGIN_SECONDS = 60;

/** Returns `attachment` with valid URLs. If they have expired, refetches its record once. */
export async function refreshAttachment(
  attachment: AttachmentResponse,
): Promise<AttachmentResponse> {
  if (!isUrlExpired(attachment.url)) {
    return attachment;
  }
  await queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => findCopies(state.data, attachment.id).length > 0 },
    { cancelRefetch: false },
  );
  const copies = findCopies(queryClient.getQueriesData({ type: 'active' }), attachment.id);
  return copies.find(({ url }) => !isUrlExpired(url)) ?? attachment;
}

export function isUrlExpired(url: string): boolean {
  const expirySeconds = Number(/[?&]expires=(\d+)/.exec(url)?.[1]);
  return expirySeconds - Date.parse(getCurrentTimestamp()) / 1000 < EXPIRY_MARGIN_SECONDS;
}

/** Returns each occurrence of the attachment with `attachmentId`, at any depth of `data`. */
function findCopies(data: unknown, attachmentId: string): AttachmentResponse[] {
  if (typeof data !== 'object' || data === null) {
    return [];
  }
  if (isAttachmentResponse(data)) {
    return data.id === attachmentId ? [data] : [];
  }
  return Object.values(data).flatMap((value) => findCopies(value, attachmentId));
}

function isAttachmentResponse(data: object): data is AttachmentResponse {
  return 'thumbnailUrl' in data && 'sizeBytes' in data;
}
