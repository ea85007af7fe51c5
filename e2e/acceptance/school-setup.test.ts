import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createSchool } from '../support/server';
import {
  enterSchoolCode,
  fillField,
  launchApp,
  launchSignedInApp,
  pickDateTime,
  pressButton,
  pressFirstButton,
  pressTab,
  selectOption,
  signOutUser,
  submitCredentials,
  toggleCheckbox,
  waitUntilQueueIsEmpty,
} from './app';

/** Starts on the Admin Console and ends on the new class. */
async function createClass(name: string) {
  await pressButton('Create a class');
  await fillField('Class name', name);
  await pressButton('Save class');
  await screen.findByText('No students yet');
}

/** Starts and ends on a class. */
async function createStudent(fullName: string) {
  await pressButton('New student');
  await fillField('Full name', fullName);
  await pressButton('Save student');
  await screen.findByText(fullName);
}

/** Starts and ends on the Admin Console. Returns the driver's temporary password. */
async function createDriver(displayName: string, username: string): Promise<string> {
  await pressButton('Add your staff');
  await fillField('Full name', displayName);
  await fillField('Username', username);
  await toggleCheckbox('Driver');
  await pressButton('Create account');
  const temporaryPassword = (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
  await pressButton('Done');
  return temporaryPassword;
}

/** Starts on the Admin Console and ends on the new route. */
async function createRouteWithRider(driverName: string, studentName: string) {
  await pressButton('Plan a bus route');
  await fillField('Route name', 'West Loop');
  await selectOption('Driver', driverName);
  await pressButton('Save route');
  await pressButton('Add a stop');
  await fillField('Stop name', 'Elm Corner');
  await pressButton('Use my location');
  await screen.findByDisplayValue('51.47220');
  await pressButton('Save stop');
  await pressButton('Assign students');
  await toggleCheckbox(studentName);
  await pressButton('Done');
  await pressButton('Save students');
  await screen.findByText('1 stop · 1 student');
}

async function pressAndConfirm(buttonName: string) {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Cancel' });
  await pressButton(buttonName);
}

async function replaceTemporaryPassword() {
  await fillField('New password', 'a new password');
  await fillField('Repeat new password', 'a new password');
  await pressButton('Save and continue');
  await pressButton('Skip');
}

test('check 1: a new school’s first slot appears on Timetable with its time', async () => {
  await launchSignedInApp('empty', 'alex.moreau');
  await pressTab('Admin');
  await createClass('1A');
  await createStudent('Adam Reed');
  await pressButton('Back');

  await pressButton('Build the timetable');
  await pressButton('Add a lesson on Monday');
  await fillField('Subject', 'Mathematics');
  await pickDateTime('Start', '08:00');
  await pickDateTime('End', '08:45');
  await pressButton('Save lesson');
  await screen.findByText('Edit timetable');
  await pressButton('Back');
  await pressTab('More');
  await pressButton('Timetable');

  expect(await screen.findByText('Mathematics')).toBeVisible();
  expect(screen.getByText('08:00')).toBeVisible();
  expect(screen.getByText('08:45')).toBeVisible();
});

test('check 12: the roster lists adam, Émile, Zoe', async () => {
  await launchSignedInApp('empty', 'alex.moreau');
  await pressTab('Admin');
  await createClass('1A');

  for (const fullName of ['Zoe', 'adam', 'Émile']) {
    await createStudent(fullName);
  }

  const names = screen.getAllByText(/^(Zoe|adam|Émile)$/).map(({ props }) => props.children);
  expect(names).toEqual(['adam', 'Émile', 'Zoe']);
});

test('the screens alone set up a school whose new driver runs a trip', async () => {
  await launchApp();
  await enterSchoolCode(await createSchool('new'));
  await submitCredentials('alex.moreau');
  await replaceTemporaryPassword();
  await pressTab('Admin');
  const temporaryPassword = await createDriver('Ray Walsh', 'ray');
  await createClass('1A');
  await createStudent('Adam Reed');
  await pressButton('Back');
  await createRouteWithRider('Ray Walsh', 'Adam Reed');
  await pressButton('Back');
  await signOutUser();

  await submitCredentials('ray', temporaryPassword);
  await replaceTemporaryPassword();
  await pressButton('Open route');
  await pressButton('Start Route');
  await pressButton('Mark Adam Reed boarded');
  await pressFirstButton('Mark Adam Reed dropped');
  await pressButton('End Route');
  await pressButton('Bus is empty, end route');

  expect(await screen.findByText('Ended')).toBeVisible();
  await waitUntilQueueIsEmpty();
});

test('deleting a class with a withdrawn student archives it', async () => {
  await launchSignedInApp('single-rider', 'grace.okafor');
  await pressTab('Admin');
  await pressButton('Classes');
  await pressButton('5B');
  await pressButton('Adam Reed');
  await pressButton('Edit student');
  await pressAndConfirm('Withdraw student');
  await screen.findByText('Withdrawn');
  await pressButton('Back');

  await pressButton('Edit class');
  await pressAndConfirm('Delete class');

  await screen.findByText('No classes yet');
  await pressTab('Archived');
  expect(await screen.findByText('5B')).toBeVisible();
});
