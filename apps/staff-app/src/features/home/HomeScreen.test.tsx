import { queryClient } from '@chalkline/api-client';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { COURSEWORK } from '../../../test/coursework-fixtures';
import { pressButton } from '../../../test/interactions';
import { mockServer, renderSignedInApp } from '../../../test/render-app';
import { createPage, MATHEMATICS_SLOT } from '../../../test/school-fixtures';
import { mockDriverTrip, MORNING_TRIP } from '../../../test/trip-fixtures';

test('a stop on a driver’s Home opens its students', async () => {
  mockDriverTrip(MORNING_TRIP);
  mockServer.respond('GET /trips/trip-am/guardians', { guardians: [] });
  await renderSignedInApp(['driver']);

  await pressButton('1. Orchard Way');

  expect(await screen.findByText('Zoe Hart')).toBeVisible();
});

test('a driver who teaches sees the route before the next class', async () => {
  mockDriverTrip(MORNING_TRIP);
  mockServer.respond('GET /timetable/slots', createPage(MATHEMATICS_SLOT));

  await renderSignedInApp(['driver', 'teacher']);

  const expectedOrder = [
    await screen.findByText('North Loop'),
    await screen.findByText('Mathematics · 5B'),
  ];
  expect(screen.getAllByText(/North Loop|Mathematics/)).toEqual(expectedOrder);
});

test('the admin of a new school sees the remaining set-up steps', async () => {
  mockServer.respond('GET /school/summary', {
    userCount: 2,
    classCount: 0,
    subjectCount: 0,
    studentCount: 0,
    slotCount: 0,
    routeCount: 0,
  });
  await renderSignedInApp(['admin']);

  expect(await screen.findByRole('button', { name: /Create a class/ })).toBeVisible();
  expect(screen.queryByText('Add your staff')).not.toBeOnTheScreen();
});

test('a teacher sees only the closed exams that have answers to grade', async () => {
  const exam = { ...COURSEWORK, id: 'exam-1', ungradedCount: 6 };
  const gradedExam = { ...exam, id: 'exam-2', title: 'Angles', ungradedCount: 0 };
  mockServer.respond('GET /exams', createPage(exam, gradedExam));

  await renderSignedInApp(['teacher']);

  expect(await screen.findByText('5B · 6 answers to grade')).toBeVisible();
  expect(screen.queryByText('Angles')).not.toBeOnTheScreen();
});

test('a teacher sees only today’s online classes', async () => {
  const createOnlineClass = (title: string, date: string) => ({
    ...COURSEWORK,
    id: title,
    title,
    startsAt: `${date}T15:30:00Z`,
    endsAt: `${date}T16:00:00Z`,
  });
  const onlineClasses = [
    createOnlineClass('Revision', '2027-01-12'),
    createOnlineClass('Author', '2027-01-13'),
  ];
  mockServer.respond('GET /online-classes', createPage(...onlineClasses));

  await renderSignedInApp(['teacher']);

  expect(await screen.findByText('Revision')).toBeVisible();
  expect(screen.queryByText('Author')).not.toBeOnTheScreen();
});

test('a lesson that an admin adds appears on an open Home', async () => {
  mockServer.respond('GET /timetable/slots', createPage());
  await renderSignedInApp(['teacher']);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  mockServer.respond('GET /timetable/slots', createPage(MATHEMATICS_SLOT));

  mockServer.socket.receiveEvent('school:changed', { actorId: 'admin-1' });

  expect(await screen.findByText('Mathematics')).toBeVisible();
});
