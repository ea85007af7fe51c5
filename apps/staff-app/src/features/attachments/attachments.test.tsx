import { beforeEach, describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressTab } from '../../../test/interactions';
import { REMINDER } from '../../../test/reminder-fixtures';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';

const UPLOAD = 'PUT /attachments/*';
const SAVE = 'POST /reminders';

async function openEditor(...selection: object[]) {
  const adapters = await renderSignedInApp(['teacher']);
  adapters.files.selectFiles(...selection);
  openScreen('ReminderEditor');
  await fillField('Remind me to', 'Fix the gate');
  return adapters;
}

async function addPhoto() {
  await pressButton('Gallery');
  await pressButton('Add photo');
  await screen.findByText('Add a description');
}

describe('the attachment field', () => {
  beforeEach(() => mockServer.respond(SAVE, REMINDER));

  test('dismissing the description sheet keeps its text', async () => {
    mockServer.respond(UPLOAD, {});
    await openEditor({});
    await addPhoto();
    fireEvent.press(screen.getByText('Add a description'));
    await fillField('Description', 'The broken latch');

    await pressButton('Close');

    expect(await screen.findByText('The broken latch')).toBeVisible();
  });

  test('a photo is uploaded once and saved with its description', async () => {
    mockServer.respond(UPLOAD, {});
    await openEditor({});
    await pressButton('Gallery');
    await fillField('Description', 'The broken latch');
    await pressButton('Add photo');

    await pressButton('Save reminder');

    await screen.findByText('Reminder saved');
    const uploadedIds = mockServer.listRequests(UPLOAD).map(({ route }) => route.split('/')[2]);
    expect(uploadedIds).toHaveLength(1);
    expect(mockServer.listRequests(SAVE)[0].body.images).toEqual([
      { id: uploadedIds[0], description: 'The broken latch' },
    ]);
  });

  test('edits apply only to the selected photo', async () => {
    const { files } = await openEditor({ name: 'A.png' }, { name: 'B.png' });
    await pressButton('Gallery');

    await pressTab('Photo 2');
    await pressTab('Square');
    await pressButton('Rotate');
    await pressButton('Add 2 photos');

    await screen.findByRole('button', { name: 'Remove B.png' });
    expect(files.renderedEdits).toEqual([
      { rotationDegrees: 90, crop: { x: 0, y: 0.125, width: 1, height: 0.75 } },
    ]);
  });

  test('Retry repeats a failed upload with the same id', async () => {
    await openEditor({});
    await addPhoto();

    await pressButton('Retry Photo.png');

    await waitFor(() => expect(mockServer.listRequests(UPLOAD)).toHaveLength(2));
    const [firstRequest, secondRequest] = mockServer.listRequests(UPLOAD);
    expect(secondRequest.route).toBe(firstRequest.route);
  });

  test('a removed photo is not saved', async () => {
    await openEditor({});
    await addPhoto();

    await pressButton('Remove Photo.png');
    await pressButton('Save reminder');

    await screen.findByText('Reminder saved');
    expect(mockServer.listRequests(SAVE)[0].body.images).toEqual([]);
  });

  test('a photo added offline uploads on reconnection', async () => {
    const { network } = await openEditor({});
    act(() => network.setConnected(false));
    await addPhoto();
    await screen.findByText('Uploads when you’re back online');

    act(() => network.setConnected(true));

    await waitFor(() => expect(mockServer.listRequests(UPLOAD)).toHaveLength(1));
  });

  test('an 11th photo is left out with a message', async () => {
    await openEditor(...Array(11).fill({}));

    await pressButton('Gallery');
    await pressButton('Add 10 photos');

    expect(await screen.findByText('You can attach up to 10, so we left out 1.')).toBeVisible();
  });

  test('a 26 MB file is left out with a message', async () => {
    await openEditor({ name: 'Scan.pdf', mime: 'application/pdf', sizeBytes: 26 * 1024 * 1024 });

    await pressButton('Gallery');

    expect(await screen.findByText('“Scan.pdf” is over the limit of 25 MB.')).toBeVisible();
  });

  test('a denied camera offers the phone’s settings', async () => {
    const { files } = await openEditor();
    files.isCameraAllowed = false;

    await pressButton('Camera');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  test('a write whose upload fails stays queued with a copy of its file', async () => {
    const { files } = await openEditor({});
    await addPhoto();

    await pressButton('Save reminder');

    await screen.findByText('Waiting to send');
    expect([files.storedUris.size, mockServer.listRequests(SAVE)]).toEqual([1, []]);
  });

  test('discarding a refused write deletes its copies', async () => {
    const { files } = await openEditor({});
    await addPhoto();
    await pressButton('Save reminder');
    await screen.findByText('Waiting to send');
    mockServer.reject(UPLOAD, 422);
    await pressButton('1 change not saved. Tap to review.');

    await pressButton('Discard New reminder');
    await pressButton('Discard');

    await screen.findByText('Everything is sent');
    expect(files.storedUris.size).toBe(0);
  });
});

describe('the attachment list', () => {
  const VALID_URL = '/files/a?expires=4000000000';
  const EXPIRED_URL = '/files/a?expires=1';
  const DOCUMENT = {
    id: 'file-1',
    url: VALID_URL,
    thumbnailUrl: null,
    name: 'Consent.pdf',
    mime: 'application/pdf',
    sizeBytes: 2048,
    description: null,
  };
  const IMAGE = { ...DOCUMENT, name: 'Gate.jpg', mime: 'image/jpeg' };

  function respondWithAttachments(...images: object[]) {
    mockServer.respond('GET /reminders/reminder-1', { ...REMINDER, images });
  }

  async function openRecord(...attachments: object[]) {
    respondWithAttachments(...attachments);
    const adapters = await renderSignedInApp(['teacher']);
    openScreen('Reminder', { id: REMINDER.id });
    await screen.findByText(REMINDER.text);
    return adapters;
  }

  test('the viewer moves to the next photo', async () => {
    await openRecord(IMAGE, { ...IMAGE, id: 'file-2', name: 'Latch.jpg' });
    await pressButton('View Gate.jpg');

    await pressButton('Next photo');

    expect(await screen.findByText('Latch.jpg')).toBeVisible();
  });

  test('Share downloads the file and opens the share sheet', async () => {
    const { files } = await openRecord(DOCUMENT);

    await pressButton('Share Consent.pdf');

    await waitFor(() => expect(files.sharedFiles).toMatchObject([{ name: 'Consent.pdf' }]));
  });

  test('a file with an expired URL opens with the refetched one', async () => {
    const { links } = await openRecord({ ...DOCUMENT, url: EXPIRED_URL });
    respondWithAttachments(DOCUMENT);

    await pressButton('Open Consent.pdf');

    await waitFor(() => expect(links.browserUrls).toEqual([expect.stringContaining(VALID_URL)]));
  });

  test('an image with an expired URL refetches its record once', async () => {
    await openRecord({ ...IMAGE, url: EXPIRED_URL });
    respondWithAttachments(IMAGE);

    fireEvent(screen.getByLabelText('Gate.jpg'), 'error', { nativeEvent: {} });

    await waitFor(() =>
      expect(screen.getByLabelText('Gate.jpg').props.source[0].uri).toContain(VALID_URL),
    );
    expect(mockServer.listRequests('GET /reminders/reminder-1')).toHaveLength(2);
  });
});
