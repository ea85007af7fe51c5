import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { COURSEWORK, openTeacherScreen } from '../../../test/coursework-fixtures';
import { fillField, pressButton, pressRadio, pressTab } from '../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';
import { createPage } from '../../../test/school-fixtures';
import { listPresetScores } from './results/grading';

const EXAM = {
  ...COURSEWORK,
  id: 'exam-1',
  opensAt: '2027-01-12T08:00:00Z',
  closesAt: '2027-01-12T15:00:00Z',
  durationMin: 20,
  totalPoints: 3,
  assessmentId: null,
  questions: [
    {
      id: 'question-1',
      type: 'short',
      text: 'What is a half?',
      options: [],
      correctIndex: null,
      points: 3,
    },
  ],
};
const GRADE_ROUTE = 'PUT /exams/exam-1/attempts/attempt-Adam/scores/question-1';

function createStudent(fullName: string, status: string) {
  const answers = [{ questionId: 'question-1', text: `${fullName}’s answer`, score: null }];
  return { id: fullName, fullName, attempt: { id: `attempt-${fullName}`, status, answers } };
}

const STUDENTS = [
  createStudent('Adam', 'pending'),
  createStudent('Lina', 'in_progress'),
  createStudent('Zoe', 'pending'),
];

function openExam(students = STUDENTS) {
  mockServer.respond('GET /exams/exam-1', EXAM);
  mockServer.respond('GET /exams/exam-1/results', {
    students,
    average: null,
    distribution: [],
    questions: [],
  });
  return openTeacherScreen('Exam', { id: EXAM.id });
}

async function saveNewExam() {
  mockServer.respond('POST /exams', EXAM);
  await pressButton('Save exam');
  await screen.findByText('Exam saved');
  return mockServer.listRequests('POST /exams')[0].body;
}

test('the results of a large class can be searched', async () => {
  await openExam(['Émile', ...'ABCDEFG'].map((name) => createStudent(name, 'pending')));
  await pressTab('Students');

  await fillField('Search students', 'emile');

  expect(screen.getByRole('button', { name: /To grade/ })).toHaveTextContent(/Émile/);
});

test('the editor saves questions in their new order', async () => {
  await openTeacherScreen('ExamEditor', { classId: 'class-1' });
  await fillField('Title', 'Fractions');
  await pressButton('Add short answer');
  await fillField('Short-answer question', 'What is a half?');
  await fillField('Points', '2,5');
  await pressButton('Add multiple choice');
  await fillField('Multiple-choice question', 'Half of 8?');
  await fillField('Answer 1', '2');
  await fillField('Answer 2', '4');
  await pressRadio('Answer 2 is correct');

  await pressButton('Move question 2 up');

  expect(await saveNewExam()).toHaveProperty('questions', [
    { type: 'mcq', text: 'Half of 8?', options: ['2', '4'], correctIndex: 1, points: 1 },
    { type: 'short', text: 'What is a half?', points: 2.5 },
  ]);
});

test('an exam needs a question', async () => {
  await openTeacherScreen('ExamEditor', { classId: 'class-1' });

  await pressButton('Save exam');

  expect(await screen.findByText('Add at least one question.')).toBeVisible();
});

test('an open exam is locked', async () => {
  await openExam();

  expect(await screen.findByText('This exam has opened, so it can’t be changed.')).toBeVisible();
  expect(screen.queryByLabelText('Edit exam')).toBeNull();
});

test('Duplicate creates an exam with the same questions and a new window', async () => {
  await openExam();

  await pressButton('Duplicate');

  expect(await saveNewExam()).toMatchObject({
    title: 'Fractions (copy)',
    opensAt: '2027-01-13T09:00',
    questions: [{ type: 'short', text: 'What is a half?', points: 3 }],
  });
});

test('a preset score saves and shows the next ended attempt', async () => {
  mockServer.respond(GRADE_ROUTE, null);
  await openExam();
  await pressButton('Grade 2 answers');

  await pressButton('Give 2 points');

  expect(await screen.findByText('Zoe’s answer')).toBeVisible();
  expect(mockServer.listRequests(GRADE_ROUTE)[0].body).toEqual({ score: 2 });
});

test('a refused score stays on its answer', async () => {
  mockServer.reject(GRADE_ROUTE, 422, '5B is archived.');
  await openExam();
  await pressButton('Grade 2 answers');

  await pressButton('Give 2 points');

  await screen.findByText('5B is archived.');
  expect(screen.getByText('Adam’s answer')).toBeVisible();
});

test('a typed score above the question’s points cannot be saved', async () => {
  await openExam();
  await pressButton('Grade 2 answers');

  await fillField('Other points', '3,5');

  expect(screen.getByText('Enter a mark from 0 to 3.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save points' })).toBeDisabled();
});

test.each([
  [1, [0, 0.5, 1]],
  [3, [0, 1, 2, 3]],
  [2.5, [0, 1.25, 2.5]],
  [10, [0, 5, 10]],
])('a question of %d points offers the scores %j', (points, expectedScores) => {
  expect(listPresetScores(points)).toEqual(expectedScores);
});

test('a deep link shows a free school the locked card', async () => {
  const { links } = await renderSignedInApp(['teacher'], { school: { plan: 'free' } });

  act(() => links.receiveLink('app://exam/exam-1'));

  expect(await screen.findByText('Exams are part of Plus')).toBeVisible();
  expect(screen.getByText('Ask your administrator')).toBeVisible();
});

test('a free school reaches exam schedules from the locked Exams screen', async () => {
  mockServer.respond('GET /exam-schedules', createPage());
  await renderSignedInApp(['teacher'], { school: { plan: 'free' } });
  openScreen('Exams');
  await screen.findByText('Exams are part of Plus');

  await pressButton(/^Exam schedules/);

  expect(await screen.findByText('No exam schedules')).toBeVisible();
});
