import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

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
