import { expect, test, type Preview } from '../support/preview';
import { createUserClient } from '../support/server';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

async function openClass(preview: Preview, className = '5B') {
  const schoolCode = await preview.openSignedIn('demo', 'nadia.karim');
  await preview.pressTab('Classes');
  await preview.pressButton(new RegExp(`^${className} 22 students`));
  return schoolCode;
}

async function enterMark(preview: Preview, label: string, text: string) {
  await preview.page.getByLabel(label).click();
  await preview.fillField(label, text);
}

test('entering marks', async ({ preview, page, context }) => {
  const schoolCode = await openClass(preview);
  await preview.pressButton('Marks');
  await enterMark(preview, 'Adam Reed, Fractions test', '14');
  await preview.pressButton('Next');
  await page.keyboard.type('25');
  await preview.captureScreen('marks-error', 'Enter a mark from 0 to 20.');
  await page.keyboard.press('Backspace');
  await enterMark(preview, `${LONG_NAME}, Fractions test`, '17,5');
  await context.setOffline(true);
  await preview.pressButton('Save marks');
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 450);
  await preview.captureScreen('marks-offline', '1 change saved on this phone');
  await expect(preview.getText('Fractions test')).toBeInViewport();
  await expect(preview.getText(LONG_NAME)).toBeInViewport();

  const client = await createUserClient(schoolCode, 'nadia.karim');
  const [, sheet] = (await client.get('/own-classes/marks')).data.items;
  const cell = { assessmentId: sheet.assessments.at(-1).id, studentId: sheet.students[0].id };
  await client.post(`/classes/${sheet.classId}/marks`, {
    changes: [{ ...cell, score: 17, previousScore: null }],
  });
  await context.setOffline(false);
  await preview.captureScreen('marks-conflict', 'Review 3 unsaved marks');
  await preview.pressButton('Review 3 unsaved marks');
  await page.getByRole('radio', { name: 'Yours: 14' }).click();
  await preview.captureScreen('marks-review', 'Current: 17');
  await preview.pressButton('Finish review');
  await preview.pressButton('Quiz 1, out of 10');
  await preview.captureScreen('assessment-editor', 'Delete assessment');
});

test('marks of a colleague’s subject', async ({ preview, page }) => {
  await openClass(preview, '5A');
  await preview.pressButton('Marks');
  await page.getByRole('radio', { name: 'Mathematics' }).click();
  await preview.captureScreen('marks-read-only', 'Only this subject’s teachers');
  await page.getByRole('radio', { name: 'Art' }).click();
  await preview.captureScreen('marks-empty', 'No assessments yet');
});

test('a student’s marks and behaviour', async ({ preview, page, context }) => {
  await openClass(preview);
  await page.getByRole('searchbox').fill('max');
  await preview.pressButton(LONG_NAME);
  await preview.pressTab('Marks');
  await preview.captureScreen('student-marks', 'Last 7 marks');
  await preview.pressButton(/^Mathematics .* average/);
  await preview.captureScreen('student-marks-subject', 'Times tables');
  await preview.pressButton('Close');
  await preview.pressTab('Behaviour');
  await preview.captureScreen('student-behaviour', '1 positive');
  await preview.pressButton('Add behaviour note');
  await page.getByRole('radio', { name: 'Teamwork' }).click();
  await preview.fillField('Note', 'Painted the backdrop with her group.');
  await preview.captureScreen('behaviour-editor', 'Category');
  await preview.pickFiles('Gallery', [await preview.createPhoto('Backdrop.jpg')]);
  await preview.pressButton('Add photo');
  await context.setOffline(true);
  await preview.pressButton('Save note');
  await preview.getText('Not sent yet').scrollIntoViewIfNeeded();
  await preview.captureScreen('student-behaviour-offline', 'Not sent yet');
});

test('planning lessons', async ({ preview }) => {
  await openClass(preview);
  await preview.pressButton('Lesson Plan');
  await preview.captureScreen('lessons', 'Equivalent fractions');
  await preview.pressButton('Equivalent fractions');
  await preview.captureScreen('lesson-details', 'Exit ticket');
  await preview.pressButton('Edit lesson');
  await preview.captureScreen('lesson-editor', 'Save lesson');
  await preview.pressButton('Back');
  await preview.pressButton('Back');
  await preview.pressTab('Weekly plan');
  await preview.captureScreen('weekly-plan', 'Features of a persuasive letter');
  await preview.pressButton('English, Tuesday');
  await preview.captureScreen('weekly-plan-cell', 'Save plan');
  await preview.pressButton('Back');
  await preview.pressTab('Daily lessons');
  await preview.pressButton('Next week');
  await preview.pressButton('Next week');
  await preview.captureScreen('lessons-empty', 'No lessons this week');
});
