import { signOut } from '@chalkline/api-client';
import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pickDateTime, pressButton, setSwitch } from '../../../test/interactions';
import { REMINDER, respondWithItems } from '../../../test/reminder-fixtures';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';
import { addOneHour } from './due-times';

const PENDING_REMINDER = { ...REMINDER, approval: 'pending', approverName: 'Grace Okafor' };

async function openFilledEditor() {
  respondWithItems(
    'GET /approvers',
    { id: 'a', displayName: 'Grace' },
    { id: 'b', displayName: 'Helen' },
  );
  await renderSignedInApp(['teacher']);
  openScreen('ReminderEditor');
  await fillField('Remind me to', 'Print badges');
}

async function openApprovalFromHome() {
  respondWithItems('GET /approvals', PENDING_REMINDER);
  mockServer.respond('GET /approvals/reminder-1', PENDING_REMINDER);
  await renderSignedInApp(['admin']);
  await pressButton(/Book the museum coach/);
}

test('the list has Overdue, Today and Later sections', async () => {
  const dueTimes = ['2027-01-12T08:00:00Z', '2027-01-12T23:59:00Z', '2027-01-13T00:00:00Z'];
  respondWithItems(
    'GET /reminders',
    ...dueTimes.map((dueAt) => ({ ...REMINDER, id: dueAt, dueAt })),
  );
  await renderSignedInApp(['teacher']);

  openScreen('Reminders');

  const headings = await screen.findAllByText(/^(Overdue|Today|Later)$/);
  expect(headings.map(({ props }) => props.children)).toEqual(['Overdue', 'Today', 'Later']);
});

test('the checkbox shows done before the server answers', async () => {
  respondWithItems('GET /reminders', REMINDER);
  await renderSignedInApp(['teacher']);

  fireEvent.press(await screen.findByRole('checkbox'));

  expect(await screen.findByRole('checkbox', { checked: true })).toBeVisible();
});

test('the editor sends the due time as the school’s local time', async () => {
  mockServer.respond('POST /reminders', REMINDER);
  await openFilledEditor();
  fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

  await pressButton('Save reminder');

  await screen.findByText('Reminder saved');
  expect(mockServer.listRequests('POST /reminders')[0].body).toEqual({
    text: 'Print badges',
    dueAt: '2027-01-13T08:00',
    images: [],
    needsApproval: false,
    approverId: null,
  });
});

test('the editor refuses a time that has passed', async () => {
  await openFilledEditor();
  await pickDateTime('Time', '07:00');

  await pressButton('Save reminder');

  expect(await screen.findByText('This time has passed.')).toBeVisible();
});

test('an approval needs an approver', async () => {
  await openFilledEditor();
  await setSwitch('Needs approval', true);

  await pressButton('Send for approval');

  expect(await screen.findByText('Choose who should approve it.')).toBeVisible();
});

test('turning approval off again needs no approver', async () => {
  mockServer.respond('POST /reminders', REMINDER);
  await openFilledEditor();
  await setSwitch('Needs approval', true);
  await pressButton('Send for approval');
  await screen.findByText('Choose who should approve it.');

  await setSwitch('Needs approval', false);
  await pressButton('Save reminder');

  expect(await screen.findByText('Reminder saved')).toBeOnTheScreen();
});

test('deleting a reminder returns to the list', async () => {
  respondWithItems('GET /reminders', REMINDER);
  mockServer.handle('DELETE /reminders/reminder-1', () => {
    respondWithItems('GET /reminders');
    mockServer.reject('GET /reminders/reminder-1', 404);
    mockServer.socket.receiveEvent('reminder:changed', { reminderId: REMINDER.id });
    return [204, ''];
  });
  await renderSignedInApp(['teacher']);
  openScreen('Reminders');
  await pressButton(/Book the museum coach/);

  await pressButton('Delete reminder');
  await pressButton('Delete');

  expect(await screen.findByText('No reminders')).toBeVisible();
});

test('approving takes two taps from Home and names the version that was read', async () => {
  mockServer.respond('POST /approvals/reminder-1/approve', {
    ...PENDING_REMINDER,
    approval: 'approved',
  });
  await openApprovalFromHome();

  await pressButton('Approve');

  await screen.findByText('Request approved');
  expect(mockServer.listRequests('POST /approvals/reminder-1/approve')[0].body).toEqual({
    version: 3,
  });
});

test('a screen that opens over a sheet hides it and keeps its input', async () => {
  await openApprovalFromHome();
  await pressButton('Reject');
  await fillField('Reason', 'No budget');

  openScreen('Account');
  await waitFor(() => expect(screen.queryByLabelText('Reason')).toBeNull());
  await pressButton('Back');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('No budget');
});

test('a refused rejection shows the error and keeps the reason', async () => {
  mockServer.reject('POST /approvals/reminder-1/reject', 422, 'This reminder has changed.');
  await openApprovalFromHome();
  await pressButton('Reject');
  await fillField('Reason', 'No budget');

  await pressButton('Reject request');

  expect(await screen.findByText('This reminder has changed.')).toBeVisible();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No budget');
});

test('the phone schedules only reminders that have a notifyAt', async () => {
  respondWithItems('GET /reminders', REMINDER, { ...REMINDER, id: 'silenced', notifyAt: null });

  const { notifications } = await renderSignedInApp(['teacher']);

  await waitFor(() =>
    expect(notifications.scheduledNotifications).toMatchObject([
      { notifyAt: REMINDER.notifyAt, target: { deepLink: 'app://reminder/reminder-1' } },
    ]),
  );
});

test('a rejection that arrives on the socket cancels the scheduled notification', async () => {
  respondWithItems('GET /reminders', REMINDER);
  const { notifications } = await renderSignedInApp(['teacher']);
  await waitFor(() => expect(notifications.scheduledNotifications).toHaveLength(1));
  respondWithItems('GET /reminders', { ...REMINDER, approval: 'rejected', notifyAt: null });

  act(() => void mockServer.socket.receiveEvent('reminder:changed', { reminderId: REMINDER.id }));

  await waitFor(() => expect(notifications.scheduledNotifications).toEqual([]));
});

test('sign-out cancels the scheduled notifications', async () => {
  respondWithItems('GET /reminders', REMINDER);
  const { notifications } = await renderSignedInApp(['teacher']);
  await waitFor(() => expect(notifications.scheduledNotifications).toHaveLength(1));

  await act(signOut);

  expect(notifications.scheduledNotifications).toEqual([]);
});

test.each([
  [0, true],
  [120, false],
])('with cards of height %i, Home’s empty state is shown: %s', async (height, isShown) => {
  await renderSignedInApp(['teacher']);

  fireEvent(screen.getByTestId('home-cards'), 'layout', {
    nativeEvent: { layout: { width: 358, height } },
  });

  expect(screen.queryByText('You’re all caught up') !== null).toBe(isShown);
});

test('addOneHour crosses midnight', () => {
  expect(addOneHour({ date: '2027-12-31', time: '23:20' })).toEqual({
    date: '2028-01-01',
    time: '00:20',
  });
});
