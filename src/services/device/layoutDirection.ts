import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../layoutDirection';

const RELOAD_DIRECTION_KEY = 'layoutDirection.reloadDirection';

export function createLayoutDirection(): LayoutDirection {
  return {
    async applyDirection(direction) {
      const isRightToLeft = direction === 'rtl';
      // Both persist natively. `forceRTL(false)` alone leaves a right-to-left device unchanged.
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);

      if (I18nManager.isRTL === isRightToLeft) {
        await AsyncStorage.removeItem(RELOAD_DIRECTION_KEY);
        return;
      }
      // If the last reload did not apply the direction, another would loop. A cold start applies it.
      if ((await AsyncStorage.getItem(RELOAD_DIRECTION_KEY)) === direction) return;
      await AsyncStorage.setItem(RELOAD_DIRECTION_KEY, direction);
      await reloadAppAsync(`direction changed to ${direction}`);
    },
  };
}
