import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';

import { RoundIcon } from '../RoundIcon';
import type { VoiceRecorder } from './use-voice-recorder';

const SLIDE_DISTANCE = 80;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface RecordButtonProps {
  recorder: VoiceRecorder;
  isDisabled: boolean;
}

/**
 * Records while held. Releasing sends, sliding left cancels and sliding up continues hands-free.
 * A screen reader's double tap starts a hands-free recording.
 */
export function RecordButton({ recorder, isDisabled }: RecordButtonProps): ReactNode {
  const isHolding = recorder.state.phase === 'holding';
  const gesture = Gesture.Pan()
    .withTestId('record')
    .enabled(!isDisabled)
    .minDistance(0)
    .runOnJS(true)
    .onBegin(() => {
      void impactAsync(ImpactFeedbackStyle.Light);
      recorder.startRecording('holding');
    })
    .onUpdate(({ translationX, translationY }) => {
      if (translationX < -SLIDE_DISTANCE) {
        recorder.endHold('discard');
      } else if (translationY < -SLIDE_DISTANCE) {
        recorder.endHold('handsFree');
      }
    })
    .onFinalize(({ state }) => recorder.endHold(state === State.CANCELLED ? 'review' : 'send'));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label="Record a voice message"
        aria-disabled={isDisabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={isDisabled ? undefined : () => recorder.startRecording('handsFree')}
      >
        <View style={isHolding && styles.enlarged}>
          <RoundIcon
            icon={MicrophoneIcon}
            hue={isHolding ? 'error' : 'primary'}
            isDisabled={isDisabled}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  enlarged: { transform: [{ scale: 1.25 }] },
});
