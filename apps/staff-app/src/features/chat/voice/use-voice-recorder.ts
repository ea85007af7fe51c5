import { useIsOffline, type VoiceMetadata } from '@chalkline/api-client';
import { sendVoiceMessage } from '@chalkline/api-client/chat';
import { useConfirmation, useToast } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAdapters } from '../../../adapters';
import { useDiscardGuard } from '../../../components/forms/use-discard-guard';
import { stopPlayback } from './playback.store';
import { INITIAL_PROGRESS, VoiceCapture, type VoiceRecording } from './voice-capture';

/** `holding` lasts while the finger is down, and `handsFree` until a button is pressed. */
type RecordingMode = 'holding' | 'handsFree';
type Outcome = 'send' | 'discard' | 'review';

export type ActiveRecorderState =
  | { phase: RecordingMode; progress: VoiceMetadata }
  | { phase: 'review'; recording: VoiceRecording };
type RecorderState = { phase: 'idle' } | ActiveRecorderState;

export interface VoiceRecorder {
  state: RecorderState;
  startRecording(mode: RecordingMode): void;
  /** Does nothing unless a recording is in the mode `holding`. */
  endHold(action: Outcome | 'handsFree'): void;
  finishRecording(outcome: Outcome): void;
}

export function useVoiceRecorder(conversationId: string): VoiceRecorder {
  const { useRecorder } = useAdapters().audio;
  const recorder = useRecorder();
  const requestMicrophone = useMicrophoneRequest();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [state, setState] = useState<RecorderState>({ phase: 'idle' });
  const captureRef = useRef<VoiceCapture | null>(null);
  // A gesture event can arrive before the render that the previous one caused.
  const isHoldingRef = useRef(false);
  // The recorder cannot be prepared until its previous recording has stopped.
  const lastStopRef = useRef(Promise.resolve());
  const permissionRef = useRef(Promise.resolve(false));

  function startRecording(mode: RecordingMode): void {
    if (captureRef.current) {
      return;
    }
    const capture = new VoiceCapture(recorder, {
      onProgress: (progress) =>
        setState((current) => ('progress' in current ? { ...current, progress } : current)),
      onInterrupt: () => stopCapture('review'),
    });
    captureRef.current = capture;
    isHoldingRef.current = mode === 'holding';
    stopPlayback();
    setState({ phase: mode, progress: INITIAL_PROGRESS });
    startCapture(capture).catch(() => {
      stopCapture('discard');
      showToast('Couldn’t use the microphone. Try again.');
    });
  }

  async function startCapture(capture: VoiceCapture): Promise<void> {
    permissionRef.current = requestMicrophone();
    if (await permissionRef.current) {
      await lastStopRef.current;
      await capture.start();
    } else {
      stopCapture('discard');
    }
  }

  function stopCapture(outcome: Outcome): void {
    const capture = captureRef.current;
    if (!capture) {
      return;
    }
    captureRef.current = null;
    setState({ phase: 'idle' });
    const reportFailure = async (message: string): Promise<void> => {
      // Without permission, the toast would cover the settings prompt or the start's own error.
      if (outcome !== 'discard' && (await permissionRef.current.catch(() => false))) {
        showToast(message);
      }
    };
    lastStopRef.current = capture.stop().then(
      (recording) =>
        recording
          ? applyOutcome(outcome, recording)
          : reportFailure('Hold to record, release to send.'),
      () => reportFailure('Couldn’t save the recording. Try again.'),
    );
  }

  function applyOutcome(outcome: Outcome, recording: VoiceRecording): void {
    if (outcome === 'send' && !isOffline) {
      sendVoiceMessage(conversationId, recording.attachment, recording.voice);
    } else if (outcome !== 'discard') {
      setState({ phase: 'review', recording });
    }
  }

  function endHold(action: Outcome | 'handsFree'): void {
    if (!isHoldingRef.current) {
      return;
    }
    isHoldingRef.current = false;
    if (action === 'handsFree') {
      setState((current) => ('progress' in current ? { ...current, phase: action } : current));
    } else {
      stopCapture(action);
    }
  }

  function finishRecording(outcome: Outcome): void {
    if (state.phase === 'review') {
      stopPlayback();
      setState({ phase: 'idle' });
      applyOutcome(outcome, state.recording);
    } else {
      stopCapture(outcome);
    }
  }

  useDiscardGuard(state.phase === 'handsFree' || state.phase === 'review');
  useStopOnExit(stopCapture);
  return { state, startRecording, endHold, finishRecording };
}

/** Turns the microphone off when another screen covers this one or this one closes. */
function useStopOnExit(stopCapture: (outcome: Outcome) => void): void {
  const navigation = useNavigation();
  const handleExit = useEffectEvent(stopCapture);
  useEffect(() => navigation.addListener('blur', () => handleExit('review')), [navigation]);
  useEffect(() => () => handleExit('discard'), []);
}

/** Returns a function that asks for the microphone, and offers the settings if it is denied. */
function useMicrophoneRequest(): () => Promise<boolean> {
  const { audio, openSettings } = useAdapters();
  const requestConfirmation = useConfirmation();
  return async () => {
    const isGranted = await audio.requestPermission();
    if (!isGranted) {
      requestConfirmation({
        title: 'Allow the microphone',
        message:
          'To send a voice message, turn on Microphone for Chalkline in your phone’s settings.',
        icon: MicrophoneIcon,
        confirmLabel: 'Open settings',
        onConfirm: () => void openSettings(),
      });
    }
    return isGranted;
  };
}
