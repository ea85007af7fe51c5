import { create } from 'zustand';

import type { AttachmentResponse, UploadAttachmentData } from '../generated';
import { getErrorBody } from '../http/errors';
import { sendFile, type FileRequest } from '../http/send-file';
import type { LocalAttachment } from './attachment';

export type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'uploaded' }
  | { status: 'failed'; message: string };

interface Upload {
  response: Promise<AttachmentResponse>;
  abortController: AbortController;
}

const useUploadStore = create<Record<string, UploadState>>(() => ({}));
/** The running and finished uploads of the user session, by attachment id. */
const uploads = new Map<string, Upload>();
let lastUpload: Promise<void> = Promise.resolve();

/** Returns undefined until the upload of `attachmentId` starts. */
export function useUploadState(attachmentId: string): UploadState | undefined {
  return useUploadStore((states) => states[attachmentId]);
}

/** Uploads `attachment`, or returns its running or finished upload. A failed one starts again. */
export function uploadAttachment(attachment: LocalAttachment): Promise<AttachmentResponse> {
  const upload = uploads.get(attachment.id) ?? startUpload(attachment);
  uploads.set(attachment.id, upload);
  return upload.response;
}

export function cancelUpload(attachmentId: string): void {
  uploads.get(attachmentId)?.abortController.abort();
}

export function cancelAllUploads(): void {
  uploads.forEach(({ abortController }) => abortController.abort());
  uploads.clear();
  lastUpload = Promise.resolve();
  useUploadStore.setState({}, true);
}

function startUpload(attachment: LocalAttachment): Upload {
  const { id } = attachment;
  const abortController = new AbortController();
  const setState = (state: UploadState): void => useUploadStore.setState({ [id]: state });
  const request: FileRequest<UploadAttachmentData> = {
    method: 'PUT',
    url: '/api/v1/attachments/{attachment_id}',
    path: { attachment_id: id },
  };

  function reportProgress(progress: number): void {
    // Axios throttles progress events, so the last one can follow the response.
    if (useUploadStore.getState()[id]?.status === 'uploading') {
      setState({ status: 'uploading', progress });
    }
  }

  setState({ status: 'uploading', progress: 0 });
  // One at a time: a phone limits connections per host, and a waiting request would time out.
  const response = lastUpload.then(() =>
    sendFile<AttachmentResponse>(request, attachment, {
      abortController,
      onProgress: reportProgress,
    }),
  );
  lastUpload = response.then(
    () => setState({ status: 'uploaded' }),
    (error: unknown) => {
      uploads.delete(id);
      setState({ status: 'failed', message: getErrorBody(error).message });
    },
  );
  return { response, abortController };
}
