import { createFakeAdapters } from '@chalkline/dev-fakes';
import { expect, jest, test } from '@jest/globals';

import { authenticatedAxios, configureHttpClient } from './axios';
import { sendFile } from './send-file';

async function startUpload() {
  jest.useFakeTimers();
  configureHttpClient({ baseUrl: '', fileStore: createFakeAdapters().files });
  const sendRequest = jest
    .spyOn(authenticatedAxios, 'request')
    .mockReturnValue(new Promise(() => {}));
  void sendFile(
    { method: 'PUT', url: '/files' },
    { uri: 'file:///a', name: 'a.pdf', mime: 'application/pdf', sizeBytes: 1 },
  );
  await jest.advanceTimersByTimeAsync(0);
  return sendRequest.mock.lastCall[0];
}

test('an upload is aborted after 15 s without progress', async () => {
  const { signal } = await startUpload();

  jest.advanceTimersByTime(15_000);

  expect(signal.aborted).toBe(true);
});

test('progress restarts the timeout', async () => {
  const { signal, onUploadProgress } = await startUpload();

  jest.advanceTimersByTime(14_000);
  onUploadProgress({ progress: 0.5 });
  jest.advanceTimersByTime(14_000);

  expect(signal.aborted).toBe(false);
});
