import { test } from '../support/preview';
import { createSchool } from '../support/server';

test('sign-in', async ({ preview }) => {
  await preview.open();
  await preview.captureScreen('school-code', 'Find your school');
  await preview.enterSchoolCode('NOWHERE');
  await preview.captureScreen('school-code-error', 'No school has this code');
  await preview.enterSchoolCode(await createSchool('demo'));
  await preview.captureScreen('sign-in', 'Welcome back');
  await preview.submitCredentials('nadia.karim', 'wrong password');
  await preview.captureScreen('sign-in-error', 'don’t match');
});

test('temporary password', async ({ preview }) => {
  await preview.open();
  await preview.enterSchoolCode(await createSchool('new'));
  await preview.submitCredentials('alex.moreau');
  await preview.captureScreen('temporary-password', 'Choose a password');
});

test('account', async ({ preview }) => {
  await preview.openSignedIn('demo', 'tom.berg');
  await preview.pressTab('More');
  await preview.captureScreen('more', 'Password and sign-out');
  await preview.pressButton('Account');
  await preview.captureScreen('account', 'Username');
  await preview.pressButton('Change password');
  await preview.fillField('New password', 'a new password');
  await preview.pressButton('Save password');
  await preview.captureScreen('change-password-error', 'The passwords don’t match.');
  await preview.pressButton('Back');
  await preview.captureScreen('discard-changes', 'Discard your changes?');
});
