import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { NativeTileMap } from './NativeTileMap';
import type { TileMapProps } from './tileMap';

/** Returns null on Android without a Google Maps key, where mounting the map crashes the app. */
export function createTileMap(): ComponentType<TileMapProps> | null {
  const isKeyMissing =
    Platform.OS === 'android' && Constants.expoConfig?.extra?.hasGoogleMapsKey !== true;
  return isKeyMissing ? null : NativeTileMap;
}
