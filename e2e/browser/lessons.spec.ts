import { expect, test } from '../support/preview';

test.use({ timezoneId: 'America/Los_Angeles' });

test('a lesson moved to 11 January on a phone in Los Angeles is on 11 January', async ({
  preview,
  page,
}) => {
  await preview.openSignedIn('demo', 'nadia.karim');
  await preview.pressTab('Classes');
  await preview.pressButton(/^5B 22 students/);
  await preview.pressButton('Lesson Plan');
  await preview.pressButton('Equivalent fractions');
  await preview.pressButton('Edit lesson');
  await preview.pressButton(/^Date: /);
  await preview.fillField('Picker value', '2027-01-11');
  await preview.pressButton('Done');
  const response = page.waitForResponse(
    (candidate) => candidate.request().method() === 'PUT' && candidate.url().includes('/lessons/'),
  );

  await preview.pressButton('Save lesson');

  expect((await (await response).json()).date).toBe('2027-01-11');
  await expect(preview.getText('Monday 11 January')).toBeVisible();
});
