import { test } from '../support/preview';

test('Home with two roles', async ({ preview }) => {
  await preview.openSignedIn('demo', 'tom.berg');
  await preview.captureScreen('home-teacher-officer', 'classes taken');
});

test('Home in a new school', async ({ preview }) => {
  await preview.openSignedIn('empty', 'alex.moreau');
  await preview.captureScreen('home-new-school', 'Add your staff');
});
