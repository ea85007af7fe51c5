import type { FakeAdapters } from '@chalkline/dev-fakes';
import { expect } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// `fireGestureHandler` always completes its gesture, so it cannot hold a button.
function getHandlers() {
  return getByGestureTestId('record').handlers;
}

export async function touchRecordButton() {
  await screen.findByRole('button', { name: 'Record a voice message', disabled: false });
  act(() => getHandlers().onBegin({}));
}

export async function holdRecordButton({ audio }: FakeAdapters, durationMs: number) {
  await touchRecordButton();
  await waitFor(() => expect(audio.recorder.isRecording).toBe(true));
  audio.recorder.advanceTime(durationMs);
}

export function slideRecordButton(translationX: number, translationY: number) {
  act(() => getHandlers().onUpdate({ translationX, translationY }));
}

export function releaseRecordButton() {
  act(() => getHandlers().onFinalize({ state: State.END }));
}
