import type { LocalFile } from '@chalkline/api-client';
import {
  createAudioPlayer,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
  type AudioStatus,
  type RecordingOptions,
} from 'expo-audio';
import { useMemo } from 'react';

import type { AudioAdapter, PlayerStatus, Recorder } from '../audio';

// This preset is AAC on both platforms. In mono at 64 kbit/s, two minutes take 1 MB.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const SILENCE_DECIBELS = -60;
const PLAYER_UPDATE_INTERVAL_MS = 100;

type DescribeRecording = (uri: string) => Promise<LocalFile>;

export function createAudioAdapter(describeRecording: DescribeRecording): AudioAdapter {
  return {
    // On Android, even a request for a granted permission can pause the activity and end the hold.
    requestPermission: async () =>
      (await getRecordingPermissionsAsync()).granted ||
      (await requestRecordingPermissionsAsync()).granted,

    useRecorder() {
      const recorder = useAudioRecorder(RECORDING_OPTIONS);
      return useMemo(() => wrapRecorder(recorder, describeRecording), [recorder]);
    },

    async createPlayer(uri, onStatus) {
      await setAudioMode({ allowsRecording: false });
      const player = createAudioPlayer(uri, { updateInterval: PLAYER_UPDATE_INTERVAL_MS });
      const subscription = player.addListener('playbackStatusUpdate', (status) =>
        onStatus({ state: getPlayerState(status), positionMs: status.currentTime * 1000 }),
      );
      return {
        play: () => player.play(),
        pause: () => player.pause(),
        seekTo: (positionMs) => player.seekTo(positionMs / 1000),
        release() {
          subscription.remove();
          player.pause();
          player.remove();
          player.release();
        },
      };
    },
  };
}

function wrapRecorder(recorder: AudioRecorder, describeRecording: DescribeRecording): Recorder {
  return {
    async startRecording(maxDurationMs) {
      await setAudioMode({ allowsRecording: true });
      // With options, each recording gets a new file; the previous one may still be uploading.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record({ forDuration: maxDurationMs / 1000 });
    },

    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
      const level = Math.min(Math.max(1 - metering / SILENCE_DECIBELS, 0), 1);
      return { isRecording, durationMs: durationMillis, level };
    },

    async stopRecording() {
      try {
        // At `forDuration` the recorder has already stopped itself.
        if (recorder.isRecording || recorder.getStatus().canRecord) {
          await recorder.stop();
        }
      } finally {
        await setAudioMode({ allowsRecording: false });
      }
      if (!recorder.uri) {
        throw new Error('The recorder has no uri after stop.');
      }
      return describeRecording(recorder.uri);
    },
  };
}

/** While `allowsRecording` is on, an iPhone plays through its earpiece. */
function setAudioMode(mode: { allowsRecording: boolean }): Promise<void> {
  return setAudioModeAsync({ ...mode, playsInSilentMode: true });
}

function getPlayerState(status: AudioStatus): PlayerStatus['state'] {
  if (status.error) {
    return 'failed';
  }
  if (status.didJustFinish) {
    return 'finished';
  }
  if (!status.isLoaded || status.isBuffering) {
    return 'loading';
  }
  return status.playing ? 'playing' : 'paused';
}
