import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createTileMap } from './createTileMap';
import { NativeTileMap } from './NativeTileMap';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: null } }));
jest.mock('./NativeTileMap', () => ({ NativeTileMap: () => null }));

afterEach(() => jest.restoreAllMocks());

describe('createTileMap', () => {
  it.each([
    ['ios', false, NativeTileMap],
    ['android', true, NativeTileMap],
    ['android', false, null],
    ['android', undefined, null],
  ] as const)(
    'on %s with hasGoogleMapsKey %s returns %p',
    (platform, hasGoogleMapsKey, expected) => {
      jest.replaceProperty(Platform, 'OS', platform);
      jest.replaceProperty(Constants, 'expoConfig', {
        name: '',
        slug: '',
        extra: { hasGoogleMapsKey },
      });
      expect(createTileMap()).toBe(expected);
    },
  );
});
