import type { LocalFile } from '@chalkline/api-client';

export interface RecorderStatus {
  /** False once the limit is reached or the OS interrupts the recording. */
  isRecording: boolean;
  durationMs: number;
  /** The input level, from 0 to 1. */
  level: number;
}

export interface Recorder {
  startRecording(maxDurationMs: number): Promise<void>;
  getStatus(): RecorderStatus;
  stopRecording(): Promise<LocalFile>;
}

export interface PlayerStatus {
  state: 'loading' | 'playing' | 'paused' | 'finished' | 'failed';
  positionMs: number;
}

export interface Player {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  release(): void;
}

export interface AudioAdapter {
  /** Asks for the microphone unless the user has already decided. */
  requestPermission(): Promise<boolean>;
  /** Returns a recorder that lasts as long as the calling component. */
  useRecorder(): Recorder;
  createPlayer(uri: string, onStatus: (status: PlayerStatus) => void): Promise<Player>;
}
