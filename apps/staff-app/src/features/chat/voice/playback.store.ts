import {
  getAttachmentUri,
  isLocalAttachment,
  refreshAttachment,
  type Attachment,
} from '@chalkline/api-client/attachments';
import { create } from 'zustand';

import type { AudioAdapter, Player, PlayerStatus } from '../../../adapters';

interface Playback {
  attachmentId: string;
  /** Undefined until the recording's URL is resolved. */
  player?: Player;
}

const FAILED_STATUS: PlayerStatus = { state: 'failed', positionMs: 0 };

/** By attachment id. It has at most one entry, because one recording plays at a time. */
const usePlaybackStore = create<Record<string, PlayerStatus>>(() => ({}));
let currentPlayback: Playback | null = null;

/** Returns undefined unless `attachmentId` is the current recording. */
export function usePlaybackStatus(attachmentId: string): PlayerStatus | undefined {
  return usePlaybackStore((statuses) => statuses[attachmentId]);
}

/** Plays or resumes `attachment`, and stops any other recording. */
export async function playRecording(audio: AudioAdapter, attachment: Attachment): Promise<void> {
  if (currentPlayback?.attachmentId === attachment.id) {
    currentPlayback.player?.play();
    return;
  }
  stopPlayback();
  const playback: Playback = { attachmentId: attachment.id };
  currentPlayback = playback;
  reportStatus(playback, { state: 'loading', positionMs: 0 });
  try {
    const source = isLocalAttachment(attachment) ? attachment : await refreshAttachment(attachment);
    playback.player = await audio.createPlayer(getAttachmentUri(source, 'full'), (status) =>
      reportStatus(playback, status),
    );
    if (playback === currentPlayback) {
      playback.player.play();
    } else {
      playback.player.release();
    }
  } catch {
    reportStatus(playback, FAILED_STATUS);
  }
}

export function pausePlayback(): void {
  if (currentPlayback?.player) {
    currentPlayback.player.pause();
  } else {
    stopPlayback();
  }
}

export function seekPlayback(positionMs: number): void {
  const playback = currentPlayback;
  playback?.player?.seekTo(positionMs).catch(() => reportStatus(playback, FAILED_STATUS));
}

export function stopPlayback(): void {
  const player = currentPlayback?.player;
  currentPlayback = null;
  player?.release();
  usePlaybackStore.setState({}, true);
}

function reportStatus(playback: Playback, status: PlayerStatus): void {
  if (playback !== currentPlayback) {
    return;
  }
  if (status.state === 'finished' || status.state === 'failed') {
    stopPlayback();
  }
  if (status.state !== 'finished') {
    usePlaybackStore.setState({ [playback.attachmentId]: status }, true);
  }
}
