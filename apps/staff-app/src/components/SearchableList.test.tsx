import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { fillField } from '../../test/interactions';
import { mockServer, openScreen, renderSignedInApp } from '../../test/render-app';
import { createPage } from '../../test/school-fixtures';

function createCourse(title: string) {
  return { id: title, title, lessonCount: 1, completionCount: 0, isPublished: true };
}

test('a search loads the remaining pages', async () => {
  const items = Array.from({ length: 8 }, (_, index) => createCourse(`Course ${index}`));
  mockServer.handle('GET /managed-courses', ({ query }) => [
    200,
    query.cursor ? createPage(createCourse('Fire drill')) : { items, nextCursor: 'page-2' },
  ]);
  await renderSignedInApp(['admin']);
  openScreen('ManagedCourses');

  await fillField('Search courses', 'fire');

  expect(await screen.findByText('Fire drill')).toBeVisible();
  expect(screen.queryByText('Course 0')).toBeNull();
});
