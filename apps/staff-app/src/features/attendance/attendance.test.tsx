import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';
import * as details from '../../formatting/details';

const SHEET_PATH = '/attendance/2027-01-12/sheets/class-1';
const STUDENTS = ['Adam Reed', 'Zoe Hart'].map((fullName) => ({
  studentId: fullName,
  fullName,
  classId: 'class-1',
}));
const SHEET = { classId: 'class-1', name: '5B', status: 'not_taken', records: [], busHints: [] };

async function renderWithRoster(classValues = {}) {
  const rosterClass = {
    id: 'class-1',
    name: '5B',
    canSubmit: true,
    firstStarts: [],
    ...classValues,
  };
  mockServer.respond('GET /attendance/roster', { classes: [rosterClass], students: STUDENTS });
  return renderSignedInApp(['officer']);
}

async function openSheet({ sheet = {}, rosterClass = {} } = {}) {
  mockServer.respond(`GET ${SHEET_PATH}`, { ...SHEET, ...sheet });
  await renderWithRoster(rosterClass);
  openScreen('AttendanceSheet', { classId: 'class-1' });
}

async function markStudent(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function submitSheet() {
  await pressButton('Submit attendance');
  await pressButton('Submit');
}

test('every student is Present until a tap changes the counts', async () => {
  await openSheet();
  await screen.findByLabelText('Present: 2');

  await markStudent('Zoe Hart absent');

  expect(screen.getByLabelText('Absent: 1')).toBeVisible();
});

test('a tap re-renders only its own row', async () => {
  await openSheet({ sheet: { busHints: [{ studentId: 'Adam Reed', hasBoarded: true }] } });
  await screen.findByText('Present · Came by bus');
  const joinSpy = jest.spyOn(details, 'joinDetails');

  await markStudent('Zoe Hart absent');

  expect(joinSpy).toHaveReturnedWith('Absent');
  expect(joinSpy).not.toHaveReturnedWith('Present · Came by bus');
});

test('Late is refused before the first slot starts', async () => {
  await openSheet({ rosterClass: { firstStarts: [null, '08:15'] } });

  await markStudent('Zoe Hart late');

  expect(
    screen.getByText('Nobody is late until the first lesson starts at 08:15.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Late: 0')).toBeVisible();
});

test('a sheet that the user cannot take says Not taken, never Present', async () => {
  await openSheet({ rosterClass: { canSubmit: false } });

  expect(await screen.findByText('Not taken')).toBeVisible();
  expect(screen.queryByText('Present')).toBeNull();
});

test('a submitted sheet is read-only and names its submitter', async () => {
  const records = [{ ...STUDENTS[0], status: 'absent' }];
  await openSheet({
    sheet: {
      status: 'submitted',
      submittedAt: '2027-01-12T08:02:00Z',
      submittedByName: 'Mei Lin',
      records,
    },
  });

  expect(await screen.findByText('Submitted by Mei Lin at 08:02')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a refused submission keeps its marks on the sheet', async () => {
  mockServer.reject(`POST ${SHEET_PATH}/submit`, 422);
  await openSheet();
  await markStudent('Zoe Hart absent');

  await submitSheet();

  await screen.findByText('1 change not saved. Tap to review.');
  expect(screen.getByRole('radio', { name: 'Zoe Hart absent' })).toBeChecked();
});

test('with only the roster on the phone, a sheet is taken and shows in the overview', async () => {
  await renderWithRoster();
  openScreen('Attendance');
  await screen.findByText('Still to take');
  await pressButton('5B register');
  await markStudent('Zoe Hart absent');

  await submitSheet();
  await screen.findByText('Submitted. Waiting to send.');
  await pressButton('Back');

  expect(await screen.findByText('Waiting to send · 1 present · 1 absent')).toBeVisible();
});

test('an unsent late arrival shows in the overview', async () => {
  await renderWithRoster();
  openScreen('Attendance');

  await pressButton('Record late arrival');
  await pressButton('Zoe Hart');
  await pressButton('Mark late');

  expect(await screen.findByText('5B · Late · arrived 08:04')).toBeVisible();
});

test('a link without an id opens the gate sheet', async () => {
  const { notifications } = await renderWithRoster();

  act(() => notifications.tapNotification({ deepLink: 'app://attendance' }));

  expect(await screen.findByText('Attendance · Gate')).toBeVisible();
});
