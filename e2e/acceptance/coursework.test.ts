import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { runParentCommand } from '../support/parent-client';
import { createSchool, createUserClient, listPushes } from '../support/server';
import {
  enterSchoolCode,
  launchApp,
  launchSignedInApp,
  pressButton,
  pressTab,
  selectOption,
  signInUser,
} from './app';

async function openTeacherScreen(schoolCode: string, rowName: RegExp) {
  const app = await launchApp();
  await enterSchoolCode(schoolCode);
  await signInUser('nadia.karim');
  await pressTab('More');
  await pressButton(rowName);
  return app;
}

test('check 10: a push for a deleted assignment opens Home with "Item no longer available"', async () => {
  const { schoolCode, adapters } = await launchSignedInApp('single-rider', 'nadia.karim');
  const admin = await createUserClient(schoolCode, 'grace.okafor');
  const [{ id: classId, homeroomTeacherId }] = (await admin.get('/classes')).data.items;
  const { data: assignment } = await admin.post('/assignments', {
    classId,
    subject: 'Science',
    title: 'Moon diary',
    body: '',
    dueAt: '2099-01-12T10:00',
    attachments: [],
  });
  await admin.delete(`/assignments/${assignment.id}`);
  await waitFor(async () => expect(await listPushes(homeroomTeacherId)).toHaveLength(1));
  const [push] = await listPushes(homeroomTeacherId);
  await pressTab('More');

  act(() => adapters.notifications.tapNotification(push));

  expect(push.deepLink).toBe(`app://assignment/${assignment.id}`);
  expect(await screen.findByText('Item no longer available')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a teacher reads the work that the parent client submits', async () => {
  const schoolCode = await createSchool('demo');
  await runParentCommand(
    schoolCode,
    'submit',
    'Adam Reed',
    'Letter to the mayor',
    'Dear Mayor',
    '--file',
    'README.md',
  );

  await openTeacherScreen(schoolCode, /^Assignments/);
  await pressButton(/Letter to the mayor/);
  await pressTab('Handed in');
  await pressButton(/Adam Reed/);

  expect(await screen.findByText('Dear Mayor')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open README.md' })).toBeVisible();
});

test('a teacher grades the parent client’s attempt and adds it to marks', async () => {
  const schoolCode = await createSchool('demo');
  await runParentCommand(
    schoolCode,
    'attempt',
    'Adam Reed',
    'Mental arithmetic',
    '2',
    '600 minus 6',
  );

  await openTeacherScreen(schoolCode, /^Exams/);
  await pressButton(/Mental arithmetic/);
  await pressButton('Grade 1 answer');
  await screen.findByText('600 minus 6');
  await pressButton('Give 2 points');
  await pressButton('See results');
  await pressButton('Add to marks');
  await screen.findByText('Add to marks?');
  await pressButton('Add to marks');
  await screen.findByText('In the marks of 5B');

  const client = await createUserClient(schoolCode, 'nadia.karim');
  const [student] = (await client.get('/students?search=Adam Reed')).data.items;
  const { marks } = (await client.get(`/students/${student.id}/marks`)).data;
  expect(marks.at(-1)).toMatchObject({ title: 'Mental arithmetic', score: 4, maxScore: 5 });
});

test('an uploaded exam schedule opens in the in-app browser', async () => {
  const { adapters } = await openTeacherScreen(await createSchool('single-rider'), /^Exams/);
  await pressButton(/^Exam schedules/);
  await screen.findByText('No exam schedules');
  await pressButton('Upload a schedule');
  await selectOption('Class', /5B/);
  adapters.files.selectFiles({ name: 'Spring.pdf', mime: 'application/pdf' });
  await pressButton('Files');
  await screen.findByLabelText('Remove Spring.pdf');
  await pressButton('Share schedule');
  await screen.findByText('Schedule shared');

  await pressButton(/^Spring.pdf/);
  await pressButton('Open Spring.pdf');

  await waitFor(() =>
    expect(adapters.links.browserUrls).toEqual([expect.stringContaining('name=Spring.pdf')]),
  );
});

test.each([
  ['assignments', 'Fractions worksheet'],
  ['exams', 'Angles and shapes'],
  ['schedules', 'Year 5 end-of-term exams.pdf'],
  ['online-classes', 'Meet the author'],
])('the parent client lists a student’s %s', async (command, expectedText) => {
  const schoolCode = await createSchool('demo');

  expect(await runParentCommand(schoolCode, command, 'Adam Reed')).toContain(expectedText);
});
