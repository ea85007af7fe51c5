import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio, pressTab } from '../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';
import { ADAM, ADAM_PROFILE } from '../../../test/school-fixtures';

const ENTRY = {
  id: 'entry-1',
  studentId: ADAM.id,
  authorId: 'user-1',
  authorName: 'Sam Ortiz',
  kind: 'positive',
  category: 'Tidy desk',
  note: '',
  images: [],
  at: '2027-01-11T10:00:00Z',
};

/** The student's full list is unreachable, so the section shows the prefetched entries. */
async function openSection(entries: object[], olderCounts: object[] = []) {
  mockServer.respond(`GET /students/${ADAM.id}`, ADAM_PROFILE);
  mockServer.respond('GET /own-classes/behaviour', { classIds: ['class-1'], entries, olderCounts });
  await renderSignedInApp(['teacher']);
  openScreen('Student', { id: ADAM.id });
  await pressTab('Behaviour');
}

test('totals include older entries that are not on the phone', async () => {
  await openSection([ENTRY], [{ studentId: ADAM.id, kind: 'negative', entryCount: 3 }]);

  expect(await screen.findByText('3 negative')).toBeVisible();
  expect(screen.getByLabelText('Behaviour: -2')).toBeVisible();
});

test('a colleague’s entry has no Edit button', async () => {
  await openSection([{ ...ENTRY, authorId: 'user-2' }]);

  await screen.findByText('Tidy desk');
  expect(screen.queryByLabelText('Edit Tidy desk note')).toBeNull();
});

test('an entry needs a category', async () => {
  await openSection([]);
  await pressButton('Add behaviour note');

  await pressButton('Save note');

  expect(await screen.findByText('Pick a category or type your own.')).toBeVisible();
});

test('a category that the user typed before is suggested', async () => {
  await openSection([ENTRY]);
  await pressButton('Add behaviour note');

  await pressRadio('Tidy desk');

  expect(screen.getByLabelText('Category')).toHaveDisplayValue('Tidy desk');
});

test('an entry disappears while its deletion is waiting to be sent', async () => {
  await openSection([ENTRY]);
  await pressButton('Edit Tidy desk note');

  await pressButton('Delete note');
  await screen.findByText('Delete this note?');
  await pressButton('Delete note');

  expect(await screen.findByText('No behaviour notes yet')).toBeVisible();
});
