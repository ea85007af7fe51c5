import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';

async function deleteEditedSubject() {
  await renderSignedInApp(['admin']);
  openScreen('SubjectEditor', { id: 'subject-1', name: 'Art' });
  await fillField('Subject name', 'Fine Art');
  await pressButton('Delete subject');
  await screen.findByText('Delete Art?');
  await pressButton('Delete subject');
}

test('a rejected action keeps the unsaved input', async () => {
  mockServer.reject('DELETE /subjects/subject-1', 422, 'Art is in use.');

  await deleteEditedSubject();

  await screen.findByText('Art is in use.');
  expect(screen.getByLabelText('Subject name')).toHaveDisplayValue('Fine Art');
});

test('a saved action closes an editor that has unsaved input', async () => {
  mockServer.respond('DELETE /subjects/subject-1', '');

  await deleteEditedSubject();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
