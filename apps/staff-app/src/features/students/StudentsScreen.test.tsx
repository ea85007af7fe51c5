import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { fillField, pressButton, selectOption, toggleCheckbox } from '../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';
import { ADAM, ADAM_PROFILE, CLASS_5B, createPage, ZOE } from '../../../test/school-fixtures';

beforeEach(() => {
  mockServer.respond(
    'GET /classes',
    createPage(CLASS_5B, { ...CLASS_5B, id: 'class-2', name: '6B' }),
  );
  mockServer.respond('GET /students/student-1', ADAM_PROFILE);
  mockServer.respond('PUT /students/student-1', ADAM_PROFILE);
  mockServer.handle('GET /students', ({ query }) => [
    200,
    query.search || query.cursor ? createPage(ZOE) : { items: [ADAM], nextCursor: 'page-2' },
  ]);
});

async function openEditor() {
  await renderSignedInApp(['admin']);
  openScreen('StudentEditor', { id: 'student-1' });
}

async function saveStudent() {
  await pressButton('Save student');
  await screen.findByText('Student saved');
  return mockServer.listRequests('PUT /students/student-1')[0].body;
}

test('the list appends the next page', async () => {
  await renderSignedInApp(['officer']);
  openScreen('Students');

  await pressButton('Show more');

  expect(await screen.findByText('Zoe Hart')).toBeVisible();
  expect(screen.getByText('Adam Reed')).toBeVisible();
});

test('the server runs the search', async () => {
  await renderSignedInApp(['teacher']);
  openScreen('Students');

  await fillField('Search by name or ID', ' zoe ');

  expect(await screen.findByText('Zoe Hart')).toBeVisible();
  expect(mockServer.listRequests('GET /students').at(-1).query.search).toBe('zoe');
});

test('a teacher reads a profile but cannot edit it', async () => {
  await renderSignedInApp(['teacher']);

  openScreen('Student', { id: 'student-1' });

  expect(await screen.findByText('Julia Reed')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit student' })).toBeNull();
});

test('an unavailable student opens Home with a message', async () => {
  mockServer.reject('GET /students/student-1', 404);
  await renderSignedInApp(['teacher']);

  openScreen('Student', { id: 'student-1' });

  expect(await screen.findByText('Item no longer available')).toBeOnTheScreen();
});

test('changing the route clears the stop', async () => {
  mockServer.respond('GET /routes', createPage({ id: 'route-2', name: 'Riverside' }));
  await openEditor();

  await selectOption('Route', 'Riverside');

  expect(await saveStudent()).toMatchObject({ routeId: 'route-2', stopId: null });
});

test('a linked guardian is sent with their id', async () => {
  const guardian = {
    id: 'guardian-2',
    name: 'Martin Reed',
    email: 'martin@example.org',
    externalId: null,
  };
  mockServer.respond('GET /guardians', createPage({ ...guardian, studentNames: ['Bea Reed'] }));
  await openEditor();

  await pressButton('Link a sibling’s guardian');
  await pressButton('Martin Reed');

  expect((await saveStudent()).guardians).toEqual([...ADAM_PROFILE.guardians, guardian]);
});

test('a whole class moves in one write', async () => {
  mockServer.respond('GET /classes/class-1', CLASS_5B);
  mockServer.respond('POST /students/move', null);
  await renderSignedInApp(['admin']);
  openScreen('Class', { id: 'class-1' });
  await pressButton('Move students');

  await selectOption('Move to', '6B');
  await toggleCheckbox('Whole class');
  await pressButton('Move 2 students');

  await screen.findByText('2 students moved');
  expect(mockServer.listRequests('POST /students/move').map(({ body }) => body)).toEqual([
    { classId: 'class-2', studentIds: ['student-1', 'student-2'] },
  ]);
});

test('a saved student appears on the cached attendance sheet', async () => {
  mockServer.respond('GET /attendance/roster', { classes: [], students: [] });
  await openEditor();
  await screen.findByDisplayValue('Adam Reed');
  const students = [{ studentId: ADAM.id, fullName: ADAM.fullName, classId: ADAM.classId }];
  mockServer.respond('GET /attendance/roster', { classes: [], students });

  await saveStudent();
  openScreen('AttendanceSheet', { classId: 'gate' });

  expect(await screen.findByRole('radio', { name: 'Adam Reed present' })).toBeChecked();
});
