import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, launchSignedInApp, pressButton, pressTab } from './app';

const COURSE_TITLE = 'Taking a register you can trust';

async function openCourse(scenario = 'demo', username = 'owen.price') {
  await launchSignedInApp(scenario, username);
  await pressTab('More');
  await pressButton('Learning');
  await pressButton(COURSE_TITLE);
}

async function finishLessons() {
  await pressButton('See each face');
  await pressButton('Finish lesson');
  await screen.findByText('Lesson 2 of 2');
  await pressButton('Finish lesson');
}

async function passQuiz() {
  fireEvent.press(await screen.findByRole('radio', { name: 'Absent' }));
  await pressButton('Next');
  fireEvent.press(await screen.findByRole('radio', { name: /noticed quickly/ }));
  await pressButton('Submit answers');
}

async function openCertificates() {
  await screen.findByText('Well done!');
  await pressButton('Back');
  await screen.findByText('In this course');
  await pressButton('Back');
  await pressTab('Certificates');
}

test('check 9: finishing the lessons and then passing the quiz gives a certificate', async () => {
  await openCourse();

  await finishLessons();
  await passQuiz();

  await openCertificates();
  expect(await screen.findByRole('button', { name: COURSE_TITLE })).toHaveTextContent(/Course · /);
});

test('check 9: passing the quiz and then finishing the lessons gives a certificate', async () => {
  await openCourse();

  await pressButton('Quiz');
  await passQuiz();
  await pressButton('Back to course');
  await finishLessons();

  await openCertificates();
  expect(await screen.findByRole('button', { name: COURSE_TITLE })).toHaveTextContent(/Course · /);
});

test('a course that an admin writes and publishes appears in Learning', async () => {
  await launchSignedInApp('empty', 'alex.moreau');
  await pressTab('More');
  await pressButton('Learning');
  await pressButton('New course');

  await fillField('Title', 'Fire drill');
  await pressButton('Add lesson');
  await fillField('Lesson title', 'Exits');
  await fillField('Lesson text', 'Use the nearest exit.');
  await pressButton('Add question');
  await fillField('Question', 'Which exit?');
  await fillField('Answer 1', 'The nearest');
  await fillField('Answer 2', 'The main one');
  fireEvent.press(screen.getByRole('radio', { name: 'Answer 1 is correct' }));
  fireEvent(screen.getByLabelText('Published'), 'valueChange', true);
  await pressButton('Save course');

  expect(await screen.findByText('1 lesson and a quiz')).toBeVisible();
});

test('buying Plus unlocks a locked feature', async () => {
  await launchSignedInApp('empty', 'alex.moreau');
  await pressTab('More');
  await pressButton('Learning');
  await pressTab('My badges');
  await pressButton('See Plus');

  await pressButton('Upgrade to Plus');
  await screen.findByText('Chalkline Plus');
  await pressButton('Back');

  expect(await screen.findByText('0 of 30 days')).toBeVisible();
});
