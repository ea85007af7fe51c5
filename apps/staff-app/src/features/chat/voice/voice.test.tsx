import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  acceptMessages,
  createMessage,
  renderConversation,
  serveMessages,
} from '../../../../test/chat-fixtures';
import { pressButton, pressFirstButton } from '../../../../test/interactions';
import {
  holdRecordButton,
  releaseRecordButton,
  slideRecordButton,
  touchRecordButton,
} from '../../../../test/record-gesture';
import { mockServer } from '../../../../test/render-app';

function createVoiceMessage(sequence: number, url = '/voice.m4a') {
  const file = { id: `file-${sequence}`, url, thumbnailUrl: null, mime: 'audio/mp4', sizeBytes: 1 };
  const voice = { durationMs: 10_000, waveform: [50] };
  return createMessage(sequence, { kind: 'voice', text: '', voice, attachments: [file] });
}

function waitForSentDurations(expectedDurations: number[]) {
  return waitFor(() => {
    const durations = mockServer.listEvents('message:send').map(({ voice }) => voice.durationMs);
    expect(durations).toEqual(expectedDurations);
  });
}

test('holding shows the elapsed time', async () => {
  await holdRecordButton(await renderConversation(), 65_000);

  expect(await screen.findByText('1:05')).toBeOnTheScreen();
});

test('a recording that is slid away is not sent', async () => {
  const adapters = await renderConversation();
  acceptMessages();
  await holdRecordButton(adapters, 5_000);

  slideRecordButton(-100, 0);
  releaseRecordButton();
  await waitFor(() => expect(adapters.audio.recorder.isRecording).toBe(false));
  await holdRecordButton(adapters, 2_000);
  releaseRecordButton();

  await waitForSentDurations([2_000]);
});

test('a recording under one second is discarded with a hint', async () => {
  await holdRecordButton(await renderConversation(), 999);

  releaseRecordButton();

  expect(await screen.findByText('Hold to record, release to send.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Play/)).not.toBeOnTheScreen();
});

test('a release during preparation turns the microphone off', async () => {
  const { recorder } = (await renderConversation()).audio;
  let finishPreparation;
  const preparation = new Promise((resolve) => (finishPreparation = resolve));
  const startRecording = jest.spyOn(recorder, 'startRecording').mockReturnValue(preparation);
  const stopRecording = jest.spyOn(recorder, 'stopRecording');
  await touchRecordButton();
  await waitFor(() => expect(startRecording).toHaveBeenCalled());

  releaseRecordButton();
  finishPreparation();

  await waitFor(() => expect(stopRecording).toHaveBeenCalledTimes(1));
});

test('at two minutes recording stops and waits for Send', async () => {
  const adapters = await renderConversation();
  acceptMessages();

  await holdRecordButton(adapters, 125_000);
  await screen.findByText('That’s 2 minutes. Send or discard it.');
  await pressButton('Send');

  await waitForSentDurations([120_000]);
});

test('a screen reader records without holding', async () => {
  const { recorder } = (await renderConversation()).audio;
  acceptMessages();

  fireEvent(screen.getByLabelText('Record a voice message'), 'accessibilityAction');
  await waitFor(() => expect(recorder.isRecording).toBe(true));
  recorder.advanceTime(3_000);
  await pressButton('Send');

  await waitForSentDurations([3_000]);
});

test('a recording that ends offline is kept', async () => {
  const adapters = await renderConversation();
  await holdRecordButton(adapters, 5_000);
  act(() => adapters.network.setConnected(false));
  await screen.findByText('0:05');

  releaseRecordButton();

  expect(await screen.findByText('Recording stopped. Send or discard it.')).toBeOnTheScreen();
});

test('a denied microphone offers the settings', async () => {
  const { audio } = await renderConversation();
  audio.isMicrophoneAllowed = false;

  await touchRecordButton();
  releaseRecordButton();

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Hold to record/)).not.toBeOnTheScreen();
  expect(audio.recorder.isRecording).toBe(false);
});

test('playback shows its progress', async () => {
  const { audio } = await renderConversation([createVoiceMessage(1)]);
  await pressButton(/^Play/);
  await screen.findByText('0:00 / 0:10');

  act(() => audio.players[0].reportStatus({ state: 'playing', positionMs: 4_200 }));

  expect(screen.getByText('0:04 / 0:10')).toBeOnTheScreen();
});

test('playing a second message stops the first', async () => {
  const { audio } = await renderConversation([createVoiceMessage(1), createVoiceMessage(2)]);

  await pressFirstButton(/^Play/);
  await pressButton(/^Play/);

  await waitFor(() =>
    expect(audio.players.map(({ isReleased }) => isReleased)).toEqual([true, false]),
  );
});

test('leaving the conversation stops playback', async () => {
  const { audio } = await renderConversation([createVoiceMessage(1)]);
  await pressButton(/^Play/);

  await pressButton('Back');

  await waitFor(() => expect(audio.players[0].isReleased).toBe(true));
});

test('an expired URL is renewed before playback', async () => {
  const { audio } = await renderConversation([createVoiceMessage(1, '/voice.m4a?expires=1')]);
  serveMessages([createVoiceMessage(1, '/voice.m4a?expires=9999999999')]);

  await pressButton(/^Play/);

  await waitFor(() => expect(audio.players[0].uri).toMatch(/expires=9999999999$/));
});
