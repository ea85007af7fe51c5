import { test } from '../support/preview';
import { createSchool, createUserClient } from '../support/server';

test('a teacher’s timetable and classes', async ({ preview, page }) => {
  const schoolCode = await createSchool('demo');
  const { school } = (await createUserClient(schoolCode, 'nadia.karim')).account;
  const offsetMs = (school.utcOffsetMinutes + 7 * 24 * 60) * 60_000;
  const nextWeekDate = new Date(Date.now() + offsetMs).toISOString().slice(0, 10);
  await page.route('**/holidays?*', (route) =>
    route.fulfill({ json: { items: [{ date: nextWeekDate, name: 'Founders’ Day' }] } }),
  );
  await preview.open();
  await preview.enterSchoolCode(schoolCode);
  await preview.submitCredentials('nadia.karim');
  await preview.captureScreen('home-teacher', 'Later today');
  await preview.pressTab('Timetable');
  await preview.captureScreen('timetable', 'Mathematics');
  await preview.pressTab('My class');
  await preview.pressButton('Next week');
  await preview.pressButton('Founders’ Day');
  await preview.captureScreen('timetable-holiday', 'Public holiday');
  await preview.pressTab(/^Classes$/);
  await preview.captureScreen('classes', 'Your homeroom');
  await preview.pressButton('Your homeroom');
  await preview.captureScreen('class', 'Adam Reed');
  await page.getByRole('searchbox').fill('maxi');
  await preview.pressButton('Maximiliana');
  await preview.captureScreen('student', 'Guardians');
});

test('staff, settings and the timetable editor', async ({ preview }) => {
  await preview.openSignedIn('demo', 'grace.okafor');
  await preview.pressTab('Admin');
  await preview.captureScreen('console', '6 classes');
  await preview.pressButton('Settings');
  await preview.captureScreen('school-settings', 'United Kingdom');
  await preview.pressButton(/^Country: /);
  await preview.page.getByRole('searchbox').fill('united');
  await preview.captureScreen('select-sheet-search', 'United States');
  await preview.pressButton('Close');
  await preview.pressButton('Back');
  await preview.pressButton('Staff');
  await preview.captureScreen('users', 'Carmen Silva');
  await preview.pressButton('Carmen Silva');
  await preview.captureScreen('user-editor', 'Roles');
  await preview.pressButton('Reset password');
  await preview.pressButton('Reset password');
  await preview.captureScreen('user-credentials', 'Sign-in details');
  await preview.pressButton('Done');
  await preview.pressButton('Back');
  await preview.pressButton('Back');
  await preview.pressButton('Subjects');
  await preview.captureScreen('subjects', 'Geography');
  await preview.pressButton('Geography');
  await preview.captureScreen('subject-editor', 'Delete subject');
  await preview.pressButton('Back');
  await preview.pressButton('Back');
  await preview.pressButton('Timetables');
  await preview.captureScreen('timetable-editor', 'Mathematics');
  await preview.pressButton('Mathematics');
  await preview.pressButton('Make a copy');
  await preview.pressButton('Save lesson');
  await preview.captureScreen('slot-editor-error', 'already');
});

test('students', async ({ preview, page }) => {
  await preview.openSignedIn('demo', 'grace.okafor');
  await preview.pressTab('Admin');
  await preview.pressButton('Students');
  await preview.captureScreen('students', 'Adam Reed');
  await preview.pressButton('Adam Reed');
  await preview.pressButton('Edit student');
  await preview.captureScreen('student-editor', 'Orchard Way');
  await preview.pressButton('Link a sibling’s guardian');
  await preview.captureScreen('guardian-search', 'Amara');
  await preview.pressButton('Close');
  await preview.pressButton('Back');
  await preview.pressButton('5B');
  await preview.pressButton('Move students');
  await page.getByRole('checkbox', { name: 'Adam Reed' }).click();
  await preview.captureScreen('move-students', 'Move 1 student');
});

test('routes and stops', async ({ preview }) => {
  await preview.openSignedIn('demo', 'grace.okafor');
  await preview.pressTab('Admin');
  await preview.pressButton('Bus routes');
  await preview.captureScreen('bus-routes', 'North Loop');
  await preview.pressButton('North Loop');
  await preview.captureScreen('bus-route', 'Orchard Way');
  await preview.pressButton('Edit route');
  await preview.captureScreen('bus-route-editor', 'Delete route');
  await preview.pressButton(/^Driver: /);
  await preview.captureScreen('select-sheet', 'Dina Haddad');
  await preview.pressButton('Close');
  await preview.pressButton('Back');
  await preview.pressButton('Reorder stops');
  await preview.captureScreen('stop-order', 'Stop 4');
  await preview.pressButton('Back');
  await preview.pressButton('Pull in after');
  await preview.captureScreen('stop-editor', 'Use my location');
  await preview.pressButton('Back');
  await preview.pressButton('Maximiliana');
  await preview.captureScreen('stop-students', 'Add students');
  await preview.pressButton('Add students');
  await preview.captureScreen('stop-student-search', 'Adam Reed');
});

test('a new school', async ({ preview, page, context }) => {
  await page.route('**/routes?*', (route) => route.abort());
  await preview.openSignedIn('empty', 'alex.moreau');
  await preview.pressTab('Admin');
  await preview.captureScreen('console-checklist', 'Set up your school');
  await preview.pressButton('Bus routes');
  await preview.captureScreen('bus-routes-error', 'Couldn’t load the routes');
  await preview.pressButton('Back');
  await preview.pressButton('Create a class');
  await preview.fillField('Class name', 'Year 7 Oak');
  await context.setOffline(true);
  await preview.captureScreen('class-editor-offline', 'You’re offline');
  await context.setOffline(false);
  await preview.pressButton('Save class');
  await preview.captureScreen('class-empty', 'No students yet');
  await preview.pressButton('Timetable');
  await preview.captureScreen('timetable-empty', 'No lessons yet');
});
