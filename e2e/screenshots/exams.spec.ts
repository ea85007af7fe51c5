import { test, type Preview } from '../support/preview';

async function openExams(preview: Preview) {
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.pressTab('More');
  await preview.pressButton(/^Exams/);
}

test('results and grading', async ({ preview }) => {
  await openExams(preview);
  await preview.pressTab('Past');
  await preview.pressButton('Fractions check-up');
  await preview.captureScreen('exam-results', 'Score distribution');
  await preview.pressTab('Questions');
  await preview.scrollBy(270);
  await preview.captureScreen('exam-questions', /% correct/);
  await preview.pressTab('Students');
  await preview.captureScreen('exam-students', 'Adam Reed');
  await preview.pressButton('Maximiliana');
  await preview.captureScreen('exam-attempt', 'Their answer');
  await preview.pressButton('Back');
  await preview.pressButton('Grade 4 answers');
  await preview.pressButton('Next answer');
  await preview.pressButton('Give 2 points');
  await preview.captureScreen('exam-grading', 'Answer 3 of 4');
});

test('writing an exam', async ({ preview }) => {
  await openExams(preview);
  await preview.captureScreen('exams', 'Mental arithmetic');
  await preview.pressButton('Mental arithmetic');
  await preview.captureScreen('exam-open', 'No scores yet');
  await preview.pressButton('Back');
  await preview.pressButton('Angles and shapes');
  await preview.captureScreen('exam-scheduled', 'Question 1');
  await preview.pressButton('Edit exam');
  await preview.captureScreen('exam-editor', 'Opens on');
  await preview.scrollBy(570);
  await preview.captureScreen('exam-editor-questions', 'Multiple-choice question');
  await preview.pressButton('Preview exam');
  await preview.captureScreen('exam-preview', 'Try it as a student');
});

test('exam schedules', async ({ preview }) => {
  await openExams(preview);
  await preview.pressButton('Exam schedules');
  await preview.captureScreen('exam-schedules', 'end-of-term');
  await preview.pressButton('end-of-term');
  await preview.captureScreen('exam-schedule', 'Delete schedule');
});
