import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { COURSEWORK, openTeacherScreen } from '../../../test/coursework-fixtures';
import { fillField, pickDateTime, pressButton, pressTab } from '../../../test/interactions';
import { mockServer } from '../../../test/render-app';

const SUBMISSION = {
  text: 'Done',
  attachments: [],
  submittedAt: '2027-01-11T18:00:00Z',
  isLate: true,
};
const ASSIGNMENT = {
  ...COURSEWORK,
  id: 'assignment-1',
  body: '',
  dueAt: '2027-01-11T16:00:00Z',
  attachments: [],
  students: [
    { id: 'student-1', fullName: 'Adam Reed', submission: SUBMISSION },
    { id: 'student-2', fullName: 'Zoe Hart', submission: null },
  ],
};

async function startAssignment() {
  await openTeacherScreen('AssignmentEditor', { classId: 'class-1' });
  await screen.findByRole('button', { name: 'Subject: Mathematics' });
  await fillField('Title', 'Fractions');
}

test('a new assignment sends its due time in the school’s local time', async () => {
  mockServer.respond('POST /assignments', ASSIGNMENT);
  await startAssignment();
  await pickDateTime('Time', '08:30');

  await pressButton('Save assignment');

  await screen.findByText('Assignment · 5B');
  expect(mockServer.listRequests('POST /assignments')[0].body).toMatchObject({
    dueAt: '2027-01-13T08:30',
  });
});

test('a refused due time is shown and the input is kept', async () => {
  mockServer.reject('POST /assignments', 422, 'Refused.', { dueAt: 'This time has passed.' });
  await startAssignment();

  await pressButton('Save assignment');

  expect(await screen.findByText('This time has passed.')).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fractions');
});

test('Missing lists only the students without a submission', async () => {
  mockServer.respond('GET /assignments/assignment-1', ASSIGNMENT);
  await openTeacherScreen('Assignment', { id: ASSIGNMENT.id });

  await pressTab('Missing');

  expect(await screen.findByText('Zoe Hart')).toBeVisible();
  expect(screen.queryByText('Adam Reed')).toBeNull();
});

test('an assignment in a colleague’s subject has no Edit button', async () => {
  mockServer.respond('GET /assignments/assignment-1', { ...ASSIGNMENT, subject: 'Art' });

  await openTeacherScreen('Assignment', { id: ASSIGNMENT.id });

  await screen.findByLabelText('Late: 1');
  expect(screen.queryByLabelText('Edit assignment')).toBeNull();
});

test('a list that fails to load offers Try again', async () => {
  mockServer.reject('GET /assignments', 500);

  await openTeacherScreen('Assignments');

  expect(await screen.findByText('Couldn’t load the assignments')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
