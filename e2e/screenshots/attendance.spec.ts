import { test } from '../support/preview';

test('taking attendance', async ({ preview, page, context }) => {
  await preview.openSignedIn('demo', 'owen.price');
  await preview.captureScreen('home-officer', 'Nia Brook isn’t in class');
  await preview.pressTab('Attendance');
  await preview.captureScreen('attendance-overview', 'Still to take');
  await preview.pressButton('Record late arrival');
  await page.getByRole('searchbox').fill('max');
  await preview.captureScreen('late-arrival', 'Maximiliana');
  await preview.pressButton('Back');
  await preview.pressButton('Gate register');
  await preview.captureScreen('attendance-gate', 'Attendance · Gate');
  await preview.pressButton('Back');
  await preview.pressButton('5B register');
  await context.setOffline(true);
  await page
    .getByRole('radio', { name: /absent$/ })
    .nth(1)
    .click();
  await page
    .getByRole('radio', { name: /excused$/ })
    .nth(3)
    .click();
  await preview.captureScreen('attendance-sheet-offline', 'You’re offline.');
  await context.setOffline(false);
  await preview.pressButton('Submit attendance');
  await preview.captureScreen('attendance-confirm', 'Submit this register?');
  await preview.pressButton('Submit');
  await preview.captureScreen('attendance-submitted', 'Submitted by Owen Price');
});

test('following up a safety alert', async ({ preview }) => {
  await preview.openSignedIn('demo', 'owen.price');
  await preview.pressButton('Open student');
  await preview.captureScreen('student-today-alert', 'Dropped at school');
  await preview.pressButton('Resolve');
  await preview.fillField('Where is the child?', 'With the nurse. Back in class by nine.');
  await preview.captureScreen('resolve-alert', 'Where is the child?');
  await preview.pressButton('Mark resolved');
  await preview.captureScreen('student-today', 'Alert resolved: With the nurse');
  await preview.pressTab('Attendance');
  await preview.captureScreen('student-attendance', 'Excused');
});

test('an officer’s duties', async ({ preview }) => {
  await preview.openSignedIn('demo', 'owen.price');
  await preview.pressTab('Duties');
  await preview.pressButton('Mark Main gate done');
  await preview.captureScreen('duties', /^Done$/);
});

test('an admin’s duties', async ({ preview }) => {
  await preview.openSignedIn('empty', 'alex.moreau');
  await preview.pressTab('More');
  await preview.pressButton('Duties');
  await preview.captureScreen('duties-empty', 'No upcoming duties');
  await preview.pressButton('New duty');
  await preview.page.getByRole('radio', { name: 'Every week' }).click();
  await preview.captureScreen('duty-editor', 'Until');
});
