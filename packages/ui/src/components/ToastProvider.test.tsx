import { expect, test } from '@jest/globals';
import { act, renderHook, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ToastProvider, useToast } from './ToastProvider';

test.each([
  [false, 76],
  [true, 376],
])('with keyboard visibility %s, a toast ends %i points above the bottom', (isVisible, bottom) => {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible, height: 300 }));
  const showToast = renderHook(useToast, { wrapper: ToastProvider }).result.current;

  act(() => showToast('Not saved'));

  expect(screen.getByTestId('toast-overlay')).toHaveStyle({ bottom });
});
