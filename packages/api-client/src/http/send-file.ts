import { getApiConfig, type LocalFile } from '../config';
import type { RequestOptions } from '../generated/client';
import { client } from '../generated/client.gen';
import { authenticatedAxios } from './axios';
import { REQUEST_TIMEOUT_MS } from './public-client';

/** A generated `<Operation>Data` type without its multipart body. */
export type FileRequest<Data> = Omit<Data, 'body'> & { method: 'POST' | 'PUT' };

interface SendFileOptions {
  abortController?: AbortController;
  timeoutMs?: number;
  /** `progress` is from 0 to 1. */
  onProgress?(progress: number): void;
}

/**
 * Sends `file` as a multipart body, and times out after `timeoutMs` without progress.
 * The generated functions take only a `Blob`, which a phone would have to hold in memory.
 */
export async function sendFile<Response>(
  request: FileRequest<Pick<RequestOptions, 'url' | 'path' | 'query'>>,
  file: LocalFile,
  {
    abortController = new AbortController(),
    timeoutMs = REQUEST_TIMEOUT_MS,
    onProgress,
  }: SendFileOptions = {},
): Promise<Response> {
  const formData = await getApiConfig().fileStore.createFormData(file);
  const abortRequest = (): void => abortController.abort();
  let timeoutTimer = setTimeout(abortRequest, timeoutMs);
  try {
    const { data } = await authenticatedAxios.request<Response>({
      method: request.method,
      url: client.buildUrl(request),
      data: formData,
      // Without it, axios declares a URL-encoded body on a phone, which Android refuses to send.
      headers: { 'Content-Type': 'multipart/form-data' },
      signal: abortController.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(timeoutTimer);
        timeoutTimer = setTimeout(abortRequest, timeoutMs);
        onProgress?.(progress);
      },
    });
    return data;
  } finally {
    clearTimeout(timeoutTimer);
  }
}
