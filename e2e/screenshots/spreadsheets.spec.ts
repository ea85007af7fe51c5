import { test } from '../support/preview';

const ROSTER = `New pupils, spring term
Name;Form;Route;Parent email;Date of birth
Maximiliana Featherstonehaugh-Villanueva;5B;Riverside;;2016-04-02
Ola Berg;2C;;ola.parent@example.org;2019-01-15
Tariq Aziz;2C;Seaside;;2019-06-30
Wen Zhao;3A;North Loop;;2018-09-09`;

function createFiles(text: string) {
  return [{ name: 'New pupils.csv', mimeType: 'text/csv', buffer: Buffer.from(text) }];
}

test('import and export', async ({ preview }) => {
  await preview.openSignedIn('demo', 'grace.okafor');
  await preview.pressTab('More');
  await preview.pressButton('Export');
  await preview.captureScreen('export', 'First day');
  await preview.pressButton('Back');
  await preview.pressTab('Admin');
  await preview.pressButton('From spreadsheets');
  await preview.captureScreen('import', 'Names, usernames and roles');
  await preview.pickFiles('Choose a students file', createFiles('name\n"Ann'));
  await preview.captureScreen('import-unreadable', 'Can’t import this file');
  await preview.pressButton('Choose another file');
  await preview.pickFiles('Choose a students file', createFiles(ROSTER));
  await preview.captureScreen('import-preview', 'Import 3 rows');
  await preview.pressButton('columns matched');
  await preview.captureScreen('import-columns', 'Not imported');
  await preview.pressButton('Import 3 rows');
  await preview.captureScreen('import-result', '3 rows imported');
});
