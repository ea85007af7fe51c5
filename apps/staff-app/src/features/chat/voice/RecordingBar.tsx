import { IconButton, Row, spacing, Stack, targetSize, Text } from '@chalkline/ui';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDuration } from '../chat-text';
import type { ActiveRecorderState } from './use-voice-recorder';
import { MAX_DURATION_MS } from './voice-capture';
import { VoicePlayer } from './VoicePlayer';
import { Waveform } from './Waveform';

interface RecordingBarProps {
  state: ActiveRecorderState;
  onDiscard(): void;
}

/** Replaces the text input while a voice message is recorded or awaits Send or Discard. */
export function RecordingBar({ state, onDiscard }: RecordingBarProps): ReactNode {
  return (
    <Stack gap="xs" isFlexible>
      <Text variant="detail" aria-live="polite">
        {formatHint(state)}
      </Text>
      <Row gap="sm" style={styles.controls}>
        {state.phase !== 'holding' && (
          <IconButton icon={TrashIcon} accessibilityLabel="Discard recording" onPress={onDiscard} />
        )}
        {state.phase !== 'review' && (
          <Text variant="rowTitle" hue="error" role="timer" style={styles.timer}>
            {formatDuration(state.progress.durationMs)}
          </Text>
        )}
        <Stack isFlexible>
          {state.phase === 'review' ? (
            <VoicePlayer {...state.recording} />
          ) : (
            <Waveform levels={state.progress.waveform} progress={1} />
          )}
        </Stack>
      </Row>
    </Stack>
  );
}

function formatHint(state: ActiveRecorderState): string {
  switch (state.phase) {
    case 'holding':
      return 'Slide left to cancel, up to lock';
    case 'handsFree':
      return 'Recording, up to 2 minutes';
    case 'review':
      return state.recording.voice.durationMs === MAX_DURATION_MS
        ? 'That’s 2 minutes. Send or discard it.'
        : 'Recording stopped. Send or discard it.';
  }
}

const styles = StyleSheet.create({
  controls: { minHeight: targetSize.small, paddingRight: spacing.sm },
  timer: { minWidth: 36, fontVariant: ['tabular-nums'] },
});
