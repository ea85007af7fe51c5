import type { VoiceMetadata } from '@chalkline/api-client';
import type { Attachment } from '@chalkline/api-client/attachments';
import { Row, Text, Touchable } from '@chalkline/ui';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAdapters } from '../../../adapters';
import { formatDuration } from '../chat-text';
import { RoundIcon } from '../RoundIcon';
import { pausePlayback, playRecording, seekPlayback, usePlaybackStatus } from './playback.store';
import { Waveform } from './Waveform';

const SEEK_STEP_MS = 5_000;
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VoicePlayerProps {
  attachment: Attachment;
  voice: VoiceMetadata;
}

/** Plays a recording. A tap on its waveform seeks. */
export function VoicePlayer({ attachment, voice }: VoicePlayerProps): ReactNode {
  const { durationMs, waveform } = voice;
  const { audio } = useAdapters();
  const trackWidthRef = useRef(1);
  const status = usePlaybackStatus(attachment.id);
  const isLoading = status?.state === 'loading';
  const isPlaying = isLoading || status?.state === 'playing';
  const hasFailed = status?.state === 'failed';
  const positionMs = Math.min(status?.positionMs ?? 0, durationMs);
  const timeText = (status ? [positionMs, durationMs] : [durationMs])
    .map(formatDuration)
    .join(' / ');
  const startPlayback = (): void => void playRecording(audio, attachment);

  function seekOrStart(targetMs: number): void {
    if (status && !hasFailed) {
      seekPlayback(Math.min(Math.max(targetMs, 0), durationMs));
    } else {
      startPlayback();
    }
  }

  return (
    <Row gap="sm">
      <Touchable
        aria-label={`${isPlaying ? 'Pause' : 'Play'} voice message, ${formatDuration(durationMs)}`}
        onPress={isPlaying ? pausePlayback : startPlayback}
      >
        <RoundIcon icon={isPlaying ? PauseIcon : PlayIcon} isLoading={isLoading} />
      </Touchable>
      <Pressable
        role="slider"
        aria-label="Position"
        aria-valuetext={timeText}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekOrStart(positionMs + (actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS))
        }
        onLayout={({ nativeEvent }) => (trackWidthRef.current = nativeEvent.layout.width)}
        // A press from a keyboard or a screen reader has no location.
        onPress={({ nativeEvent: { locationX = 0 } }) =>
          seekOrStart((locationX / trackWidthRef.current) * durationMs)
        }
        style={styles.track}
      >
        <View style={styles.trackContent}>
          <Waveform levels={waveform} progress={positionMs / durationMs} />
          <Text variant="detail" hue={hasFailed ? 'error' : undefined}>
            {hasFailed ? 'Couldn’t play. Try again.' : timeText}
          </Text>
        </View>
      </Pressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  // `locationX` is relative to the touched view, which must be the track.
  trackContent: { pointerEvents: 'none' },
});
