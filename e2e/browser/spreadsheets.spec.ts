import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/preview';

test('a shared template can be imported', async ({ preview, page }) => {
  await preview.openSignedIn('empty', 'alex.moreau');
  await preview.pressTab('Admin');
  await preview.pressButton('From spreadsheets');
  const download = page.waitForEvent('download');
  await preview.pressButton('Share the students template');
  const buffer = await readFile(await (await download).path());

  await preview.pickFiles('Choose a students file', [
    { name: 'Students.xlsx', mimeType: '', buffer },
  ]);
  await preview.pressButton('Import 2 rows');
  await preview.pressButton('Done');
  await preview.pressButton('Back');

  await expect(preview.getText('2 enrolled')).toBeVisible();
});

test('an admin corrects the matching and chooses the class', async ({ preview, page }) => {
  await preview.openSignedIn('single-rider', 'grace.okafor');
  await preview.pressTab('Admin');
  await preview.pressButton('From spreadsheets');
  const buffer = Buffer.from('Élève;Âge\nAnn Lee;9\n');
  await preview.pickFiles('Choose a students file', [
    { name: 'List.csv', mimeType: 'text/csv', buffer },
  ]);

  await preview.pressButton('Élève');
  await page.getByRole('radio', { name: 'Full name' }).click();
  await preview.pressButton('Class: Choose');
  await page.getByRole('radio', { name: '5B' }).click();

  await expect(preview.getText('Ann Lee · 5B')).toBeVisible();
});

test('a refused export shows the server’s message at its field', async ({ preview }) => {
  await preview.openSignedIn('empty', 'alex.moreau');
  await preview.pressTab('More');
  await preview.pressButton('Export');
  await preview.pressButton('Last day');
  await preview.fillField('Picker value', '2020-01-01');
  await preview.pressButton('Done');

  await preview.pressButton('Share spreadsheet');

  await expect(preview.getText('Choose a last day in the year after')).toBeVisible();
});
