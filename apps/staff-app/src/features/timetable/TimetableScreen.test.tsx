import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressRadio, pressTab } from '../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';
import { CLASS_5B, createPage, MATHEMATICS_SLOT } from '../../../test/school-fixtures';

const ART_SLOT = {
  ...MATHEMATICS_SLOT,
  id: 'slot-2',
  subject: 'Art',
  teacherName: 'Mei Lin',
  weekday: 3,
};

beforeEach(() => {
  mockServer.respond('GET /timetable/classes', createPage(CLASS_5B));
  mockServer.handle('GET /timetable/slots', ({ query }) => [
    200,
    createPage(query.classId ? ART_SLOT : MATHEMATICS_SLOT),
  ]);
});

async function openTimetable(options?: object) {
  await renderSignedInApp(['teacher'], options);
  await pressTab('Timetable');
}

async function openNewSlot() {
  await renderSignedInApp(['admin']);
  openScreen('TimetableEditor');
  await pressButton('Add a lesson on Monday');
}

test('Home shows the next class and its room', async () => {
  await renderSignedInApp(['teacher']);

  expect(await screen.findByText('Next class · in 11 min')).toBeVisible();
  expect(screen.getByText('5B · 08:15–09:00 · Room 12')).toBeVisible();
});

test('a driver who teaches gets rows instead of a second hero', async () => {
  await renderSignedInApp(['driver', 'teacher']);

  expect(await screen.findByText('Mathematics · 5B')).toBeVisible();
  expect(screen.queryByText(/^Next class/)).toBeNull();
});

test('the current slot is marked, even without a holiday list', async () => {
  mockServer.respond('GET /timetable/slots', createPage({ ...MATHEMATICS_SLOT, start: '08:00' }));

  await openTimetable();

  expect(
    await screen.findByLabelText('Now · Mathematics · 08:00–09:00 · 5B · Room 12'),
  ).toBeVisible();
});

test('the week of a Sunday–Thursday school is 10–14 January', async () => {
  await openTimetable({ school: { schoolWeekdays: [7, 1, 2, 3, 4] } });

  expect(await screen.findByText('10–14 January')).toBeVisible();
});

test('My class shows the homeroom’s slots with their teachers', async () => {
  await openTimetable();

  await pressTab('My class');

  expect(await screen.findByText('Mei Lin · Room 12')).toBeVisible();
});

test('the next week names its public holiday', async () => {
  mockServer.respond('GET /holidays', createPage({ date: '2027-01-18', name: 'Founders’ Day' }));
  await openTimetable();

  await pressButton('Next week');

  expect(await screen.findByText('Founders’ Day · Public holiday')).toBeVisible();
});

test('Try again loads a timetable that failed to load', async () => {
  mockServer.reject('GET /timetable/slots', 500);
  await openTimetable();
  await screen.findByText('Couldn’t load the timetable');
  mockServer.respond('GET /timetable/slots', createPage());

  await pressButton('Try again');

  expect(await screen.findByText('No lessons yet')).toBeVisible();
});

test('the editor shows an overlap at its field and keeps the input', async () => {
  const message = '5B already has Art at 08:00–08:45.';
  mockServer.reject('POST /timetable/slots', 422, message, { start: message });
  await openNewSlot();
  await fillField('Subject', 'Latin');

  await pressButton('Save lesson');

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Latin');
});

test('the subject field completes an existing subject', async () => {
  mockServer.respond('GET /subjects', createPage({ id: 'subject-1', name: 'Geography' }));
  await openNewSlot();
  await fillField('Subject', 'geo');

  await pressRadio('Geography');

  expect(await screen.findByDisplayValue('Geography')).toBeVisible();
});
