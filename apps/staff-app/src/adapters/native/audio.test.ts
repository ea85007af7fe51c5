import { beforeEach, expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import {
  createAudioPlayer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';

import { createAudioAdapter } from './audio';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  createAudioPlayer: jest.fn(),
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));

const audio = createAudioAdapter(async (uri) => ({ uri }));

function renderRecorder(status = {}) {
  const nativeRecorder = {
    uri: 'file:///voice.m4a',
    getStatus: () => status,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
  };
  useAudioRecorder.mockReturnValue(nativeRecorder);
  return { nativeRecorder, recorder: renderHook(audio.useRecorder).result.current };
}

beforeEach(() => jest.clearAllMocks());

test('a granted permission is not requested again', async () => {
  getRecordingPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await audio.requestPermission()).toBe(true);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])(
  'a missing permission resolves to the prompt’s result, %s',
  async (granted) => {
    getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
    requestRecordingPermissionsAsync.mockResolvedValue({ granted });

    expect(await audio.requestPermission()).toBe(granted);
  },
);

test('recording uses the AAC preset with metering and a limit in seconds', async () => {
  const { nativeRecorder, recorder } = renderRecorder();

  await recorder.startRecording(120_000);

  expect(nativeRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({ extension: '.m4a', isMeteringEnabled: true }),
  );
  expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 120 });
});

test('the audio mode allows recording only until it stops', async () => {
  const { recorder } = renderRecorder({ canRecord: true });

  await recorder.startRecording(120_000);
  await recorder.stopRecording();

  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ allowsRecording: true, playsInSilentMode: true }],
    [{ allowsRecording: false, playsInSilentMode: true }],
  ]);
});

test('a recorder that stopped at its limit is not stopped again', async () => {
  const { nativeRecorder, recorder } = renderRecorder({ canRecord: false });

  expect(await recorder.stopRecording()).toEqual({ uri: 'file:///voice.m4a' });
  expect(nativeRecorder.stop).not.toHaveBeenCalled();
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('%d dB is the level %d', (metering, expectedLevel) => {
  expect(renderRecorder({ metering }).recorder.getStatus().level).toBe(expectedLevel);
});

test.each([
  [{ error: 'Source error' }, 'failed'],
  [{ didJustFinish: true }, 'finished'],
  [{ isLoaded: false }, 'loading'],
  [{ isLoaded: true, playing: true }, 'playing'],
  [{ isLoaded: true, playing: false }, 'paused'],
])('the player status %j is %s', async (status, state) => {
  const addListener = jest.fn();
  const onStatus = jest.fn();
  createAudioPlayer.mockReturnValue({ addListener });
  await audio.createPlayer('file:///voice.m4a', onStatus);

  addListener.mock.lastCall[1]({ ...status, currentTime: 1.5 });

  expect(onStatus).toHaveBeenCalledWith({ state, positionMs: 1_500 });
});
