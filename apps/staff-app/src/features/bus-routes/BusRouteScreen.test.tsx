import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, toggleCheckbox } from '../../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../../test/render-app';
import { ADAM, createPage, ZOE } from '../../../test/school-fixtures';
import { parseDegrees } from './stop-values';

const ROUTE = {
  id: 'route-1',
  name: 'North Loop',
  driverId: null,
  driverName: null,
  studentCount: 2,
  stopIds: ['stop-1', 'stop-2'],
  stops: ['Orchard Way', 'Mill Lane'].map((name, order) => ({
    id: `stop-${order + 1}`,
    routeId: 'route-1',
    name,
    lat: 51.48,
    lng: -2.61,
    order,
    notes: '',
  })),
  students: [ADAM, ZOE],
};

async function openRoute() {
  mockServer.respond('GET /routes/route-1', ROUTE);
  const adapters = await renderSignedInApp(['admin']);
  openScreen('BusRoute', { id: 'route-1' });
  return adapters;
}

test.each([
  ['51.48', 51.48],
  [' -2,61 ', -2.61],
  ['', NaN],
  ['1e1', NaN],
  ['51,4,8', NaN],
])('parseDegrees(%j) is %d', (text, expected) => {
  expect(parseDegrees(text)).toBe(expected);
});

test('a tap on the map sets the coordinates', async () => {
  await openRoute();
  await pressButton('Add a stop');
  await screen.findByText('New stop');

  fireEvent(screen.getByLabelText('Map'), 'pressCoordinate', { lat: 51.123456, lng: -2.5 });

  expect(await screen.findByDisplayValue('51.12346')).toBeVisible();
});

test('a denied location permission points to Settings', async () => {
  const { location } = await openRoute();
  location.access = 'denied';
  await pressButton('Add a stop');

  await pressButton('Use my location');

  expect(await screen.findByText(/allow it in Settings/)).toBeVisible();
});

test('a latitude out of range is shown at its field', async () => {
  await openRoute();
  await pressButton('Orchard Way');

  await fillField('Latitude', '91');
  await pressButton('Save stop');

  expect(await screen.findByText('Enter a number from -90 to 90.')).toBeVisible();
});

test('reordering sends every stop id', async () => {
  mockServer.respond('PUT /routes/route-1/stop-order', null);
  await openRoute();
  await pressButton('Reorder stops');

  await pressButton('Move Mill Lane up');
  await pressButton('Save order');

  await screen.findByText('Order saved');
  expect(mockServer.listRequests('PUT /routes/route-1/stop-order')[0].body).toEqual({
    stopIds: ['stop-2', 'stop-1'],
  });
});

test('assigning sends only the changes', async () => {
  mockServer.respond('GET /students', createPage(ADAM, ZOE));
  mockServer.respond('POST /stops/stop-1/students', null);
  await openRoute();
  await pressButton('Adam Reed');

  await pressButton('Remove Adam Reed');
  await pressButton('Add students');
  await toggleCheckbox('Zoe Hart');
  await pressButton('Done');
  await pressButton('Save students');

  await screen.findByText('Students saved');
  expect(mockServer.listRequests('POST /stops/stop-1/students')[0].body).toEqual({
    addedStudentIds: ['student-2'],
    removedStudentIds: ['student-1'],
  });
});
