/* eslint-disable @typescript-eslint/no-require-imports -- a jest.mock factory cannot use imports */
// Replaces the native halves of the UI libraries. The app's own services are passed in as fakes.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-reanimated', () => {
  const { useState } = require('react');
  const reanimated = require('react-native-reanimated/mock');
  return {
    ...reanimated,
    // The library's mock returns a new value on each render.
    useSharedValue: (initialValue: unknown) => useState(reanimated.useSharedValue(initialValue))[0],
    // react-native-reorderable-list calls an animated ref as a function, and composes handlers.
    useAnimatedRef: () => useState(() => Object.assign(() => {}, { current: null }))[0],
    useComposedEventHandler: () => undefined,
  };
});
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 70 }),
  };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `cairnbook://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
