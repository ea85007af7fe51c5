import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterMark, pressButton, pressRadio, pressTab } from '../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';
import { ADAM, ADAM_PROFILE, CLASS_5B, ZOE } from '../../../test/school-fixtures';
import * as markText from './mark-text';

const READ_SHEET = 'GET /classes/class-1/marks';
const SAVE_MARKS = 'POST /classes/class-1/marks';
const QUIZ = {
  id: 'quiz',
  classId: 'class-1',
  subject: 'Mathematics',
  title: 'Quiz',
  maxScore: 20,
  scores: [12, null],
};

function respondWithSheet(assessments: object[], students = [ADAM, ZOE]) {
  mockServer.respond(READ_SHEET, { classId: 'class-1', students, assessments });
}

async function openSheet({ assessments = [QUIZ], students = [ADAM, ZOE], schoolClass = {} } = {}) {
  mockServer.respond('GET /classes/class-1', { ...CLASS_5B, ...schoolClass });
  mockServer.respond(SAVE_MARKS, null);
  respondWithSheet(assessments, students);
  await renderSignedInApp(['teacher']);
  openScreen('Marks', { classId: 'class-1' });
}

async function saveMarks(buttonName = 'Save marks') {
  await pressButton(buttonName);
  await screen.findByText('Marks saved');
  return mockServer.listRequests(SAVE_MARKS).at(-1).body.changes;
}

test('Save sends only the changed cells, each with its previous score', async () => {
  await openSheet();
  await enterMark('Zoe Hart, Quiz', '3');
  await enterMark('Zoe Hart, Quiz', '');
  await enterMark('Adam Reed, Quiz', '12,5');

  expect(await saveMarks()).toEqual([
    { assessmentId: 'quiz', studentId: ADAM.id, score: 12.5, previousScore: 12 },
  ]);
});

test('a student’s average follows the typed mark', async () => {
  await openSheet();

  await enterMark('Zoe Hart, Quiz', '15');

  expect(screen.getByText('75.0%')).toBeVisible();
});

test('Next moves down to the last row, which offers Done', async () => {
  await openSheet();
  await pressButton('Adam Reed, Quiz');

  await pressButton('Next');

  expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
});

test('on a sheet of 40 by 30, a keystroke re-renders only its row', async () => {
  const students = Array.from({ length: 40 }, (_, index) => ({
    id: `student-${index}`,
    fullName: `Student ${index}`,
  }));
  const assessments = Array.from({ length: 30 }, (_, index) => ({
    ...QUIZ,
    id: `quiz-${index}`,
    title: `Quiz ${index}`,
    scores: students.map(() => null),
  }));
  await openSheet({ students, assessments });
  fireEvent.press(await screen.findByLabelText('Student 3, Quiz 29'));
  const input = screen.getByLabelText('Student 3, Quiz 29');
  // Each render of a row, of the grid and of the screen formats an average.
  const formatSpy = jest.spyOn(markText, 'formatAverage');

  fireEvent.changeText(input, '7');

  expect(formatSpy.mock.calls).toEqual([[35, 'Not graded']]);
});

test('discarded changes are not restored', async () => {
  await openSheet();
  await enterMark('Zoe Hart, Quiz', '15');

  await pressButton('Back');
  await pressButton('Discard changes');
  openScreen('Marks', { classId: 'class-1' });
  await enterMark('Adam Reed, Quiz', '1');

  expect(await saveMarks()).toMatchObject([{ studentId: ADAM.id }]);
});

test('a colleague’s subject is read-only', async () => {
  await openSheet({ schoolClass: { canWriteAllSubjects: false, writableSubjects: ['Art'] } });

  await pressRadio('Mathematics');

  expect(await screen.findByLabelText('Adam Reed, Quiz')).toBeDisabled();
});

describe('after a refused save', () => {
  async function openReview(currentAssessment: object) {
    await openSheet();
    await enterMark('Adam Reed, Quiz', '14');
    await enterMark('Zoe Hart, Quiz', '9');
    respondWithSheet([currentAssessment]);
    mockServer.reject(SAVE_MARKS, 422);
    await pressButton('Save marks');
    await pressButton('Review 2 unsaved marks');
    mockServer.respond(SAVE_MARKS, null);
  }

  test('keeping the colleague’s score still saves the other marks', async () => {
    await openReview({ ...QUIZ, scores: [17, null] });

    await pressRadio('Current: 17');

    expect(await saveMarks('Finish review')).toMatchObject([{ studentId: ZOE.id, score: 9 }]);
  });

  test('the review cannot finish while a conflict is unresolved', async () => {
    await openReview({ ...QUIZ, scores: [17, null] });

    await waitFor(() => expect(screen.getByLabelText('Finish review')).toBeDisabled());
  });

  test('a mark above a lowered maximum is discarded only after a confirmation', async () => {
    await openReview({ ...QUIZ, maxScore: 12 });
    await screen.findByText('Enter a mark from 0 to 12.');

    await pressButton('Finish review');

    expect(await saveMarks('Discard and finish')).toMatchObject([{ studentId: ZOE.id }]);
  });
});

test('the profile charts a student’s marks and averages each subject', async () => {
  mockServer.respond(`GET /students/${ADAM.id}`, ADAM_PROFILE);
  await openSheet({ assessments: [QUIZ, { ...QUIZ, id: 'test', maxScore: 10, scores: [9, 1] }] });
  openScreen('Student', { id: ADAM.id });

  await pressTab('Marks');

  expect(await screen.findByLabelText('Marks, oldest first: 60.0%, 90.0%')).toBeVisible();
  expect(screen.getByText('70.0% average · 2 marks')).toBeVisible();
});
