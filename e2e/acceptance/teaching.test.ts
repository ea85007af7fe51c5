import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createUserClient, PASSWORD } from '../support/server';
import {
  enterMark,
  fillField,
  launchSignedInApp,
  pressButton,
  pressRadio,
  pressTab,
  signInUser,
  signOutUser,
  waitUntilQueueIsEmpty,
} from './app';

const ADAM_CELL = 'Adam Reed, Fractions test';

/** Signs in as 5B's homeroom teacher, and returns the app and an admin's view of the class. */
async function launchTeacherApp() {
  const app = await launchSignedInApp('demo', 'nadia.karim');
  const admin = await createUserClient(app.schoolCode, 'grace.okafor');
  const { id } = (await admin.get('/classes')).data.items.find(({ name }) => name === '5B');
  const marksPath = `/classes/${id}/marks`;
  const fetchSheet = async () => (await admin.get(marksPath)).data;
  await waitFor(async () => {
    const storageKeys = (await AsyncStorage.getAllKeys()).join();
    for (const operationId of ['listClasses', 'getClass', 'getMarkSheet', 'getRecentBehaviour']) {
      expect(storageKeys).toContain(operationId);
    }
  });
  return { ...app, admin, marksPath, fetchSheet };
}

async function openFromClass(buttonName: string | RegExp) {
  await pressTab('Classes');
  await pressButton('5B');
  await pressButton(buttonName);
}

async function saveMarks() {
  await pressButton('Save marks');
  await screen.findByText('No changes');
}

test.each([
  ['online', true],
  ['offline', false],
])(
  'check 6: a mark of 25 out of 20 is refused with a range error, %s',
  async (_name, isConnected) => {
    const app = await launchTeacherApp();
    app.setConnected(isConnected);
    await app.restart();
    await openFromClass('Marks');

    await enterMark(ADAM_CELL, '25');
    await pressButton('Save marks');

    await screen.findByText('Not saved. Fix the marks in red first.');
    expect(screen.getByText('Enter a mark from 0 to 20.')).toBeVisible();
    await waitUntilQueueIsEmpty();
    expect((await app.fetchSheet()).assessments.at(-1).scores[0]).toBeNull();
  },
);

test('a conflict keeps the colleague’s mark until the teacher chooses, and blocks no later write', async () => {
  const app = await launchTeacherApp();
  const { assessments, students } = await app.fetchSheet();
  const cell = { assessmentId: assessments.at(-1).id, studentId: students[0].id };
  const fetchScores = async () => (await app.fetchSheet()).assessments.at(-1).scores.slice(0, 2);
  await openFromClass('Marks');
  await enterMark(ADAM_CELL, '12');
  await saveMarks();
  await waitUntilQueueIsEmpty();
  app.setConnected(false);
  await enterMark(ADAM_CELL, '14');
  await saveMarks();
  await enterMark(`${students[1].fullName}, Fractions test`, '9');
  await saveMarks();
  await app.admin.post(app.marksPath, { changes: [{ ...cell, score: 17, previousScore: 12 }] });

  app.setConnected(true);

  await pressButton('Review 1 unsaved mark');
  await screen.findByText('Current: 17');
  await waitFor(async () => expect(await fetchScores()).toEqual([17, 9]));
  await pressRadio('Yours: 14');
  await pressButton('Finish review');
  await waitUntilQueueIsEmpty();
  expect(await fetchScores()).toEqual([14, 9]);
});

test('28 marks whose save returned 401 are sent once, after their author signs in again', async () => {
  const app = await launchTeacherApp();
  const { students } = await app.fetchSheet();
  const countSavedMarks = async () =>
    (await app.fetchSheet()).assessments
      .flatMap(({ scores }) => scores)
      .filter((score) => score === 1.25).length;
  const countSaveRequests = () =>
    app.proxy.requestLines.filter((line) => /^POST .*\/marks$/.test(line)).length;
  await openFromClass('Marks');
  app.setConnected(false);
  for (const title of ['Place value', 'Times tables', 'Quiz 1', 'Fractions test']) {
    for (const { fullName } of students.slice(0, 7)) {
      await enterMark(`${fullName}, ${title}`, '1.25');
    }
  }
  await saveMarks();
  const teacher = await createUserClient(app.schoolCode, 'nadia.karim');
  await teacher.put('/account/password', {
    currentPassword: PASSWORD,
    newPassword: 'new password',
  });
  app.setConnected(true);
  await signInUser('tom.berg');
  await signOutUser();
  expect(await countSavedMarks()).toBe(0);
  const refusedRequestCount = countSaveRequests();

  await signInUser('nadia.karim', 'new password');

  await waitUntilQueueIsEmpty();
  expect(await countSavedMarks()).toBe(28);
  expect(countSaveRequests()).toBe(refusedRequestCount + 1);
});

test('an assessment created offline, and a mark typed before a restart, both arrive', async () => {
  const app = await launchTeacherApp();
  app.setConnected(false);
  await openFromClass('Marks');
  await pressButton('New assessment');
  await fillField('Title', 'Decimals');
  await fillField('Out of', '15');
  await pressButton('Save assessment');
  await enterMark('Adam Reed, Decimals', '12,5');

  await app.restart();
  await openFromClass('Marks');
  await saveMarks();
  app.setConnected(true);

  await waitUntilQueueIsEmpty();
  const { title, scores } = (await app.fetchSheet()).assessments.at(-1);
  expect([title, scores[0]]).toEqual(['Decimals', 12.5]);
});

test('a behaviour entry with two photos, created and edited offline before a restart, arrives once', async () => {
  const app = await launchTeacherApp();
  app.setConnected(false);
  await app.restart();
  await openFromClass(/Zoe Hart/);
  await pressTab('Behaviour');
  await pressButton('Add behaviour note');
  await pressRadio('Teamwork');
  app.adapters.files.selectFiles({ name: 'A.png' }, { name: 'B.png' });
  await pressButton('Gallery');
  await pressButton('Add 2 photos');
  await screen.findByLabelText('Remove B.png');
  await pressButton('Save note');
  await pressButton('Edit Teamwork note');
  await fillField('Note', 'Built the tallest tower.');
  await pressButton('Save note');
  await screen.findByText('Built the tallest tower.');

  await app.restart();
  await screen.findByText('You’re offline. 2 changes saved on this phone.');
  app.proxy.dropNextResponse(/POST .*\/behaviour/);
  app.setConnected(true);

  await waitUntilQueueIsEmpty();
  const { id } = (await app.fetchSheet()).students.find(({ fullName }) => fullName === 'Zoe Hart');
  expect((await app.admin.get(`/students/${id}/behaviour`)).data.items).toMatchObject([
    {
      category: 'Teamwork',
      note: 'Built the tallest tower.',
      images: [{ name: 'A.png' }, { name: 'B.png' }],
    },
  ]);
});

test('a teacher creates, edits and deletes a lesson', async () => {
  await launchTeacherApp();
  await openFromClass('Lesson Plan');
  await pressButton('New lesson');
  await fillField('Title', 'Volcanoes');
  await fillField('Subject', 'Geography');
  await pressButton('Save lesson');
  await pressButton(/Volcanoes/);
  await pressButton('Edit lesson');
  await fillField('Notes', 'Bring baking soda.');
  await pressButton('Save lesson');
  await screen.findByText('Bring baking soda.');

  await pressButton('Edit lesson');
  await pressButton('Delete lesson');
  await screen.findByText('Delete “Volcanoes”?');
  await pressButton('Delete lesson');

  await screen.findByText('Equivalent fractions');
  await waitFor(() => expect(screen.queryByText('Volcanoes')).not.toBeOnTheScreen());
});

test('Copy last week fills the empty cells and keeps an edited one', async () => {
  await launchTeacherApp();
  await openFromClass('Lesson Plan');
  await pressTab('Weekly plan');
  await pressButton('Mathematics, Friday: empty');
  await fillField('Plan', 'Revision');
  await pressButton('Save plan');

  await pressButton('Copy last week');
  await pressButton('Fill empty cells');

  expect(await screen.findByLabelText('Mathematics, Thursday: Word problems')).toBeVisible();
  expect(screen.getByLabelText('Mathematics, Friday: Revision')).toBeVisible();
});
