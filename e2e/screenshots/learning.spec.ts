import { test, type Preview } from '../support/preview';

async function openLearning(preview: Preview, scenario: string, username: string) {
  await preview.openSignedIn(scenario, username);
  await preview.pressTab('More');
  await preview.pressButton('Learning');
}

async function answerQuiz(preview: Preview, firstAnswer: string) {
  await preview.page.getByRole('radio', { name: firstAnswer }).click();
  await preview.pressButton('Next');
  await preview.page.getByRole('radio', { name: 'noticed quickly' }).click();
}

test('taking a course', async ({ preview }) => {
  await openLearning(preview, 'demo', 'nadia.karim');
  await preview.captureScreen('learning-courses', 'Every child off the bus');
  await preview.pressTab('My badges');
  await preview.captureScreen('learning-badges', 'Five courses');
  await preview.pressTab('Certificates');
  await preview.captureScreen('learning-certificates', 'science fair');
  await preview.pressTab('Courses');
  await preview.pressButton('Taking a register');
  await preview.captureScreen('course', 'In this course');
  await preview.pressButton('Continue course');
  await preview.captureScreen('course-lesson', 'Lesson 2 of 2');
  await preview.pressButton('Finish lesson');
  await answerQuiz(preview, 'Late');
  await preview.captureScreen('course-quiz', 'Question 2 of 2');
  await preview.pressButton('Submit answers');
  await preview.captureScreen('course-quiz-result', 'Not quite yet');
  await preview.pressButton('Retake the quiz');
  await answerQuiz(preview, 'Absent');
  await preview.pressButton('Submit answers');
  await preview.captureScreen('course-complete', 'Well done!');
  await preview.pressButton('View certificate');
  await preview.captureScreen('certificate', 'Certificate of completion');
});

test('managing courses', async ({ preview }) => {
  await openLearning(preview, 'demo', 'grace.okafor');
  await preview.pressButton('Manage courses');
  await preview.captureScreen('managed-courses', '3 lessons');
  await preview.pressButton('Award a certificate');
  await preview.captureScreen('award-certificate', 'Achievement');
  await preview.pressButton('Back');
  await preview.pressButton('Every child off the bus');
  await preview.captureScreen('staff-progress', 'Dina Haddad');
  await preview.pressButton('Edit course');
  await preview.captureScreen('course-editor', 'Lesson 1');
  await preview.getText('Add question').scrollIntoViewIfNeeded();
  await preview.captureScreen('course-editor-quiz', 'Question 3');
});

test('the free plan', async ({ preview }) => {
  await openLearning(preview, 'empty', 'alex.moreau');
  await preview.captureScreen('learning-empty', 'No courses yet');
  await preview.pressTab('Certificates');
  await preview.captureScreen('learning-locked', 'Certificates are part of Plus');
  await preview.pressButton('See Plus');
  await preview.captureScreen('subscription-free', 'What Plus unlocks');
  await preview.pressButton('Upgrade to Plus');
  await preview.captureScreen('subscription-plus', 'Included with Plus');
});
