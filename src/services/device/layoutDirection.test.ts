import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { TextDirection } from '../layoutDirection';
import { createLayoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** Applies `direction` as a new launch does, while native layout has `nativeDirection`. */
function launchApp(nativeDirection: TextDirection, direction: TextDirection): Promise<void> {
  jest.replaceProperty(I18nManager, 'isRTL', nativeDirection === 'rtl');
  return createLayoutDirection().applyDirection(direction);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('does not reload when the direction is unchanged', async () => {
  await launchApp('ltr', 'ltr');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('clears both native flags to leave right-to-left', async () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
  await launchApp('rtl', 'ltr');
  expect(allowRtl).toHaveBeenCalledWith(false);
  expect(forceRtl).toHaveBeenCalledWith(false);
});

test('reloads only once when the reload does not change the direction', async () => {
  await launchApp('ltr', 'rtl');
  await launchApp('ltr', 'rtl');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('reloads again for a later change', async () => {
  await launchApp('ltr', 'rtl');
  await launchApp('ltr', 'ltr');
  await launchApp('ltr', 'rtl');
  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});
