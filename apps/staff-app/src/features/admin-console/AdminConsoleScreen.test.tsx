import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createAccount } from '../../../../../packages/api-client/test/accounts';
import {
  pressButton,
  pressRadio,
  pressTab,
  selectOption,
  toggleCheckbox,
} from '../../../test/interactions';
import { mockServer, renderSignedInApp } from '../../../test/render-app';
import { createPage } from '../../../test/school-fixtures';

const SUMMARY = {
  userCount: 2,
  classCount: 1,
  subjectCount: 1,
  studentCount: 1,
  slotCount: 1,
  routeCount: 0,
};
const RAY = {
  id: 'user-2',
  username: 'ray',
  displayName: 'Ray Walsh',
  roles: ['driver'],
  isActive: true,
};

async function openConsole(summary = SUMMARY) {
  mockServer.respond('GET /school/summary', summary);
  await renderSignedInApp(['admin']);
  await pressTab('Admin');
}

async function openUser() {
  mockServer.respond('GET /users', createPage(RAY));
  mockServer.respond('GET /users/user-2', RAY);
  await openConsole();
  await pressButton('Staff');
  await pressButton('Ray Walsh');
}

test('an incomplete school sees the checklist', async () => {
  await openConsole({ ...SUMMARY, slotCount: 0 });

  expect(await screen.findByText('3 of 5 done')).toBeVisible();
});

test('a school without buses can complete the checklist', async () => {
  await openConsole();

  expect(await screen.findByText('0 routes')).toBeVisible();
  expect(screen.queryByText('Set up your school')).toBeNull();
});

test('settings send the school days in week order and the country’s only time zone', async () => {
  mockServer.respond(
    'GET /countries',
    createPage({ code: 'SA', name: 'Saudi Arabia', timeZones: ['Asia/Riyadh'] }),
  );
  mockServer.handle('PUT /school', ({ body }) => [200, createAccount({}, body).school]);
  await openConsole();
  await pressButton('Settings');

  await selectOption('Country', 'Saudi Arabia');
  await toggleCheckbox('Fri');
  await toggleCheckbox('Sun');
  await pressRadio('Sun');
  await pressButton('Save settings');

  await screen.findByText('Settings saved');
  expect(mockServer.listRequests('PUT /school')[0].body).toEqual({
    name: 'Maple Grove School',
    countryCode: 'SA',
    timeZone: 'Asia/Riyadh',
    schoolWeekdays: [7, 1, 2, 3, 4],
  });
});

test('a password reset asks first, then shows the temporary password', async () => {
  mockServer.respond('POST /users/user-2/password-reset', {
    user: RAY,
    temporaryPassword: 'k7mq-x2vd-9hrt',
  });
  await openUser();

  await pressButton('Reset password');
  await screen.findByText('Reset the password of Ray Walsh?');
  await pressButton('Reset password');

  expect(await screen.findByText('k7mq-x2vd-9hrt')).toBeVisible();
});

test('deactivation closes an editor that has unsaved changes', async () => {
  mockServer.respond('PUT /users/user-2/status', null);
  await openUser();
  await toggleCheckbox('Teacher');

  await pressButton('Deactivate account');
  await screen.findByText('Deactivate Ray Walsh?');
  await pressButton('Deactivate account');

  expect(await screen.findByLabelText('Search staff')).toBeVisible();
  expect(mockServer.listRequests('PUT /users/user-2/status')[0].body).toEqual({ isActive: false });
});

test('a user needs a role', async () => {
  await openUser();

  await toggleCheckbox('Driver');
  await pressButton('Save changes');

  expect(await screen.findByText('Choose at least one role.')).toBeVisible();
});
