import { test, type Preview } from '../support/preview';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

async function openClass(preview: Preview) {
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.pressTab('Classes');
  await preview.pressButton(/^5B 22 students/);
}

test('assignments', async ({ preview, page }) => {
  await openClass(preview);
  await preview.pressButton('Assignments');
  await preview.captureScreen('assignments', 'Fractions worksheet');
  await preview.pressButton('Fractions worksheet');
  await preview.captureScreen('assignment', 'Worksheet 4.pdf');
  await preview.pressButton(/Submitted/);
  await preview.captureScreen('assignment-submission', 'My answers.pdf');
  await preview.pressButton('Back');
  await preview.pressButton('Edit assignment');
  await preview.captureScreen('assignment-editor', 'Due date');
  await preview.pressButton('Back');
  await preview.pressButton('Back');
  await preview.pressTab('Past');
  await preview.pressButton('Long division practice');
  await page.getByRole('searchbox').fill('ma');
  await preview.scrollBy(250);
  await preview.captureScreen('assignment-roster', LONG_NAME);
});

test('online classes', async ({ preview }) => {
  await preview.openSignedIn('demo', 'grace.okafor');
  await preview.pressTab('More');
  await preview.pressButton(/^Classes/);
  await preview.pressButton(/^5B 22 students/);
  await preview.captureScreen('class-admin', 'Move students');
  await preview.pressButton('Online Class');
  await preview.captureScreen('online-classes', 'Live now');
  await preview.pressButton('Homework help');
  await preview.captureScreen('online-class', 'Schedule again');
  await preview.pressButton('Edit online class');
  await preview.fillField('Meeting link', 'meet.example.org');
  await preview.pressButton('Save online class');
  await preview.captureScreen('online-class-editor', 'Enter the full https:// link.');
});

test('the free plan', async ({ preview }) => {
  await preview.openSignedIn('empty', 'alex.moreau');
  await preview.pressTab('More');
  await preview.pressButton(/^Exams/);
  await preview.captureScreen('exams-locked', 'Exams are part of Plus');
});

test('a class without coursework', async ({ preview }) => {
  await preview.openSignedIn('single-rider', 'nadia.karim');
  await preview.pressTab('More');
  await preview.pressButton(/^Exams/);
  await preview.captureScreen('exams-empty', 'No upcoming exams');
  await preview.pressButton('Exam schedules');
  await preview.pressButton('Upload a schedule');
  await preview.pressButton('Share schedule');
  await preview.captureScreen('exam-schedule-upload', 'Add a file or a photo.');
});
