import { createUuid, type VoiceMetadata } from '@chalkline/api-client';
import type { LocalAttachment } from '@chalkline/api-client/attachments';

import type { Recorder } from '../../../adapters';

export const MAX_DURATION_MS = 120_000;
const MIN_DURATION_MS = 1_000;
const POLL_INTERVAL_MS = 100;
const BAR_COUNT = 28;

export const INITIAL_PROGRESS: VoiceMetadata = {
  durationMs: 0,
  waveform: Array.from({ length: BAR_COUNT }, () => 0),
};

export interface VoiceRecording {
  attachment: LocalAttachment;
  voice: VoiceMetadata;
}

interface CaptureObserver {
  /** `progress.waveform` holds the most recent levels. */
  onProgress(progress: VoiceMetadata): void;
  /** The recording reached `MAX_DURATION_MS`, or the OS interrupted it. */
  onInterrupt(): void;
}

/** One use of the microphone. `stop` may be called while `start` is still pending. */
export class VoiceCapture {
  private readonly recorder: Recorder;
  private readonly observer: CaptureObserver;
  private readonly levels: number[] = [];
  private durationMs = 0;
  private preparation: Promise<void> | undefined;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private isStopped = false;

  constructor(recorder: Recorder, observer: CaptureObserver) {
    this.recorder = recorder;
    this.observer = observer;
  }

  async start(): Promise<void> {
    if (this.isStopped) {
      return;
    }
    this.preparation = this.recorder.startRecording(MAX_DURATION_MS);
    await this.preparation;
    if (!this.isStopped) {
      this.pollTimer = setInterval(() => this.pollRecorder(), POLL_INTERVAL_MS);
    }
  }

  /** Returns null for a recording shorter than `MIN_DURATION_MS`. */
  async stop(): Promise<VoiceRecording | null> {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    if (!this.preparation) {
      return null;
    }
    await this.preparation;
    this.readStatus();
    if (this.durationMs < MIN_DURATION_MS) {
      // Android fails to stop a recording that has no audio yet. Its file is not needed.
      await Promise.allSettled([this.recorder.stopRecording()]);
      return null;
    }
    const file = await this.recorder.stopRecording();
    return {
      attachment: { ...file, id: createUuid(), description: null },
      voice: { durationMs: this.durationMs, waveform: resampleLevels(this.levels) },
    };
  }

  private pollRecorder(): void {
    const isRecording = this.readStatus();
    const waveform = [...INITIAL_PROGRESS.waveform, ...this.levels].slice(-BAR_COUNT);
    this.observer.onProgress({ durationMs: this.durationMs, waveform });
    if (!isRecording || this.durationMs === MAX_DURATION_MS) {
      this.observer.onInterrupt();
    }
  }

  /** Stores the duration and the level, and returns whether the recorder is still recording. */
  private readStatus(): boolean {
    const { isRecording, durationMs, level } = this.recorder.getStatus();
    // A recorder that has stopped itself at the limit reports a duration of 0.
    const hasReachedLimit = !isRecording && MAX_DURATION_MS - this.durationMs < MIN_DURATION_MS;
    const reportedMs = hasReachedLimit ? MAX_DURATION_MS : Math.round(durationMs);
    this.durationMs = Math.min(Math.max(this.durationMs, reportedMs), MAX_DURATION_MS);
    this.levels.push(Math.round(level * 100));
    return isRecording;
  }
}

/** Returns the mean of `levels`, which must not be empty, in each of `BAR_COUNT` intervals. */
function resampleLevels(levels: readonly number[]): number[] {
  const step = levels.length / BAR_COUNT;
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const samples = levels.slice(Math.floor(index * step), Math.ceil((index + 1) * step));
    return Math.round(samples.reduce((sum, level) => sum + level, 0) / samples.length);
  });
}
