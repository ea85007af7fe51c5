import type { RequestOptions } from '../generated/client';
import { client } from '../generated/client.gen';
import { authenticatedAxios } from './axios';

/** The server builds a workbook before it sends the first byte. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Downloads the file of a generated `<Operation>Data` request that needs an access token. */
export async function receiveFile(
  request: Pick<RequestOptions, 'url' | 'path' | 'query'>,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data } = await authenticatedAxios.get<ArrayBuffer>(client.buildUrl(request), {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    // An error's body is JSON, whatever the operation returns otherwise.
    transformResponse: (body: ArrayBuffer, headers) =>
      headers['content-type'] === 'application/json'
        ? JSON.parse(new TextDecoder().decode(body))
        : body,
  });
  return new Uint8Array(data);
}
