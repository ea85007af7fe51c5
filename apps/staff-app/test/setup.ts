import 'react-native-gesture-handler/jestSetup';

import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
// Jest has no layout, so a list renders all of its rows.
jest.mock('@shopify/flash-list', () => ({
  FlashList: (props: object) =>
    require('react').createElement(require('react-native').FlatList, {
      ...props,
      initialNumToRender: 1000,
      maintainVisibleContentPosition: undefined,
    }),
}));

configure({ asyncUtilTimeout: 20_000 });

let consoleMessages: string[] = [];

beforeEach(async () => {
  // Responses and storage reads update the tree outside `act`, as they do on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  consoleMessages = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.useRealTimers();
  expect(consoleMessages).toEqual([]);
});
