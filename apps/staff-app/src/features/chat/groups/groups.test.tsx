import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { GROUP } from '../../../../test/chat-fixtures';
import { fillField, pressButton, toggleCheckbox } from '../../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../../test/render-app';
import { createPage } from '../../../../test/school-fixtures';

const TOM = { id: 'user-3', displayName: 'Tom Berg', roles: ['teacher'] };

async function renderGroupScreen(screenName: string, groupFields = {}) {
  mockServer.respond('GET /conversations/chat-1', { ...GROUP, ...groupFields });
  mockServer.respond('GET /staff', createPage(...GROUP.members, TOM));
  await renderSignedInApp(['teacher']);
  openScreen(screenName, { id: GROUP.id });
}

test('a new group needs a name', async () => {
  await renderGroupScreen('NewGroup');
  await toggleCheckbox(/Tom Berg/);

  await pressButton('Create group');

  expect(await screen.findByText('Give the group a name.')).toBeOnTheScreen();
});

test('a refused group shows the reason in the form and keeps its name', async () => {
  const fields = { memberIds: 'One of these people is no longer available.' };
  mockServer.handle('POST /conversations/group', () => [
    422,
    { code: 'invalid', message: '', fields },
  ]);
  await renderGroupScreen('NewGroup');
  await fillField('Group name', 'Trips');
  await toggleCheckbox(/Tom Berg/);

  await pressButton('Create group');

  expect(await screen.findByText(fields.memberIds)).toBeOnTheScreen();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Trips');
});

test('a member who cannot manage the group can only leave it', async () => {
  await renderGroupScreen('GroupDetails', { canManage: false });

  expect(await screen.findByRole('button', { name: 'Leave group' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(Add|Remove|Rename)/ })).toEqual([]);
});

test('Add members offers and adds those who are not members', async () => {
  const route = 'POST /conversations/chat-1/members';
  mockServer.respond(route, null);
  await renderGroupScreen('AddGroupMembers');

  await toggleCheckbox(/Teacher/);
  await pressButton('Add to group');

  await screen.findByText('1 member added');
  expect(mockServer.listRequests(route)[0].body).toEqual({ memberIds: [TOM.id] });
});

test('a member is removed after a confirmation', async () => {
  mockServer.respond('DELETE /conversations/chat-1/members/user-2', null);
  await renderGroupScreen('GroupDetails');

  await pressButton('Remove Mei Lin');
  await pressButton('Remove from group');

  expect(await screen.findByText('Mei Lin removed')).toBeOnTheScreen();
});

test('a group is renamed', async () => {
  const route = 'PUT /conversations/chat-1/name';
  mockServer.respond(route, null);
  await renderGroupScreen('RenameGroup');

  await fillField('Group name', 'Trips');
  await pressButton('Save name');

  await screen.findByText('Group renamed');
  expect(mockServer.listRequests(route)[0].body).toEqual({ name: 'Trips' });
});
