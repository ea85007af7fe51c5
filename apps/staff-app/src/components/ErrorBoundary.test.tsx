import { Text, ThemeProvider } from '@chalkline/ui';
import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';

import { pressButton } from '../../test/interactions';
import { ErrorBoundary } from './ErrorBoundary';

test('Restart mounts a crashed tree again', async () => {
  jest.mocked(console.error).mockImplementation(() => undefined);
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
    { wrapper: ThemeProvider },
  );
  Content.mockReturnValue(<Text>Recovered</Text>);

  await pressButton('Restart Chalkline');

  expect(screen.getByText('Recovered')).toBeVisible();
});
