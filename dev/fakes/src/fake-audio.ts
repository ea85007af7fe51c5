import type { LocalFile } from '@chalkline/api-client';
import type {
  AudioAdapter,
  Player,
  PlayerStatus,
  Recorder,
  RecorderStatus,
} from '@chalkline/staff-app/adapters';

/** A recorder whose clock a test moves with `advanceTime`. */
class FakeRecorder implements Recorder {
  isRecording = false;
  private durationMs = 0;
  private maxDurationMs = 0;

  async startRecording(maxDurationMs: number): Promise<void> {
    this.isRecording = true;
    this.durationMs = 0;
    this.maxDurationMs = maxDurationMs;
  }

  advanceTime(elapsedMs: number): void {
    this.durationMs = Math.min(this.durationMs + elapsedMs, this.maxDurationMs);
    this.isRecording &&= this.durationMs < this.maxDurationMs;
  }

  getStatus(): RecorderStatus {
    return { isRecording: this.isRecording, durationMs: this.durationMs, level: 0.5 };
  }

  async stopRecording(): Promise<LocalFile> {
    this.isRecording = false;
    return { uri: 'file:///cache/voice.m4a', name: 'Voice.m4a', mime: 'audio/mp4', sizeBytes: 1 };
  }
}

class FakePlayer implements Player {
  readonly uri: string;
  readonly reportStatus: (status: PlayerStatus) => void;
  isReleased = false;

  constructor(uri: string, onStatus: (status: PlayerStatus) => void) {
    this.uri = uri;
    this.reportStatus = onStatus;
  }

  play(): void {
    this.reportStatus({ state: 'playing', positionMs: 0 });
  }

  pause(): void {
    this.reportStatus({ state: 'paused', positionMs: 0 });
  }

  async seekTo(positionMs: number): Promise<void> {
    this.reportStatus({ state: 'playing', positionMs });
  }

  release(): void {
    this.isReleased = true;
  }
}

export class FakeAudio implements AudioAdapter {
  isMicrophoneAllowed = true;
  readonly recorder = new FakeRecorder();
  readonly players: FakePlayer[] = [];

  readonly useRecorder = (): Recorder => this.recorder;

  async requestPermission(): Promise<boolean> {
    return this.isMicrophoneAllowed;
  }

  async createPlayer(uri: string, onStatus: (status: PlayerStatus) => void): Promise<Player> {
    const player = new FakePlayer(uri, onStatus);
    this.players.push(player);
    return player;
  }
}
